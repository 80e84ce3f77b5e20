import { getToday } from '../support/apiSession';
import { expect, test } from '../support/demoFixtures';

const CUSTOMER_NAME = 'Nurobod Beton Qurilish Materiallari MChJ';

/** One credit sale of haulage today, to a customer who has also paid today, in `paymentDivision`. */
async function addSale(owner, paymentDivision = 'enterprise') {
  const customer = await owner.addRecord('customer', { name: CUSTOMER_NAME, openingDebt: 888_888_888_888 });
  const product = await owner.addRecord('product', {
    name: 'Yuk tashish',
    unit: 't',
    tracksStock: false,
    maxPrice: 60_000,
  });
  const worker = await owner.addRecord('worker', { name: 'Akmal', payBasis: 'trip', rate: 30_000 });
  const account = await owner.addRecord('account', { name: 'Kassa', type: 'cash' });
  await owner.addRecord('entry', {
    kind: 'payment_in',
    division: paymentDivision,
    customerId: customer.id,
    accountId: account.id,
    amount: 111_111_111_111,
  });
  return owner.addRecord('entry', {
    kind: 'sale',
    division: 'quarry',
    customerId: customer.id,
    productId: product.id,
    workerIds: [worker.id],
    qty: 24,
    price: 55_000,
    trips: 1,
    vehiclePlate: '01 A 247 KB',
  });
}

test('a foreman’s sale that is repeated offline and rejected', async ({ phone, emptyOwner, capture, t }) => {
  const sale = await addSale(emptyOwner);
  await phone.signIn(await emptyOwner.addStaff({ quarry: { create: true } }));
  await phone.tap(t('home.newEntry'));
  await expect(phone.getByText(t('sales.repeatTitle'))).toBeVisible();
  await phone.tap(CUSTOMER_NAME);
  await phone.setAirplaneMode(true);
  await expect(phone.getByRole('textbox', t('terms.fields.price'))).not.toHaveValue('');
  await capture('sale-form-repeated-offline');

  await phone.tap(t('sales.save'));
  await emptyOwner.updateRecord('product', sale.productId, { maxPrice: 50_000 });
  await phone.openFromMore(t('more.customers'));
  await phone.tap(CUSTOMER_NAME);
  await phone.setAirplaneMode(false);
  await expect(phone.getRow(t('queue.rejected'))).toBeVisible();
  await phone.getByText(t('terms.otherDivisions')).scrollIntoViewIfNeeded();
  await capture('customers-detail-rejected-sale');

  await phone.getRow(t('queue.rejected')).click();
  await phone.tap(t('queue.fix'));
  await phone.tap(t('sales.save'));
  await expect(phone.getByRole('alert').filter({ hasText: /50\s000/ })).toBeVisible();
  await capture('sale-form-fix');

  await phone.tap(t('sales.paymentModes.paid'));
  await capture('sale-form-paid');
});

test('a closed period with a deleted sale', async ({ phone, emptyOwner, capture, t }) => {
  const sale = await addSale(emptyOwner);
  await emptyOwner.callApi('DELETE', `/entries/${sale.id}`);
  await emptyOwner.callApi('POST', `/periods/quarry_${getToday().slice(0, 7)}/close`, {});
  await phone.signIn(emptyOwner);
  await phone.openNewEntry('sale');
  await expect(phone.getByText(t('entries.chooseOpenDate'))).toBeVisible();
  await capture('sale-form-closed-period');
  await phone.goBack();

  await phone.tap(t('common.search'));
  await phone.fill(t('search.input'), sale.id.slice(0, 8));
  await expect(phone.getRow(t('search.deleted'))).toBeVisible();
  await capture('search-deleted-sale');
});

test('a credit sale with a same-day payment', async ({ phone, emptyOwner, capture, t }) => {
  await addSale(emptyOwner, 'quarry');
  await emptyOwner.addRecord('customer', { name: 'Baraka' });
  await phone.signIn(emptyOwner);
  await phone.getRow(t('terms.onCredit')).first().click();
  await phone.tap(t('common.delete'));
  await capture('sale-payment-delete-dialog');
  await phone.tap(t('common.cancel'));

  await phone.tap(t('common.edit'));
  await expect(phone.getByRole('button', t('sales.save'))).toBeVisible();
  await phone.getRow(CUSTOMER_NAME).click();
  await phone.tap('Baraka');
  await phone.tap(t('sales.save'));
  await capture('sale-payment-customer-dialog');
  await phone.tap(t('common.cancel'));

  await phone.tap(t('sales.paymentModes.paid'));
  await phone.tap(t('sales.save'));
  await capture('sale-payment-paid-dialog');
});
