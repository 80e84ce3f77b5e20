import type { Entry } from '@toshdaftar/domain';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useRecordNames } from '../../hooks/data/useRecordNames';
import { useFormatters } from '../../hooks/useFormatters';
import { getEntryKindLabel } from '../../i18n/entryKindLabel';
import type { Formatters } from '../../i18n/formatters';
import { joinDetails } from '../lists/joinDetails';
import type { ListRowProps } from '../lists/ListRow';
import { ENTRY_KIND_ICONS } from '../records/appearance';

export type EntrySummary = Pick<
  ListRowProps,
  'icon' | 'tone' | 'title' | 'subtitle' | 'value' | 'valueTone' | 'caption'
>;

interface SummaryContext extends Formatters {
  t: TFunction;
  getName: (id: string | null) => string;
}

function summarizeCashMovement(
  entry: Entry,
  sign: 1 | -1,
  subject: string,
  context: SummaryContext,
): EntrySummary {
  const kindLabel = getEntryKindLabel(entry, context.t);
  return {
    title: subject || kindLabel,
    subtitle: joinDetails([subject && kindLabel, context.getName(entry.accountId), entry.note]),
    value: context.formatSignedAmount(sign * entry.amount),
    valueTone: sign > 0 ? 'positive' : 'negative',
  };
}

function summarizeEntry(entry: Entry, context: SummaryContext): EntrySummary {
  const { t, getName, formatAmount, formatSignedAmount, formatQuantity, formatSignedQuantity, formatCount } =
    context;
  const kindLabel = getEntryKindLabel(entry, t);
  const productName = getName(entry.productId);
  const workerNames = entry.workerIds.map(getName).join(', ');
  const workerCount = formatCount(entry.workerIds.length, 'workers');
  const quantity =
    entry.qty !== null && entry.unit !== null ? formatQuantity(entry.qty, entry.unit) : undefined;

  switch (entry.kind) {
    case 'sale':
      return {
        title: getName(entry.customerId) || t('terms.walkInBuyer'),
        subtitle: joinDetails([quantity, productName]),
        ...(entry.accountId === null
          ? { value: formatAmount(entry.amount), caption: t('terms.onCredit') }
          : { value: formatSignedAmount(entry.amount), valueTone: 'positive' }),
      };
    case 'production':
      return {
        title: productName,
        subtitle: joinDetails([kindLabel, workerCount]),
        value: formatQuantity(entry.tonnes ?? 0, 't'),
        caption: entry.unit === 't' ? undefined : quantity,
      };
    case 'extraction':
    case 'blasting':
    case 'loading':
      return {
        title: joinDetails([kindLabel, productName]),
        subtitle: joinDetails([entry.trips ? formatCount(entry.trips, 'trips') : null, workerNames]),
        value: quantity,
      };
    case 'adjustment':
      return {
        title: productName,
        subtitle: entry.reason ?? kindLabel,
        value: formatSignedQuantity(entry.qty ?? 0, entry.unit ?? 't'),
      };
    case 'attendance':
      return { title: kindLabel, subtitle: workerNames, caption: workerCount };
    case 'transfer':
      return {
        title: kindLabel,
        subtitle: `${getName(entry.accountId)} → ${getName(entry.toAccountId)}`,
        value: formatAmount(entry.amount),
      };
    case 'expense':
      return summarizeCashMovement(
        entry,
        -1,
        t(`terms.categories.${entry.expenseCategory ?? 'other'}`),
        context,
      );
    case 'wage_paid':
      return summarizeCashMovement(entry, -1, workerNames, context);
    case 'payment_in':
    case 'loan_in':
    case 'owner_contribution':
      return summarizeCashMovement(entry, 1, getName(entry.customerId ?? entry.loanId), context);
    case 'refund':
    case 'loan_repay':
    case 'owner_withdrawal':
      return summarizeCashMovement(entry, -1, getName(entry.customerId ?? entry.loanId), context);
  }
}

/** Returns a function that describes an entry as a list row. */
export function useEntrySummary(): (entry: Entry) => EntrySummary {
  const { t } = useTranslation();
  const names = useRecordNames();
  const context: SummaryContext = { ...useFormatters(), t, getName: (id) => names[id ?? ''] ?? '' };
  return (entry) => ({ ...ENTRY_KIND_ICONS[entry.kind], ...summarizeEntry(entry, context) });
}
