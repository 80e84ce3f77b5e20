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

test('a customer with an opening advance, who is then deleted', async ({ phone, emptyOwner, capture, t }) => {
  const customer = await emptyOwner.addRecord('customer', {
    name: 'Anvar aka',
    phoneNumber: '+998 00 456 78 90',
    note: 'Tungi smenada ham yuk oladi',
    openingDebt: -999_999_999_999,
  });
  await phone.signIn(emptyOwner);
  await phone.openFromMore(t('more.customers'));
  await phone.tap(customer.name);
  await phone.getByText(t('customers.openingAdvance')).scrollIntoViewIfNeeded();
  await capture('customers-detail-opening-advance');
  await phone.tap(t('customers.statement'));
  await expect(phone.getByText(t('documents.statement.openingAdvance'))).toBeVisible();
  await capture('documents-statement-advance');
  await phone.goBack();

  await phone.setAirplaneMode(true);
  await emptyOwner.callApi('DELETE', `/customers/${customer.id}`);
  await phone.setAirplaneMode(false);
  await phone.getByText(t('records.deletedNotice')).scrollIntoViewIfNeeded();
  await capture('customers-detail-deleted');
});

test('the first customers of a business', async ({ phone, emptyOwner, capture, t }) => {
  const accountant = await emptyOwner.addStaff({ enterprise: { create: true, export: true } });
  await phone.signIn(accountant);
  await phone.openFromMore(t('more.customers'));
  await expect(phone.getByText(t('customers.emptyTitle'))).toBeVisible();
  await capture('customers-empty');

  await phone.setAirplaneMode(true);
  await emptyOwner.addRecord('customer', { name: 'Anvar aka' });
  await phone.setAirplaneMode(false);
  await phone.tap('Anvar aka');
  await expect(phone.getByText(t('customers.noEntriesTitle'))).toBeVisible();
  await capture('customers-detail-empty');
  await phone.tap(t('customers.statement'));
  await expect(phone.getByText(t('documents.share'))).toBeVisible();
  await capture('documents-statement-empty');
  await phone.goBack();
  await phone.goBack();
  await phone.tap(t('customers.balances.debtors'));
  await capture('customers-no-match');
  await phone.tap(t('common.clearFilter'));

  await phone.setAirplaneMode(true);
  await phone.tap(t('records.new.customer'));
  await phone.fill(t('customers.name'), 'Анвар ака');
  await phone.fill(t('customers.phoneNumber'), '12');
  await phone.tap(t('common.save'));
  await capture('customers-form-errors');
  await phone.fill(t('customers.phoneNumber'), '');
  await phone.fill(t('customers.openingDebt'), '999999999999');
  await phone.tap(t('common.save'));
  await expect(phone.getRow(t('queue.pending'))).toBeVisible();
  await capture('customers-list-pending');

  await emptyOwner.callApi('PATCH', `/staff/${accountant.member.uid}`, {
    permissions: { enterprise: { view: true } },
  });
  await phone.setAirplaneMode(false);
  await phone.getRow(t('queue.rejected')).click();
  await expect(phone.getByText(t('queue.rejectedCreate'))).toBeVisible();
  await capture('customers-detail-rejected');
});
