import { randomUUID } from 'node:crypto';

import { calculateWageTotals, ENTRY_KIND_RULES, getMonth, getPostings, PAY_BASES } from '@toshdaftar/domain';
import * as inputs from '@toshdaftar/domain/test/workedMonth';
import fc from 'fast-check';
import { expect } from 'vitest';

import { it } from '../support/fixtures';
import { addBusiness } from '../support/testServer';
import { createWorkedMonthRecords } from '../support/workedMonth';

// Few dates, so that entries often share a day and edits often cross a month's boundary.
const DATES = ['2026-02-28', '2026-03-01', '2026-03-16', '2026-03-31', '2026-04-01'];
const MONTHS = [...new Set(DATES.map(getMonth))];

const getIds = (records) => Object.values(records).map(({ id }) => id);
const date = fc.constantFrom(...DATES);
const amount = fc.integer({ min: 1, max: 9_999_999 }).map((hundredths) => hundredths / 100);
const workerId = fc.constantFrom(...getIds(inputs.workers));
const customerId = fc.constantFrom(...getIds(inputs.customers));
const accountId = fc.constantFrom(...getIds(inputs.accounts));

const money = { accountId, amount };
const loan = { ...money, loanId: fc.constant(inputs.loan.id) };
const work = { workerIds: fc.shuffledSubarray(getIds(inputs.workers), { minLength: 1 }) };
const goods = {
  productId: fc.constantFrom(...getIds(inputs.products)),
  unit: fc.constantFrom('t', null),
  qty: fc.integer({ min: 1, max: 500 }),
};
const quarryWork = { ...work, ...goods, trips: fc.nat(9) };

const FIELDS_BY_KIND = {
  sale: {
    ...quarryWork,
    customerId,
    accountId: fc.option(accountId, { freq: 2 }),
    price: amount,
    priceOverride: fc.constant(true),
  },
  expense: { ...money, expenseCategory: fc.constantFrom('fuel', 'rent') },
  payment_in: { ...money, customerId: fc.option(customerId) },
  wage_paid: { ...money, workerIds: fc.tuple(workerId) },
  loan_in: loan,
  loan_repay: loan,
  transfer: {
    amount,
    accountId: fc.constant(inputs.accounts.bank.id),
    toAccountId: fc.constant(inputs.accounts.cash.id),
  },
  production: {
    ...work,
    ...goods,
    productId: fc.constant(inputs.products.microcalcite.id),
    tonnes: fc.option(amount),
    inputProductId: fc.constantFrom(inputs.products.gravel.id, inputs.products.sand.id),
    inputQty: amount,
  },
  extraction: quarryWork,
  blasting: work,
  loading: quarryWork,
  adjustment: { ...goods, qty: fc.constantFrom(-7, 3), reason: fc.constant('Stock count') },
  attendance: work,
  refund: { ...money, customerId },
  owner_contribution: money,
  owner_withdrawal: money,
};

/** Steps run in the order of this key, which interleaves the steps of different entries. */
const sortKey = fc.nat(1000);

/** One entry's create, edits and possible delete. */
const entrySteps = fc.constantFrom(...Object.keys(ENTRY_KIND_RULES)).chain((kind) => {
  const fields = fc.record({ date, ...FIELDS_BY_KIND[kind] });
  return fc
    .record({
      division: fc.constantFrom(...ENTRY_KIND_RULES[kind].divisions),
      input: fields,
      edits: fc.array(fields, { maxLength: 2 }),
      isDeleted: fc.constantFrom(false, false, true),
      sortKeys: fc.array(sortKey, { minLength: 4, maxLength: 4 }),
    })
    .map(({ division, input, edits, isDeleted, sortKeys }) => {
      const id = randomUUID();
      const steps = [
        { action: 'create', path: '/entries', body: { id, kind, division, ...input } },
        ...edits.map((body) => ({ action: 'update', path: `/entries/${id}`, body })),
        ...(isDeleted ? [{ action: 'remove', path: `/entries/${id}` }] : []),
      ];
      const ascendingKeys = sortKeys.toSorted((left, right) => left - right);
      return steps.map((step, index) => ({ ...step, sortKey: ascendingKeys[index] }));
    });
});

const rateChangeStep = fc.record({
  action: fc.constant('update'),
  path: workerId.map((id) => `/workers/${id}`),
  body: fc.record({ payBasis: fc.constantFrom(...PAY_BASES), rate: amount, effectiveFrom: date }),
  sortKey,
});

const stepSequence = fc
  .tuple(
    fc.array(entrySteps, { minLength: 10, maxLength: 20 }),
    fc.array(rateChangeStep, { minLength: 1, maxLength: 6 }),
  )
  .map((groups) => groups.flat(2).sort((left, right) => left.sortKey - right.sortKey));

/** Returns the sums that are not zero, keyed by the values of `keyFields`. */
function sumTotals(rows, keyFields) {
  const sums = {};
  for (const row of rows) {
    const key = keyFields.map((field) => row[field]).join(' ');
    sums[key] = (sums[key] ?? 0) + Number(row.total);
  }
  return Object.fromEntries(Object.entries(sums).filter(([, sum]) => sum !== 0));
}

function recalculateTotals({ entries, workers }) {
  return [
    ...entries
      .flatMap(getPostings)
      .map((posting) => ({ ...posting, month: getMonth(posting.date), total: posting.value })),
    ...workers.flatMap((worker) =>
      MONTHS.flatMap((month) => calculateWageTotals(worker, entries, month, 'UZS')),
    ),
  ];
}

it('keeps the stored totals equal to a recalculation after any sequence of writes', async ({
  server,
  database,
}) => {
  const property = fc.asyncProperty(stepSequence, async (steps) => {
    const owner = await addBusiness(server);
    await createWorkedMonthRecords(owner);

    for (const { action, path, body } of steps) await owner[action](path, body);

    const expectedRows = recalculateTotals(await owner.read('/sync'));
    for (const [table, keyFields] of [
      ['monthly_totals', ['ledger', 'subjectId', 'division', 'month']],
      ['all_time_totals', ['ledger', 'subjectId', 'division']],
    ]) {
      const rows = await database.query(
        `select *, subject_id as "subjectId" from ${table} where business_id = $1`,
        [owner.member.businessId],
      );
      expect(sumTotals(rows, keyFields)).toEqual(sumTotals(expectedRows, keyFields));
    }
  });

  await fc.assert(property, { seed: 20_260_331, numRuns: 8, endOnFailure: true });
});
