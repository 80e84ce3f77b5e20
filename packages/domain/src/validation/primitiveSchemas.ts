// yup's `string()`, `number()` and `boolean()` coerce: they read `[5]` as 5 and `true` as a name, and throw
// a TypeError on an object without a string form. These schemas report a wrong type as an issue instead.
import { mixed } from 'yup';

import type { ValidationReason } from './reasons';

export const WRONG_TYPE_REASON: ValidationReason = 'invalid_value';

const isString = (value: unknown): value is string => typeof value === 'string';
const isBoolean = (value: unknown): value is boolean => typeof value === 'boolean';
const isNumber = (value: unknown): value is number => typeof value === 'number' && !Number.isNaN(value);

export const stringSchema = mixed(isString).typeError(WRONG_TYPE_REASON);
export const booleanSchema = mixed(isBoolean).typeError(WRONG_TYPE_REASON);
export const numberSchema = mixed(isNumber).typeError('invalid_number' satisfies ValidationReason);
