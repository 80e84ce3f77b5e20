import { array, string } from 'yup';

import { isCalendarDate } from '../dates';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MIN_DATE } from '../limits';
import { DIVISIONS } from '../model/business';
import { createRule } from './parseFields';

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

/** Trimmed text. Blank text becomes `null`. */
export const textSchema = string()
  .transform((value: unknown) => (typeof value === 'string' ? value.trim() || null : value))
  .test(createRule('invalid_characters', isStorableText));

export const nameSchema = textSchema.test(
  createRule('name_too_long', (text) => countCharacters(text) <= MAX_NAME_LENGTH),
);

export const noteSchema = textSchema.test(
  createRule('note_too_long', (text) => countCharacters(text) <= MAX_NOTE_LENGTH),
);

export const idSchema = textSchema.lowercase().matches(UUID);

/** Needs `today` in the validation context. */
export const dateSchema = textSchema
  .test(createRule('invalid_date', isCalendarDate))
  .test(createRule('date_too_early', (date) => date >= MIN_DATE))
  .test(createRule('date_in_future', (date, { options }) => date <= options.context?.today));

export const divisionSchema = textSchema.oneOf(DIVISIONS);

export const divisionListSchema = array(divisionSchema.required()).test(
  createRule('duplicate_items', hasUniqueItems),
);
