import { getToday } from '../support/apiSession';
import { expect, test } from '../support/demoFixtures';

async function addQuarryRecords(owner) {
  const product = await owner.addRecord('product', { name: 'Shagʻal', unit: 't', divisionIds: ['quarry'] });
  const worker = await owner.addRecord('worker', {
    name: 'Olim Hamidov',
    divisionId: 'quarry',
    payBasis: 'monthly',
    rate: 3_600_000,
  });
  return { product, worker };
}

async function returnToTabs(phone, listTitle) {
  await phone.goBack();
  await expect(phone.getByRole('heading', listTitle)).toBeVisible();
  await phone.goBack();
}

test('rejected work and a closed period', async ({ phone, emptyOwner, capture, t }) => {
  await addQuarryRecords(emptyOwner);
  await phone.signIn(emptyOwner);
  await phone.openTab(t('terms.divisions.quarry'));
  await phone.setAirplaneMode(true);
  await phone.openNewEntry('extraction');
  await phone.tap(t('common.save'));
  await capture('quarry-operation-form-errors');
  await phone.fill(t('terms.fields.quantity'), '96');
  await phone.tap('Olim Hamidov');
  await phone.tap(t('common.save'));
  await expect(phone.getRow('Olim Hamidov')).toBeVisible();
  await phone.tap(t('sales.filter'));
  await capture('quarry-no-match');
  await phone.tap(t('common.clearFilter'));
  await emptyOwner.callApi('POST', `/periods/quarry_${getToday().slice(0, 7)}/close`, {});
  await phone.setAirplaneMode(false);
  await phone.getByText(t('entries.lockedMessage')).scrollIntoViewIfNeeded();
  await capture('quarry-closed-rejected');

  await phone.openNewEntry('extraction');
  await expect(phone.getByText(t('entries.chooseOpenDate'))).toBeVisible();
  await capture('quarry-operation-form-closed');
  await phone.goBack();

  await phone.openFromMore(t('more.products'));
  await phone.tap('Shagʻal');
  await expect(phone.getFigure(t('products.inStock'))).toBeVisible();
  await capture('products-detail-rejected-entry');
  await returnToTabs(phone, t('more.products'));

  await phone.tap(t('more.workers'));
  await phone.tap('Olim Hamidov');
  await phone.getRow(t('terms.kinds.extraction')).scrollIntoViewIfNeeded();
  await capture('workers-detail-rejected-entry');
  await phone.tap(t('workers.views.days'));
  await phone.getByText(t('attendance.closedMessage')).scrollIntoViewIfNeeded();
  await capture('workers-calendar-closed');
  await phone.tap(t('attendance.markRange'));
  await expect(phone.getByText(t('entries.chooseOpenDate'))).toBeVisible();
  await phone.tap(t('common.save'));
  await capture('attendance-form-closed');
});

test('a rejected product edit and a failed settings save', async ({
  phone,
  emptyOwner,
  server,
  capture,
  t,
}) => {
  const { product } = await addQuarryRecords(emptyOwner);
  await phone.signIn(emptyOwner);
  await phone.openFromMore(t('more.products'));
  await phone.tap('Shagʻal');
  await expect(phone.getByText(t('products.noMovementsTitle'))).toBeVisible();
  await capture('products-detail-empty');
  await phone.setAirplaneMode(true);
  await phone.tap(t('records.actions'));
  await phone.tap(t('common.edit'));
  await phone.select(t('products.unit'), t('terms.units.bag'));
  await phone.tap(t('common.save'));
  await capture('products-form-errors');
  await phone.fill(t('terms.fields.bagKg'), '25');
  await phone.tap(t('common.save'));
  const opening = { kind: 'adjustment', division: 'quarry', qty: 40, reason: t('products.openingStock') };
  await emptyOwner.addRecord('entry', { ...opening, productId: product.id });
  await expect(phone.getFigure(t('products.inStock'))).toBeVisible();
  await phone.setAirplaneMode(false);
  await expect(phone.getRow(opening.reason)).toBeVisible();
  await capture('products-detail-rejected');
  await phone.tap(t('queue.discard'));
  await capture('products-discard-dialog');
  await phone.tap(t('queue.keep'));
  await phone.goBack();
  await capture('products-list-rejected');
  await phone.goBack();

  await phone.tap(t('more.settings'));
  await phone.tap(t('settings.tariffs'));
  await phone.fill(t('terms.payBases.daily'), '180000');
  await phone.page.route(`${server.url}/business`, (route) => route.abort());
  await phone.tap(t('common.save'));
  await capture('settings-tariffs-error');
});

test('a division tab whose reads fail', async ({ phone, emptyOwner, capture, t }) => {
  await phone.signIn(emptyOwner);
  await phone.setReadFault(true);
  await phone.openTab(t('terms.divisions.quarry'));
  await expect(phone.getByText(t('common.retry')).first()).toBeVisible();
  await capture('quarry-error');
});

test('work with few permissions', async ({ phone, emptyOwner, capture, t }) => {
  const { worker } = await addQuarryRecords(emptyOwner);
  await phone.signIn(await emptyOwner.addStaff({ quarry: { create: true }, crusher: { view: true } }));
  await phone.openTab(t('terms.divisions.crusher'));
  await expect(phone.getByText(t('crusher.emptyMessage'))).toBeVisible();
  await capture('crusher-view-only');

  await phone.openFromMore(t('more.workers'));
  await phone.tap(worker.name);
  const firstDay = phone.getByRole('checkbox').first();
  await firstDay.click();
  await capture('workers-calendar-mark-dialog');
  await phone.tap(t('attendance.permanentMark.confirm'));
  await expect(firstDay).toBeChecked();
  await capture('workers-calendar-marked');
  await firstDay.click();
  await capture('workers-calendar-permission-dialog');
});
