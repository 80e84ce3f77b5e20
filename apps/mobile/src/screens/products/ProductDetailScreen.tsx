import { useNavigation } from '@react-navigation/native';
import { getStockUnit } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/basics/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { joinDetails } from '../../components/lists/joinDetails';
import { ENTRY_KIND_ICONS } from '../../components/records/appearance';
import { RecordMenu } from '../../components/records/RecordMenu';
import { QueryScreen } from '../../components/states/QueryScreen';
import { useProduct, type ProductWithStock } from '../../hooks/data/useProducts';
import { useToday } from '../../hooks/data/useToday';
import type { ProductDetailParams } from '../../navigation/params';
import type { ScreenProps } from '../../navigation/types';
import { ServiceSales, StockMovements } from './ProductEntries';
import { useAdjustmentDivision } from './useAdjustmentDivision';

interface ProductDetailProps extends Pick<ProductDetailParams, 'adjustmentDefaults'> {
  product: ProductWithStock;
}

function AdjustmentFooter({ product, adjustmentDefaults }: ProductDetailProps): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const chooseDivision = useAdjustmentDivision();
  const division = chooseDivision(product, useToday());
  if (!division || product.deleted || !product.isCounted) return null;
  return (
    <ScreenFooter>
      <Button
        icon={ENTRY_KIND_ICONS.adjustment.icon}
        label={t('products.adjustStock')}
        onPress={() => navigate('AdjustmentForm', { productId: product.id, division, ...adjustmentDefaults })}
      />
    </ScreenFooter>
  );
}

function ProductDetail({ product, adjustmentDefaults }: ProductDetailProps): ReactElement {
  const { name, unit, divisionIds } = product;
  const { t } = useTranslation();
  const stockUnit = getStockUnit(product);
  const subtitle = joinDetails([
    !stockUnit && t('products.service'),
    t(`terms.units.${unit}`),
    ...divisionIds.map((division) => t(`terms.divisions.${division}`)),
  ]);
  return (
    <Screen
      title={name}
      subtitle={subtitle}
      actions={<RecordMenu entity="product" record={product} name={name} />}
    >
      {stockUnit ? (
        <>
          <StockMovements product={product} stockUnit={stockUnit} />
          <AdjustmentFooter product={product} adjustmentDefaults={adjustmentDefaults} />
        </>
      ) : (
        <ServiceSales product={product} />
      )}
    </Screen>
  );
}

export function ProductDetailScreen({ route }: ScreenProps<'ProductDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('terms.entities.product')} query={useProduct(route.params.id)}>
      {(product) => <ProductDetail product={product} adjustmentDefaults={route.params.adjustmentDefaults} />}
    </QueryScreen>
  );
}
