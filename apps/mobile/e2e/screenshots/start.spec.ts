import { expect, test } from '../support/demoFixtures';

test('sign-in', async ({ phone, capture, t }) => {
  await phone.tap(t('auth.signIn'));
  await capture('sign-in-blank');

  await phone.fill(t('auth.login'), 'dilshod');
  await phone.fill(t('auth.password'), 'not-the-password');
  await capture('sign-in');

  await phone.tap(t('auth.signIn'));
  await expect(phone.getByRole('alert')).toBeVisible();
  await capture('sign-in-error');

  await phone.setAirplaneMode(true);
  await phone.tap(t('auth.signIn'));
  await expect(phone.getByText(t('errors.unreachable'))).toBeVisible();
  await capture('sign-in-offline');
});

test('sign-out with an unsent entry', async ({ phone, foreman, capture, t }) => {
  await phone.signIn(foreman);
  await phone.setAirplaneMode(true);
  await phone.openNewEntry('expense');
  await phone.fill(t('terms.fields.amount'), '350000');
  await phone.tap(t('common.save'));
  await phone.tap(t('queue.pending'));
  await capture('entry-detail-pending');
  await phone.goBack();

  await phone.openFromMore(t('auth.signOut'));
  await capture('sign-out-dialog');
  await phone.tap(t('auth.signOut'));
  await phone.getByText(t('auth.unsentTitle')).scrollIntoViewIfNeeded();
  await capture('sign-in-unsent');
});

test('first sync', async ({ phone, owner, capture }) => {
  const heldRoutes = [];
  await phone.page.route(/\/sync\?/, (route) => heldRoutes.push(route));
  await phone.submitCredentials(owner);
  await expect.poll(() => heldRoutes).toHaveLength(1);
  await capture('first-sync');

  await heldRoutes[0].abort();
  await expect(phone.getByRole('alert')).toBeVisible();
  await capture('first-sync-error');
});

test('setup and checklist', async ({ phone, newOwner, capture, t }) => {
  await newOwner.addRecord('worker', { name: 'Akmal', payBasis: 'daily', rate: 150_000 });
  await newOwner.addRecord('customer', { name: 'Nurafshon Beton' });
  await phone.submitCredentials(newOwner);
  await phone.fill(t('setup.name'), 'Oqtosh Karyer');
  await capture('setup');
  await phone.setAirplaneMode(true);
  await capture('setup-offline');
  await phone.setAirplaneMode(false);

  await phone.tap(t('setup.submit'));
  await expect(phone.getByText(t('home.checklist.title'))).toBeVisible();
  await capture('home-checklist');

  await phone.openNewEntry('expense');
  await phone.tap(t('common.save'));
  await capture('expense-form-no-account');
  await phone.goBack();
  await phone.tap(t('home.allEntries'));
  await capture('entry-list-empty');
  await phone.tap(t('terms.divisions.quarry'));
  await capture('entry-list-no-match');

  const account = await newOwner.addRecord('account', { name: 'Kassa', type: 'cash' });
  await newOwner.addRecord('product', { name: 'Gravel', unit: 't' });
  await newOwner.addRecord('entry', {
    kind: 'expense',
    division: 'quarry',
    date: '2026-01-15',
    accountId: account.id,
    amount: 200_000,
  });
  await phone.restartApp();
  await expect(phone.getByText(t('home.checklist.progress', { doneCount: 5, taskCount: 5 }))).toBeVisible();
  await capture('home-checklist-done');
});

test('member without grants', async ({ phone, owner, capture }) => {
  await phone.signIn(await owner.addStaff({}, { name: 'Jasur Toshmatov' }));
  await capture('home-no-access');
});

test('member who may add quarry entries only', async ({ phone, emptyOwner, capture, t }) => {
  await phone.signIn(await emptyOwner.addStaff({ quarry: { create: true } }));
  await phone.tap(t('home.newEntry'));
  await capture('home-new-entry-quarry');
});

test('ended sessions', async ({ phone, owner, capture, t }) => {
  const staff = await owner.addStaff({});
  async function changeAccountWhileOffline(changes) {
    await phone.setAirplaneMode(true);
    await owner.callApi('PATCH', `/staff/${staff.member.uid}`, changes);
    await phone.setAirplaneMode(false);
  }

  await phone.signIn(staff);
  await changeAccountWhileOffline({ password: staff.password });
  await expect(phone.getByText(t('errors.invalid_token'))).toBeVisible();
  await capture('sign-in-session-ended');

  await phone.signIn(staff);
  await changeAccountWhileOffline({ active: false });
  await expect(phone.getByText(t('errors.disabled'))).toBeVisible();
  await capture('sign-in-disabled');
});

test('unreadable queue item', async ({ phone, emptyOwner, capture, t }) => {
  await phone.page.evaluate(
    (uid) => localStorage.setItem(`queue:${uid}:damaged`, '{'),
    emptyOwner.member.uid,
  );
  await phone.signIn(emptyOwner);
  await phone.openFromMore(t('queue.title'));
  await capture('queue-unreadable');
});
