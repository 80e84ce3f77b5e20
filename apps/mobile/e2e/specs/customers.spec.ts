import { expect, test } from '../support/fixtures';

const SALE_ID_PREFIX = '3eba10c4';

/** The customer owes an opening 100 000, 500 000 to the quarry and 2 000 000 to the crusher. */
async function addDebtor(owner) {
  const customer = await owner.addRecord('customer', { name: 'Ўктам Бетон', openingDebt: 100_000 });
  const product = await owner.addRecord('product', { name: 'Gravel', unit: 't' });
  const worker = await owner.addRecord('worker', { name: 'Oʻktam Aliyev', payBasis: 'daily', rate: 150_000 });
  const sale = { kind: 'sale', customerId: customer.id, productId: product.id, price: 50_000 };
  await owner.addRecord('entry', {
    ...sale,
    division: 'quarry',
    qty: 10,
    workerIds: [worker.id],
    vehiclePlate: '01 A 247 KB',
  });
  await owner.addRecord('entry', {
    ...sale,
    id: SALE_ID_PREFIX + crypto.randomUUID().slice(8),
    division: 'crusher',
    qty: 40,
    note: 'For the school',
  });
}

test('a foreman sees the whole debt, with one row for the other divisions', async ({ phone, owner }) => {
  await addDebtor(owner);
  await phone.signIn(await owner.addStaff({ quarry: { create: true } }));

  await phone.openFromMore('Customers');
  await phone.tap('Ўктам Бетон');

  await expect(phone.getFigure('Owes you')).toHaveText('Owes you2 600 000 UZS');
  await expect(phone.getByText('Other divisions')).toBeVisible();
  await expect(phone.getByText('2 000 000')).toBeVisible();
  await expect(phone.getRow('Gravel')).toHaveText([/01 A 247 KB500\s000$/]);
});

test('search finds names, plates, notes and references while offline', async ({ phone, owner }) => {
  const searchFor = (query) => phone.fill('Name, truck or note', query);
  await addDebtor(owner);
  await phone.signIn(owner);
  await phone.setAirplaneMode(true);
  await phone.tap('Search');

  await test.step('a name in either alphabet', async () => {
    await searchFor('oktam');
    await expect(phone.getRow(/Ўктам Бетон|Oʻktam Aliyev/)).toHaveCount(2);
  });

  await test.step('a truck plate without its spaces', async () => {
    await searchFor('a247kb');
    await expect(phone.getRow('Gravel')).toContainText(['01 A 247 KB']);
  });

  await test.step('a word of a note', async () => {
    await searchFor('school');
    await expect(phone.getRow('For the school')).toBeVisible();
  });

  await test.step('a wildcard, which matches nothing', async () => {
    await searchFor('%');
    await expect(phone.getByText('Nothing found')).toBeVisible();
  });

  await test.step('the reference of a delivery note, which opens its sale', async () => {
    await searchFor('№ 3ЕВА-10С4');
    await phone.getRow('For the school').click();
    await expect(phone.getFigure('Amount')).toContainText('2 000 000');
  });
});
