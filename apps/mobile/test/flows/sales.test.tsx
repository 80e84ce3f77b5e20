import { act, fireEvent, screen } from '@testing-library/react-native';

import { fill, openNewEntry, startSignedIn, tap, waitForFigure } from '../support/renderApp';
import { selectOption } from '../support/selectOption';
import {
  createStockedPhone,
  fillGravelSale,
  waitForInputValue,
  waitForServerEntries,
} from '../support/workFlows';

async function openSaleForm(arrangeServer = () => {}) {
  const fixture = createStockedPhone();
  arrangeServer(fixture);
  await startSignedIn(fixture.phone);
  await openNewEntry('Sale');
  await screen.findByText('New sale');
  return fixture;
}

function chooseUnit(label) {
  return selectOption('Unit', label);
}

describe('the sale form', () => {
  it.each(['3,80', '3.8'])('reads the quantity %s at 50 000 as 190 000', async (qty) => {
    const { phone } = await openSaleForm();

    await fillGravelSale({ qty, price: '50 000' });
    await waitForFigure('Total', '190 000');
    await tap('Save sale');

    await waitForServerEntries(phone, 'sale', [{ qty: 3.8, unit: 't', amount: 190_000, accountId: null }]);
  });

  it('asks for the customer and the worker of a credit sale in the quarry', async () => {
    await openSaleForm();

    await tap('Save sale');

    expect(await screen.findByText('A credit sale needs a customer')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one worker')).toBeOnTheScreen();
  });

  it('sells bags by the tonne to a walk-in buyer in the crusher, without a worker', async () => {
    const { phone, cash } = await openSaleForm(({ addProduction }) => addProduction());

    await tap('Crusher');
    await chooseUnit('Tonnes');
    await fill('Quantity', '5');
    await fill('Price', '400000');
    await tap('Paid now');
    await tap('Save sale');

    await waitForServerEntries(phone, 'sale', [
      { division: 'crusher', unit: 't', bags: 200, amount: 2_000_000, accountId: cash.id, trips: null },
    ]);
  });

  it('offers first the products that the chosen division sold', async () => {
    await openSaleForm(({ phone, addSale, powder }) => {
      const stone = phone.api.addRecord('product', { name: 'Stone' });
      addSale({ date: '2026-04-01', division: 'crusher', productId: powder.id, workerIds: [] });
      addSale({ date: '2026-04-02', productId: stone.id });
    });

    await tap('Crusher');

    const chips = await screen.findAllByRole('radio', { name: /^(Microcalcite|Stone)$/ });
    expect(chips.map(({ props }) => props.accessibilityLabel)).toEqual(['Microcalcite', 'Stone']);
  });

  it('shows the stock and the price limits in the chosen unit', async () => {
    await openSaleForm();
    await tap('Gravel');

    await chooseUnit('Cubic metres');

    expect(await screen.findByText('67 500 – 90 000')).toBeOnTheScreen();
    expect(screen.getByText('In stock 666.667 m³')).toBeOnTheScreen();
  });

  it('chooses a product that is created from its picker', async () => {
    await openSaleForm();

    await tap('Product: show all');
    await fill('Search', 'Rubble');
    await tap('New product');
    await tap('Save');

    expect(await screen.findByRole('radio', { name: 'Rubble', checked: true })).toBeOnTheScreen();
  });

  it("offers the customer's recent plates", async () => {
    await openSaleForm(({ addSale }) => addSale({ date: '2026-02-01', vehiclePlate: '01 A 247 KB' }));

    await tap('Nurafshon Beton');
    await tap('01 A 247 KB');

    await waitForInputValue('Truck', '01 A 247 KB');
  });

  it('saves a plate that is typed on a Cyrillic keyboard in Latin letters', async () => {
    const { phone } = await openSaleForm();
    await fillGravelSale();

    await fill('Truck', '01 а 247 кв');
    await tap('Save sale');

    await waitForServerEntries(phone, 'sale', [{ vehiclePlate: '01 A 247 KB' }]);
  });
});

describe('a part-paid sale', () => {
  async function savePartPaidSale(paidAmount) {
    const fixture = await openSaleForm();
    await fillGravelSale();
    await tap('Part paid');
    await fill('Amount paid', paidAmount);
    await tap('Save sale');
    return fixture;
  }

  it('is saved as a credit sale and a payment', async () => {
    const { phone, cash, customer } = await savePartPaidSale('300000');

    await waitForServerEntries(phone, 'sale', [{ amount: 500_000, accountId: null }]);
    await waitForServerEntries(phone, 'payment_in', [
      { amount: 300_000, accountId: cash.id, customerId: customer.id, division: 'quarry' },
    ]);
  });

  it('is saved once after a double tap', async () => {
    const { phone } = await openSaleForm();
    await fillGravelSale();
    await tap('Part paid');
    await fill('Amount paid', '300000');
    const saveButton = screen.getByRole('button', { name: 'Save sale' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await waitForServerEntries(phone, 'payment_in', [{ amount: 300_000 }]);
    await waitForServerEntries(phone, 'sale', [{ amount: 500_000 }]);
  });

  it('is refused when the paid part is more than the total', async () => {
    await savePartPaidSale('3000000');

    expect(await screen.findByText(/^Must be less than the total of 500 000/)).toBeOnTheScreen();
  });
});

describe("the customer's last price", () => {
  async function chooseCustomerAndGravel(lastSaleFields = {}) {
    await openSaleForm(({ addSale }) => addSale({ date: '2026-02-01', price: 47_000, ...lastSaleFields }));
    await tap('Nurafshon Beton');
    await tap('Gravel');
  }

  it('fills the price', async () => {
    await chooseCustomerAndGravel();

    await waitForInputValue('Price', '47 000');
  });

  it('is shown with its date, as is the current debt', async () => {
    await chooseCustomerAndGravel();

    expect(await screen.findByText('Last price: 47 000 per t · 1 Feb')).toBeOnTheScreen();
    expect(screen.getByText('owes 470 000')).toBeOnTheScreen();
  });

  it('comes with the unit that it was for', async () => {
    await chooseCustomerAndGravel({ unit: 'm3', price: 75_000 });

    await waitForInputValue('Price', '75 000');
    expect(screen.getByText('per m³')).toBeOnTheScreen();
  });

  it('is converted when the unit changes', async () => {
    await chooseCustomerAndGravel();
    await waitForInputValue('Price', '47 000');

    await chooseUnit('Cubic metres');

    await waitForInputValue('Price', '70 500');
  });

  it('does not stay for a product that the customer has not bought', async () => {
    await chooseCustomerAndGravel();
    await waitForInputValue('Price', '47 000');

    await tap('Sand');

    await waitForInputValue('Price', '');
  });

  it('is that of the last walk-in sale for a walk-in buyer', async () => {
    await openSaleForm(({ addSale, cash }) => {
      addSale({ date: '2026-02-01', customerId: null, accountId: cash.id, price: 58_000 });
      addSale({ date: '2026-02-02', price: 47_000 });
    });

    await tap('Gravel');
    await tap('Paid now');

    await waitForInputValue('Price', '58 000');
  });

  it('does not replace a typed price', async () => {
    await openSaleForm(({ addSale }) => addSale({ date: '2026-02-01', price: 47_000 }));
    await fill('Price', '52000');

    await tap('Nurafshon Beton');
    await tap('Gravel');
    await screen.findByText(/^Last price/);

    await waitForInputValue('Price', '52 000');
  });
});

describe('repeating a sale', () => {
  async function openRepeatedSale(phone) {
    await startSignedIn(phone);
    await tap('New entry');
    await tap('Nurafshon Beton');
  }

  it("copies everything but the date and the note, with the product's current density", async () => {
    const { phone, addSale, cash, driver, gravel } = createStockedPhone();
    const copiedFields = {
      unit: 'm3',
      qty: 10,
      price: 80_000,
      accountId: cash.id,
      vehiclePlate: '01 A',
      trips: 2,
    };
    addSale({ ...copiedFields, date: '2026-04-01', note: 'Gate 2' });
    phone.api.updateRecord('product', gravel.id, { density: 1.4 });

    await openRepeatedSale(phone);
    await tap('Save sale');

    await waitForServerEntries(phone, 'sale', [
      { tonnes: 15 },
      { ...copiedFields, workerIds: [driver.id], date: '2026-04-15', note: null, tonnes: 14 },
    ]);
  });

  it('lists the plate before the product', async () => {
    const { phone, addSale } = createStockedPhone();
    addSale({ date: '2026-04-01', vehiclePlate: '01 A 247 KB' });
    await startSignedIn(phone);

    await tap('New entry');

    expect(await screen.findByText('01 A 247 KB · Gravel')).toBeOnTheScreen();
  });

  it('does not copy a price override', async () => {
    const { phone, addSale } = createStockedPhone();
    addSale({ date: '2026-04-01', price: 70_000, priceOverride: true });

    await openRepeatedSale(phone);
    await tap('Save sale');

    expect(await screen.findByText('Approve this price?')).toBeOnTheScreen();
  });

  it('does not copy a worker who has been deactivated', async () => {
    const { phone, addSale, driver } = createStockedPhone();
    addSale({ date: '2026-04-01' });
    phone.api.updateRecord('worker', driver.id, { active: false });

    await openRepeatedSale(phone);
    await tap('Save sale');

    expect(await screen.findByText('Choose at least one worker')).toBeOnTheScreen();
  });

  it.each([
    ['customer', 'customer', 'A credit sale needs a customer'],
    ['product', 'gravel', 'This is required'],
  ])('does not copy a %s that has been deactivated', async (entity, fixtureKey, expectedError) => {
    const fixture = createStockedPhone();
    fixture.addSale();
    fixture.phone.api.updateRecord(entity, fixture[fixtureKey].id, { active: false });
    await startSignedIn(fixture.phone);

    await tap('Nurafshon Beton');
    await tap('Repeat this sale');
    await tap('Save sale');

    expect(await screen.findAllByText(expectedError)).not.toHaveLength(0);
  });

  it('does not give the copied truck to another customer', async () => {
    const { phone, addSale } = createStockedPhone();
    addSale({ date: '2026-04-01', vehiclePlate: '01 A 247 KB' });
    phone.api.addRecord('customer', { name: 'Zafar' });
    await openRepeatedSale(phone);

    await tap(/^Customer, /);
    await tap('Zafar');

    await waitForInputValue('Truck', '');
  });

  it("from its detail keeps its own price, not a later sale's", async () => {
    const { phone, addSale } = createStockedPhone();
    addSale({ qty: 7, price: 46_000 });
    phone.api.clock.advanceBy(60_000);
    addSale({ price: 58_000 });
    await startSignedIn(phone);

    await tap('7 t · Gravel');
    await tap('Repeat this sale');
    await screen.findByText(/^Last price: 58 000/);

    await waitForInputValue('Price', '46 000');
  });
});
