import { ValidationError, type AnyObject, type ObjectSchema, type TestConfig, type TestFunction } from 'yup';

import { assertNoIssues, type FieldIssue } from '../errors';
import { WRONG_TYPE_REASON } from './primitiveSchemas';
import { VALIDATION_MESSAGES, type ValidationReason } from './reasons';

export type Rule<Value> = TestConfig<Value | null | undefined, AnyObject>;

/** Returns a yup test that fails with `reason`. It does not run on a missing value. */
export function createRule<Value>(
  reason: ValidationReason,
  isValid: TestFunction<Value, AnyObject>,
): Rule<Value> {
  return {
    name: reason,
    message: reason,
    test: (value, context) => value === null || value === undefined || isValid.call(context, value, context),
  };
}

function getReason(error: ValidationError): ValidationReason {
  if (Object.hasOwn(VALIDATION_MESSAGES, error.message)) return error.message as ValidationReason;
  const isMissing = ['required', 'optionality', 'nullable'].includes(error.type ?? '');
  return isMissing ? 'required' : 'invalid_value';
}

function toFieldIssue(error: ValidationError): FieldIssue {
  // The issue of an array item, such as `workerIds[2]`, belongs to the array.
  return { field: (error.path ?? '').replace(/\[\d+\]$/, ''), reason: getReason(error) };
}

/** Replaces yup's `stripUnknown`, which throws a TypeError on a key such as `constructor`. */
function pickKnownFields(values: unknown, { fields }: { fields: object }): unknown {
  if (typeof values !== 'object' || values === null || Array.isArray(values)) return values;
  return Object.fromEntries(Object.entries(values).filter(([field]) => Object.hasOwn(fields, field)));
}

/** Returns `schema` as an optional field of another object schema. */
export function createNestedSchema<Fields extends AnyObject>(
  schema: ObjectSchema<Fields>,
): ObjectSchema<Fields | undefined, AnyObject, undefined, 'd'> {
  return schema
    .transform((values: unknown) => pickKnownFields(values, schema))
    .typeError(WRONG_TYPE_REASON)
    .optional()
    .default(undefined);
}

/** Casts `values` to the schema's fields. A field that has an issue keeps its invalid value. */
export function castFields<Fields extends AnyObject>(
  schema: ObjectSchema<Fields>,
  values: object,
  context: AnyObject = {},
): { fields: Fields; issues: FieldIssue[] } {
  const knownValues = pickKnownFields(values, schema);
  try {
    return { fields: schema.validateSync(knownValues, { abortEarly: false, context }) as Fields, issues: [] };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    // `error.value` is the input as it was sent, without casts or defaults.
    const fields = schema.cast(knownValues, { assert: false, context }) as Fields;
    return { fields, issues: error.inner.map(toFieldIssue) };
  }
}

/**
 * Returns the schema's fields from `values`, which are API values or the text of a form.
 * @throws FieldValidationError
 */
export function parseFields<Fields extends AnyObject>(
  schema: ObjectSchema<Fields>,
  values: object,
  context?: AnyObject,
): Fields {
  const { fields, issues } = castFields(schema, values, context);
  assertNoIssues(issues);
  return fields;
}
