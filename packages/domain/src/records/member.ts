import { boolean, mixed, object, string, type ObjectSchema } from 'yup';

import { MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH } from '../limits';
import type { Division } from '../model/business';
import type { PartialPermissions } from '../model/member';
import { createRule, parseFields } from '../validation/parseFields';
import { countCharacters, divisionSchema, isStorableText, nameSchema } from '../validation/textSchemas';

export interface StaffInput {
  name: string;
  login: string;
  password: string;
  permissions: PartialPermissions;
  divisionId: Division | null;
}

export type StaffChanges = Partial<Omit<StaffInput, 'login'> & { active: boolean }>;

export interface PasswordChange {
  currentPassword: string;
  newPassword: string;
}

export function normalizeLogin(login: string): string {
  return login.trim().toLowerCase();
}

function countUtf8Bytes(text: string): number {
  // encodeURIComponent writes each byte outside ASCII as one `%XX`.
  return encodeURIComponent(text).replace(/%../g, '_').length;
}

// A password is not trimmed: its spaces are part of it.
const passwordSchema = string()
  .test(createRule('invalid_characters', isStorableText))
  .test(createRule('password_too_short', (text) => countCharacters(text) >= MIN_PASSWORD_LENGTH))
  .test(
    createRule(
      'password_too_long',
      (text) => !isStorableText(text) || countUtf8Bytes(text) <= MAX_PASSWORD_BYTES,
    ),
  );

const staffInputSchema: ObjectSchema<StaffInput> = object({
  name: nameSchema.required(),
  login: nameSchema
    .lowercase()
    .test(createRule('invalid_login', (login) => !/\s/.test(login)))
    .required(),
  password: passwordSchema.defined(),
  permissions: mixed<PartialPermissions>().default({}),
  divisionId: divisionSchema.nullable().default(null),
});

const staffChangesSchema: ObjectSchema<StaffChanges> = object({
  name: nameSchema,
  password: passwordSchema,
  permissions: mixed<PartialPermissions>(),
  divisionId: divisionSchema.nullable(),
  active: boolean(),
});

const passwordChangeSchema: ObjectSchema<PasswordChange> = object({
  currentPassword: string().required(),
  newPassword: passwordSchema.defined(),
});

export function parseStaffInput(values: object): StaffInput {
  return parseFields(staffInputSchema, values);
}

/** Validates the fields that are present in `values`. */
export function parseStaffChanges(values: object): StaffChanges {
  return parseFields(staffChangesSchema, values);
}

export function parsePasswordChange(values: object): PasswordChange {
  return parseFields(passwordChangeSchema, values);
}
