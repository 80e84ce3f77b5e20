// Seeded random writes of every entity and entry kind, for the property test and the simulation.
import { randomUUID } from 'node:crypto';

import { ENTRY_KIND_RULES, ENTRY_KINDS, hasGrant, MASTER_ENTITIES, PAY_BASES } from '@toshdaftar/domain';
import fc from 'fast-check';

const DATES = ['2026-02-28', '2026-03-01', '2026-03-15', '2026-03-31', '2026-04-01'];
const MAX_CHOICE_COUNT = 5_000;

/** Returns `pick`, which chooses an item of an array. One seed always gives the same choices. */
export function createPicker(seed) {
  const numbers = fc.sample(fc.nat(), { seed, numRuns: MAX_CHOICE_COUNT, unbiased: true });
  let choiceCount = 0;
  return (items) => items[numbers[choiceCount++ % MAX_CHOICE_COUNT] % items.length];
}

/** Returns the records that a member could choose on this phone, by entity, in an order that ignores ids. */
export async function listChoosableRecords(database) {
  const rows = await database.getAllAsync(
    `SELECT entity, record, name FROM master_records WHERE deleted = 0
     UNION ALL SELECT 'entry', record, search_text FROM entries WHERE deleted = 0 ORDER BY name`,
    [],
  );
  const listRecords = (entity) =>
    rows.filter((row) => row.entity === entity).map(({ record }) => JSON.parse(record));
  return Object.fromEntries([...MASTER_ENTITIES, 'entry'].map((entity) => [entity, listRecords(entity)]));
}

function pickEntryFields(pick, records, kind) {
  const pickId = (entity) => pick(records[entity])?.id ?? null;
  const workerCount = kind === 'wage_paid' ? 1 : pick([1, 2, 3]);
  const values = {
    productId: pickId('product'),
    qty: pick([0.333, 3.8, 10, 16.1]),
    price: pick([45_000.01, 50_000, 58_000]),
    trips: pick([null, 1, 5]),
    amount: pick([0.1, 70_000.55, 200_000]),
    accountId: kind === 'sale' ? pick([null, pickId('account')]) : pickId('account'),
    toAccountId: pickId('account'),
    customerId: pickId('customer'),
    loanId: pickId('loan'),
    workerIds: [...new Set(Array.from({ length: workerCount }, () => pickId('worker')))],
    reason: 'Stock count',
  };
  const { requiredFields, optionalFields } = ENTRY_KIND_RULES[kind];
  const fieldNames = [...requiredFields, ...optionalFields.filter((field) => field !== 'loanId')];
  const usedValues = Object.entries(values).filter(([field]) => fieldNames.includes(field));
  return { date: pick(DATES), ...Object.fromEntries(usedValues) };
}

const MASTER_FIELD_PICKERS = {
  customer: (pick) => ({ openingDebt: pick([undefined, undefined, -500.5, 40_000]) }),
  worker: (pick) => ({
    payBasis: pick(PAY_BASES),
    rate: pick([4_000.5, 100_000]),
    effectiveFrom: pick(DATES),
  }),
  product: (pick) => ({ unit: pick(['t', 't', 'm3']), density: pick([1.5, 1.65]) }),
  account: (pick) => ({ type: 'cash', openingBalance: pick([0, 900_000.01]) }),
  loan: (pick) => ({ principal: pick([100_000, 500_000]), startDate: '2026-01-01' }),
};

/** Returns the field in which each write leaves its unique marker. */
export function getMarkerField(entity) {
  return { entry: 'note', loan: 'lender' }[entity] ?? 'name';
}

export function pickCreate(pick, records, entity, marker, member) {
  const input = { id: randomUUID(), [getMarkerField(entity)]: marker };
  if (entity !== 'entry')
    return { entity, action: 'create', input: { ...input, ...MASTER_FIELD_PICKERS[entity](pick) } };

  const classifications = [...ENTRY_KINDS, 'sale', 'sale', 'sale'].flatMap((kind) =>
    ENTRY_KIND_RULES[kind].divisions.map((division) => ({ kind, division })),
  );
  const permitted = classifications.filter(({ division }) => hasGrant(member, division, 'create'));
  const { kind, division } = pick(permitted) ?? pick(classifications);
  return {
    entity,
    action: 'create',
    input: { ...input, kind, division, ...pickEntryFields(pick, records, kind) },
  };
}

export function pickUpdate(pick, records, entity, marker, record) {
  const fields =
    entity === 'entry' ? pickEntryFields(pick, records, record.kind) : MASTER_FIELD_PICKERS[entity](pick);
  return {
    entity,
    action: 'update',
    id: record.id,
    changes: { ...fields, [getMarkerField(entity)]: marker },
  };
}

/** The write may break a rule, as a member's input may. */
export function pickWrite(pick, records, marker, member) {
  const entity = pick(['entry', 'entry', pick(MASTER_ENTITIES)]);
  const record = pick(records[entity]);
  const action = record ? pick(['create', 'create', 'create', 'update', 'update', 'delete']) : 'create';
  if (action === 'create') return pickCreate(pick, records, entity, marker, member);
  return action === 'update'
    ? pickUpdate(pick, records, entity, marker, record)
    : { entity, action, id: record.id };
}
