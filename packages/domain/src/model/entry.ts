import type { Division } from './business';
import type { StockUnit, StoredRecord, Unit } from './masterRecords';

export const ENTRY_KINDS = [
  'sale',
  'expense',
  'payment_in',
  'wage_paid',
  'loan_in',
  'loan_repay',
  'transfer',
  'production',
  'extraction',
  'blasting',
  'loading',
  'adjustment',
  'attendance',
  'refund',
  'owner_contribution',
  'owner_withdrawal',
] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export const EXPENSE_CATEGORIES = [
  'fuel',
  'explosives',
  'electricity',
  'spare_parts',
  'repairs',
  'packaging',
  'transport',
  'meals',
  'rent',
  'taxes',
  'interest',
  'other',
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

/** The fields of an entry that a member can set. A field that the kind does not use is `null`. */
export interface EntryFields {
  /** Calendar date, `YYYY-MM-DD`. */
  date: string;
  productId: string | null;
  /** In `unit`. Signed on an adjustment. */
  qty: number | null;
  unit: Unit | null;
  bagKg: number | null;
  density: number | null;
  /** Derived from `qty`, unless typed over on production. */
  tonnes: number | null;
  trips: number | null;
  /** Per `unit`. */
  price: number | null;
  priceOverride: boolean;
  /** 0 on an entry that carries no money. */
  amount: number;
  accountId: string | null;
  toAccountId: string | null;
  customerId: string | null;
  workerIds: string[];
  loanId: string | null;
  inputProductId: string | null;
  /** In the stock unit of the input product. */
  inputQty: number | null;
  expenseCategory: ExpenseCategory | null;
  vehiclePlate: string | null;
  reason: string | null;
  note: string | null;
}
export type EntryField = keyof EntryFields;

export interface Entry extends StoredRecord, EntryFields {
  division: Division;
  kind: EntryKind;
  bags: number | null;
  /** `null` when the entry's product has no stock. */
  stockUnit: StockUnit | null;
  negativeStock: boolean;
  createdBy: string;
  createdAt: string;
  updatedAt: string;
}
