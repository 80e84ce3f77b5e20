import { object, type ObjectSchema } from 'yup';

import { MAX_PASSWORD_BYTES, MIN_PASSWORD_LENGTH } from '../limits';
import type { Division } from '../model/business';
import type { PartialPermissions } from '../model/member';
import { createNestedSchema, createRule, parseFields } from '../validation/parseFields';
import { booleanSchema, stringSchema } from '../validation/primitiveSchemas';
import {
  castToLowerCase,
  countCharacters,
  divisionSchema,
  isStorableText,
  nameSchema,
} from '../validation/textSchemas';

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
const untrimmedTextSchema = stringSchema.test(createRule('required', (text) => text !== ''));

const passwordSchema = untrimmedTextSchema
  .test(createRule('invalid_characters', isStorableText))
  .test(createRule('password_too_short', (text) => countCharacters(text) >= MIN_PASSWORD_LENGTH))
  .test(
    createRule(
      'password_too_long',
      (text) => !isStorableText(text) || countUtf8Bytes(text) <= MAX_PASSWORD_BYTES,
    ),
  );

const grantsSchema = createNestedSchema(
  object({
    view: booleanSchema,
    create: booleanSchema,
    edit: booleanSchema,
    delete: booleanSchema,
    export: booleanSchema,
  }),
);

const permissionsSchema = createNestedSchema(
  object({
    quarry: grantsSchema,
    crusher: grantsSchema,
    enterprise: grantsSchema,
  }),
);

const staffInputSchema: ObjectSchema<StaffInput> = object({
  name: nameSchema.required(),
  login: nameSchema
    .transform(castToLowerCase)
    .test(createRule('invalid_login', (login) => !/\s/.test(login)))
    .required(),
  password: passwordSchema.required(),
  permissions: permissionsSchema.default({}),
  divisionId: divisionSchema.nullable().default(null),
});

const staffChangesSchema: ObjectSchema<StaffChanges> = object({
  name: nameSchema,
  password: passwordSchema,
  permissions: permissionsSchema,
  divisionId: divisionSchema.nullable(),
  active: booleanSchema,
});

const passwordChangeSchema: ObjectSchema<PasswordChange> = object({
  currentPassword: untrimmedTextSchema.required(),
  newPassword: passwordSchema.required(),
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
