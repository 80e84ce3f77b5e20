// The tables of migrations/, with the camelCase names that Kysely's CamelCasePlugin maps to snake_case.
import type {
  Account,
  Business,
  Customer,
  Entry,
  Loan,
  MasterEntity,
  MasterRecordMap,
  Member,
  MonthlyTotal,
  PeriodClose,
  Posting,
  Product,
  Worker,
} from '@toshdaftar/domain';
import type { Generated, JSONColumnType } from 'kysely';

/** A record whose decimal fields are stored as integers, in columns such as `amountHundredths`. */
type ScaledRow<
  Source,
  HundredthsField extends keyof Source & string,
  ThousandthsField extends keyof Source & string = never,
> = Omit<Source, HundredthsField | ThousandthsField> & {
  [Field in HundredthsField as `${Field}Hundredths`]: Source[Field];
} & { [Field in ThousandthsField as `${Field}Thousandths`]: Source[Field] };

/** Every record that has a version, by the entity name of its log items. */
export interface RecordMap extends MasterRecordMap {
  entry: Entry;
  member: Member;
  business: Business;
  period: PeriodClose;
}
export type RecordEntity = keyof RecordMap;

export interface LogItemRow {
  businessId: string;
  version: number;
  uid: string;
  at: string;
  entity: RecordEntity;
  entityId: string;
  action: 'create' | 'update' | 'delete';
  before: object | null;
  after: object;
  hasConflict: boolean;
  hasPasswordChange: boolean;
  reason: string | null;
  idempotencyKey: string | null;
}

export interface Tables {
  businesses: Business & { lastVersion: Generated<number>; syncEpoch: Generated<string> };
  members: Member;
  credentials: { uid: string; passwordHash: string; tokenStamp: Generated<string> };
  passwordAttempts: { key: string; attemptCount: number; expiresAt: string };
  customers: ScaledRow<Customer, 'openingDebt'>;
  workers: ScaledRow<Omit<Worker, 'rateHistory'>, 'rate' | 'openingUnpaid'> & {
    rateHistory: JSONColumnType<Worker['rateHistory']>;
  };
  products: ScaledRow<Product, 'minPrice' | 'maxPrice', 'bagKg' | 'density'>;
  accounts: ScaledRow<Account, 'openingBalance'>;
  loans: ScaledRow<Loan, 'principal' | 'ratePct'>;
  entries: ScaledRow<Entry, 'price' | 'amount', 'qty' | 'bagKg' | 'density' | 'tonnes' | 'inputQty'>;
  entryReferences: {
    businessId: string;
    entryId: string;
    entity: MasterEntity;
    recordId: string;
    periodId: string;
  };
  postings: Posting & { businessId: string; entryId: string };
  monthlyTotals: MonthlyTotal & { businessId: string };
  allTimeTotals: Omit<MonthlyTotal, 'month'> & { businessId: string };
  periods: PeriodClose;
  logItems: LogItemRow;
}

type SnakeCase<Name extends string> = Name extends `${infer First}${infer Rest}`
  ? `${First extends Lowercase<First> ? First : `_${Lowercase<First>}`}${SnakeCase<Rest>}`
  : Name;

/** A row with PostgreSQL's own column names. */
export type UnmappedRow<TableName extends keyof Tables> = {
  [Field in keyof Tables[TableName] & string as SnakeCase<Field>]: Tables[TableName][Field];
};
