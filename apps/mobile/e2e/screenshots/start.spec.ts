import { expect, test } from '../support/demoFixtures';

test('sign-in', async ({ phone, capture, t }) => {
  await phone.fill(t('auth.login'), 'dilshod');
  await phone.fill(t('auth.password'), 'not-the-password');
  await capture('sign-in');

  await phone.tap(t('auth.signIn'));
  await expect(phone.getByRole('alert')).toBeVisible();
  await capture('sign-in-error');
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

  await phone.tap(t('setup.submit'));
  await expect(phone.getByText(t('home.checklist.title'))).toBeVisible();
  await capture('home-checklist');
});

test('member without grants', async ({ phone, owner, capture }) => {
  await phone.signIn(await owner.addStaff({}, { name: 'Jasur Toshmatov' }));
  await capture('home-no-access');
});
