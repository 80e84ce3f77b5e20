import { expect, test } from '../support/demoFixtures';

async function leaveChangedForm(phone, t) {
  await phone.goBack();
  await phone.tap(t('common.discardConfirm'));
}

async function chooseInSheet(phone, t, name) {
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await phone.fill(t('common.search'), name);
  await phone.tap(new RegExp(`^${name}`));
}

async function chooseProduct(phone, t, name) {
  await phone.tap(t('common.showAllOf', { label: t('terms.entities.product') }));
  await chooseInSheet(phone, t, name);
}

async function startGravelSale(phone, t) {
  await phone.openNewEntry('sale');
  await phone.tap(t('entries.chooseCustomer'));
  await chooseInSheet(phone, t, 'Nurobod Beton');
  await chooseProduct(phone, t, 'Shagʻal');
  await expect(phone.getByRole('textbox', t('terms.fields.price'))).not.toHaveValue('');
  await phone.fill(t('terms.fields.quantity'), '24');
  await phone.getByRole('checkbox').first().click();
}

test('sale form and quarry tab of a foreman', async ({ phone, foreman, capture, t }) => {
  await phone.signIn(foreman);
  await phone.tap(t('home.newEntry'));
  await expect(phone.getByText(t('sales.repeatTitle'))).toBeVisible();
  await capture('sale-repeat-sheet');
  await phone.tap(t('common.close'));

  await startGravelSale(phone, t);
  await capture('sale-form');
  await phone.getByText(t('common.addNote')).scrollIntoViewIfNeeded();
  await capture('sale-form-bottom');
  await phone.fill(t('terms.fields.price'), '95000');
  await phone.tap(t('sales.save'));
  await expect(phone.getByRole('alert')).toBeVisible();
  await capture('sale-form-price-limit');

  await phone.setAirplaneMode(true);
  await phone.fill(t('terms.fields.price'), '80000');
  await phone.fill(t('terms.fields.quantity'), '1');
  await phone.tap(t('sales.save'));
  await phone.openTab(t('terms.divisions.quarry'));
  await expect(phone.getByText(t('quarry.extracted'))).toBeVisible();
  await capture('quarry-offline');
});

test('work forms and tabs of the owner', async ({ phone, owner, capture, t }) => {
  await phone.signIn(owner);
  await phone.openTab(t('terms.divisions.quarry'));
  await expect(phone.getByText(t('quarry.extracted'))).toBeVisible();
  await capture('quarry');
  await phone.tap(t('sales.filter'));
  await capture('quarry-filtered');
  await phone.tap(t('common.all'));

  await startGravelSale(phone, t);
  await capture('sale-form-owner');
  await phone.tap(t('sales.paymentModes.part_paid'));
  await phone.fill(t('sales.paidPart'), '500000');
  await capture('sale-form-part-paid');
  await phone.fill(t('sales.paidPart'), '5000000');
  await phone.tap(t('sales.save'));
  await expect(phone.getByRole('alert')).toBeVisible();
  await capture('sale-form-part-paid-error');
  await phone.fill(t('sales.paidPart'), '500000');
  await phone.tap(t('common.showAllOf', { label: t('terms.fields.workers') }));
  await capture('sale-worker-sheet');
  await phone.fill(t('workers.search'), 'xyz');
  await capture('sale-worker-sheet-no-match');
  await phone.tap(t('common.done'));
  await phone.tap(t('common.showAllOf', { label: t('terms.entities.product') }));
  await capture('sale-product-sheet');
  await phone.tap(/^Qum/);
  await phone.fill(t('terms.fields.quantity'), '999999');
  await phone.fill(t('terms.fields.price'), '999999');
  await phone.tap(t('sales.save'));
  await expect(phone.getByText(t('sales.override.title'))).toBeVisible();
  await capture('sale-override-dialog');
  await phone.tap(t('sales.override.confirm'));
  await expect(phone.getByText(t('sales.shortage.title'))).toBeVisible();
  await capture('sale-stock-dialog');
  await phone.tap(t('common.cancel'));
  await leaveChangedForm(phone, t);

  await phone.tap(t('home.newEntry'));
  await capture('quarry-new-entry');
  await phone.tap(t('terms.kinds.extraction'));
  await chooseProduct(phone, t, 'Qum');
  await phone.fill(t('terms.fields.quantity'), '50');
  await phone.fill(t('terms.fields.trips'), '4');
  await phone.tap(/^Jasur/);
  await phone.getByText(t('quarry.operationType')).scrollIntoViewIfNeeded();
  await capture('quarry-operation-form');
  await phone.tap(t('quarry.operations.blasting'));
  await phone.tap(t('quarry.noProduct'));
  await capture('quarry-blasting-form');
  await leaveChangedForm(phone, t);

  await phone.openTab(t('terms.divisions.crusher'));
  await expect(phone.getByText(t('crusher.produced'))).toBeVisible();
  await capture('crusher');
  await phone.openNewEntry('production');
  await phone.tap(t('common.save'));
  await capture('production-form-errors');
  await phone.tap(/^Mikrokalsit/);
  await phone.tap(/^Farhod/);
  await phone.tap(/^Ёқуб/);
  await phone.fill(t('terms.units.bag'), '1400');
  await phone.getByText(t('terms.entities.product')).scrollIntoViewIfNeeded();
  await capture('production-form');
  await phone.fill(t('terms.fields.tonnes'), '34,875');
  await phone.tap(t('crusher.addInput'));
  await capture('production-form-stone');
  await phone.fill(t('terms.fields.bagKg'), '0');
  await phone.fill(t('terms.fields.tonnes'), '0');
  await phone.tap(t('common.save'));
  await capture('production-form-weight-errors');
  await leaveChangedForm(phone, t);

  await phone.openNewEntry('sale');
  await phone.tap(t('entries.chooseCustomer'));
  await capture('sale-customer-sheet');
  await chooseInSheet(phone, t, 'Rangli');
  await phone.tap(/^Mikrokalsit/);
  await phone.fill(t('terms.fields.quantity'), '1400');
  await capture('sale-form-bags');
});

test('work forms and tabs of a new business', async ({ phone, emptyOwner, capture, t }) => {
  await phone.signIn(emptyOwner);
  await phone.openTab(t('terms.divisions.quarry'));
  await expect(phone.getByText(t('quarry.emptyMessage'))).toBeVisible();
  await capture('quarry-empty');
  await phone.openNewEntry('sale');
  await phone.tap(t('sales.save'));
  await capture('sale-form-errors');
  await phone.goBack();

  await phone.openTab(t('terms.divisions.crusher'));
  await capture('crusher-empty');
  await phone.openNewEntry('production');
  await phone.getByText(t('workerPicker.emptyMessage')).scrollIntoViewIfNeeded();
  await capture('production-form-empty');
});
