import { object } from 'yup';

import { parseFields } from '../validation/parseFields';
import { noteSchema } from '../validation/textSchemas';

const reopeningSchema = object({ reason: noteSchema.nullable().default(null) });

/** @throws FieldValidationError */
export function parseReopening(values: object): { reason: string | null } {
  return parseFields(reopeningSchema, values);
}
