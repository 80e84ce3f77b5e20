import type { EntryField, EntryFields } from '../model/entry';
import type { MasterEntity } from '../model/masterRecords';

export interface EntryReference {
  entity: MasterEntity;
  id: string;
  field: EntryField;
}

const REFERENCE_FIELDS = [
  ['productId', 'product'],
  ['inputProductId', 'product'],
  ['accountId', 'account'],
  ['toAccountId', 'account'],
  ['customerId', 'customer'],
  ['loanId', 'loan'],
  ['workerIds', 'worker'],
] as const;

// References are read before validation, so a value may be blank or of the wrong type.
function isNonEmptyText(value: unknown): value is string {
  return typeof value === 'string' && value !== '';
}

/** Returns the master records that an entry, or a change to one, refers to. Ids are in lower case. */
export function getEntryReferences(fields: Partial<EntryFields>): EntryReference[] {
  const references: EntryReference[] = [];
  for (const [field, entity] of REFERENCE_FIELDS) {
    const value = fields[field];
    for (const id of Array.isArray(value) ? value : [value]) {
      if (isNonEmptyText(id)) references.push({ entity, id: id.toLowerCase(), field });
    }
  }
  return references;
}
