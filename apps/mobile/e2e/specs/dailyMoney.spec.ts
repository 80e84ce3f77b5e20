import { expect, test } from '../support/fixtures';

async function recordExpense(phone, amount) {
  await phone.openNewEntry('expense');
  await phone.fill('Amount', amount);
  await phone.tap('Save');
}

test.beforeEach(async ({ owner, phone }) => {
  await owner.addRecord('account', { name: 'Cash', type: 'cash', openingBalance: 1_000_000 });
  await phone.signIn(owner);
});

test('an expense lowers the cash balance', { tag: '@acceptance-2' }, async ({ phone }) => {
  await recordExpense(phone, '200000');

  await expect(phone.getRow('Cash desk')).toHaveText(/^Cash desk800\s000$/);
});

test(
  'an expense made offline is pending until the phone reconnects',
  { tag: '@acceptance-10' },
  async ({ owner, phone }) => {
    await phone.setAirplaneMode(true);
    await recordExpense(phone, '200000');
    await expect(phone.getByText('pending')).toBeVisible();
    expect(await owner.callApi('GET', '/accounts')).toMatchObject([{ balance: 1_000_000 }]);

    await phone.setAirplaneMode(false);

    await expect(phone.getByText('pending')).toBeHidden();
    expect(await owner.callApi('GET', '/accounts')).toMatchObject([{ balance: 800_000 }]);
  },
);

test('an entry is sent without user action after one 503', async ({ owner, phone }) => {
  const unavailable = { code: 'unavailable', message: 'database is unavailable' };
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await phone.page.route(
    '**/entries',
    (route) => route.fulfill({ status: 503, headers, json: unavailable }),
    { times: 1 },
  );

  await Promise.all([
    phone.page.waitForResponse((response) => response.status() === 503),
    recordExpense(phone, '200000'),
  ]);

  await expect.poll(() => owner.callApi('GET', '/accounts')).toMatchObject([{ balance: 800_000 }]);
  await expect(phone.getByText('pending')).toBeHidden();
});
