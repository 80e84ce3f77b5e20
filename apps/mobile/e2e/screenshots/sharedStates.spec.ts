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

test('a wrong clock', async ({ phone, emptyOwner, server, capture, t }) => {
  // A browser, unlike a phone, hides the Date header of another origin unless it is exposed.
  await phone.page.route(`${server.url}/**`, async (route) => {
    const response = await route.fetch();
    const date = new Date('2020-01-01').toUTCString();
    await route.fulfill({
      response,
      headers: { ...response.headers(), date, 'access-control-expose-headers': 'date' },
    });
  });
  await phone.signIn(emptyOwner);
  await expect(phone.getByText(t('queue.clockWrong'))).toBeVisible();
  await capture('state-wrong-clock');
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('toasts', async ({ phone, emptyOwner, capture, t }) => {
  await emptyOwner.addRecord('account', { name: 'Kassa', type: 'cash', openingBalance: 5_000_000 });
  await phone.signIn(emptyOwner);
  await phone.openNewEntry('expense');
  await phone.fill(t('terms.fields.amount'), '350000');
  await phone.tap(t('common.save'));
  await capture('toast-success', { showsToast: true });

  await phone.openFromMore(t('more.closePeriod'));
  await phone.page.route('**/periods/*/check', (route) => route.abort());
  await phone.tap(t('periods.checkData'));
  await expect(phone.page.getByRole('status')).toContainText(t('errors.unreachable'));
  await capture('toast-error', { showsToast: true });
});

test('a picker without options, and a division that is switched off', async ({
  phone,
  emptyOwner,
  capture,
  t,
}) => {
  await phone.signIn(await emptyOwner.addStaff({ quarry: { create: true } }));
  await phone.openNewEntry('sale');
  await phone.getByText(t('records.askOwner.worker')).scrollIntoViewIfNeeded();
  await capture('sale-form-no-workers');
  await phone.goBack();
  await phone.openNewEntry('expense');
  await phone.fill(t('terms.fields.amount'), '350000');
  await phone.tap(t('common.save'));
  await expect(phone.getByRole('alert')).toHaveText(t('records.askOwner.account'));
  await capture('expense-form-no-accounts');

  await phone.setAirplaneMode(true);
  await emptyOwner.addRecord('account', { name: 'Kassa', type: 'cash' });
  await phone.setAirplaneMode(false);
  await phone.tap('Kassa');
  await phone.setAirplaneMode(true);
  await phone.tap(t('common.save'));
  await expect(phone.getByRole('tab', t('home.tab'))).toBeVisible();
  await emptyOwner.callApi('PATCH', '/business', { divisions: ['crusher', 'enterprise'] });
  await phone.setAirplaneMode(false);
  await phone.getRow(t('queue.rejectedCount', { count: 1 })).click();
  await expect(phone.getByText(t('queue.retryHints.division_disabled'))).toBeVisible();
  await capture('queue-division-disabled');
});
