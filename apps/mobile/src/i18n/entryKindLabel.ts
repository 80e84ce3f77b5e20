import type { Entry } from '@toshdaftar/domain';
import type { TFunction } from 'i18next';

/** Returns the name of the entry's kind. A payment without a customer is "Other income". */
export function getEntryKindLabel(entry: Pick<Entry, 'kind' | 'customerId'>, t: TFunction): string {
  return entry.kind === 'payment_in' && entry.customerId === null
    ? t('terms.otherIncome')
    : t(`terms.kinds.${entry.kind}`);
}
