import { MAX_AMOUNT, MAX_BAG_KG, MAX_DENSITY, MAX_QUANTITY, MAX_RATE_PCT, MAX_TRIP_COUNT } from '../limits';
import { hasAtMostDecimals } from '../numbers/decimal';
import { MONEY_DECIMAL_COUNT } from '../numbers/money';
import { parseNumberText } from '../numbers/numberText';
import { QUANTITY_DECIMAL_COUNT } from '../numbers/quantity';
import { createRule, type Rule } from './parseFields';
import { numberSchema } from './primitiveSchemas';
import type { ValidationReason } from './reasons';

function castNumberText(value: unknown): unknown {
  if (typeof value !== 'string') return value;
  if (value.trim() === '') return null;
  return parseNumberText(value)?.value ?? NaN;
}

function castBlankToZero(castValue: unknown): unknown {
  return castValue ?? 0;
}

function createDecimalRule(decimalCount: number, reason: ValidationReason): Rule<number> {
  return createRule(reason, (value, { originalValue }) => {
    // Text is judged as typed: `1,250` as money may mean 1250, so it is not read as 1.25.
    const typedNumber = typeof originalValue === 'string' ? parseNumberText(originalValue) : null;
    if (typedNumber) return typedNumber.decimalCount <= decimalCount;
    // An infinite value is left to the range rules.
    return !Number.isFinite(value) || hasAtMostDecimals(value, decimalCount);
  });
}

export const integerRule = createDecimalRule(0, 'not_integer');
const positiveRule = createRule<number>('not_positive', (value) => value > 0);
const nonNegativeRule = createRule<number>('negative', (value) => value >= 0);

const numberTextSchema = numberSchema.transform(castNumberText);
const twoDecimalSchema = numberTextSchema.test(
  createDecimalRule(MONEY_DECIMAL_COUNT, 'too_many_money_decimals'),
);
const threeDecimalSchema = numberTextSchema.test(
  createDecimalRule(QUANTITY_DECIMAL_COUNT, 'too_many_quantity_decimals'),
);

const moneySchema = twoDecimalSchema.test(
  createRule('amount_too_large', (value) => Math.abs(value) <= MAX_AMOUNT),
);
const quantitySchema = threeDecimalSchema.test(
  createRule('quantity_too_large', (value) => Math.abs(value) <= MAX_QUANTITY),
);

export const positiveMoneySchema = moneySchema.test(positiveRule);
/** Any sign. Blank means 0. */
export const signedMoneySchema = moneySchema.transform(castBlankToZero).default(0);
/** Blank means 0. */
export const nonNegativeMoneySchema = signedMoneySchema.test(nonNegativeRule);

export const positiveQuantitySchema = quantitySchema.test(positiveRule);
export const nonNegativeQuantitySchema = quantitySchema.test(nonNegativeRule);
export const signedQuantitySchema = quantitySchema.test(createRule('zero', (value) => value !== 0));

export const bagKgSchema = threeDecimalSchema
  .test(positiveRule)
  .test(createRule('bag_weight_too_large', (value) => value <= MAX_BAG_KG));

export const densitySchema = threeDecimalSchema
  .test(positiveRule)
  .test(createRule('density_too_large', (value) => value <= MAX_DENSITY));

export const tripCountSchema = numberTextSchema
  .test(integerRule)
  .test(nonNegativeRule)
  .test(createRule('trip_count_too_large', (value) => value <= MAX_TRIP_COUNT));

export const interestRateSchema = twoDecimalSchema
  .test(nonNegativeRule)
  .test(createRule('interest_rate_too_large', (value) => value <= MAX_RATE_PCT))
  .transform(castBlankToZero)
  .default(0);
