import { calculateStockAfterOutput, getStockUnit } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEntry } from '../../hooks/data/useEntries';
import { useFormatters } from '../../hooks/useFormatters';
import { FormTotal } from '../forms/FormTotal';
import { useChosenProduct, useMeasuredQuantity } from './useChosenProduct';
import type { WorkFormProps } from './workForm';

/** The product's stock once this extraction or production is saved. */
export function StockAfterTotal({ form, data }: WorkFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const product = useChosenProduct(form)?.product;
  const output = useMeasuredQuantity(form);
  // Unlike `data.entry`, this has the values that the stock includes, even while a rejected edit is fixed.
  const storedEntry = useEntry(data.id).data;

  const formatStockAfter = (): string => {
    const stockUnit = product && getStockUnit(product);
    if (!stockUnit || product.stock === null || storedEntry === undefined) return '—';
    const replacedEntry = storedEntry?.isCounted ? storedEntry : null;
    const stock = calculateStockAfterOutput({ id: product.id, stock: product.stock }, output, replacedEntry);
    return formatQuantity(stock, stockUnit);
  };

  return <FormTotal label={t('crusher.stockAfter')} value={formatStockAfter()} />;
}
