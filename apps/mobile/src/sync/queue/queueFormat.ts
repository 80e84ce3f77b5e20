// The queue is the only data that exists nowhere else. A new release must read every format written before it.
import { DIVISIONS, ENTRY_KINDS, type Entry } from '@toshdaftar/domain';

import { isObject } from '../../api/responseBodies';
import type { Entity } from '../../database/records';
import { parseStoredJson } from '../keyValueStorage';
import { CHANGE_ACTIONS, type QueuedChange } from './queuedChange';

const FORMAT_VERSION = 1;

/** The value of one storage key: what one tap on Save queued. */
export interface StoredSave {
  changes: QueuedChange[];
  /** Rejected changes of other keys that this Save replaces. They count as removed from the moment it is stored. */
  replacedChangeIds: string[];
}

export function getQueueKeyPrefix(uid: string): string {
  return `queue:${uid}:`;
}

/** An entry is stored without its `null` fields, which are about a third of its length. */
const NULL_ENTRY_FIELDS: { [Field in keyof Entry as null extends Entry[Field] ? Field : never]: null } = {
  productId: null,
  qty: null,
  unit: null,
  bagKg: null,
  density: null,
  tonnes: null,
  trips: null,
  price: null,
  accountId: null,
  toAccountId: null,
  customerId: null,
  loanId: null,
  inputProductId: null,
  inputQty: null,
  expenseCategory: null,
  vehiclePlate: null,
  reason: null,
  note: null,
  bags: null,
  stockUnit: null,
};

function isOneOf(allowedValues: readonly unknown[], value: unknown): boolean {
  return allowedValues.includes(value);
}

/** Checks the fields without which a record could not be shown. The server validates the rest. */
const RECORD_CHECKS: Record<Entity, (record: Record<string, unknown>) => boolean> = {
  entry: ({ kind, division, date, amount, workerIds }) =>
    isOneOf(ENTRY_KINDS, kind) &&
    isOneOf(DIVISIONS, division) &&
    typeof date === 'string' &&
    typeof amount === 'number' &&
    Array.isArray(workerIds),
  customer: ({ name, openingDebt }) => typeof name === 'string' && typeof openingDebt === 'number',
  worker: ({ name, rateHistory }) => typeof name === 'string' && Array.isArray(rateHistory),
  product: ({ name, divisionIds }) => typeof name === 'string' && Array.isArray(divisionIds),
  account: ({ name }) => typeof name === 'string',
  loan: ({ lender, principal }) => typeof lender === 'string' && typeof principal === 'number',
};

function isQueuedChange(change: unknown): change is QueuedChange {
  return (
    isObject(change) &&
    typeof change.id === 'string' &&
    typeof change.sequence === 'number' &&
    isOneOf(CHANGE_ACTIONS, change.action) &&
    isOneOf(Object.keys(RECORD_CHECKS), change.entity) &&
    isObject(change.record) &&
    typeof change.record.id === 'string' &&
    typeof change.record.version === 'number' &&
    typeof change.record.deleted === 'boolean' &&
    RECORD_CHECKS[change.entity as Entity](change.record)
  );
}

function omitNullFields(change: QueuedChange): object {
  if (change.entity !== 'entry') return change;
  const fields = Object.entries(change.record).filter(([, value]) => value !== null);
  return { ...change, record: Object.fromEntries(fields) };
}

function restoreNullFields(change: QueuedChange): QueuedChange {
  return change.entity === 'entry'
    ? { ...change, record: { ...NULL_ENTRY_FIELDS, ...change.record } }
    : change;
}

export function serializeSave({ changes, replacedChangeIds }: StoredSave): string {
  return JSON.stringify({
    formatVersion: FORMAT_VERSION,
    changes: changes.map(omitNullFields),
    replacedChangeIds,
  });
}

/** Returns `null` if `text` is damaged or was written by a newer release. */
export function parseSave(text: string | null): StoredSave | null {
  const value = parseStoredJson(text);
  if (!isObject(value) || value.formatVersion !== FORMAT_VERSION) return null;
  const { changes, replacedChangeIds } = value;
  if (!Array.isArray(changes) || !changes.every(isQueuedChange) || !Array.isArray(replacedChangeIds))
    return null;
  return { changes: changes.map(restoreNullFields), replacedChangeIds: replacedChangeIds.map(String) };
}
