import { expect, test } from '../support/demoFixtures';

test('loading and crash', async ({ phone, emptyOwner, server, capture, t }) => {
  await phone.signIn(emptyOwner);
  await phone.page.route(`${server.url}/**`, () => {});
  await phone.openFromMore(t('more.changeLog'));
  await expect(phone.getByRole('progressbar', t('common.loading'))).toBeVisible();
  await capture('state-loading');
  await phone.goBack();
  await phone.openTab(t('home.tab'));

  // The search screen calls this method while it renders.
  await phone.page.evaluate(() => delete String.prototype.normalize);
  await phone.tap(t('common.search'));
  await expect(phone.getByText(t('common.crashTitle'))).toBeVisible();
  await capture('state-crash');
});

test('a record that leaves the phone while it is open', async ({ phone, emptyOwner, capture, t }) => {
  const { id: accountId } = await emptyOwner.addRecord('account', { name: 'Kassa', type: 'cash' });
  await emptyOwner.addRecord('entry', {
    kind: 'expense',
    division: 'quarry',
    expenseCategory: 'fuel',
    accountId,
    amount: 750,
  });
  const cashier = await emptyOwner.addStaff({ quarry: { view: true } });
  await phone.signIn(cashier);
  await phone.getRow(t('terms.categories.fuel')).click();
  await expect(phone.getFigure(t('terms.fields.amount'))).toBeVisible();

  await phone.setAirplaneMode(true);
  await emptyOwner.callApi('PATCH', `/staff/${cashier.member.uid}`, {
    permissions: { crusher: { view: true } },
  });
  await phone.setAirplaneMode(false);

  await expect(phone.getByText(t('common.missingTitle'))).toBeVisible();
  await capture('state-missing');
});

test('a failed read of the local database', async ({ phone, owner, capture, t }) => {
  async function captureError(name) {
    await expect(phone.getByText(t('common.loadFailed'))).toBeVisible();
    await capture(name);
  }

  await phone.signIn(owner);
  const saleRow = phone.getRow(t('terms.onCredit')).first();
  await expect(saleRow).toBeVisible();
  await phone.setReadFault(true);

  await saleRow.click();
  await captureError('state-read-error-detail');
  await phone.goBack();
  await phone.openNewEntry('expense');
  await captureError('state-read-error-form');
  await phone.goBack();
  await phone.openTab(t('terms.divisions.quarry'));
  await captureError('state-read-error-tab');
  await phone.openFromMore(t('home.allEntries'));
  await captureError('state-read-error-list');

  await phone.setReadFault(false);
  await phone.tap(t('common.retry'));
  await expect(saleRow).toBeVisible();
});
