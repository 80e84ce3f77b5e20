import { describe, expect } from 'vitest';

import { buildError } from '../support/apiClient';
import { it as baseIt } from '../support/fixtures';

const it = baseIt.extend({
  loan: async ({ owner }, use) =>
    use(await owner.create('/loans', { lender: 'Bank', principal: 1_000, startDate: '2026-03-01' })),
  buildRepayment: async ({ books, loan }, use) =>
    use((amount) =>
      books.buildExpense({ kind: 'loan_repay', division: 'enterprise', loanId: loan.id, amount }),
    ),
});

describe('a loan', () => {
  it('can be repaid in full', async ({ owner, buildRepayment }) => {
    await owner.create('/entries', buildRepayment(1_000));

    expect(await owner.read('/loans')).toMatchObject([{ outstandingPrincipal: 0 }]);
  });

  it('refuses a repayment above the outstanding principal', async ({ owner, buildRepayment }) => {
    await owner.create('/entries', buildRepayment(600));

    expect(await owner.post('/entries', buildRepayment(400.01))).toMatchObject(
      buildError(409, 'limit_exceeded', 'amount'),
    );
  });

  it('accepts only one of two parallel repayments that together exceed it', async ({
    owner,
    buildRepayment,
  }) => {
    const responses = await Promise.all(
      [600, 600].map((amount) => owner.post('/entries', buildRepayment(amount))),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('does not count the old amount of an edited repayment', async ({ owner, buildRepayment }) => {
    const { id } = await owner.create('/entries', buildRepayment(600));

    await owner.update(`/entries/${id}`, { amount: 900 });

    expect(await owner.read('/loans')).toMatchObject([{ outstandingPrincipal: 100 }]);
  });

  it('refuses a principal below what was repaid', async ({ owner, loan, buildRepayment }) => {
    await owner.create('/entries', buildRepayment(600));

    expect(await owner.patch(`/loans/${loan.id}`, { principal: 500 })).toMatchObject(
      buildError(409, 'limit_exceeded', 'principal'),
    );
  });

  it('cannot be deleted while it has a repayment', async ({ owner, loan, buildRepayment }) => {
    await owner.create('/entries', buildRepayment(600));

    expect(await owner.delete(`/loans/${loan.id}`)).toMatchObject(buildError(409, 'record_in_use'));
  });

  it('stores nothing of a refused repayment', async ({ database, owner, buildRepayment }) => {
    const checksums = await database.getChecksums();

    await owner.post('/entries', buildRepayment(1_001));

    expect(await database.getChecksums()).toEqual(checksums);
  });
});
