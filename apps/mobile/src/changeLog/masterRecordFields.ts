import type { Account, Customer, Loan, Product, Worker } from '@toshdaftar/domain';

import { describeOptional, type FieldValue, type FieldValues, type LogTextContext } from './fieldValues';

function describeStatus(record: { active: boolean; deleted: boolean }, t: LogTextContext['t']): FieldValue {
  const label = t('changeLog.fields.status');
  if (record.deleted) return { label, text: t('common.deleted') };
  return { label, text: t(record.active ? 'changeLog.values.active' : 'records.inactive') };
}

export function describeCustomer(customer: Customer, { t, formatters }: LogTextContext): FieldValues {
  return {
    name: { label: t('customers.name'), text: customer.name },
    openingDebt: { label: t('customers.openingDebt'), text: formatters.formatAmount(customer.openingDebt) },
    phoneNumber: { label: t('customers.phoneNumber'), text: customer.phoneNumber },
    note: { label: t('terms.fields.note'), text: customer.note },
    status: describeStatus(customer, t),
  };
}

export function describeWorker(worker: Worker, { t, formatters }: LogTextContext): FieldValues {
  const { formatAmount, formatDate } = formatters;
  const effectiveFrom = worker.rateHistory.at(-1)?.effectiveFrom;
  return {
    name: { label: t('staff.name'), text: worker.name },
    rate: { label: t('changeLog.fields.rate'), text: formatAmount(worker.rate) },
    payBasis: { label: t('changeLog.fields.payBasis'), text: t(`terms.payBases.${worker.payBasis}`) },
    effectiveFrom: describeOptional(t('changeLog.fields.effectiveFrom'), effectiveFrom, formatDate),
    divisionId: describeOptional(t('terms.fields.division'), worker.divisionId, (division) =>
      t(`terms.divisions.${division}`),
    ),
    openingUnpaid: { label: t('changeLog.fields.openingUnpaid'), text: formatAmount(worker.openingUnpaid) },
    status: describeStatus(worker, t),
  };
}

export function describeProduct(product: Product, { t, formatters }: LogTextContext): FieldValues {
  const { formatAmount, formatNumber } = formatters;
  const divisionNames = product.divisionIds.map((division) => t(`terms.divisions.${division}`));
  return {
    name: { label: t('changeLog.fields.title'), text: product.name },
    unit: { label: t('changeLog.fields.unit'), text: t(`terms.units.${product.unit}`) },
    minPrice: describeOptional(t('changeLog.fields.minPrice'), product.minPrice, formatAmount),
    maxPrice: describeOptional(t('changeLog.fields.maxPrice'), product.maxPrice, formatAmount),
    bagKg: describeOptional(t('changeLog.fields.bagKg'), product.bagKg, formatNumber),
    density: describeOptional(t('changeLog.fields.density'), product.density, formatNumber),
    divisionIds: { label: t('setup.divisions'), text: divisionNames.join(', ') || t('common.all') },
    tracksStock: {
      label: t('changeLog.fields.tracksStock'),
      text: t(product.tracksStock ? 'changeLog.values.yes' : 'changeLog.values.no'),
    },
    status: describeStatus(product, t),
  };
}

export function describeAccount(account: Account, { t, formatters }: LogTextContext): FieldValues {
  return {
    name: { label: t('changeLog.fields.title'), text: account.name },
    openingBalance: {
      label: t('changeLog.fields.openingBalance'),
      text: formatters.formatAmount(account.openingBalance),
    },
    type: { label: t('changeLog.fields.accountType'), text: t(`terms.accountTypes.${account.type}`) },
    status: describeStatus(account, t),
  };
}

export function describeLoan(loan: Loan, { t, formatters }: LogTextContext): FieldValues {
  return {
    name: { label: t('changeLog.fields.lender'), text: loan.lender },
    principal: { label: t('changeLog.fields.principal'), text: formatters.formatAmount(loan.principal) },
    ratePct: { label: t('changeLog.fields.ratePct'), text: `${formatters.formatNumber(loan.ratePct)}%` },
    startDate: { label: t('changeLog.fields.startDate'), text: formatters.formatDate(loan.startDate) },
    status: describeStatus(loan, t),
  };
}
