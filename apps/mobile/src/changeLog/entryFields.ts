import type { Entry } from '@toshdaftar/domain';

import {
  describeOptional,
  describeReferences,
  type FieldValue,
  type FieldValues,
  type LogTextContext,
} from './fieldValues';

function describeFigures(entry: Entry, { t, formatters }: LogTextContext): FieldValues {
  const { formatAmount, formatQuantity, getUnitSymbol } = formatters;
  const unit = entry.unit ?? 't';
  return {
    amount: describeOptional(t('terms.fields.amount'), entry.amount || null, formatAmount),
    qty: describeOptional(t('terms.fields.quantity'), entry.qty, (qty) => formatQuantity(qty, unit)),
    price: describeOptional(t('terms.fields.price'), entry.price, (price) =>
      t('entries.pricePerUnit', { price: formatAmount(price), unit: getUnitSymbol(unit) }),
    ),
  };
}

function describeAccount({ kind, accountId }: Entry, context: LogTextContext): FieldValue {
  const { t } = context;
  if (kind === 'sale') {
    const account = describeReferences(t('terms.fields.payment'), [accountId], context);
    return { ...account, text: account.text ?? t('terms.onCredit') };
  }
  const label = t(kind === 'transfer' ? 'terms.fields.fromAccount' : 'terms.entities.account');
  return describeReferences(label, [accountId], context);
}

function describeLinkedRecords(entry: Entry, context: LogTextContext): FieldValues {
  const { t } = context;
  const workersLabel = t(entry.kind === 'wage_paid' ? 'terms.entities.worker' : 'terms.fields.workers');
  return {
    accountId: describeAccount(entry, context),
    toAccountId: describeReferences(t('terms.fields.toAccount'), [entry.toAccountId], context),
    workerIds: describeReferences(workersLabel, entry.workerIds, context),
    customerId: describeReferences(t('terms.entities.customer'), [entry.customerId], context),
    productId: describeReferences(t('terms.entities.product'), [entry.productId], context),
    loanId: describeReferences(t('terms.entities.loan'), [entry.loanId], context),
    inputProductId: describeReferences(t('changeLog.fields.inputProduct'), [entry.inputProductId], context),
  };
}

function describeMeasurements(entry: Entry, { t, formatters }: LogTextContext): FieldValues {
  const { formatNumber } = formatters;
  const repeatsQuantity = entry.unit === 't' && entry.tonnes === entry.qty && entry.kind !== 'production';
  return {
    inputQty: describeOptional(t('terms.fields.inputProduct'), entry.inputQty, formatNumber),
    tonnes: describeOptional(t('terms.fields.tonnes'), repeatsQuantity ? null : entry.tonnes, formatNumber),
    bagKg: describeOptional(t('changeLog.fields.bagKg'), entry.bagKg, formatNumber),
    density: describeOptional(t('changeLog.fields.density'), entry.density, formatNumber),
    trips: describeOptional(t('terms.fields.trips'), entry.trips, formatNumber),
  };
}

export function describeEntry(entry: Entry, context: LogTextContext): FieldValues {
  const { t, formatters } = context;
  const formatFlag = (isSet: boolean): string | null => (isSet ? t('changeLog.values.yes') : null);
  return {
    ...describeFigures(entry, context),
    ...describeLinkedRecords(entry, context),
    ...describeMeasurements(entry, context),
    expenseCategory: describeOptional(t('terms.fields.category'), entry.expenseCategory, (category) =>
      t(`terms.categories.${category}`),
    ),
    date: { label: t('terms.fields.date'), text: formatters.formatDate(entry.date) },
    division: { label: t('terms.fields.division'), text: t(`terms.divisions.${entry.division}`) },
    vehiclePlate: { label: t('terms.fields.truck'), text: entry.vehiclePlate },
    reason: { label: t('terms.fields.reason'), text: entry.reason },
    note: { label: t('terms.fields.note'), text: entry.note },
    priceOverride: { label: t('changeLog.fields.priceOverride'), text: formatFlag(entry.priceOverride) },
    negativeStock: { label: t('changeLog.fields.negativeStock'), text: formatFlag(entry.negativeStock) },
  };
}
