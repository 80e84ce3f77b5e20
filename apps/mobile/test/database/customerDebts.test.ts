import { findDebtAge, findLastPayment, getDebtStarts } from '../../src/database/queries/customerDebts';
import { createFakeApi } from '../fakes/api/fakeApi';
import { startSignedInPhone } from '../fakes/testPhone';

// The fake clock stands at 15 April 2026.
function arrangeCustomer(fields) {
  const api = createFakeApi();
  const { id: customerId } = api.addRecord('customer', fields);
  const { id: productId } = api.addRecord('product');
  const { id: accountId } = api.addRecord('account');
  const addEntry = (entry) => api.addRecord('entry', { customerId, ...entry });
  return {
    api,
    accountId,
    addSale: (date, price, entry) =>
      addEntry({ kind: 'sale', division: 'crusher', date, productId, qty: 1, price, ...entry }),
    addPayment: (date, amount, kind = 'payment_in') =>
      addEntry({ kind, division: 'enterprise', date, accountId, amount }),
    readDebtAge: async () => (await startSignedInPhone(api)).read(findDebtAge, '2026-04-15', customerId),
    readLastPayment: async () => (await startSignedInPhone(api)).read(findLastPayment, customerId),
  };
}

describe('findDebtAge', () => {
  it('settles the opening debt and then the oldest sales', async () => {
    const { addSale, addPayment, readDebtAge } = arrangeCustomer({ openingDebt: 1000 });
    addSale('2026-01-05', 300);
    addSale('2026-01-10', 500);
    addSale('2026-03-01', 250);
    addSale('2026-03-01', 150);
    addSale('2026-04-10', 200.5);
    addPayment('2026-04-12', 1400);

    expect(await readDebtAge()).toEqual({
      amounts: { upTo30Days: 200.5, upTo60Days: 400, over60Days: 400 },
      oldestUnpaidDate: '2026-01-10',
    });
  });

  it.each([
    ['2026-04-15', 'upTo30Days'],
    ['2026-03-16', 'upTo30Days'],
    ['2026-03-15', 'upTo60Days'],
    ['2026-02-14', 'upTo60Days'],
    ['2026-02-13', 'over60Days'],
  ])('puts a sale of %s into %s', async (date, bucket) => {
    const { addSale, readDebtAge } = arrangeCustomer();
    addSale(date, 500);

    expect((await readDebtAge()).amounts[bucket]).toBe(500);
  });

  it.each([
    [49.99, null],
    [50, '2025-12-31'],
    [149.99, '2025-12-31'],
    [150, '2026-01-01'],
    [250, '2026-01-31'],
    [350, '2026-03-01'],
  ])('after a payment of %d, dates the oldest unpaid debt %s', async (paidAmount, expectedDate) => {
    const { addSale, addPayment, readDebtAge } = arrangeCustomer({ openingDebt: 50 });
    for (const date of ['2025-12-31', '2026-01-01', '2026-01-31', '2026-03-01']) addSale(date, 100);
    addPayment('2026-01-15', paidAmount);

    expect((await readDebtAge()).oldestUnpaidDate).toBe(expectedDate);
  });

  it('dates a debt from the refund that caused it', async () => {
    const { addPayment, readDebtAge } = arrangeCustomer({ openingDebt: -300 });
    addPayment('2026-02-20', 500, 'refund');

    expect((await readDebtAge()).oldestUnpaidDate).toBe('2026-02-20');
  });

  it('does not count a deleted payment', async () => {
    const { api, addSale, addPayment } = arrangeCustomer();
    const { customerId } = addSale('2026-01-10', 500);
    addSale('2026-03-10', 200);
    const payment = addPayment('2026-03-20', 500);
    const phone = await startSignedInPhone(api);

    await phone.deleteRecord('entry', payment.id);

    expect((await phone.read(findDebtAge, '2026-04-15', customerId)).oldestUnpaidDate).toBe('2026-01-10');
  });

  it('ages an opening debt that has no entries', async () => {
    const { readDebtAge } = arrangeCustomer({ openingDebt: 1000 });

    expect(await readDebtAge()).toMatchObject({ amounts: { over60Days: 1000 }, oldestUnpaidDate: null });
  });

  it('does not let a paid sale make an old debt look new', async () => {
    const { accountId, addSale, readDebtAge } = arrangeCustomer();
    addSale('2026-01-10', 500);
    addSale('2026-04-10', 900, { accountId });

    expect((await readDebtAge()).amounts).toEqual({ upTo30Days: 0, upTo60Days: 0, over60Days: 500 });
  });

  it('ignores the sales of other customers', async () => {
    const { api, addSale, readDebtAge } = arrangeCustomer();
    addSale('2026-01-10', 500);
    addSale('2026-04-10', 900, { customerId: api.addRecord('customer').id });

    expect((await readDebtAge()).oldestUnpaidDate).toBe('2026-01-10');
  });
});

describe('getDebtStarts', () => {
  async function arrangeSyncedDebt() {
    const arrangement = arrangeCustomer();
    const { customerId } = arrangement.addSale('2026-01-10', 500);
    arrangement.addSale('2026-03-10', 200);
    const phone = await startSignedInPhone(arrangement.api);
    const readDate = async () => (await phone.read(getDebtStarts))[customerId].oldestUnpaidDate;
    return { ...arrangement, customerId, phone, readDate };
  }

  it('lists only the customers who owe something', async () => {
    const { api, customerId, phone } = await arrangeSyncedDebt();
    api.addRecord('customer', { openingDebt: -100 });
    await phone.sync();

    expect(await phone.read(getDebtStarts)).toEqual({ [customerId]: { oldestUnpaidDate: '2026-01-10' } });
  });

  it('has every date stored after a pull', async () => {
    const { phone } = await arrangeSyncedDebt();

    const rows = await phone.read((database) => database.getAllAsync('SELECT date FROM unpaid_dates', []));

    expect(rows).toEqual([{ date: '2026-01-10' }]);
  });

  it('follows a payment that is saved offline', async () => {
    const { accountId, customerId, phone, readDate } = await arrangeSyncedDebt();
    const payment = { kind: 'payment_in', division: 'enterprise', date: '2026-04-01', amount: 500 };
    phone.goOffline();

    await phone.createRecord('entry', { ...payment, accountId, customerId });

    expect(await readDate()).toBe('2026-03-10');
  });

  it('follows a payment from another phone', async () => {
    const { addPayment, phone, readDate } = await arrangeSyncedDebt();
    addPayment('2026-04-01', 500);

    await phone.sync();

    expect(await readDate()).toBe('2026-03-10');
  });

  it('follows a change of the opening debt', async () => {
    const { customerId, phone, readDate } = await arrangeSyncedDebt();
    phone.goOffline();

    await phone.updateRecord('customer', customerId, { openingDebt: 100 });

    expect(await readDate()).toBeNull();
  });
});

describe('findLastPayment', () => {
  it('returns the payment with the latest date, not the one entered last', async () => {
    const { addPayment, readLastPayment } = arrangeCustomer();
    addPayment('2026-04-09', 800);
    addPayment('2026-03-01', 300);

    expect(await readLastPayment()).toEqual({ date: '2026-04-09', amount: 800 });
  });

  it('does not take a refund for a payment', async () => {
    const { addPayment, readLastPayment } = arrangeCustomer();
    addPayment('2026-04-09', 800, 'refund');

    expect(await readLastPayment()).toBeNull();
  });
});
