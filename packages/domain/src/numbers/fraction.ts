import Big from 'big.js';

import { divideAndRound } from './decimal';

/** An exact quotient. Shares such as a third of a load have no exact decimal form. */
export interface Fraction {
  numerator: Big;
  denominator: Big;
}

export function createFraction(numerator: number, denominator: number): Fraction {
  return { numerator: new Big(numerator), denominator: new Big(denominator) };
}

export function multiplyFractions(left: Fraction, right: Fraction): Fraction {
  return {
    numerator: left.numerator.times(right.numerator),
    denominator: left.denominator.times(right.denominator),
  };
}

function addFractions(left: Fraction, right: Fraction): Fraction {
  return {
    numerator: left.numerator.times(right.denominator).plus(right.numerator.times(left.denominator)),
    denominator: left.denominator.times(right.denominator),
  };
}

export function sumFractions(fractions: readonly Fraction[]): Fraction {
  return fractions.reduce(addFractions, createFraction(0, 1));
}

export function roundFraction({ numerator, denominator }: Fraction, decimalCount: number): number {
  return divideAndRound(numerator, denominator, decimalCount);
}
