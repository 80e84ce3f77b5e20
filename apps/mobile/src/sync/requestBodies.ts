import { isOwner, type Member } from '@toshdaftar/domain';

import type { AnyRecord } from '../database/records';

const SERVER_MANAGED_FIELDS = new Set([
  'businessId',
  'deleted',
  'version',
  'rateHistory',
  'bags',
  'stockUnit',
  'negativeStock',
  'createdBy',
  'createdAt',
  'updatedAt',
]);

export function pickFields(record: object, fieldNames: readonly string[]): Record<string, unknown> {
  return Object.fromEntries(Object.entries(record).filter(([fieldName]) => fieldNames.includes(fieldName)));
}

/** Returns the fields from which the rules make `record` again: its input, and also a complete edit. */
export function getWritableFields(record: AnyRecord, member: Member): Record<string, unknown> {
  // On a sale that staff edit, `priceOverride` is the owner's earlier approval, not their own request.
  const isWritable = (fieldName: string): boolean =>
    fieldName === 'priceOverride' ? isOwner(member) : !SERVER_MANAGED_FIELDS.has(fieldName);
  return pickFields(record, Object.keys(record).filter(isWritable));
}
