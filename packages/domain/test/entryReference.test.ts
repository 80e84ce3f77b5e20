import { describe, expect, it } from 'vitest';

import { getEntryReference, parseEntryReference } from '../src';

describe('getEntryReference', () => {
  it('prints the first eight digits of the id in two uppercase groups', () => {
    expect(getEntryReference('3eba10c4-7d2e-4b6a-9c1f-0a5d8e7b6c43')).toBe('3EBA-10C4');
  });
});

describe('parseEntryReference', () => {
  it.each([
    ['as printed', '3EBA-10C4'],
    ['in lowercase without the hyphen', '3eba10c4'],
    ['after a number sign', ' № 3EBA-10C4'],
    ['after "No."', 'No. 3EBA-10C4'],
    ['with spaces and a dash', '3E BA – 10 C4 '],
    ['in Cyrillic look-alike letters', 'ЗЕВА-1ОС4'],
    ['with Latin letters in place of 1 and 0', '3EBA-lOC4'],
  ])('reads a reference typed %s', (_description, text) => {
    expect(parseEntryReference(text)).toBe('3eba10c4');
  });

  it.each(['', '3EBA', '3EBA-10C45', '01 A 247 KB', '3eba10c%'])('returns null for "%s"', (text) => {
    expect(parseEntryReference(text)).toBeNull();
  });
});
