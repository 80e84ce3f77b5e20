import { getDialableNumber, type Customer } from '@toshdaftar/domain';

import type { DebtStart, DebtStarts } from '../../hooks/data/useCustomerDebts';
import type { CustomerWithDebt } from '../../hooks/data/useCustomers';

export const CUSTOMER_ORDERS = ['debt', 'name', 'longestUnpaid'] as const;
export type CustomerOrder = (typeof CUSTOMER_ORDERS)[number];

export const BALANCE_FILTERS = ['all', 'debtors', 'advances'] as const;
export type BalanceFilter = (typeof BALANCE_FILTERS)[number];

/** The phone number is found with or without its spaces and punctuation. */
export function getCustomerSearchText({ name, phoneNumber, note }: Customer): string {
  return [name, phoneNumber, getDialableNumber(phoneNumber ?? ''), note].join(' ');
}

export function matchesBalanceFilter({ debt }: CustomerWithDebt, filter: BalanceFilter): boolean {
  if (filter === 'all') return true;
  return filter === 'debtors' ? debt > 0 : debt < 0;
}

/** Debtors come first, then advances, each from the largest. */
function compareDebts(left: CustomerWithDebt, right: CustomerWithDebt): number {
  return Number(right.debt > 0) - Number(left.debt > 0) || Math.abs(right.debt) - Math.abs(left.debt);
}

/** An unpaid opening debt has no date, and is older than any that has one. */
function compareDebtStarts(left: DebtStart | undefined, right: DebtStart | undefined): number {
  if (!left || !right || left.oldestUnpaidDate === right.oldestUnpaidDate) return 0;
  return (left.oldestUnpaidDate ?? '') < (right.oldestUnpaidDate ?? '') ? -1 : 1;
}

/** @param customers Sorted by name, which stays the order among equals. */
export function sortCustomers(
  customers: readonly CustomerWithDebt[],
  order: CustomerOrder,
  debtStarts: DebtStarts,
): readonly CustomerWithDebt[] {
  if (order === 'name') return customers;
  if (order === 'debt') return [...customers].sort(compareDebts);
  return [...customers].sort(
    (left, right) =>
      compareDebtStarts(debtStarts[left.id], debtStarts[right.id]) || compareDebts(left, right),
  );
}
