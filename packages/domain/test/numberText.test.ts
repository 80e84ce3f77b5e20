import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatAmount, groupAfterBackspace, groupNumberText, LANGUAGES, parseNumberText } from '../src';
import { assertProperty } from './outcomes';

describe('parseNumberText', () => {
  it.each([
    ['3,80', 3.8],
    ['3.8', 3.8],
    [',5', 0.5],
    ['5,', 5],
    ['007', 7],
    [' 12 ', 12],
    ['1 250,50', 1_250.5],
  ])('reads typed %j as %d', (text, expected) => {
    expect(parseNumberText(text).value).toBe(expected);
  });

  it.each([
    ['1 250 000', 1_250_000],
    ['1\u00a0250\u202f000', 1_250_000],
    ["1'250'000", 1_250_000],
    ['1.250.000', 1_250_000],
    ['1,250,000.50', 1_250_000.5],
    ['1.250.000,50', 1_250_000.5],
    ['1,250.5', 1_250.5],
  ])('reads grouped %j as %d', (text, expected) => {
    expect(parseNumberText(text).value).toBe(expected);
  });

  it.each([
    ['-2,5', -2.5],
    ['−2,5', -2.5],
    ['– 2.5', -2.5],
    ['+2,5', 2.5],
    ['-0', 0],
  ])('reads signed %j as %d', (text, expected) => {
    expect(parseNumberText(text).value).toBe(expected);
  });

  it('ignores the direction marks around copied text', () => {
    expect(parseNumberText('\u202a1 250 000\u202c\u200e').value).toBe(1_250_000);
  });

  it('counts trailing zeros as decimals', () => {
    expect(parseNumberText('1,250')).toEqual({ value: 1.25, decimalCount: 3 });
  });

  it.each([
    '',
    '-',
    '+',
    ',',
    'abc',
    '12 t',
    '1e5',
    '0x10',
    'Infinity',
    '--5',
    '+-5',
    '5-',
    '1,,5',
    '1,25,000',
    '05.03.2026',
  ])('returns null for %j', (text) => {
    expect(parseNumberText(text)).toBeNull();
  });

  it('reads back every formatted amount', () => {
    assertProperty(
      fc.integer({ min: -1e15, max: 1e15 }),
      fc.constantFrom(...LANGUAGES),
      (hundredths, language) => {
        expect(parseNumberText(formatAmount(hundredths / 100, language)).value).toBe(hundredths / 100);
      },
    );
  });
});

describe('groupAfterBackspace', () => {
  it.each([
    ['1 250 000', '1 250000', '125 000'],
    ['1 250', '1250', '250'],
    ['-12 500,5', '-12500,5', '-1 500,5'],
  ])('deletes a digit with the group space when %j becomes %j', (previousText, editedText, expected) => {
    expect(groupAfterBackspace(editedText, previousText)).toBe(expected);
  });

  it.each([
    ['1 250', '1 25', '125'],
    ['1 250', ' 250', '250'],
    ['1 250 000', '1 25 000', '125 000'],
    ['12 t', '12t', '12t'],
  ])('only groups when %j becomes %j', (previousText, editedText, expected) => {
    expect(groupAfterBackspace(editedText, previousText)).toBe(expected);
  });
});

describe('groupNumberText', () => {
  it.each([
    ['1234567', '1 234 567'],
    ['-123456', '-123 456'],
    ['1234,', '1 234,'],
    ['1234.5678', '1 234.5678'],
    ['1 234 56', '123 456'],
  ])('groups %j as %j', (text, expected) => {
    expect(groupNumberText(text)).toBe(expected);
  });

  it.each(['', '-', '1.250.000', '12 t'])('returns %j unchanged', (text) => {
    expect(groupNumberText(text)).toBe(text);
  });

  it('drops exactly one digit on backspace', () => {
    const editedText = groupNumberText(groupNumberText('1234567').slice(0, -1));

    expect(parseNumberText(editedText).value).toBe(123_456);
  });

  it('never changes the value of the text', () => {
    assertProperty(fc.string({ unit: fc.constantFrom(...'0123456789 .,-+') }), (text) => {
      expect(parseNumberText(groupNumberText(text))).toEqual(parseNumberText(text));
    });
  });
});
