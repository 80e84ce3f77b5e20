import { expect, test } from '../support/fixtures';

test('a bagged product that is added and counted offline has the counted stock on the server', async ({
  phone,
  owner,
}) => {
  await phone.signIn(owner);
  await phone.setAirplaneMode(true);
  await phone.openFromMore('Products and stock');

  await phone.tap('New product');
  await phone.fill('Name', 'Microcalcite');
  await phone.select('Unit', 'Bags');
  await phone.fill('Bag weight', '25');
  await phone.fill('Opening stock', '400');
  await phone.tap('Save');
  await phone.getRow('400 bags').click();
  await phone.tap('Adjust stock');
  await phone.tap('Count');
  await phone.fill('Counted stock', '390');
  await phone.tap('Stocktake');
  await phone.tap('Save');
  await expect(phone.getFigure('In stock')).toContainText('390 bags');
  await phone.setAirplaneMode(false);

  await expect.poll(() => owner.callApi('GET', '/products')).toMatchObject([{ unit: 'bag', stock: 9.75 }]);
});
