import { canViewFinances, fromThousandths, type StockUnit } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryList } from '../../components/entries/EntryList';
import { EntryRow } from '../../components/entries/EntryRow';
import { joinDetails } from '../../components/lists/joinDetails';
import { OtherDivisionsRow } from '../../components/records/OtherDivisionsRow';
import { EmptyState } from '../../components/states/EmptyState';
import { useLedgerEntries, type LedgerEntry } from '../../hooks/data/useLedgerEntries';
import type { ProductWithStock } from '../../hooks/data/useProducts';
import { useRecordNames } from '../../hooks/data/useRecordNames';
import { useSession } from '../../hooks/data/useSession';
import { useFormatters } from '../../hooks/useFormatters';
import { ProductSummary } from './ProductSummary';

function MovementRow({
  entry,
  stockUnit,
  productId,
}: {
  entry: LedgerEntry;
  stockUnit: StockUnit;
  productId: string;
}): ReactElement {
  const { kind, customerId, postingValue, runningTotal } = entry;
  const { t } = useTranslation();
  const names = useRecordNames();
  const { formatQuantity, formatSignedQuantity, formatShortDate } = useFormatters();
  const isInput = entry.inputProductId === productId;
  const counterpartId = isInput ? entry.productId : customerId;
  const kindLabel = t(kind === 'adjustment' ? 'products.adjustment.title' : `terms.kinds.${kind}`);
  return (
    <EntryRow
      entry={entry}
      title={isInput ? t('products.usedInProduction') : kindLabel}
      subtitle={joinDetails([
        formatShortDate(entry.date),
        counterpartId && names[counterpartId],
        entry.reason,
      ])}
      value={formatSignedQuantity(fromThousandths(postingValue), stockUnit)}
      valueTone={postingValue > 0 ? 'positive' : undefined}
      caption={runningTotal === null ? undefined : formatQuantity(fromThousandths(runningTotal), stockUnit)}
    />
  );
}

/** The entries that moved a product's stock, each with the stock after it where that is known. */
export function StockMovements({
  product,
  stockUnit,
}: {
  product: ProductWithStock;
  stockUnit: StockUnit;
}): ReactElement {
  const { t } = useTranslation();
  const { formatSignedQuantity } = useFormatters();
  const hasEveryEntry = canViewFinances(useSession().member);
  return (
    <EntryList
      query={useLedgerEntries({ ledger: 'stock', subjectId: product.id })}
      grouping="month"
      getCaption={hasEveryEntry ? () => t('products.stockAfterEach') : undefined}
      renderRow={(entry) => <MovementRow entry={entry} stockUnit={stockUnit} productId={product.id} />}
      header={
        <>
          <ProductSummary product={product} />
          <OtherDivisionsRow
            ledger="stock"
            subjectId={product.id}
            formatTotal={(total) => formatSignedQuantity(total, stockUnit)}
          />
        </>
      }
      emptyState={
        <EmptyState
          icon="swap-vertical"
          title={t(hasEveryEntry ? 'products.noMovementsTitle' : 'customers.noVisibleEntriesTitle')}
          message={t('products.noMovementsMessage')}
        />
      }
    />
  );
}

function ServiceSaleRow({ entry }: { entry: LedgerEntry }): ReactElement {
  const { date, qty, unit } = entry;
  const { formatQuantity, formatShortDate } = useFormatters();
  const quantity = qty !== null && unit !== null && formatQuantity(qty, unit);
  return <EntryRow entry={entry} subtitle={joinDetails([formatShortDate(date), quantity])} lineCount={2} />;
}

/** A service has no stock to move, so its sales are listed instead. */
export function ServiceSales({ product }: { product: ProductWithStock }): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryList
      query={useLedgerEntries({ ledger: 'income', subjectId: product.id })}
      grouping="month"
      renderRow={(entry) => <ServiceSaleRow entry={entry} />}
      header={<ProductSummary product={product} />}
      emptyState={
        <EmptyState
          icon="receipt-outline"
          title={t('products.noSalesTitle')}
          message={t('products.noSalesMessage')}
        />
      }
    />
  );
}
