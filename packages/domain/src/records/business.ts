import { object, type ObjectSchema } from 'yup';

import { assertOwner, type MemberAccess } from '../access/permissions';
import { applyChanges } from '../collections';
import { FieldValidationError } from '../errors';
import type { Business, BusinessFields } from '../model/business';
import { isTelegramChatId, normalizeTelegramChatId } from '../text/telegramChatId';
import { isTimeZone } from '../timeZones';
import { positiveMoneySchema } from '../validation/numberSchemas';
import { createNestedSchema, createRule, parseFields } from '../validation/parseFields';
import { booleanSchema } from '../validation/primitiveSchemas';
import {
  castToUpperCase,
  createTextTransform,
  divisionListSchema,
  nameSchema,
  textSchema,
} from '../validation/textSchemas';

export type BusinessChanges = Partial<BusinessFields>;

const defaultRateSchema = positiveMoneySchema.nullable();

const businessChangesSchema: ObjectSchema<BusinessChanges> = object({
  name: nameSchema,
  currency: textSchema
    .transform(castToUpperCase)
    .test(createRule('invalid_currency', (code) => /^[A-Z]{3}$/.test(code))),
  divisions: divisionListSchema.test(createRule('division_required', (divisions) => divisions.length > 0)),
  timeZone: textSchema.test(createRule('invalid_time_zone', isTimeZone)),
  telegramChatId: textSchema
    .transform(createTextTransform(normalizeTelegramChatId))
    .test(createRule('invalid_chat_id', isTelegramChatId))
    .nullable(),
  defaultRates: createNestedSchema(
    object({
      monthly: defaultRateSchema,
      daily: defaultRateSchema,
      trip: defaultRateSchema,
      tonne: defaultRateSchema,
    }),
  ),
  onboardingDismissed: booleanSchema,
});

/** Validates the fields that are present in `values`. */
export function parseBusinessChanges(values: object): BusinessChanges {
  return parseFields(businessChangesSchema, values);
}

/** @throws RuleError */
export function updateBusinessRecord(
  business: Business,
  changes: BusinessChanges,
  context: { member: MemberAccess; hasEntries: boolean },
): Business {
  assertOwner(context.member);
  const updatedBusiness = applyChanges(business, parseBusinessChanges(changes));
  if (updatedBusiness.currency !== business.currency && context.hasEntries) {
    throw new FieldValidationError([{ field: 'currency', reason: 'locked_by_entries' }]);
  }
  return updatedBusiness;
}
