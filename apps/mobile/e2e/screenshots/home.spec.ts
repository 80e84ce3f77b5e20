import { getToday } from '../support/apiSession';
import { expect, test } from '../support/demoFixtures';

async function addExpense(phone, t, amount) {
  await phone.openNewEntry('expense');
  await phone.fill(t('terms.fields.amount'), amount);
  await phone.tap(t('common.save'));
  await expect(phone.getByText(t('queue.pending'))).toBeVisible();
}

test('home, entries and more', async ({ phone, owner, capture, t }) => {
  await phone.signIn(owner);
  await expect(phone.getFigure(t('home.cashAndBank'))).toBeVisible();
  await capture('home');

  await phone.tap(t('home.newEntry'));
  await capture('home-new-entry');
  await phone.tap(t('common.close'));

  await phone.getRow(t('terms.onCredit')).first().click();
  await capture('entry-detail');
  await phone.tap(t('common.delete'));
  await capture('entry-delete-dialog');
  await phone.tap(t('common.cancel'));
  await phone.goBack();

  await phone.openTab(t('more.title'));
  await capture('more');
  await phone.getByRole('button', t('auth.signOut')).scrollIntoViewIfNeeded();
  await capture('more-bottom');

  await phone.tap(t('home.allEntries'));
  await capture('entry-list');
  await phone.tap(t('common.chooseMonth'));
  await capture('entry-list-month-sheet');
});

test('home of a foreman', async ({ phone, foreman, capture }) => {
  await phone.signIn(foreman);
  await capture('home-foreman');
});

test('expense and payment forms', async ({ phone, owner, capture, t }) => {
  await phone.signIn(owner);
  await phone.openNewEntry('expense');
  await phone.fill(t('terms.fields.amount'), '2400000');
  await capture('expense-form');
  await phone.tap(t('terms.fields.date'));
  await capture('expense-date-sheet');
  await phone.tap(t('common.close'));
  await phone.tap(t('common.addNote'));
  await capture('expense-form-note');
  await phone.goBack();
  await capture('expense-leave-dialog');
  await phone.tap(t('common.discardConfirm'));

  await phone.openNewEntry('payment_in');
  await phone.tap(t('common.save'));
  await capture('payment-form-errors');
  await phone.tap(t('entries.chooseCustomer'));
  await capture('payment-customer-sheet');
  await phone.tap(/^Nurobod Beton/);
  await capture('payment-form');
});

test('deleted entry', async ({ phone, emptyOwner, capture, t }) => {
  const account = await emptyOwner.addRecord('account', { name: 'Kassa', type: 'cash' });
  const expense = await emptyOwner.addRecord('entry', {
    kind: 'expense',
    division: 'quarry',
    expenseCategory: 'fuel',
    accountId: account.id,
    amount: 200_000,
  });
  await emptyOwner.callApi('DELETE', `/entries/${expense.id}`);

  await phone.signIn(emptyOwner);
  await phone.openFromMore(t('more.changeLog'));
  await phone.getRow(t('terms.kinds.expense')).first().click();
  await expect(phone.getByText(t('records.deletedNotice'))).toBeVisible();
  await capture('entry-detail-deleted');
});

test('closed period', async ({ phone, emptyOwner, capture, t }) => {
  const account = await emptyOwner.addRecord('account', {
    name: 'Kassa',
    type: 'cash',
    openingBalance: 900_000,
  });
  await emptyOwner.addRecord('entry', {
    kind: 'expense',
    division: 'quarry',
    expenseCategory: 'fuel',
    accountId: account.id,
    amount: 200_000,
  });
  await emptyOwner.callApi('PATCH', '/business', { onboardingDismissed: true });
  await phone.signIn(emptyOwner);
  await phone.setAirplaneMode(true);
  await addExpense(phone, t, '350000');
  await emptyOwner.callApi('POST', `/periods/quarry_${getToday().slice(0, 7)}/close`, {
    pendingEntryIds: [],
  });
  await phone.setAirplaneMode(false);
  await phone.tap(t('queue.rejectedCount', { count: 1 }));
  await capture('queue-closed-period');
  await phone.goBack();

  await phone.tap(t('terms.categories.fuel'));
  await capture('entry-detail-closed');
  await phone.goBack();

  await phone.openNewEntry('expense');
  await phone.fill(t('terms.fields.amount'), '2400000');
  await capture('expense-form-closed');
});

test('queue', async ({ phone, owner, capture, t }) => {
  const cashier = await owner.addStaff(
    { quarry: { create: true }, enterprise: { view: true } },
    { name: 'Malika' },
  );
  await phone.signIn(cashier);
  await phone.openFromMore(t('queue.title'));
  await capture('queue-empty');
  await phone.goBack();
  await phone.openTab(t('home.tab'));

  await phone.setAirplaneMode(true);
  await addExpense(phone, t, '350000');
  await owner.callApi('PATCH', `/staff/${cashier.member.uid}`, {
    permissions: { enterprise: { create: true } },
  });
  await phone.setAirplaneMode(false);
  await expect(phone.getByText(t('queue.rejected'))).toBeVisible();
  await expect(phone.getByRole('tab', t('terms.divisions.quarry'))).toBeHidden();
  await phone.setAirplaneMode(true);
  await addExpense(phone, t, '1200000');
  await capture('home-offline');

  await phone.tap(t('queue.rejected'));
  await capture('entry-detail-rejected');
  await phone.getRow(t('queue.offline')).click();
  await capture('queue');
  await phone.tap(t('queue.discard'));
  await capture('queue-discard-dialog');
});

test('queue while the server does not answer', async ({ phone, owner, server, capture, t }) => {
  await phone.signIn(owner);
  await phone.page.route(`${server.url}/**`, (route) => route.abort());
  await phone.openNewEntry('expense');
  await phone.fill(t('terms.fields.amount'), '350000');
  await phone.tap(t('common.save'));
  await expect(phone.getByRole('tab', t('home.tab'))).toBeVisible();
  await phone.getRow(t('queue.serverUnreachable')).click();
  await capture('queue-server-unreachable');
});
