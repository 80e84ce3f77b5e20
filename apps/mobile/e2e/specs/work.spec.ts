import { expect, test } from '../support/fixtures';

/** Adds a customer, a driver, a cash desk and 100 t of gravel with a maximum price of 60 000. */
async function addQuarryRecords(owner) {
  const customer = await owner.addRecord('customer', { name: 'Nurafshon Beton' });
  const driver = await owner.addRecord('worker', { name: 'Akmal', payBasis: 'trip', rate: 30_000 });
  const gravel = await owner.addRecord('product', { name: 'Gravel', unit: 't', maxPrice: 60_000 });
  const quarryFields = { division: 'quarry', productId: gravel.id, workerIds: [driver.id] };
  await owner.addRecord('account', { name: 'Cash', type: 'cash' });
  await owner.addRecord('entry', { kind: 'extraction', ...quarryFields, qty: 100 });
  return { saleFields: { kind: 'sale', ...quarryFields, customerId: customer.id } };
}

async function addCrusherRecords(owner, productFields) {
  await owner.addRecord('product', { name: 'Microcalcite', ...productFields });
  await owner.addRecord('worker', { name: 'Farhod', divisionId: 'crusher', payBasis: 'tonne', rate: 5_000 });
  await owner.addRecord('worker', { name: 'Rustam', payBasis: 'daily', rate: 120_000 });
}

async function saveCreditSale(phone, { qty, price }) {
  await phone.openNewEntry('sale');
  await phone.getByRole('radio', 'Nurafshon Beton').click();
  await phone.fill('Quantity', qty);
  await phone.fill('Price', price);
  await phone.getByRole('checkbox', 'Akmal').click();
  await phone.tap('Save sale');
}

function pollServerDebt(owner) {
  return expect.poll(async () => (await owner.callApi('GET', '/customers'))[0].debt);
}

test(
  'a credit sale and a payment leave the difference as debt',
  { tag: '@acceptance-3' },
  async ({ phone, owner }) => {
    await addQuarryRecords(owner);
    await phone.signIn(owner);

    await saveCreditSale(phone, { qty: '10', price: '50000' });
    await phone.openNewEntry('payment_in');
    await phone.getByRole('radio', 'Nurafshon Beton').click();
    await phone.fill('Amount', '300000');
    await phone.tap('Save');

    await phone.openFromMore('Customers');
    await expect(phone.getRow('Nurafshon Beton').getByText(/^200\s000$/)).toBeVisible();
    await pollServerDebt(owner).toBe(200_000);
  },
);

test(
  'a tonne-basis worker earns an equal share of a production',
  { tag: '@acceptance-4' },
  async ({ phone, owner }) => {
    await addCrusherRecords(owner, { unit: 't' });
    await phone.signIn(owner);

    await phone.openNewEntry('production');
    await phone.fill('Quantity', '20');
    await phone.tap('Farhod');
    await phone.tap('Rustam');
    await phone.tap('Save');

    await phone.openFromMore('Workers');
    await expect(phone.getRow('Farhod').getByText(/^50\s000$/)).toBeVisible();
  },
);

test(
  '400 bags of 25 kg read as 10 t and raise the stock by 10 t',
  { tag: '@acceptance-5' },
  async ({ phone, owner }) => {
    await addCrusherRecords(owner, { unit: 'bag', bagKg: 25 });
    await phone.signIn(owner);

    await phone.openNewEntry('production');
    await phone.fill('Bags', '400');
    await expect(phone.getByRole('textbox', 'Tonnes')).toHaveValue('10');
    await phone.tap('Farhod');
    await phone.tap('Save');

    await phone.openFromMore(/^Products/);
    await expect(phone.getRow('Microcalcite').getByText(/^10\st$/)).toBeVisible();
  },
);

test(
  'staff cannot save a sale above the maximum price',
  { tag: '@acceptance-6' },
  async ({ phone, owner }) => {
    await addQuarryRecords(owner);
    await phone.signIn(await owner.addStaff({ quarry: { create: true } }));

    await saveCreditSale(phone, { qty: '10', price: '70000' });

    await expect(phone.getByRole('alert')).toHaveText(
      'Above the price limit of 60 000 per t. Only the owner can approve this price.',
    );
    await expect(phone.getByRole('textbox', 'Price')).toHaveValue('70 000');
    await pollServerDebt(owner).toBe(0);
  },
);

test('a sale is repeated from the "+" sheet', async ({ phone, owner }) => {
  const { saleFields } = await addQuarryRecords(owner);
  await owner.addRecord('entry', { ...saleFields, qty: 24, price: 55_000, vehiclePlate: '01 A 247 KB' });
  await phone.signIn(owner);

  await phone.tap('New entry');
  await phone.tap('01 A 247 KB · Gravel');
  await expect(phone.getByRole('textbox', 'Truck')).toHaveValue('01 A 247 KB');
  await phone.tap('Save sale');

  await expect(phone.getRow('Customers owe')).toContainText('2 640 000');
  await pollServerDebt(owner).toBe(2_640_000);
});
