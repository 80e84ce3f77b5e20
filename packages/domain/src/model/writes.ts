import type { Business, Division } from './business';
import type { EntryFields, EntryKind } from './entry';
import type { AccountFields, CustomerFields, LoanFields, ProductFields, WorkerFields } from './masterRecords';
import type { Member } from './member';

/** Who makes a write, and when. */
export interface WriteContext {
  business: Pick<Business, 'id' | 'divisions'>;
  member: Member;
  /** Today in the business's time zone. */
  today: string;
  /** ISO 8601 timestamp. */
  now: string;
}

type CreateInput<Fields, RequiredField extends keyof Fields> = { id: string } & Pick<Fields, RequiredField> &
  Partial<Fields>;

export type CustomerInput = CreateInput<CustomerFields, 'name'>;
export type WorkerInput = CreateInput<WorkerFields, 'name' | 'payBasis' | 'rate'>;
export type ProductInput = CreateInput<ProductFields, 'name' | 'unit'>;
export type AccountInput = CreateInput<AccountFields, 'name' | 'type'>;
export type LoanInput = CreateInput<LoanFields, 'lender' | 'principal' | 'startDate'>;
export type EntryInput = CreateInput<EntryFields, 'date'> & { kind: EntryKind; division: Division };

// In changes, an omitted field keeps its value and `null` clears it.
export type CustomerChanges = Partial<CustomerFields>;
export type WorkerChanges = Partial<WorkerFields> & { effectiveFrom?: string };
export type ProductChanges = Partial<ProductFields>;
export type AccountChanges = Partial<AccountFields>;
export type LoanChanges = Partial<LoanFields>;
export type EntryChanges = Partial<EntryFields>;
