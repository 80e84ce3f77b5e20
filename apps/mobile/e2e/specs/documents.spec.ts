import { expect, test } from '../support/fixtures';

const CUSTOMER_NAME = 'ООО "Тош" <b>& Co';

/** One credit sale today, loaded by one worker, with a payment in and a wage payment out. */
async function addSaleWithPayments(owner) {
  const customer = await owner.addRecord('customer', { name: CUSTOMER_NAME, openingDebt: 1_000_000 });
  const worker = await owner.addRecord('worker', {
    name: 'Oʻktam',
    payBasis: 'tonne',
    rate: 5_000,
    openingUnpaid: 70_000,
  });
  const product = await owner.addRecord('product', { name: 'Gravel', unit: 't' });
  const account = await owner.addRecord('account', { name: 'Cash', type: 'cash' });
  const cashFields = { division: 'enterprise', accountId: account.id };
  await owner.addRecord('entry', {
    kind: 'sale',
    division: 'quarry',
    customerId: customer.id,
    productId: product.id,
    workerIds: [worker.id],
    qty: 10,
    price: 50_000,
    vehiclePlate: '01 A 247 KB',
  });
  await owner.addRecord('entry', {
    kind: 'payment_in',
    ...cashFields,
    customerId: customer.id,
    amount: 300_000,
  });
  await owner.addRecord('entry', {
    kind: 'wage_paid',
    ...cashFields,
    workerIds: [worker.id],
    amount: 30_000,
  });
}

/** Shares the open document, and returns a browser page that shows it. */
async function openSharedDocument(phone) {
  const { bytes } = await phone.captureSharedFile(() => phone.tap('Share PDF'));
  const page = await phone.page.context().newPage();
  await page.setContent(bytes.toString('utf8'));
  return page;
}

test('a Russian statement made offline includes a pending payment and says so', async ({ phone, owner }) => {
  await addSaleWithPayments(owner);
  await phone.signIn(owner);
  await phone.setAirplaneMode(true);
  await phone.openFromMore('Customers');
  await phone.tap(CUSTOMER_NAME);
  await phone.tap('Record payment');
  await phone.fill('Amount', '50000');
  await phone.tap('Save');

  await phone.tap('Statement');
  await phone.tap('English');
  await phone.tap('Русский');
  const statement = await openSharedDocument(phone);

  await expect(statement.getByRole('heading')).toHaveText('Акт сверки');
  await expect(statement.getByRole('definition').first()).toHaveText(CUSTOMER_NAME);
  await expect(statement.locator('td:last-child')).toHaveText([
    '1 000 000',
    '1 500 000',
    '1 200 000',
    '1 150 000',
    '1 150 000',
  ]);
  await expect(statement.getByText('ожидают подтверждения сервера')).toBeVisible();
});

test('a payslip runs from the amount brought forward to the unpaid amount', async ({ phone, owner }) => {
  await addSaleWithPayments(owner);
  await phone.signIn(owner);
  await phone.openFromMore('Workers');
  await phone.tap('Oʻktam');

  await phone.tap('Payslip');
  const payslip = await openSharedDocument(phone);

  await expect(payslip.getByRole('row', { name: 'Brought forward' })).toContainText('70 000');
  await expect(payslip.getByRole('row', { name: '10 t × 5 000' })).toContainText('50 000');
  await expect(payslip.getByRole('row', { name: 'Wage payment' })).toContainText('−30 000');
  await expect(payslip.getByText('Left unpaid')).toHaveText('Left unpaid 90 000 UZS');
});

test('search finds a sale by the reference on its delivery note', async ({ phone, owner, t }) => {
  await addSaleWithPayments(owner);
  await phone.signIn(owner);
  await phone.getRow('Gravel').click();

  await phone.tap('Delivery note');
  const note = await openSharedDocument(phone);

  await expect(note.getByRole('definition')).toHaveText([
    CUSTOMER_NAME,
    'Quarry',
    '01 A 247 KB',
    'On credit',
  ]);
  await expect(note.locator('td')).toHaveText(['Gravel', '10 t', '50 000', '500 000']);
  const [, reference] = (await note.getByText(/^No\. /).innerText()).split(' ');
  await note.close();
  await phone.restartApp();
  await phone.tap(t('common.search'));
  await phone.getByRole('textbox').fill(reference);
  await expect(phone.getRow('Gravel')).toContainText('500 000');
});
