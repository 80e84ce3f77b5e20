import { randomUUID } from 'node:crypto';

import { listEntries } from '../../src/database/queries/entries';
import { readFigures } from '../database/replicaFigures';
import { createWrite, deleteWrite, startSignedInPhone, updateWrite } from '../fakes/testPhone';
import { createQuarry, readCash, readDebt } from './fixtures';

it('stores the two changes of a part-paid sale under one key', async () => {
  const { api, customer, buildExpense, buildSale } = createQuarry();
  const phone = await startSignedInPhone(api);
  phone.goOffline();
  const payment = buildExpense({ kind: 'payment_in', customerId: customer.id, amount: 300_000 });

  await phone.save(createWrite('entry', buildSale()), createWrite('entry', payment));

  expect(phone.listQueueKeys()).toHaveLength(1);
  expect(await readDebt(phone)).toBe(200_000);
});

it('lets a write refer to an earlier write of the same Save', async () => {
  const { api, buildExpense } = createQuarry();
  const phone = await startSignedInPhone(api);
  const loan = createWrite('loan', { lender: 'Bank', principal: 200_000, startDate: '2026-04-15' });
  const receipt = buildExpense({ kind: 'loan_in', division: 'enterprise', loanId: loan.input.id });

  await phone.save(loan, createWrite('entry', receipt));
  await phone.sync();

  expect(phone.getQueue()).toEqual([]);
  expect(await readCash(phone)).toBe(1_200_000);
});

it('stores nothing of a Save whose second write is invalid', async () => {
  const { api, buildExpense } = createQuarry();
  const phone = await startSignedInPhone(api);

  const save = phone.save(
    createWrite('entry', buildExpense()),
    createWrite('entry', buildExpense({ amount: 0 })),
  );

  await expect(save).rejects.toMatchObject({ code: 'validation_failed', field: 'amount' });
  expect(phone.listQueueKeys()).toEqual([]);
  expect(await readCash(phone)).toBe(1_000_000);
});

it('makes one entry from a double tap', async () => {
  const { api, buildExpense } = createQuarry();
  const phone = await startSignedInPhone(api);
  phone.goOffline();
  const write = createWrite('entry', buildExpense());

  await Promise.all([phone.save(write), phone.save(write)]);

  expect(phone.getQueue()).toHaveLength(1);
});

it('refuses a different create under a used id instead of dropping it', async () => {
  const { api, buildExpense } = createQuarry();
  const phone = await startSignedInPhone(api);
  const id = await phone.createRecord('entry', buildExpense());

  await expect(phone.createRecord('entry', buildExpense({ id, amount: 1 }))).rejects.toThrow(
    'different amount',
  );
});

describe('a rule that the replica can judge', () => {
  function prepareBooks() {
    const quarry = createQuarry();
    const { api, buildSale, buildExpense } = quarry;
    const loan = api.addRecord('loan', { principal: 300_000 });
    const repayment = buildExpense({ kind: 'loan_repay', division: 'enterprise', loanId: loan.id });
    const marchSale = api.addRecord('entry', buildSale({ date: '2026-03-10' }));
    const fullAccount = api.addRecord('account', { name: 'Full' });
    const largestIncome = buildExpense({ kind: 'payment_in', accountId: fullAccount.id, amount: 1e12 });
    api.addRecord('entry', repayment);
    api.addEntries(10, largestIncome);
    api.closePeriod('quarry_2026-03');
    return { ...quarry, loan, repayment, marchSale, largestIncome };
  }

  it.each([
    [
      'a date in a closed period',
      'period_closed',
      ({ buildExpense }) => createWrite('entry', buildExpense({ date: '2026-03-31' })),
    ],
    ['deleting a closed entry', 'period_closed', ({ marchSale }) => deleteWrite('entry', marchSale.id)],
    [
      'a rate that changes closed wages',
      'period_closed',
      ({ worker }) => updateWrite('worker', worker.id, { rate: 1, effectiveFrom: '2026-03-01' }),
    ],
    [
      'an opening debt under a closed entry',
      'period_closed',
      ({ customer }) => updateWrite('customer', customer.id, { openingDebt: 1 }),
    ],
    [
      'a price above the limit',
      'price_limit',
      ({ buildSale }) => createWrite('entry', buildSale({ price: 70_000 })),
    ],
    [
      'deleting a customer with entries',
      'record_in_use',
      ({ customer }) => deleteWrite('customer', customer.id),
    ],
    ['overpaying a loan', 'limit_exceeded', ({ repayment }) => createWrite('entry', repayment)],
    [
      'a principal below the repayments',
      'limit_exceeded',
      ({ loan }) => updateWrite('loan', loan.id, { principal: 1 }),
    ],
    [
      'a balance above the limit',
      'limit_exceeded',
      ({ largestIncome }) => createWrite('entry', largestIncome),
    ],
    [
      'an unknown account',
      'validation_failed',
      ({ buildExpense }) => createWrite('entry', buildExpense({ accountId: randomUUID() })),
    ],
    [
      'a date after today',
      'validation_failed',
      ({ buildExpense }) => createWrite('entry', buildExpense({ date: '2026-04-16' })),
    ],
  ])('refuses %s with %s before anything is queued', async (_title, code, buildWrite) => {
    const books = prepareBooks();
    const phone = await startSignedInPhone(books.api);

    await expect(phone.save(buildWrite(books))).rejects.toMatchObject({ code });

    expect(phone.listQueueKeys()).toEqual([]);
  });

  it('refuses a write without the grant', async () => {
    const { api, foreman, buildExpense } = createQuarry();
    const phone = await startSignedInPhone(api, foreman);

    const save = phone.createRecord('entry', buildExpense({ division: 'crusher' }));

    await expect(save).rejects.toMatchObject({ code: 'permission_denied' });
  });
});

it('accepts the new date at 00:30 in Tashkent, when UTC still has the old one', async () => {
  const { api, buildExpense, listServerEntries } = createQuarry();
  api.clock.setTime('2026-03-31T19:30:00Z');
  const phone = await startSignedInPhone(api);

  await phone.createRecord('entry', buildExpense({ date: '2026-04-01' }));
  await phone.sync();

  expect(listServerEntries()).toMatchObject([{ date: '2026-04-01' }]);
});

it('keeps the wages of March when the rate changes in April', async () => {
  const { api, worker, buildExtraction } = createQuarry();
  for (let day = 10; day < 20; day += 1) api.addRecord('entry', buildExtraction({ date: `2026-03-${day}` }));
  const phone = await startSignedInPhone(api);

  await phone.updateRecord('worker', worker.id, { rate: 120_000 });

  expect((await phone.read(readFigures)).earnedAmounts).toEqual({ Bobur: 1_000_000 });
});

describe('the below-zero check', () => {
  const saveIfInStock = (phone, ...writes) =>
    phone.getSession().saveWrites(writes, { refusesStockShortage: true });

  function prepareMovements() {
    const quarry = createQuarry();
    const { api, buildExtraction, buildSale } = quarry;
    api.addRecord('entry', buildExtraction({ date: '2026-03-01', qty: 10 }));
    const sale = api.addRecord('entry', buildSale({ date: '2026-03-10', qty: 8, division: 'crusher' }));
    api.addRecord('entry', buildExtraction({ date: '2026-03-20', qty: 20 }));
    return {
      ...quarry,
      sale,
      backDatedSale: createWrite('entry', buildSale({ date: '2026-03-05', qty: 5 })),
    };
  }

  it('finds the shortage that a back-dated sale causes on a later date, and stores nothing', async () => {
    const { api, gravel, backDatedSale } = prepareMovements();
    const phone = await startSignedInPhone(api);

    await expect(saveIfInStock(phone, backDatedSale)).rejects.toMatchObject({
      shortage: { productId: gravel.id, lowestStock: -3, stockUnit: 't' },
    });

    expect((await phone.read(listEntries)).items).toHaveLength(3);
    expect(phone.listQueueKeys()).toEqual([]);
  });

  it('reports a rule that a later write breaks instead of the shortage', async () => {
    const { api, backDatedSale, buildExpense } = prepareMovements();
    const phone = await startSignedInPhone(api);
    const invalidWrite = createWrite('entry', buildExpense({ amount: 0 }));

    await expect(saveIfInStock(phone, backDatedSale, invalidWrite)).rejects.toMatchObject({
      code: 'validation_failed',
    });
  });

  it('flags such a sale while it is pending', async () => {
    const { api, backDatedSale } = prepareMovements();
    const phone = await startSignedInPhone(api);
    phone.goOffline();

    await phone.save(backDatedSale);

    expect(await phone.findEntry(backDatedSale.input.id)).toMatchObject({ negativeStock: true });
  });

  it('does not count the old quantity of an edited sale', async () => {
    const { api, sale } = prepareMovements();
    const phone = await startSignedInPhone(api);

    await saveIfInStock(phone, updateWrite('entry', sale.id, { qty: 10 }));

    expect(await phone.findEntry(sale.id)).toMatchObject({ qty: 10, negativeStock: false });
  });

  it('uses the whole current stock for a member without every entry', async () => {
    const { api, foreman, buildSale } = prepareMovements();
    const phone = await startSignedInPhone(api, foreman);

    const write = createWrite('entry', buildSale({ date: '2026-03-05', qty: 23 }));

    await expect(saveIfInStock(phone, write)).rejects.toMatchObject({ shortage: { lowestStock: -1 } });
  });
});
