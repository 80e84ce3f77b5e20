import { describe, expect, it } from 'vitest';

import {
  canExportFinances,
  deleteEntryRecord,
  deleteMasterRecord,
  DIVISIONS,
  getCreatableDivisions,
  GRANTS,
  hasGrant,
  MASTER_RECORD_RULES,
  normalizePermissions,
} from '../src';
import {
  buildBusiness,
  buildCustomer,
  buildOwner,
  buildStaff,
  buildWriteContext,
  RECORD_BUILDERS,
} from './builders';
import { captureErrorCode } from './outcomes';
import { buildSampleEntry, editEntry, gravel } from './sampleEntries';

/** Runs `action` as a staff member with each single grant, and returns the grants that were not denied. */
function findSufficientGrants(action) {
  return DIVISIONS.flatMap((division) =>
    GRANTS.filter((grant) => {
      const context = buildWriteContext({ member: buildStaff({ [division]: { [grant]: true } }) });
      return captureErrorCode(() => action(context)) !== 'permission_denied';
    }).map((grant) => `${division} ${grant}`),
  );
}

describe('grants', () => {
  it.each(['create', 'edit', 'delete', 'export'])('derives view from %s', (grant) => {
    expect(normalizePermissions({ quarry: { view: false, [grant]: true } }).quarry.view).toBe(true);
  });

  it('grants nothing in an omitted division', () => {
    expect(normalizePermissions({ quarry: { edit: true } }).crusher).toEqual({
      view: false,
      create: false,
      edit: false,
      delete: false,
      export: false,
    });
  });

  it('ignores the matrix of the owner', () => {
    expect(hasGrant(buildOwner({ permissions: normalizePermissions({}) }), 'crusher', 'delete')).toBe(true);
  });

  it.each([
    [{ enterprise: { export: true } }, true],
    [{ enterprise: { view: true }, quarry: { export: true } }, false],
  ])('lets %j export finances: %s', (permissions, expected) => {
    expect(canExportFinances(buildStaff(permissions))).toBe(expected);
  });

  it('offers a member the divisions in which they may create', () => {
    const member = buildStaff({ quarry: { edit: true }, crusher: { create: true } });

    expect(getCreatableDivisions(buildBusiness(), member, 'expense')).toEqual(['crusher']);
  });
});

describe('a crusher entry', () => {
  const entry = buildSampleEntry('expense', { division: 'crusher' });

  it.each([
    ['create', (context) => buildSampleEntry('expense', { division: 'crusher' }, context)],
    ['edit', (context) => editEntry(entry, { amount: 5 }, context)],
    ['delete', (context) => deleteEntryRecord(entry, context)],
  ])('needs the %s grant in the crusher', (grant, action) => {
    expect(findSufficientGrants(action)).toEqual([`crusher ${grant}`]);
  });
});

describe.each([
  ['customer', DIVISIONS],
  ['product', DIVISIONS],
  ['worker', ['enterprise']],
  ['account', ['enterprise']],
  ['loan', ['enterprise']],
])('%s records', (entity, divisions) => {
  const record = RECORD_BUILDERS[entity]();
  const { createRecord, updateRecord } = MASTER_RECORD_RULES[entity];

  it.each([
    ['create', (context) => createRecord(record, context)],
    ['edit', (context) => updateRecord(record, { active: false }, context)],
    ['delete', (context) => deleteMasterRecord(entity, record, context)],
  ])(`need the %s grant in ${divisions.join(' or ')}`, (grant, action) => {
    expect(findSufficientGrants(action)).toEqual(divisions.map((division) => `${division} ${grant}`));
  });
});

describe('opening debt', () => {
  const { createRecord, updateRecord } = MASTER_RECORD_RULES.customer;
  const customer = buildCustomer({ openingDebt: 500 });

  it('is set with Enterprise create', () => {
    expect(findSufficientGrants((context) => createRecord(customer, context))).toEqual(['enterprise create']);
  });

  it('is changed with Enterprise edit', () => {
    expect(findSufficientGrants((context) => updateRecord(customer, { openingDebt: 0 }, context))).toEqual([
      'enterprise edit',
    ]);
  });

  it('can be sent unchanged by any editor', () => {
    expect(findSufficientGrants((context) => updateRecord(customer, { openingDebt: 500 }, context))).toEqual([
      'quarry edit',
      'crusher edit',
      'enterprise edit',
    ]);
  });
});

describe('price limits', () => {
  const { createRecord, updateRecord } = MASTER_RECORD_RULES.product;

  it('cannot be set by staff', () => {
    expect(findSufficientGrants((context) => createRecord(gravel, context))).toEqual([]);
  });

  it('cannot be cleared by staff', () => {
    expect(findSufficientGrants((context) => updateRecord(gravel, { minPrice: null }, context))).toEqual([]);
  });

  it('can be sent unchanged by any editor', () => {
    expect(findSufficientGrants((context) => updateRecord(gravel, { minPrice: 45_000 }, context))).toEqual([
      'quarry edit',
      'crusher edit',
      'enterprise edit',
    ]);
  });
});
