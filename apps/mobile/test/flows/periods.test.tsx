import { screen, waitFor } from '@testing-library/react-native';

import { loseRequest, respondWithError } from '../fakes/api/failures';
import {
  createPhone,
  fill,
  listServerRecords,
  openFromMore,
  openNewEntry,
  setOnline,
  startSignedIn,
  tap,
} from '../support/renderApp';
import { waitForServerEntries } from '../support/workFlows';

/** Today is 15 April. The quarry has one extraction of 100 t, in March. */
function createQuarry() {
  const phone = createPhone();
  const { api } = phone;
  api.addRecord('account');
  const customer = api.addRecord('customer');
  const product = api.addRecord('product');
  const worker = api.addRecord('worker', { name: 'Bobur' });
  const addEntry = (fields) =>
    api.addRecord('entry', {
      division: 'quarry',
      date: '2026-03-10',
      productId: product.id,
      workerIds: [worker.id],
      ...fields,
    });
  return {
    phone,
    api,
    product,
    addEntry,
    extraction: addEntry({ kind: 'extraction', qty: 100 }),
    addSale: (qty) => addEntry({ kind: 'sale', customerId: customer.id, qty, price: 70_000 }),
  };
}

async function openClosePeriod(arrangeQuarry = () => {}) {
  const quarry = createQuarry();
  arrangeQuarry(quarry);
  await startSignedIn(quarry.phone);
  await openFromMore('Close period');
  await screen.findByText('March 2026');
  return quarry;
}

async function checkData() {
  await tap('Check data');
  await waitFor(() => expect(screen.getByLabelText('Check data')).toBeEnabled());
}

function addTwoSalesAboveLimit({ api, product, addSale }) {
  addSale(10);
  addSale(20);
  api.updateRecord('product', product.id, { maxPrice: 60_000 });
}

async function saveMarchExpense() {
  await openNewEntry('Expense');
  await fill('Amount', '200000');
  await tap('Date');
  await tap('Earlier');
  await tap('31 March');
  await tap('Save');
  await screen.findByLabelText('New entry');
}

describe('Check data', () => {
  it('has to pass before Close is enabled', async () => {
    await openClosePeriod();
    expect(await screen.findByLabelText('Close')).toBeDisabled();

    await checkData();

    await waitFor(() => expect(screen.getByLabelText('Close')).toBeEnabled());
  });

  it('lists the stock at the end of the month, not today’s, and keeps Close disabled', async () => {
    await openClosePeriod(({ addSale, addEntry }) => {
      addSale(112);
      addEntry({ kind: 'extraction', date: '2026-04-01', qty: 50 });
    });

    await checkData();

    expect(await screen.findByText('31 Mar · −12 t · Gravel')).toBeOnTheScreen();
    expect(screen.getByLabelText('Close')).toBeDisabled();
  });

  async function adjustNegativeStock() {
    await checkData();
    await tap('Stock is below zero');
    await tap('Adjust stock');
    await fill('Quantity', '12');
    await fill('Reason', 'Recount');
    await tap('Save');
  }

  it('says how to solve stock below zero', async () => {
    await openClosePeriod(({ addSale }) => addSale(112));

    await checkData();

    expect(await screen.findByText(/^Add the missing extraction or production/)).toBeOnTheScreen();
  });

  it('records the adjustment of stock below zero on the period’s last day and in its division', async () => {
    const { phone } = await openClosePeriod(({ api, product, addSale }) => {
      addSale(112);
      api.updateRecord('product', product.id, { divisionIds: ['crusher'] });
    });

    await adjustNegativeStock();

    await waitForServerEntries(phone, 'adjustment', [{ date: '2026-03-31', division: 'quarry' }]);
  });

  it('dates that adjustment today in the current month', async () => {
    const { phone } = await openClosePeriod(({ api, addSale }) =>
      api.updateRecord('entry', addSale(112).id, { date: '2026-04-10' }),
    );
    await tap('Choose a month');
    await tap('April 2026');

    await adjustNegativeStock();

    await waitForServerEntries(phone, 'adjustment', [{ date: '2026-04-15' }]);
  });

  it('runs again by itself when the owner comes back from fixing an entry', async () => {
    await openClosePeriod(({ api, extraction }) =>
      api.state.saveRecord('entry', { ...extraction, workerIds: [] }),
    );
    await checkData();

    await tap('Nobody is listed as working');
    await tap('Edit');
    await tap('Bobur');
    await tap('Save');
    await screen.findByLabelText('Edit');
    await tap('Back');

    expect(await screen.findByText('Checked')).toBeOnTheScreen();
  });

  it('approves one price and keeps the other listed', async () => {
    const { phone } = await openClosePeriod(addTwoSalesAboveLimit);
    await checkData();

    await tap('Approve');

    expect(await screen.findByText('1 problem')).toBeOnTheScreen();
    expect(listServerRecords(phone, 'entry').filter(({ priceOverride }) => priceOverride)).toMatchObject([
      { amount: 1_400_000 },
    ]);
  });

  it('approves all prices after a confirmation', async () => {
    await openClosePeriod(addTwoSalesAboveLimit);
    await checkData();

    await tap('Approve all (2)');
    await screen.findByText('Approve 2 prices?');
    await tap('Approve');

    expect(await screen.findByText('Checked')).toBeOnTheScreen();
  });

  it('offers no approval of a sale that has a rejected edit, which it would send again', async () => {
    const { api } = await openClosePeriod((quarry) => {
      quarry.addSale(10);
      quarry.api.updateRecord('product', quarry.product.id, { maxPrice: 60_000 });
    });
    await checkData();
    api.failOnce(/PATCH \/entries/, respondWithError('limit_exceeded'));
    await tap('Price is above the maximum');
    await tap('Edit');
    await fill('Trips', '9');
    await tap('Save sale');
    await screen.findByLabelText('Discard');

    await tap('Back');

    await screen.findByText('Entry was rejected');
    expect(screen.queryByText('Approve')).not.toBeOnTheScreen();
  });

  it('first sends an entry that is waiting on this phone', async () => {
    const { phone, api } = createQuarry();
    await startSignedIn(phone);
    api.failAlways(/POST \/entries/, loseRequest);
    await saveMarchExpense();
    await openFromMore('Close period');
    await screen.findByText('2 entries');
    api.clearFailures();

    await checkData();

    expect(await screen.findByText('Checked')).toBeOnTheScreen();
  });

  it('lists a rejected entry of this phone', async () => {
    const { phone, api } = createQuarry();
    await startSignedIn(phone);
    api.failOnce(/POST \/entries/, respondWithError('limit_exceeded'));
    await saveMarchExpense();
    await openFromMore('Close period');

    await checkData();

    expect(await screen.findByText('Entry was rejected')).toBeOnTheScreen();
  });

  it('links another phone’s unsent entries to their member', async () => {
    await openClosePeriod(({ api }) => {
      const { uid } = api.addStaff({ quarry: { create: true } }, { login: 'jasur' });
      api.state.pendingPeriodIdsByUid.set(uid, ['quarry_2026-03']);
    });
    await checkData();

    await tap('Unsent entries on another phone');

    expect(await screen.findByText('jasur')).toBeOnTheScreen();
  });

  it('says what to do on the other phone', async () => {
    await openClosePeriod(({ api }) => {
      const { uid } = api.addStaff({ quarry: { create: true } });
      api.state.pendingPeriodIdsByUid.set(uid, ['quarry_2026-03']);
    });

    await checkData();

    expect(
      await screen.findByText(/send, fix or discard its entries under “Unsent entries”/),
    ).toBeOnTheScreen();
  });

  it('passes with a warning, which links to the earlier open month', async () => {
    await openClosePeriod(({ addEntry }) => addEntry({ kind: 'extraction', date: '2026-02-10', qty: 1 }));
    await checkData();
    await screen.findByText('Checked');

    await tap('An earlier month is still open');

    expect(await screen.findByText('Check the data to close Quarry.')).toBeOnTheScreen();
    expect(screen.getByText('February 2026')).toBeOnTheScreen();
  });

  it('is disabled offline, and says why', async () => {
    const { phone } = await openClosePeriod();

    await setOnline(phone, false);

    expect(await screen.findByText('This needs a connection to the server.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Check data')).toBeDisabled();
  });
});

describe('Close', () => {
  it('closes the selected division and moves on to the next', async () => {
    const { phone } = await openClosePeriod();
    await checkData();
    await screen.findByText('Checked');

    await tap('Close');

    expect(await screen.findByText('Check the data to close Crusher.')).toBeOnTheScreen();
    expect(listServerRecords(phone, 'period')).toMatchObject([{ id: 'quarry_2026-03', status: 'closed' }]);
  });

  it('asks before closing the current month', async () => {
    const { phone } = await openClosePeriod();
    await tap('Choose a month');
    await tap('April 2026');
    await checkData();
    await screen.findByText('Checked');

    await tap('Close');

    expect(await screen.findByText('Close the current month?')).toBeOnTheScreen();
    expect(listServerRecords(phone, 'period')).toMatchObject([{ id: 'quarry_2026-04', status: 'checked' }]);
  });

  it('lists a problem that appeared after the check', async () => {
    const { api, product } = await openClosePeriod(({ addSale }) => addSale(10));
    await checkData();
    await screen.findByText('Checked');
    api.updateRecord('product', product.id, { minPrice: 80_000 });

    await tap('Close');

    expect(await screen.findByText('Price is below the minimum')).toBeOnTheScreen();
  });
});

describe('Reopen', () => {
  it.each([
    { text: 'Late invoice', expectedReason: 'Late invoice' },
    { text: '', expectedReason: null },
  ])('opens the period with the reason $expectedReason', async ({ text, expectedReason }) => {
    const { api } = await openClosePeriod((quarry) => quarry.api.closePeriod('quarry_2026-03'));
    await tap('Closed');

    await tap('Reopen');
    await fill('Reason', text);
    await tap('Reopen period');

    expect(await screen.findByText('Check the data to close Quarry.')).toBeOnTheScreen();
    expect(api.state.logItems.at(-1)).toMatchObject({ after: { status: 'open' }, reason: expectedReason });
  });
});

describe('an entry that was queued before its period closed', () => {
  async function openRejectedExpense() {
    const { phone, api } = createQuarry();
    await startSignedIn(phone, api.addStaff({ quarry: { create: true } }));
    await setOnline(phone, false);
    await saveMarchExpense();
    api.closePeriod('quarry_2026-03');
    await setOnline(phone, true);
    await tap('1 entry needs attention');
    return {
      api,
      listExpenses: () => listServerRecords(phone, 'entry').filter(({ kind }) => kind === 'expense'),
    };
  }

  it('comes back rejected, with the reason', async () => {
    const { listExpenses } = await openRejectedExpense();

    expect(await screen.findByText('This would change a closed period')).toBeOnTheScreen();
    expect(listExpenses()).toEqual([]);
  });

  it('can be re-dated with Fix', async () => {
    const { listExpenses } = await openRejectedExpense();

    await tap('Fix');
    await tap('Date');
    await tap('Today');
    await tap('Save');

    await screen.findByText('Everything is sent');
    expect(listExpenses()).toMatchObject([{ date: '2026-04-15', amount: 200_000 }]);
  });

  it('can be retried after a reopening', async () => {
    const { api, listExpenses } = await openRejectedExpense();
    api.reopenPeriod('quarry_2026-03');

    await tap('Retry');

    await screen.findByText('Everything is sent');
    expect(listExpenses()).toMatchObject([{ date: '2026-03-31', amount: 200_000 }]);
  });
});
