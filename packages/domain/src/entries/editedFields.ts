import { applyChanges, hasChangedField } from '../collections';
import { assertNoIssues } from '../errors';
import type { Entry, EntryFields } from '../model/entry';
import type { Product } from '../model/masterRecords';
import type { EntryChanges } from '../model/writes';
import { deriveEntryFields, type Measurements } from './derivedFields';
import { parseEntryFields } from './entrySchema';

const IMMUTABLE_FIELDS = ['kind', 'division'] as const;
const TONNES_SOURCE_FIELDS = ['productId', 'qty', 'unit', 'bagKg', 'density'] as const;

function assertSameClassification(entry: Entry, changedEntry: Entry): void {
  const changedFields = IMMUTABLE_FIELDS.filter((field) => changedEntry[field] !== entry[field]);
  assertNoIssues(changedFields.map((field) => ({ field, reason: 'invalid_value' })));
}

/** Returns the stored fields that came from a field which the edit changes. */
function getStaleFields(entry: Entry, fields: EntryFields): ('bagKg' | 'density' | 'tonnes')[] {
  if (fields.productId !== entry.productId) return ['bagKg', 'density', 'tonnes'];
  return hasChangedField(entry, fields, TONNES_SOURCE_FIELDS) ? ['tonnes'] : [];
}

/**
 * Returns the fields of `entry` after `changes`. A stale value is derived again unless `changes` has one.
 * @throws FieldValidationError
 */
export function deriveEditedFields(
  entry: Entry,
  changes: EntryChanges,
  products: readonly Product[],
  today: string,
): EntryFields & Measurements {
  const changedEntry = applyChanges(entry, changes);
  assertSameClassification(entry, changedEntry);

  const fields = parseEntryFields(changedEntry, today);
  for (const field of getStaleFields(entry, fields)) {
    if (changes[field] === undefined) fields[field] = null;
  }
  const derivedFields = deriveEntryFields(entry.kind, fields, products);
  const hasNewMeasurements =
    derivedFields.unit !== entry.unit || hasChangedField(entry, fields, TONNES_SOURCE_FIELDS);
  if (hasNewMeasurements) return derivedFields;

  // A factor that the product has gained since must not enter through an edit of another field.
  return { ...derivedFields, bagKg: entry.bagKg, density: entry.density, bags: entry.bags };
}
