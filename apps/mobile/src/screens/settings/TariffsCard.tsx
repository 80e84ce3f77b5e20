import { useNavigation } from '@react-navigation/native';
import { PAY_BASES } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { ENTITY_ICONS } from '../../components/records/appearance';
import { RecordRow } from '../../components/records/RecordRow';
import type { ProductWithStock } from '../../hooks/data/useProducts';
import { useSession } from '../../hooks/data/useSession';
import { useFormatters } from '../../hooks/useFormatters';
import { useProductText } from '../products/useProductText';

/** The default wage rates, then the price limits of each active product. */
export function TariffsCard({ products }: { products: readonly ProductWithStock[] }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { defaultRates } = useSession().business;
  const { formatAmount } = useFormatters();
  const { describePriceLimits } = useProductText();
  const activeProducts = products.filter(({ active }) => active);

  const rateLines = PAY_BASES.flatMap((payBasis) => {
    const rate = defaultRates?.[payBasis];
    return rate ? `${t(`terms.payBases.${payBasis}`)}: ${formatAmount(rate)}` : [];
  });

  return (
    <RowGroup>
      <ListRow
        {...ENTITY_ICONS.worker}
        title={t('settings.tariffs')}
        subtitle={rateLines.join('\n') || t('settings.noTariffs')}
        lineCount={2 * PAY_BASES.length}
        onPress={() => navigate('TariffsForm')}
      />
      {activeProducts.map((product) => (
        <RecordRow
          key={product.id}
          record={product}
          icon="pricetag-outline"
          tone="accentText"
          title={product.name}
          subtitle={describePriceLimits(product) ?? t('products.noPriceLimits')}
          lineCount={3}
          onPress={() => navigate('PriceLimitsForm', { id: product.id })}
        />
      ))}
      {activeProducts.length === 0 && (
        <ListRow
          icon="add"
          tone="accentText"
          title={t('records.new.product')}
          subtitle={t('settings.noProducts')}
          lineCount={3}
          onPress={() => navigate('ProductForm')}
        />
      )}
    </RowGroup>
  );
}
