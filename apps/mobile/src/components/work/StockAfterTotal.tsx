import { calculateStockAfterOutput, getStockUnit } from '@toshdaftar/domain';
import type { ReactElement } from 'react';

import { useEntry } from '../../hooks/data/useEntries';
import { StockAfterFigure, type StockAfter } from './StockAfterFigure';
import { useChosenProduct, useMeasuredQuantity } from './useChosenProduct';
import type { WorkFormProps } from './workForm';

/** The product's stock once this extraction or production is saved. */
export function StockAfterTotal({ form, data }: WorkFormProps): ReactElement {
  const product = useChosenProduct(form)?.product;
  const output = useMeasuredQuantity(form);
  // Unlike `data.entry`, this has the values that the stock includes, even while a rejected edit is fixed.
  const storedEntry = useEntry(data.id).data;

  const calculatePreview = (): StockAfter | null => {
    const stockUnit = product && getStockUnit(product);
    if (!stockUnit || product.stock === null || storedEntry === undefined) return null;
    const replacedEntry = storedEntry?.isCounted ? storedEntry : null;
    const { id, stock } = product;
    return { stockUnit, stockAfter: calculateStockAfterOutput({ id, stock }, output, replacedEntry) };
  };

  return <StockAfterFigure preview={calculatePreview()} />;
}
