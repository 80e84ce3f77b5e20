import { ValidationError, type AnyObject, type ObjectSchema, type TestConfig, type TestFunction } from 'yup';

import { assertNoIssues, type FieldIssue } from '../errors';
import { VALIDATION_MESSAGES, type ValidationReason } from './reasons';

/** Returns a yup test that fails with `reason`. It does not run on a missing value. */
export function createRule<Value>(
  reason: ValidationReason,
  isValid: TestFunction<Value, AnyObject>,
): TestConfig<Value | undefined, AnyObject> {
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

/** Casts `values` to the schema's fields. A field that has an issue keeps its invalid value. */
export function castFields<Fields extends AnyObject>(
  schema: ObjectSchema<Fields>,
  values: object,
  context: AnyObject = {},
): { fields: Fields; issues: FieldIssue[] } {
  try {
    const fields = schema.validateSync(values, { abortEarly: false, stripUnknown: true, context }) as Fields;
    return { fields, issues: [] };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { fields: error.value as Fields, issues: error.inner.map(toFieldIssue) };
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
