import { expect, test } from '../support/fixtures';

test('a transfer, a loan and its payment give the same figures on the server', async ({ phone, owner }) => {
  await owner.addRecord('account', { name: 'Safe', type: 'cash', openingBalance: 5_000_000 });
  await owner.addRecord('account', { name: 'Ipoteka', type: 'bank', openingBalance: 20_000_000 });
  await phone.signIn(owner);
  await phone.openTab('Enterprise');

  await phone.tap('New transfer');
  await phone.fill('Amount', '3000000');
  await phone.tap('Swap the accounts');
  await phone.tap('Save');

  await phone.tap('Loans');
  await phone.tap('New loan');
  await phone.fill('Lender', 'Vodiy');
  await phone.fill('Loan amount', '10000000');
  await phone.fill('Annual rate', '24');
  await phone.tap('Received into an account');
  await phone.tap('Save');

  await phone.tap('Vodiy');
  await phone.tap('Record payment');
  await phone.fill('Principal', '2000000');
  await phone.fill('Interest', '197260');
  await phone.tap('Ipoteka');
  await phone.tap('Save');

  await expect(phone.getFigure('Outstanding principal')).toContainText('8 000 000');
  await phone.goBack();
  await phone.goBack();
  await expect(phone.getRow('Cash desk')).toContainText('8 000 000');
  await expect(phone.getRow('Bank')).toContainText('24 802 740');
  await expect
    .poll(() => owner.callApi('GET', '/accounts'))
    .toMatchObject([
      { name: 'Ipoteka', balance: 24_802_740 },
      { name: 'Safe', balance: 8_000_000 },
    ]);
  expect(await owner.callApi('GET', '/loans')).toMatchObject([
    { lender: 'Vodiy', outstandingPrincipal: 8_000_000 },
  ]);
});
