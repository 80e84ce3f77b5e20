// The app and the server both make an entry write through these functions. What needs stored totals
// (`negativeStock`, loan and balance limits, wages of closed periods) is checked by the caller afterwards.
import { acceptsNewEntries } from '../access/divisions';
import { assertGrant } from '../access/permissions';
import { applyChanges, hasChangedField } from '../collections';
import { FieldValidationError } from '../errors';
import type { Entry, EntryFields } from '../model/entry';
import type { Product } from '../model/masterRecords';
import type { EntryChanges, EntryInput, WriteContext } from '../model/writes';
import { assertPeriodOpen } from '../periods/periodGuards';
import { assertNotDeleted, createStoredRecord } from '../records/storedRecord';
import { deriveEntryFields } from './derivedFields';
import { parseEntryFields } from './entrySchema';
import { ENTRY_KIND_RULES } from './kindRules';
import { resolvePriceOverride } from './priceLimits';

export interface EntryWriteContext extends WriteContext {
  /** Includes the entry's product and input product, even if they are deleted. */
  products: readonly Product[];
  closedPeriodIds: ReadonlySet<string>;
}

const TONNES_SOURCE_FIELDS = ['productId', 'qty', 'unit', 'bagKg', 'density'] as const;

function assertDivisionAccepts({ kind, division }: EntryInput, { business }: WriteContext): void {
  if (!ENTRY_KIND_RULES[kind].divisions.includes(division)) {
    throw new FieldValidationError([{ field: 'division', reason: 'division_not_allowed' }]);
  }
  if (!acceptsNewEntries(business, division)) {
    throw new FieldValidationError([{ field: 'division', reason: 'division_disabled' }]);
  }
}

function getPriceOverride(
  sale: EntryFields,
  storedSale: Entry | null,
  { priceOverride }: EntryChanges,
  { products, member }: EntryWriteContext,
): boolean {
  const product = products.find(({ id }) => id === sale.productId);
  if (!product || sale.price === null) return false;
  return resolvePriceOverride({ sale, storedSale, requestedOverride: priceOverride, product, member });
}

/** Applies `changes`, first clearing the stored values that came from a field which has now changed. */
function mergeEntryChanges(entry: Entry, changes: EntryChanges): Entry {
  const changedEntry = applyChanges(entry, changes);
  changedEntry.productId = changedEntry.productId?.toLowerCase() ?? null;

  if (changedEntry.productId !== entry.productId) {
    return applyChanges<Entry>({ ...entry, bagKg: null, density: null, tonnes: null }, changes);
  }
  if (hasChangedField(entry, changedEntry, TONNES_SOURCE_FIELDS)) {
    return applyChanges<Entry>({ ...entry, tonnes: null }, changes);
  }
  return changedEntry;
}

/** @throws RuleError */
export function createEntryRecord(input: EntryInput, context: EntryWriteContext): Entry {
  const { kind, division } = input;
  assertGrant(context.member, division, 'create');
  assertDivisionAccepts(input, context);
  const fields = deriveEntryFields(kind, parseEntryFields(input, context.today), context.products);
  assertPeriodOpen(context.closedPeriodIds, division, fields.date);

  return {
    ...createStoredRecord(input.id, context),
    ...fields,
    kind,
    division,
    priceOverride: getPriceOverride(fields, null, input, context),
    negativeStock: false,
    createdBy: context.member.uid,
    createdAt: context.now,
    updatedAt: context.now,
  };
}

/** @throws RuleError */
export function updateEntryRecord(entry: Entry, changes: EntryChanges, context: EntryWriteContext): Entry {
  assertGrant(context.member, entry.division, 'edit');
  assertNotDeleted('entry', entry);
  assertPeriodOpen(context.closedPeriodIds, entry.division, entry.date);
  const parsedFields = parseEntryFields(mergeEntryChanges(entry, changes), context.today);
  const fields = deriveEntryFields(entry.kind, parsedFields, context.products);
  assertPeriodOpen(context.closedPeriodIds, entry.division, fields.date);

  return {
    ...entry,
    ...fields,
    priceOverride: getPriceOverride(fields, entry, changes, context),
    updatedAt: context.now,
  };
}

/** @throws RuleError */
export function deleteEntryRecord(entry: Entry, context: Omit<EntryWriteContext, 'products'>): Entry {
  assertGrant(context.member, entry.division, 'delete');
  if (entry.deleted) return entry;
  assertPeriodOpen(context.closedPeriodIds, entry.division, entry.date);
  return { ...entry, deleted: true, updatedAt: context.now };
}
