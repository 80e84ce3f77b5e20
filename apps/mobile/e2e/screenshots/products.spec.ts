import { expect, test } from '../support/demoFixtures';

test('products', async ({ phone, owner, capture, t }) => {
  await phone.signIn(owner);
  await phone.openFromMore(t('more.products'));
  await expect(phone.getRow('Mikrokalsit')).toBeVisible();
  await capture('products-list');
  await phone.fill(t('products.search'), 'xyz');
  await capture('products-no-match');
  await phone.tap(t('common.clearFilter'));
  await phone.tap(t('records.new.product'));
  await capture('products-form');
  await phone.getByRole('textbox', t('products.maxPrice')).scrollIntoViewIfNeeded();
  await capture('products-form-bottom');
  await phone.goBack();
  await phone.tap(/^Yuk tashish/);
  await expect(phone.getRow(t('products.priceLimits'))).toBeVisible();
  await capture('products-detail-service');
  await phone.goBack();

  await phone.tap(/^Mikrokalsit/);
  await expect(phone.getByText(t('products.stockAfterEach')).first()).toBeVisible();
  await capture('products-detail');
  await phone.tap(t('records.actions'));
  await phone.tap(t('common.edit'));
  await expect(phone.getByText(t('products.lockedHint'))).toBeVisible();
  await capture('products-form-locked');
  await phone.goBack();

  await phone.tap(t('products.adjustStock'));
  await phone.tap(t('common.save'));
  await capture('products-adjustment-errors');
  await phone.tap(t('products.adjustment.modes.count'));
  await phone.fill(t('products.adjustment.countedStock'), '99000');
  await phone.tap(t('products.adjustment.reasons.stocktake'));
  await capture('products-adjustment-count');
  await phone.setAirplaneMode(true);
  await phone.tap(t('products.adjustment.modes.writeOff'));
  await phone.tap(t('products.adjustment.reasons.spoiled'));
  await capture('products-adjustment-write-off');
  await phone.tap(t('common.save'));
  await expect(phone.getByText(t('products.belowZeroNotice'))).toBeVisible();
  await capture('products-detail-below-zero');
});

test('a service that is deactivated and deleted', async ({ phone, emptyOwner, capture, t }) => {
  await emptyOwner.addRecord('product', { name: 'Qum', unit: 't' });
  await emptyOwner.addRecord('product', { name: 'Yuk tashish', unit: 't', tracksStock: false });
  await phone.signIn(emptyOwner);
  await phone.openFromMore(t('more.products'));
  await phone.tap('Yuk tashish');
  await phone.tap(t('records.actions'));
  await capture('products-menu');
  await phone.tap(t('records.deactivate'));
  await expect(phone.getByText(t('records.inactiveNotice'))).toBeVisible();
  await capture('products-detail-deactivated');
  await phone.goBack();
  await capture('products-list-deactivated');

  await phone.tap(t('records.showInactive', { count: 1 }));
  await phone.tap('Yuk tashish');
  await phone.tap(t('records.actions'));
  await phone.tap(t('common.delete'));
  await capture('products-delete-dialog');
});

test('settings', async ({ phone, owner, capture, t }) => {
  await phone.signIn(owner);
  await phone.openFromMore(t('more.settings'));
  await expect(phone.getRow(t('settings.tariffs'))).toBeVisible();
  await capture('settings');
  await phone.getRow(t('settings.cities.tashkent')).click();
  await expect(phone.getRow(t('settings.cities.tashkent'))).toHaveAccessibleName(
    new RegExp(t('settings.timeZone')),
  );
  await capture('settings-business');
  await phone.tap(t('settings.cities.tashkent'));
  await capture('settings-time-zone-sheet');
  await phone.tap(t('common.close'));
  await phone.goBack();
  await phone.tap(/^Mikrokalsit/);
  await expect(phone.getByRole('textbox', t('products.minPrice'))).toBeVisible();
  await capture('settings-price-limits');
  await phone.fill(t('products.maxPrice'), '1');
  await phone.tap(t('common.save'));
  await capture('settings-price-limits-error');
  await phone.goBack();
  await phone.tap(t('common.discardConfirm'));
  await phone.setAirplaneMode(true);
  await phone.tap(t('settings.tariffs'));
  await capture('settings-tariffs-offline');
});

test('stock and debt as a foreman sees them', async ({ phone, foreman, capture, t }) => {
  await phone.signIn(foreman);
  await phone.openFromMore(t('more.products'));
  await phone.tap(/^Marmar toshi/);
  await expect(phone.getByText(t('terms.otherDivisions'))).toBeVisible();
  await capture('products-detail-foreman');
  await phone.goBack();
  await expect(phone.getByRole('textbox', t('products.search'))).toBeVisible();
  await phone.goBack();

  await phone.tap(t('more.customers'));
  await phone.fill(t('customers.search'), 'rangli');
  await phone.tap(/^Rangli/);
  await expect(phone.getByText(t('terms.otherDivisions'))).toBeVisible();
  await capture('customers-detail-foreman');
});

test('lists and settings of an empty business', async ({ phone, emptyOwner, capture, t }) => {
  await phone.signIn(emptyOwner);
  const screens = [
    ['more.products', 'products.emptyTitle', 'products-empty'],
    ['more.settings', 'settings.noProducts', 'settings-empty'],
  ];
  for (const [titleKey, textKey, name] of screens) {
    await phone.openFromMore(t(titleKey));
    await expect(phone.getByText(t(textKey))).toBeVisible();
    await capture(name);
    await phone.goBack();
  }
});
