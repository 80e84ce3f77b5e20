// The app and the server both make an entry write through these functions. What needs stored totals
// (`negativeStock`, loan and balance limits, wages of closed periods) is checked by the caller afterwards.
import { acceptsNewEntries } from '../access/divisions';
import { assertGrant } from '../access/permissions';
import { FieldValidationError } from '../errors';
import type { Entry, EntryFields } from '../model/entry';
import type { Product } from '../model/masterRecords';
import type { EntryChanges, EntryInput, WriteContext } from '../model/writes';
import { assertPeriodOpen } from '../periods/periodGuards';
import { assertNotDeleted, createStoredRecord } from '../records/storedRecord';
import { deriveEntryFields } from './derivedFields';
import { deriveEditedFields } from './editedFields';
import { parseEntryClassification, parseEntryFields } from './entrySchema';
import type { EntryClassification } from './kindIssues';
import { ENTRY_KIND_RULES } from './kindRules';
import { resolvePriceOverride } from './priceLimits';

export interface EntryWriteContext extends WriteContext {
  /** Includes the entry's product and input product, even if they are deleted. */
  products: readonly Product[];
  closedPeriodIds: ReadonlySet<string>;
}

function assertDivisionAccepts({ kind, division }: EntryClassification, { business }: WriteContext): void {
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
  sentFields: EntryChanges,
  { products, member }: EntryWriteContext,
): boolean {
  const product = products.find(({ id }) => id === sale.productId);
  if (!product || sale.price === null) return false;
  const requestedOverride = sentFields.priceOverride === undefined ? undefined : sale.priceOverride;
  return resolvePriceOverride({ sale, storedSale, requestedOverride, product, member });
}

/** @throws RuleError */
export function createEntryRecord(input: EntryInput, context: EntryWriteContext): Entry {
  const { kind, division } = parseEntryClassification(input);
  assertGrant(context.member, division, 'create');
  assertDivisionAccepts({ kind, division }, context);
  const parsedFields = parseEntryFields({ ...input, kind, division }, context.today);
  const fields = deriveEntryFields(kind, parsedFields, context.products);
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
  const fields = deriveEditedFields(entry, changes, context.products, context.today);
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
