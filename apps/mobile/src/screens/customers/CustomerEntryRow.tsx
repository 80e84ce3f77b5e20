import { calculateBalance } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow } from '../../components/entries/EntryRow';
import { joinDetails } from '../../components/lists/joinDetails';
import type { LedgerEntry } from '../../hooks/data/useLedgerEntries';
import { useRecordNames } from '../../hooks/data/useRecordNames';
import { useFormatters } from '../../hooks/useFormatters';

interface CustomerEntryRowProps {
  entry: LedgerEntry;
  openingDebt: number;
}

/** A sale, payment or refund of one customer, with the debt after it where that is known. */
export function CustomerEntryRow({ entry, openingDebt }: CustomerEntryRowProps): ReactElement {
  const { kind, productId, accountId, qty, unit, trips, vehiclePlate, runningTotal } = entry;
  const { t } = useTranslation();
  const names = useRecordNames();
  const { formatAmount, formatCount, formatQuantity, formatShortDate } = useFormatters();
  const isSale = kind === 'sale';
  // The quantity comes first, so that a long product name cannot push it out of the row.
  const goods = joinDetails([
    qty !== null && unit && formatQuantity(qty, unit),
    productId && names[productId],
  ]);
  const details = isSale
    ? [accountId && t('customers.paidNow'), vehiclePlate ?? (trips ? formatCount(trips, 'trips') : null)]
    : [accountId && names[accountId]];

  const describeDebt = (debt: number): string =>
    debt < 0 ? t('customers.advanceAfterEntry', { amount: formatAmount(-debt) }) : formatAmount(debt);

  return (
    <EntryRow
      entry={entry}
      title={isSale ? goods : t(`terms.kinds.${kind}`)}
      subtitle={joinDetails([formatShortDate(entry.date), ...details])}
      caption={runningTotal === null ? undefined : describeDebt(calculateBalance(openingDebt, runningTotal))}
      badge={undefined}
    />
  );
}
