import { useNavigation } from '@react-navigation/native';
import { getStockUnit, isOwner } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '../../components/layout/SummaryCard';
import { DetailRow } from '../../components/lists/DetailRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { RecordNotices } from '../../components/records/RecordNotices';
import { Notice } from '../../components/states/Notice';
import type { ProductWithStock } from '../../hooks/data/useProducts';
import { useSession } from '../../hooks/data/useSession';
import { useFormatters } from '../../hooks/useFormatters';
import { useProductText } from './useProductText';

/** The stock of a product, or that it is a service, with its conversion factors and price limits. */
export function ProductSummary({ product }: { product: ProductWithStock }): ReactElement {
  const { id, stock, bagKg, density } = product;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatNumber, getUnitSymbol } = useFormatters();
  const { describeBags, describePriceLimits } = useProductText();
  const canSetLimits = isOwner(useSession().member) && !product.deleted;
  const stockUnit = getStockUnit(product);
  const isBelowZero = stock !== null && stock < 0;

  const details = [
    { label: t('terms.fields.quantity'), value: describeBags(product) },
    {
      label: t('terms.fields.bagKg'),
      value: bagKg !== null && `${formatNumber(bagKg)} ${t('terms.kilogram')}`,
    },
    {
      label: t('products.density'),
      value: density !== null && `${formatNumber(density)} ${t('products.densityUnit')}`,
    },
  ].flatMap(({ label, value }) => (value ? { label, value } : []));

  return (
    <>
      <RecordNotices record={product} />
      {stock !== null && stockUnit && (
        <SummaryCard
          label={t('products.inStock')}
          value={formatNumber(stock)}
          unit={getUnitSymbol(stockUnit)}
          tone={isBelowZero ? 'negative' : undefined}
          details={details}
        />
      )}
      {isBelowZero && <Notice tone="warning" icon="cube-outline" message={t('products.belowZeroNotice')} />}
      <RowGroup>
        {stock === null && details.map((detail) => <DetailRow key={detail.label} {...detail} />)}
        <DetailRow
          label={t('products.priceLimits')}
          value={describePriceLimits(product) ?? t('products.noPriceLimits')}
          onPress={canSetLimits ? () => navigate('PriceLimitsForm', { id }) : undefined}
        />
      </RowGroup>
    </>
  );
}
