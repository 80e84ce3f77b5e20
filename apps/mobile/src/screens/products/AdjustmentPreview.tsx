import {
  calculateStockChange,
  convertQuantity,
  QUANTITY_DECIMAL_COUNT,
  sumQuantities,
  type AdjustedStock,
} from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useTypedNumber } from '../../components/forms/useTypedNumber';
import { DetailRow } from '../../components/lists/DetailRow';
import { joinDetails } from '../../components/lists/joinDetails';
import { RowGroup } from '../../components/lists/RowGroup';
import { StockAfterFigure } from '../../components/work/StockAfterFigure';
import { useBookStock } from '../../hooks/data/useBookStock';
import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsStockKnown, type AdjustmentForm } from './useAdjustmentForm';

interface PreviewProps extends Pick<AdjustmentForm, 'control'> {
  productId: string;
  entryId: string;
}

interface StockPreview extends AdjustedStock {
  /** `null` until a valid quantity is typed. */
  stockChange: number | null;
  /** Today's stock, with the adjustment. */
  stockAfter: number;
}

/** Returns `null` while loading, and for a count on a date whose stock this phone does not know. */
function useStockPreview({ control, productId, entryId }: PreviewProps): StockPreview | null {
  const [mode, unit, date, bagKg, density, stockUnit] = useWatch({
    control,
    name: ['mode', 'unit', 'date', 'bagKg', 'density', 'stockUnit'],
  });
  const qty = useTypedNumber({ control, name: 'qty' }, unit === 'bag' ? 0 : QUANTITY_DECIMAL_COUNT);
  const isStockKnown = useIsStockKnown();
  const bookStock = useBookStock({ productId, date, excludedEntryId: entryId }).data;
  const currentStock = useBookStock({ productId, date: useToday(), excludedEntryId: entryId }).data;
  if (bookStock === undefined || currentStock === undefined) return null;
  if (mode === 'count' && !isStockKnown(date)) return null;

  const stock = { bagKg, density, stockUnit, bookStock };
  const stockChange = qty === null || qty < 0 ? null : calculateStockChange({ mode, qty, unit }, stock);
  return { ...stock, stockChange, stockAfter: sumQuantities([currentStock, stockChange ?? 0]) };
}

export function AdjustedStockTotal(props: PreviewProps): ReactElement {
  return <StockAfterFigure preview={useStockPreview(props)} />;
}

/** Sets a count against the books. */
export function CountComparison(props: PreviewProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatQuantity, formatSignedQuantity } = useFormatters();
  const preview = useStockPreview(props);
  if (!preview) return null;
  const { bookStock, stockChange, stockUnit, bagKg } = preview;

  const describeQuantity = (qty: number, formatValue: typeof formatQuantity): string =>
    joinDetails([
      formatValue(qty, stockUnit),
      bagKg !== null && formatValue(convertQuantity(qty, stockUnit, 'bag', preview), 'bag'),
    ]);

  return (
    <RowGroup>
      <DetailRow
        label={t('products.adjustment.bookStock')}
        value={describeQuantity(bookStock, formatQuantity)}
      />
      {stockChange !== null && (
        <DetailRow
          label={t('products.adjustment.difference')}
          value={describeQuantity(stockChange, formatSignedQuantity)}
          tone={stockChange < 0 ? 'negative' : 'positive'}
        />
      )}
    </RowGroup>
  );
}
