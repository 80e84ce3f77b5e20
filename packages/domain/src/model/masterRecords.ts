import type { Division } from './business';

/** The `version` of a record that was created on a phone and that the server has not accepted yet. */
export const UNSYNCED_VERSION = 0;

export interface StoredRecord {
  id: string;
  businessId: string;
  deleted: boolean;
  /** Epoch microseconds, strictly increasing within a business. */
  version: number;
}

/** Master records are what entries refer to: customers, workers, products, accounts and loans. */
export const MASTER_ENTITIES = ['customer', 'worker', 'product', 'account', 'loan'] as const;
export type MasterEntity = (typeof MASTER_ENTITIES)[number];

export interface CustomerFields {
  name: string;
  phoneNumber: string | null;
  note: string | null;
  openingDebt: number;
  active: boolean;
}
export type Customer = StoredRecord & CustomerFields;

export const PAY_BASES = ['monthly', 'daily', 'trip', 'tonne'] as const;
export type PayBasis = (typeof PAY_BASES)[number];

export interface PayTerms {
  /** `null` on a worker's first terms, which reach back without limit. */
  effectiveFrom: string | null;
  payBasis: PayBasis;
  rate: number;
}

export interface WorkerFields {
  name: string;
  divisionId: Division | null;
  payBasis: PayBasis;
  rate: number;
  openingUnpaid: number;
  active: boolean;
}
export interface Worker extends StoredRecord, WorkerFields {
  /** All terms, oldest first. The last item equals `payBasis` and `rate`. */
  rateHistory: PayTerms[];
}

export const UNITS = ['t', 'm3', 'bag'] as const;
export type Unit = (typeof UNITS)[number];
export type StockUnit = Exclude<Unit, 'bag'>;

export interface ProductFields {
  name: string;
  unit: Unit;
  bagKg: number | null;
  /** Tonnes per m³. */
  density: number | null;
  minPrice: number | null;
  maxPrice: number | null;
  /** Divisions whose forms offer the product. Empty means all of them. */
  divisionIds: Division[];
  tracksStock: boolean;
  active: boolean;
}
export type Product = StoredRecord & ProductFields;

export const ACCOUNT_TYPES = ['cash', 'bank'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

export interface AccountFields {
  name: string;
  type: AccountType;
  openingBalance: number;
  active: boolean;
}
export type Account = StoredRecord & AccountFields;

export interface LoanFields {
  lender: string;
  principal: number;
  /** Annual interest rate. */
  ratePct: number;
  startDate: string;
  active: boolean;
}
export type Loan = StoredRecord & LoanFields;

export interface MasterRecordMap {
  customer: Customer;
  worker: Worker;
  product: Product;
  account: Account;
  loan: Loan;
}
