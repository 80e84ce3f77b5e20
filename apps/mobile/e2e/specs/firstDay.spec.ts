import { expect, test } from '../support/fixtures';

async function submitForm(phone, textsByLabel, submitLabel = 'Save') {
  for (const [label, text] of Object.entries(textsByLabel)) await phone.fill(label, text);
  await phone.tap(submitLabel);
}

async function completeChecklist(phone) {
  await phone.tap('Add a worker');
  await submitForm(phone, { Name: 'Akmal', Rate: '150 000' });
  await phone.tap('Add a customer');
  await submitForm(phone, { Name: 'Sardor Qurilish' });
  await phone.tap('Add a product');
  await submitForm(phone, { Name: 'Gravel', 'Opening stock': '100' });
  await phone.tap('Add a cash or bank account');
  await submitForm(phone, { Name: 'Cash', 'Opening balance': '1 000 000' });
  await phone.tap('Make the first entry');
  await phone.tap('Expense');
  await submitForm(phone, { Amount: '200 000' });
  await expect(phone.getByText('5 of 5 done')).toBeVisible();
}

async function recordCreditSaleToNewCustomer(phone) {
  await phone.openNewEntry('sale');
  await phone.tap('Choose a customer');
  await phone.tap('New customer');
  await submitForm(phone, { Name: 'Ўктам ака' });
  await phone.getByRole('checkbox', 'Akmal').click();
  await submitForm(phone, { Quantity: '3,80', Price: '50 000' }, 'Save sale');
}

test('a new owner’s offline sale survives a restart and reaches a second phone', async ({
  newOwner,
  phone,
  openPhone,
}) => {
  await phone.submitCredentials(newOwner);
  await submitForm(phone, { 'Business name': 'Oqtosh Karyer' }, 'Continue');
  await completeChecklist(phone);
  await expect(phone.getByText('pending')).toHaveCount(0);

  await phone.setAirplaneMode(true);
  await recordCreditSaleToNewCustomer(phone);
  await expect(phone.getByText('pending')).toBeVisible();
  await phone.restartApp();
  await expect(phone.getByText('Offline · 2 entries waiting to be sent')).toBeVisible();
  await expect(phone.getByText('pending')).toBeVisible();
  await phone.setAirplaneMode(false);
  await expect(phone.getByText('pending')).toBeHidden();

  const secondPhone = await openPhone();
  await secondPhone.signIn(newOwner);
  for (const checkedPhone of [phone, secondPhone]) {
    await expect(checkedPhone.getRow('Cash desk').getByText(/^800\s000$/)).toBeVisible();
    await expect(checkedPhone.getRow('Customers owe').getByText(/^190\s000$/)).toBeVisible();
  }
});
