import { array, mixed, type MixedSchema } from 'yup';

import { isCalendarDate } from '../dates';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MIN_DATE } from '../limits';
import { DIVISIONS } from '../model/business';
import { createRule } from './parseFields';
import { stringSchema, WRONG_TYPE_REASON } from './primitiveSchemas';

// With the `u` flag a surrogate pair is one code point, so the range matches lone surrogates only.
const LONE_SURROGATE = /[\ud800-\udfff]/u;
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** PostgreSQL cannot store NUL or a lone surrogate. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !LONE_SURROGATE.test(text);
}

export function countCharacters(text: string): number {
  return [...text].length;
}

export function hasUniqueItems(items: readonly unknown[]): boolean {
  return new Set(items).size === items.length;
}

/** Returns a yup transform that skips values of other types. yup's own `lowercase()` throws on them. */
export function createTextTransform(
  convertText: (text: string) => string | null,
): (value: unknown) => unknown {
  return (value) => (typeof value === 'string' ? convertText(value) : value);
}

const castToTrimmedText = createTextTransform((text) => text.trim() || null);
export const castToLowerCase = createTextTransform((text) => text.toLowerCase());
export const castToUpperCase = createTextTransform((text) => text.toUpperCase());

/** Trimmed text. Blank text becomes `null`. */
export const textSchema = stringSchema
  .transform(castToTrimmedText)
  .test(createRule('invalid_characters', isStorableText));

export const nameSchema = textSchema.test(
  createRule('name_too_long', (text) => countCharacters(text) <= MAX_NAME_LENGTH),
);

export const noteSchema = textSchema.test(
  createRule('note_too_long', (text) => countCharacters(text) <= MAX_NOTE_LENGTH),
);

export const idSchema = textSchema
  .transform(castToLowerCase)
  .test(createRule('invalid_value', (id) => UUID.test(id)));

/** Needs `today` in the validation context. */
export const dateSchema = textSchema
  .test(createRule('invalid_date', isCalendarDate))
  .test(createRule('date_too_early', (date) => date >= MIN_DATE))
  .test(createRule('date_in_future', (date, { options }) => date <= options.context?.today));

export function createEnumSchema<Value extends string>(
  values: readonly Value[],
): MixedSchema<Value | undefined> {
  const isListed = (value: unknown): value is Value => values.some((listedValue) => listedValue === value);
  return mixed(isListed).transform(castToTrimmedText).typeError(WRONG_TYPE_REASON);
}

export const divisionSchema = createEnumSchema(DIVISIONS);

export const divisionListSchema = array(divisionSchema.required())
  .typeError(WRONG_TYPE_REASON)
  .test(createRule('duplicate_items', hasUniqueItems));
