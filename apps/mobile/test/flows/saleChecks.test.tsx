import { screen } from '@testing-library/react-native';

import {
  createPhone,
  fill,
  openNewEntry,
  returnToForeground,
  setOnline,
  startSignedIn,
  tap,
} from '../support/renderApp';
import { selectOption } from '../support/selectOption';
import {
  addNote,
  createStockedPhone,
  createWorkPhone,
  fillGravelSale,
  waitForInputValue,
  waitForServerEntries,
} from '../support/workFlows';

const addForeman = (phone) => phone.api.addStaff({ quarry: { create: true, edit: true } });

async function saveGravelSale(fields) {
  await openNewEntry('Sale');
  await fillGravelSale(fields);
  await tap('Save sale');
}

describe('a price outside the limits', () => {
  it.each([
    ['70000', 'Above the price limit of 60 000 per t'],
    ['44999', 'Below the price limit of 45 000 per t'],
  ])('blocks staff at %s with a message that names the limit', async (price, expectedMessage) => {
    const { phone } = createStockedPhone();
    await startSignedIn(phone, addForeman(phone));

    await saveGravelSale({ price });

    expect(
      await screen.findByText(`${expectedMessage}. Only the owner can approve this price.`),
    ).toBeOnTheScreen();
    await waitForServerEntries(phone, 'sale', []);
  });

  it('is no longer reported after a change to the unit that it was meant for', async () => {
    const { phone } = createStockedPhone();
    await startSignedIn(phone, addForeman(phone));
    await saveGravelSale({ price: '75000' });
    await screen.findByText(/^Above the price limit/);

    await selectOption('Unit', 'Cubic metres');

    expect(await screen.findByText('67 500 – 90 000')).toBeOnTheScreen();
  });

  it('is saved as an override once the owner approves it', async () => {
    const { phone } = createStockedPhone();
    await startSignedIn(phone);

    await saveGravelSale({ price: '70000' });
    await tap('Approve');

    await waitForServerEntries(phone, 'sale', [{ price: 70_000, priceOverride: true }]);
  });

  it('is named in the question to the owner', async () => {
    const { phone } = createStockedPhone();
    await startSignedIn(phone);

    await saveGravelSale({ price: '500000' });

    expect(await screen.findByText(/^Gravel: 500 000 per t/)).toBeOnTheScreen();
  });

  it('can be corrected after the owner declines', async () => {
    const { phone } = createStockedPhone();
    await startSignedIn(phone);
    await saveGravelSale({ price: '70000' });

    await tap('Cancel');
    await fill('Price', '60000');
    await tap('Save sale');

    await waitForServerEntries(phone, 'sale', [{ price: 60_000, priceOverride: false }]);
  });
});

describe('editing a sale', () => {
  async function openEditForm(phone, member) {
    await startSignedIn(phone, member);
    await tap('Nurafshon Beton');
    await tap('Edit');
  }

  it.each([
    ['the owner', (phone) => phone.api.owner],
    ['staff', addForeman],
  ])('keeps the override when %s changes only the note', async (_role, getMember) => {
    const { phone, addSale } = createStockedPhone();
    addSale({ price: 70_000, priceOverride: true });
    await openEditForm(phone, getMember(phone));

    await addNote('Gate 2');
    await tap('Save sale');

    await waitForServerEntries(phone, 'sale', [{ note: 'Gate 2', price: 70_000, priceOverride: true }]);
  });

  it('changes no field when nothing is touched', async () => {
    const { phone, addSale, cash, gravel } = createStockedPhone();
    const fields = { unit: 'm3', qty: 3.333, price: 75_000.5, accountId: cash.id, vehiclePlate: '01 A' };
    const { version, updatedAt, ...expectedSale } = addSale(fields);
    phone.api.updateRecord('product', gravel.id, { density: 1.4, maxPrice: 46_000 });
    await openEditForm(phone);

    await tap('Save sale');
    await screen.findByText('Saved');
    await returnToForeground(phone);

    await waitForServerEntries(phone, 'sale', [expectedSale]);
  });

  it('takes a paid sale out of its account when it is put on credit', async () => {
    const { phone, addSale, cash } = createStockedPhone();
    addSale({ accountId: cash.id });
    await openEditForm(phone);

    await tap('On credit');
    await tap('Save sale');

    await waitForServerEntries(phone, 'sale', [{ accountId: null }]);
  });

  it('drops the override when the price returns within the limits', async () => {
    const { phone, addSale } = createStockedPhone();
    addSale({ price: 70_000, priceOverride: true });
    await openEditForm(phone);

    await fill('Price', '55000');
    await tap('Save sale');

    await waitForServerEntries(phone, 'sale', [{ price: 55_000, priceOverride: false }]);
  });

  it("converts a new quantity with the sale's own density", async () => {
    const { phone, addSale, gravel } = createStockedPhone();
    addSale({ unit: 'm3', price: 75_000 });
    phone.api.updateRecord('product', gravel.id, { density: 1.4 });
    await openEditForm(phone);

    await fill('Quantity', '20');
    await tap('Save sale');

    await waitForServerEntries(phone, 'sale', [{ qty: 20, unit: 'm3', density: 1.5, tonnes: 30 }]);
  });

  it('takes the unit and density of another product', async () => {
    const { phone, addSale, addExtraction, sand } = createStockedPhone();
    addExtraction({ date: '2026-01-01', productId: sand.id });
    addSale();
    await openEditForm(phone);

    await tap('Sand');
    await tap('Save sale');

    await waitForServerEntries(phone, 'sale', [{ productId: sand.id, unit: 'm3', density: 1.6, tonnes: 16 }]);
  });
});

describe('a credit sale whose customer paid on the same day', () => {
  async function openSale(paymentFields = {}) {
    const { phone, addSale, cash, customer } = createStockedPhone();
    phone.api.addRecord('customer', { name: 'Baraka' });
    phone.api.addRecord('entry', {
      kind: 'payment_in',
      division: 'quarry',
      customerId: customer.id,
      accountId: cash.id,
      amount: 200_000,
      ...paymentFields,
    });
    addSale();
    await startSignedIn(phone);
    await tap(/On credit/);
    await screen.findByLabelText('Edit');
    return { phone, cash };
  }

  async function saveAsPaidNow() {
    await tap('Edit');
    await tap('Paid now');
    await tap('Save sale');
  }

  it('names the payment in the Delete dialog', async () => {
    await openSale();

    await tap('Delete');

    expect(await screen.findByText(/This customer paid 200 000 UZS/)).toBeOnTheScreen();
  });

  it('stays on credit when the question about Paid now is declined', async () => {
    const { phone } = await openSale();
    await saveAsPaidNow();
    await screen.findByText(/paid 200 000 UZS.*counted twice/);

    await tap('Cancel');

    await screen.findByLabelText('Save sale');
    await waitForServerEntries(phone, 'sale', [{ accountId: null }]);
  });

  it('becomes paid once the question is confirmed', async () => {
    const { phone, cash } = await openSale();
    await saveAsPaidNow();

    await tap('Save');

    await waitForServerEntries(phone, 'sale', [{ accountId: cash.id }]);
  });

  it('asks before it moves to another customer', async () => {
    await openSale();
    await tap('Edit');
    await tap(/^Customer, /);
    await tap('Baraka');

    await tap('Save sale');

    expect(await screen.findByText(/^The previous customer paid 200 000 UZS/)).toBeOnTheScreen();
  });

  it('saves any other edit without a question', async () => {
    const { phone } = await openSale();
    await tap('Edit');
    await fill('Quantity', '12');

    await tap('Save sale');

    await waitForServerEntries(phone, 'sale', [{ qty: 12 }]);
  });

  it.each([{ date: '2026-04-14' }, { division: 'enterprise' }])(
    'ignores a payment with %j',
    async (paymentFields) => {
      const { phone, cash } = await openSale(paymentFields);

      await saveAsPaidNow();

      await waitForServerEntries(phone, 'sale', [{ accountId: cash.id }]);
    },
  );
});

describe('a picker without options, for a member who may not add any', () => {
  it('says to ask the owner for a worker', async () => {
    const phone = createPhone();
    await startSignedIn(phone, addForeman(phone));

    await openNewEntry('Sale');

    expect(
      await screen.findByText('There is no worker to choose. Ask the owner to add one.'),
    ).toBeOnTheScreen();
  });

  it('says to ask the owner for an account in place of "This is required"', async () => {
    const phone = createPhone();
    await startSignedIn(phone, addForeman(phone));
    await openNewEntry('Expense');
    await fill('Amount', '1000');

    await tap('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'There is no account to choose. Ask the owner to add one.',
    );
  });
});

describe('a sale that takes stock below zero', () => {
  it('stays in the form when the confirmation is declined', async () => {
    const { phone } = createStockedPhone();
    await startSignedIn(phone);
    await saveGravelSale({ qty: '1001' });

    await tap('Cancel');

    await waitForInputValue('Quantity', '1 001');
    await waitForServerEntries(phone, 'sale', []);
  });

  it('is confirmed and flagged when it is back-dated before a later shortage', async () => {
    const { phone, addExtraction, addSale } = createWorkPhone();
    addExtraction({ date: '2026-03-01', qty: 10 });
    addSale({ date: '2026-03-10', qty: 8 });
    addExtraction({ date: '2026-03-20', qty: 20 });
    await startSignedIn(phone);
    await openNewEntry('Sale');
    await fillGravelSale({ qty: '5' });
    await tap('Date');
    await tap('Earlier');
    await tap('5 March');

    await tap('Save sale');
    await screen.findByText(/the stock of Gravel falls to −3 t/);
    await tap('Sell anyway');

    await waitForServerEntries(phone, 'sale', [{ qty: 8 }, { date: '2026-03-05', negativeStock: true }]);
  });
});

describe('a queued sale above a newly lowered limit', () => {
  async function saveExpense(amount) {
    await openNewEntry('Expense');
    await fill('Amount', amount);
    await tap('Save');
  }

  async function queueRejectedSale(getMember) {
    const { phone, gravel } = createStockedPhone();
    await startSignedIn(phone, getMember(phone));
    await setOnline(phone, false);
    await saveExpense('100');
    await saveGravelSale({ price: '60000' });
    await saveExpense('200');
    await screen.findByText('Offline · 3 entries waiting to be sent');
    phone.api.updateRecord('product', gravel.id, { maxPrice: 55_000 });
    await setOnline(phone, true);
    await screen.findByText('rejected');
    return phone;
  }

  it('does not hold up the expenses around it', async () => {
    const phone = await queueRejectedSale(addForeman);

    await waitForServerEntries(phone, 'expense', [{ amount: 100 }, { amount: 200 }]);
  });

  it("leaves the month's extracted and sold tonnes at 0", async () => {
    await queueRejectedSale(addForeman);

    await tap('Quarry');

    expect(await screen.findAllByText('0 t')).toHaveLength(2);
  });

  it('is sent once Fix has lowered its price', async () => {
    const phone = await queueRejectedSale(addForeman);

    await tap('rejected');
    await tap('Fix');
    await fill('Price', '55000');
    await tap('Save sale');

    await waitForServerEntries(phone, 'sale', [{ qty: 10, amount: 550_000 }]);
  });

  it('can be approved unchanged through Fix by the owner', async () => {
    const phone = await queueRejectedSale(({ api }) => api.owner);

    await tap('rejected');
    await tap('Fix');
    await screen.findByText('45 000 – 55 000');
    await tap('Save sale');
    await tap('Approve');

    await waitForServerEntries(phone, 'sale', [{ price: 60_000, priceOverride: true }]);
  });
});
