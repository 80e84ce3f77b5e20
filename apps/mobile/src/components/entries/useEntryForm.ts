import { parseEntryFields, type Entry, type EntryFields, type FieldIssue } from '@toshdaftar/domain';

import type { Write } from '../../hooks/data/useSaveWrites';
import { useToday } from '../../hooks/data/useToday';
import { useAppForm, type AppForm } from '../forms/useAppForm';
import type { EntryFormData, EntryFormValues } from './EntryFormLoader';

export type ParsedEntry = EntryFields & Pick<Entry, 'kind' | 'division'>;
export type EntryForm<Values extends EntryFormValues> = AppForm<Values, ParsedEntry>;

/**
 * Validates a form's values with the domain's rules.
 * @param formIssues What the form itself objects to, reported together with the domain's issues.
 * @throws FieldValidationError
 */
export function parseEntryValues(
  values: EntryFormValues,
  today: string,
  formIssues: readonly FieldIssue[] = [],
): ParsedEntry {
  return { ...parseEntryFields(values, today, formIssues), kind: values.kind, division: values.division };
}

/**
 * A form whose values are named like the entry's fields.
 * @param options.requiredFields Choices that this form needs although the entry kind does not.
 */
export function useEntryForm<Values extends EntryFormValues>(
  defaultValues: Values,
  { requiredFields = [] }: { requiredFields?: readonly (keyof Values & string)[] } = {},
): EntryForm<Values> {
  const today = useToday();
  return useAppForm(defaultValues, (values) => {
    const missingFields = requiredFields.filter((field) => values[field] === null);
    return parseEntryValues(
      values,
      today,
      missingFields.map((field) => ({ field, reason: 'required' })),
    );
  });
}

/** Returns the write that saves an entry's form: an update of `entry`, or a create if it is `null`. */
export function buildEntryWrite(
  { id, entry }: Pick<EntryFormData, 'id' | 'entry'>,
  parsedEntry: ParsedEntry,
): Write {
  if (!entry) return { entity: 'entry', action: 'create', input: { ...parsedEntry, id } };
  const { kind, division, ...changes } = parsedEntry;
  return { entity: 'entry', action: 'update', id, changes, baseVersion: entry.version };
}
