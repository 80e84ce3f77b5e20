import { expect, test } from '../support/fixtures';

test(
  'adding a worker ticks the first checklist item and lists them',
  { tag: '@acceptance-1' },
  async ({ phone, newOwner }) => {
    await phone.submitCredentials(newOwner);
    await phone.fill('Business name', 'Oqtosh Karyer');
    await phone.tap('Continue');
    const firstTask = phone.getByRole('checkbox', 'Add a worker');
    await expect(firstTask).not.toBeChecked();

    await firstTask.click();
    await phone.fill('Name', 'Farhod Aliyev');
    await phone.select('Division', 'Crusher');
    await phone.select('Pay basis', 'Per tonne');
    await phone.fill('Rate', '5000');
    await phone.tap('Save');

    await expect(firstTask).toBeChecked();
    await phone.openFromMore('Workers');
    await expect(phone.getByText('1 worker')).toBeVisible();
    await expect(phone.getRow('Farhod Aliyev')).toContainText('5 000 a tonne');
    await expect
      .poll(() => newOwner.callApi('GET', '/workers'))
      .toMatchObject([{ name: 'Farhod Aliyev', divisionId: 'crusher', payBasis: 'tonne', rate: 5_000 }]);
  },
);

test('the owner pays the day that a foreman marked offline', async ({ phone, openPhone, owner }) => {
  await owner.addRecord('account', { name: 'Cash', type: 'cash', openingBalance: 1_000_000 });
  await owner.addRecord('worker', { name: 'Olim', payBasis: 'daily', rate: 150_000 });
  await phone.signIn(await owner.addStaff({ quarry: { create: true } }));
  await phone.setAirplaneMode(true);
  await phone.openFromMore('Workers');
  await phone.tap('Mark attendance');
  await phone.getByRole('checkbox', 'Olim').click();
  await phone.tap('Save');
  await expect(phone.getByText(/1 entry waiting/)).toBeVisible();
  await Promise.all([phone.page.waitForResponse(/\/entries$/), phone.setAirplaneMode(false)]);

  const ownerPhone = await openPhone();
  await ownerPhone.signIn(owner);
  await ownerPhone.tap('Unpaid wages');
  await ownerPhone.getRow('150 000 a day').click();
  await expect(ownerPhone.getByText('1 day × 150 000')).toBeVisible();
  await ownerPhone.tap('Pay wage');
  await ownerPhone.fill('Amount', '100000');
  await ownerPhone.tap('Save');

  await expect(ownerPhone.getFigure('Unpaid')).toContainText('Unpaid50 000');
});
