import type { TFunction } from 'i18next';

import type { RecordNames } from '../hooks/data/useRecordNames';
import type { Formatters } from '../i18n/formatters';

export interface LogTextContext {
  t: TFunction;
  formatters: Formatters;
  names: RecordNames;
}

/** One field of a logged record, in the user's language. */
export interface FieldValue {
  label: string;
  /** `null` if the field is empty. */
  text: string | null;
  /** The ids behind `text`, which tell apart records that have the same name. */
  reference?: string;
}

/** The fields of a record by name, most important first. */
export type FieldValues = Record<string, FieldValue>;

export function getRecordName(id: string, { t, names }: LogTextContext): string {
  return names[id] ?? t('changeLog.unknownName');
}

export function describeOptional<Value>(
  label: string,
  value: Value | null | undefined,
  formatValue: (value: Value) => string,
): FieldValue {
  return { label, text: value === null || value === undefined ? null : formatValue(value) };
}

export function describeReferences(
  label: string,
  ids: readonly (string | null)[],
  context: LogTextContext,
): FieldValue {
  const presentIds = ids.filter((id) => id !== null);
  const names = presentIds.map((id) => getRecordName(id, context));
  // Sorted, because the order in which workers were ticked is not a change.
  return { label, text: names.sort().join(', ') || null, reference: presentIds.sort().join() };
}
