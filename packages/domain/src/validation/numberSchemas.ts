import { number, type NumberSchema } from 'yup';

import { MAX_AMOUNT, MAX_BAG_KG, MAX_DENSITY, MAX_QUANTITY, MAX_RATE_PCT, MAX_TRIP_COUNT } from '../limits';
import { hasAtMostDecimals } from '../numbers/decimal';
import { MONEY_DECIMAL_COUNT } from '../numbers/money';
import { parseNumberText } from '../numbers/numberText';
import { QUANTITY_DECIMAL_COUNT } from '../numbers/quantity';
import { createRule } from './parseFields';
import type { ValidationReason } from './reasons';

function castNumberText(castValue: unknown, originalValue: unknown): unknown {
  if (typeof originalValue !== 'string') return castValue;
  if (originalValue.trim() === '') return null;
  return parseNumberText(originalValue)?.value ?? NaN;
}

function castBlankToZero(castValue: unknown): unknown {
  return castValue ?? 0;
}

function createNumberSchema(
  decimalCount: number,
  reason: ValidationReason,
): NumberSchema<number | undefined> {
  return number()
    .transform(castNumberText)
    .typeError('invalid_number' satisfies ValidationReason)
    .test(
      createRule(reason, (value, { originalValue }) => {
        // Text is judged as typed: `1,250` as money may mean 1250, so it is not read as 1.25.
        const typedNumber = typeof originalValue === 'string' ? parseNumberText(originalValue) : null;
        if (typedNumber) return typedNumber.decimalCount <= decimalCount;
        return Number.isFinite(value) && hasAtMostDecimals(value, decimalCount);
      }),
    );
}

const positiveRule = createRule<number>('not_positive', (value) => value > 0);
const nonNegativeRule = createRule<number>('negative', (value) => value >= 0);

const twoDecimalSchema = createNumberSchema(MONEY_DECIMAL_COUNT, 'too_many_money_decimals');
const threeDecimalSchema = createNumberSchema(QUANTITY_DECIMAL_COUNT, 'too_many_quantity_decimals');

const moneySchema = twoDecimalSchema.test(
  createRule('amount_too_large', (value) => Math.abs(value) <= MAX_AMOUNT),
);
const quantitySchema = threeDecimalSchema.test(
  createRule('quantity_too_large', (value) => Math.abs(value) <= MAX_QUANTITY),
);

export const positiveMoneySchema = moneySchema.test(positiveRule);
export const openingFigureSchema = moneySchema.transform(castBlankToZero).default(0);

export const positiveQuantitySchema = quantitySchema.test(positiveRule);
export const signedQuantitySchema = quantitySchema.test(createRule('zero', (value) => value !== 0));

export const bagKgSchema = threeDecimalSchema
  .test(positiveRule)
  .test(createRule('bag_weight_too_large', (value) => value <= MAX_BAG_KG));

export const densitySchema = threeDecimalSchema
  .test(positiveRule)
  .test(createRule('density_too_large', (value) => value <= MAX_DENSITY));

export const tripCountSchema = createNumberSchema(0, 'not_integer')
  .test(nonNegativeRule)
  .test(createRule('trip_count_too_large', (value) => value <= MAX_TRIP_COUNT));

export const interestRateSchema = twoDecimalSchema
  .test(nonNegativeRule)
  .test(createRule('interest_rate_too_large', (value) => value <= MAX_RATE_PCT))
  .transform(castBlankToZero)
  .default(0);
