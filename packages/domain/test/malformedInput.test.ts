// Whatever a field holds, a write succeeds or throws a RuleError. Any other error would crash a form.
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  ENTRY_KINDS,
  getPostings,
  MASTER_ENTITIES,
  MASTER_RECORD_RULES,
  normalizePermissions,
  parseBusinessChanges,
  parseEntryFields,
  parsePasswordChange,
  parseStaffChanges,
  parseStaffInput,
  RuleError,
} from '../src';
import { buildBusiness, buildWriteContext, RECORD_BUILDERS } from './builders';
import { assertProperty } from './outcomes';
import { buildSampleEntry, editEntry, gravel } from './sampleEntries';

const MALFORMED_VALUES = [
  ...[undefined, null, true, NaN, Infinity, -Infinity, 0, -1, 1e-7, 1e308, 5n],
  ...['', ' ', 'text', 'constructor', '\0', '\ud83d', '9'.repeat(400), `0.${'0'.repeat(400)}1`],
  ...[[], [null], [5], [[]], [{}], {}, { toString: 1 }, { constructor: 1 }, new Date(NaN), () => 1],
];

/** Calls `action` with each value in each field, and describes every error that is not a RuleError. */
function findCrashes(fields, action, values = MALFORMED_VALUES) {
  return fields.flatMap((field) =>
    values.flatMap((value) => {
      try {
        action({ [field]: value });
        return [];
      } catch (error) {
        return error instanceof RuleError ? [] : [`${field} = ${fc.stringify(value)}: ${error}`];
      }
    }),
  );
}

describe('malformed entry fields', () => {
  const sale = buildSampleEntry('sale');
  const fields = [...Object.keys(sale), 'constructor'];

  describe.each(['sale', 'expense', 'production', 'adjustment'])('of %s', (kind) => {
    it('do not crash creation', () => {
      expect(findCrashes(fields, (values) => getPostings(buildSampleEntry(kind, values)))).toEqual([]);
    });

    it('do not crash an edit', () => {
      const entry = buildSampleEntry(kind);

      expect(findCrashes(fields, (changes) => getPostings(editEntry(entry, changes)))).toEqual([]);
    });
  });

  it('do not crash a form', () => {
    expect(findCrashes(fields, (values) => parseEntryFields({ ...sale, ...values }, '2026-04-15'))).toEqual(
      [],
    );
  });

  it('do not crash any kind, whatever JSON they hold', () => {
    assertProperty(
      fc.constantFrom(...ENTRY_KINDS),
      fc.constantFrom(...fields),
      fc.jsonValue(),
      (kind, field, value) => {
        expect(findCrashes([field], (values) => buildSampleEntry(kind, values), [value])).toEqual([]);
      },
    );
  });
});

describe.each(MASTER_ENTITIES)('malformed %s fields', (entity) => {
  const record = entity === 'product' ? gravel : RECORD_BUILDERS[entity]();
  const fields = [...Object.keys(record), 'effectiveFrom', 'constructor'];
  const { createRecord, updateRecord } = MASTER_RECORD_RULES[entity];

  it('do not crash creation', () => {
    expect(
      findCrashes(fields, (values) => createRecord({ ...record, ...values }, buildWriteContext())),
    ).toEqual([]);
  });

  it('do not crash an edit', () => {
    expect(findCrashes(fields, (changes) => updateRecord(record, changes, buildWriteContext()))).toEqual([]);
  });
});

describe('malformed settings and staff fields', () => {
  const staff = { name: 'Anvar', login: 'anvar', password: 'limestone', permissions: {}, divisionId: null };
  const parsePermissions = (permissions) =>
    normalizePermissions(parseStaffInput({ ...staff, permissions }).permissions);

  it.each([
    ['business changes', Object.keys(buildBusiness()), parseBusinessChanges],
    ['default rates', ['daily', 'constructor'], (defaultRates) => parseBusinessChanges({ defaultRates })],
    ['new staff', Object.keys(staff), (values) => parseStaffInput({ ...staff, ...values })],
    ['staff changes', [...Object.keys(staff), 'active'], parseStaffChanges],
    ['permissions', ['quarry'], parsePermissions],
    ['grants', ['edit'], (quarry) => parsePermissions({ quarry })],
    ['a password change', ['currentPassword', 'newPassword'], parsePasswordChange],
  ])('do not crash %s', (_title, fields, action) => {
    expect(findCrashes(fields, action)).toEqual([]);
  });
});
