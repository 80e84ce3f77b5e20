import { describe, expect, it } from 'vitest';

import { formatAmount, formatMoney, formatQuantity, formatSignedAmount } from '../src';

const toNoBreakSpaces = (text) => text.replaceAll(' ', '\u00a0');

describe('formatting', () => {
  it.each([
    ['ru', '1 250 000 сум'],
    ['uz', '1 250 000 so\u02bbm'],
    ['en', '1 250 000 UZS'],
  ])('writes UZS in %s as %s', (language, expected) => {
    expect(formatMoney(1_250_000, 'UZS', language)).toBe(toNoBreakSpaces(expected));
  });

  it('labels another currency with its code', () => {
    expect(formatMoney(12.5, 'USD', 'ru')).toBe(toNoBreakSpaces('12,50 USD'));
  });

  it.each([
    [-0, '0'],
    [999, '999'],
    [0.05, '0.05'],
    [1_250.5, '1 250.50'],
    [-500_000, '−500 000'],
    [9_999_999_999_999.99, '9 999 999 999 999.99'],
  ])('writes the amount %d as %s', (amount, expected) => {
    expect(formatAmount(amount, 'en')).toBe(toNoBreakSpaces(expected));
  });

  it.each([
    [500, '+500'],
    [-500, '−500'],
    [0, '0'],
  ])('signs %d as %s', (amount, expected) => {
    expect(formatSignedAmount(amount, 'en')).toBe(expected);
  });

  it.each([
    [24.5, 't', 'en', '24.5 t'],
    [1_000.125, 'm3', 'ru', '1 000,125 м³'],
    [592, 'bag', 'uz', '592 qop'],
    [-0.001, 't', 'uz', '−0,001 t'],
  ])('writes %d %s in %s as %s', (qty, unit, language, expected) => {
    expect(formatQuantity(qty, unit, language)).toBe(toNoBreakSpaces(expected));
  });
});
