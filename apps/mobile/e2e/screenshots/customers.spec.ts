import { expect, test } from '../support/demoFixtures';

test('customers and search', async ({ phone, owner, capture, t }) => {
  const captureSearch = async (query, expectedText, name) => {
    await phone.fill(t('search.input'), query);
    await expect(phone.getByText(expectedText)).toBeVisible();
    await capture(name);
  };
  await phone.signIn(owner);
  await phone.tap(t('common.search'));
  await capture('search-prompt');
  await captureSearch('мо', t('more.workers'), 'search-names');
  await captureSearch('417 кв', t('search.entries'), 'search-plate');
  await captureSearch('%', t('common.noMatchTitle'), 'search-no-match');
  await phone.goBack();

  await phone.openFromMore(t('more.customers'));
  await expect(phone.getRow('Nurobod Beton')).toBeVisible();
  await capture('customers-list');
  await phone.tap(t('customers.sort'));
  await capture('customers-sort-sheet');
  await phone.tap(t('customers.orders.longestUnpaid'));
  await expect(phone.getRow(t('customers.unpaidSinceOpening'))).toBeVisible();
  await capture('customers-list-longest-unpaid');

  await phone.fill(t('customers.search'), 'nurobod beton');
  await phone.tap(/^Nurobod Beton/);
  await expect(phone.getByText(t('customers.debtAfterEach')).first()).toBeVisible();
  await capture('customers-detail');
  await phone.tap(t('customers.reminder.open'));
  await capture('customers-reminder-sheet');
  await phone.tap(t('common.close'));

  await phone.setAirplaneMode(true);
  await phone.tap(t('customers.recordPayment'));
  await phone.fill(t('terms.fields.amount'), '999999999999');
  await phone.tap(t('common.save'));
  await phone.getRow(t('queue.pending')).scrollIntoViewIfNeeded();
  await capture('customers-detail-advance-offline');
  await phone.tap(t('records.actions'));
  await capture('customers-menu');
  await phone.tap(t('common.edit'));
  await expect(phone.getByRole('textbox', t('customers.name'))).toBeVisible();
  await capture('customers-form');
});
