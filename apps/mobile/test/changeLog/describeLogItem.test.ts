import { ENTRY_KINDS, normalizePermissions } from '@toshdaftar/domain';
import { buildBusiness, buildStaff, buildWorker, RECORD_BUILDERS } from '@toshdaftar/domain/test/builders';
import {
  accountId,
  buildSampleEntry,
  customerId,
  gravel,
  toAccountId,
  workerId,
} from '@toshdaftar/domain/test/sampleEntries';

import { describeLogItem } from '../../src/changeLog/describeLogItem';
import { createI18n } from '../../src/i18n/createI18n';
import { createFormatters } from '../../src/i18n/formatters';

const author = buildStaff({ quarry: { create: true } }, { name: 'Jasur' });
const names = {
  [author.uid]: 'Jasur',
  [accountId]: 'Kassa',
  [toAccountId]: 'Kassa',
  [customerId]: 'Nurobod Beton',
  [gravel.id]: 'Gravel',
  [workerId]: 'Bobur',
};
const sale = buildSampleEntry('sale', { customerId, accountId: null, qty: 10, price: 50_000 });
const closedPeriod = { id: 'quarry_2026-03', division: 'quarry', month: '2026-03', status: 'closed' };

function describeItem(item, language = 'en') {
  const { t } = createI18n(language);
  const formatters = createFormatters({
    t,
    language,
    timeZone: 'Asia/Tashkent',
    today: '2026-04-15',
    currency: 'UZS',
  });
  const defaults = {
    uid: author.uid,
    action: 'create',
    before: null,
    hasConflict: false,
    hasPasswordChange: false,
    reason: null,
  };
  return describeLogItem({ ...defaults, ...item }, { t, formatters, names });
}

function describeEdit(entity, before, changes, itemFields = {}) {
  return describeItem({ entity, action: 'update', before, after: { ...before, ...changes }, ...itemFields });
}

function listChanges({ changes }) {
  return changes.map(({ label, oldValue, newValue }) =>
    `${label}: ${oldValue} → ${newValue}`.replaceAll('\u00a0', ' '),
  );
}

function listMarks({ marks }) {
  return marks.map(({ label }) => label);
}

describe('describeLogItem', () => {
  it('names the record, the author and the action', () => {
    expect(describeEdit('entry', sale, { note: 'Late' })).toMatchObject({
      title: 'Sale · Nurobod Beton',
      authorName: 'Jasur',
      actionLabel: 'Edited',
    });
  });

  it('lists only the fields that the user changed, with the amount first', () => {
    const description = describeEdit('entry', sale, {
      qty: 12,
      tonnes: 12,
      amount: 600_000,
      version: 9,
      updatedAt: '2026-04-15T07:00:00Z',
    });

    expect(listChanges(description)).toEqual(['Amount: 500 000 → 600 000', 'Quantity: 10 t → 12 t']);
  });

  it('shows names in place of ids', () => {
    expect(listChanges(describeEdit('entry', sale, { accountId }))).toEqual(['Payment: On credit → Kassa']);
  });

  it('reports a move between two records that have the same name', () => {
    const description = describeEdit('entry', { ...sale, accountId }, { accountId: toAccountId });

    expect(listChanges(description)).toEqual(['Payment: Kassa → Kassa']);
  });

  it('gives the values of a deleted record as old values', () => {
    const description = describeEdit('entry', sale, { deleted: true }, { action: 'delete' });

    expect(description.title).toBe('Sale · Nurobod Beton');
    expect(listChanges(description)).toContain('Amount: 500 000 → null');
  });

  it('gives the date from which a new rate applies', () => {
    const worker = buildWorker({ payBasis: 'daily', rate: 100_000 });
    const rateHistory = [
      ...worker.rateHistory,
      { effectiveFrom: '2026-03-16', payBasis: 'daily', rate: 120_000 },
    ];

    expect(listChanges(describeEdit('worker', worker, { rate: 120_000, rateHistory }))).toEqual([
      'Rate: 100 000 → 120 000',
      'Applies from: null → 16.03.2026',
    ]);
  });

  it('lists the grants of a division whose permissions changed', () => {
    const description = describeEdit('member', author, { permissions: normalizePermissions({}) });

    expect(listChanges(description)).toEqual(['Permissions: Quarry: View, Add → No access']);
  });

  it('tells a password reset from a member’s own change', () => {
    const description = describeEdit(
      'member',
      author,
      { hasTemporaryPassword: true },
      { hasPasswordChange: true },
    );

    expect(listChanges(description)).toEqual(['Password: null → Reset to a temporary one']);
  });

  it('starts a period that had no record from Open', () => {
    expect(listChanges(describeItem({ entity: 'period', after: closedPeriod }))).toEqual([
      'Status: Open → Closed',
    ]);
  });

  it.each([
    ...ENTRY_KINDS.map((kind) => [kind, 'entry', buildSampleEntry(kind)]),
    ...Object.entries(RECORD_BUILDERS).map(([entity, buildRecord]) => [entity, entity, buildRecord()]),
    ['member', 'member', author],
    ['business', 'business', buildBusiness({ defaultRates: { daily: 100_000 } })],
    ['period', 'period', closedPeriod],
  ])('shows no id, key or raw value of a new %s', (_, entity, after) => {
    const { title, changes } = describeItem({ entity, after }, 'ru');

    expect(changes).not.toEqual([]);
    expect([title, ...changes.flatMap(({ label, newValue }) => [label, newValue])].join('\n')).not.toMatch(
      /\w{4}-\w{2}|[a-z][._][a-z]|true|false|null|undefined|NaN|object|quarry|crusher|enterprise/,
    );
  });
});

describe('the action of a period’s log item', () => {
  it.each([
    ['checked', 'closed', 'Closed'],
    ['closed', 'open', 'Open'],
    ['checked', 'open', 'Needs a new check'],
  ])('from %s to %s is "%s"', (oldStatus, status, expectedLabel) => {
    const { actionLabel } = describeEdit('period', { ...closedPeriod, status: oldStatus }, { status });

    expect(actionLabel).toBe(expectedLabel);
  });
});

describe('the marks of a log item', () => {
  const approvedSale = { ...sale, priceOverride: true };

  it('include a price that the owner approved', () => {
    expect(listMarks(describeEdit('entry', sale, { priceOverride: true }))).toEqual(['Price override']);
  });

  it('include a second approval at another price', () => {
    expect(listMarks(describeEdit('entry', approvedSale, { price: 90_000 }))).toEqual(['Price override']);
  });

  it('leave out an earlier approval that an edit only keeps', () => {
    expect(listMarks(describeEdit('entry', approvedSale, { note: 'Late' }))).toEqual([]);
  });

  it('include a conflict', () => {
    expect(listMarks(describeEdit('entry', sale, { note: 'Late' }, { hasConflict: true }))).toEqual([
      'Conflict',
    ]);
  });

  it('include the reopening of a closed period', () => {
    expect(listMarks(describeEdit('period', closedPeriod, { status: 'open' }))).toEqual(['Reopened']);
  });

  it('leave out a checked period that a new entry made open', () => {
    expect(
      listMarks(describeEdit('period', { ...closedPeriod, status: 'checked' }, { status: 'open' })),
    ).toEqual([]);
  });
});
