import { addMonths, getMonth } from '@toshdaftar/domain';

import { getToday } from '../support/apiSession';
import { insertLoadingWithoutWorker } from '../support/invalidEntries';
import { expect, test } from '../support/demoFixtures';

const USUAL_VALUES = {
  staffName: 'Jasur Toshmatov',
  customerName: 'Sardor Qurilish',
  productName: 'Gravel 5–20',
  price: 70_000,
};
const EXTREME_VALUES = {
  staffName: 'Жасурбек Абдурахмонбекович Тошматов-Шарафиддинов',
  customerName: 'ООО «Сардор Қурилиш» Самарқанд вилояти Нуробод тумани филиали',
  productName: 'Щебень 5–20 мытый, фракционированный, высший сорт',
  price: 41_000_000_000,
};

/** Adds four sales to the previous month, all above a later price limit and beyond the stock. */
async function addSalesWithProblems(owner, { customerName, productName, price }) {
  const month = addMonths(getMonth(getToday()), -1);
  const worker = await owner.addRecord('worker', { name: 'Bobur', payBasis: 'daily', rate: 150_000 });
  await owner.addRecord('worker', {
    name: 'Rustam Nazarov',
    payBasis: 'monthly',
    rate: 3_000_000,
    divisionId: 'quarry',
  });
  const customer = await owner.addRecord('customer', { name: customerName });
  const product = await owner.addRecord('product', { name: productName, unit: 't' });
  const fields = {
    kind: 'sale',
    division: 'quarry',
    productId: product.id,
    customerId: customer.id,
    workerIds: [worker.id],
  };
  const sales = [];
  for (const day of [11, 14, 19, 23]) {
    sales.push(await owner.addRecord('entry', { ...fields, date: `${month}-${day}`, qty: day, price }));
  }
  await owner.updateRecord('product', product.id, { maxPrice: price - 10_000 });
  return { month, sales };
}

test('staff', async ({ phone, emptyOwner, hasExtremeData, capture, t }) => {
  const { staffName } = hasExtremeData ? EXTREME_VALUES : USUAL_VALUES;
  await phone.signIn(emptyOwner);
  await phone.setAirplaneMode(true);
  await phone.openFromMore(t('more.staff'));
  await capture('staff-offline');
  await phone.page.route('**/staff', (route) => route.abort());
  await phone.setAirplaneMode(false);
  await expect(phone.getByText(t('common.loadFailed'))).toBeVisible();
  await capture('staff-error');
  await phone.goBack();
  await phone.page.unroute('**/staff');
  await phone.tap(t('more.staff'));
  await expect(phone.getByText(t('staff.emptyTitle'))).toBeVisible();
  await capture('staff-empty');

  const cashier = await emptyOwner.addStaff({ enterprise: { create: true } }, { name: 'Malika Saidova' });
  await cashier.callApi('PUT', '/sync/status', { pendingPeriodIds: [] });
  const operator = await emptyOwner.addStaff(
    { crusher: { create: true, edit: true } },
    { name: 'Шерзод Каримов' },
  );
  await emptyOwner.callApi('PATCH', `/staff/${operator.member.uid}`, { active: false });
  await phone.tap(t('common.add'));
  await phone.tap(t('staff.createAccount'));
  await capture('staff-form-errors');
  await phone.fill(t('staff.name'), staffName);
  await phone.fill(t('auth.login'), cashier.login);
  await phone.fill(t('staff.temporaryPassword'), cashier.password.slice(0, 10));
  await phone.tap(t('staff.createAccount'));
  await expect(phone.getByText(t('errors.login_taken'))).toBeVisible();
  await capture('staff-form-login-taken');
  await phone.fill(t('auth.login'), 'jasur');
  await phone.tap(t('staff.presets.foreman'));
  await phone.getByText(t('staff.enterpriseHint')).scrollIntoViewIfNeeded();
  await capture('staff-form');
  await phone.tap(t('staff.createAccount'));
  await expect(phone.getRow('Malika Saidova')).toBeVisible();
  await capture('staff-list');

  await phone.tap(operator.member.name);
  await capture('staff-detail-disabled');
  await phone.goBack();
  await phone.tap(staffName);
  await capture('staff-detail');
  await phone.tap(t('staff.accountHistory'));
  await expect(phone.getByText(t('common.today'))).toBeVisible();
  await capture('log-history');
  await phone.tap('jasur');
  await capture('log-new-record-sheet');
  await phone.tap(t('common.close'));
  await phone.goBack();
  await phone.tap(t('staff.disable'));
  await capture('staff-disable-dialog');
  await phone.tap(t('common.cancel'));
  await phone.tap(t('common.edit'));
  await capture('staff-edit');
  await phone.goBack();
  await phone.tap(t('staff.resetPassword'));
  await capture('staff-reset-password');
  await phone.goBack();
  await expect(phone.getByText(t('staff.lastSync'))).toBeAttached();
  await phone.goBack();
  await phone.tap(emptyOwner.member.name);
  await capture('staff-owner');
  await phone.tap(t('more.changePassword'));
  for (const field of ['currentPassword', 'newPassword', 'repeatedPassword']) {
    await phone.fill(t(`staff.${field}`), cashier.password);
  }
  await phone.tap(t('common.save'));
  await expect(phone.getByText(t('staff.wrongPassword'))).toBeVisible();
  await capture('staff-change-password-wrong');
  await phone.setAirplaneMode(true);
  await capture('staff-change-password-offline');
});

test('change log', async ({ phone, emptyOwner, hasExtremeData, capture, t }) => {
  const values = hasExtremeData ? EXTREME_VALUES : USUAL_VALUES;
  const foreman = await emptyOwner.addStaff(
    { quarry: { edit: true, delete: true } },
    { name: values.staffName },
  );
  const { month, sales } = await addSalesWithProblems(emptyOwner, values);
  await emptyOwner.updateRecord('entry', sales[3].id, {
    note: Array(4).fill(values.customerName).join(', '),
  });
  await foreman.updateRecord('entry', sales[3].id, { note: values.productName });
  await foreman.callApi('DELETE', `/entries/${sales[2].id}`);
  await emptyOwner.callApi('POST', `/periods/crusher_${month}/close`, {});
  await emptyOwner.callApi('POST', `/periods/crusher_${month}/reopen`, {
    reason: 'Elektr hisobi kech keldi',
  });
  await emptyOwner.updateRecord('entry', sales[1].id, { vehiclePlate: '30 A 247 KB' });
  await foreman.updateRecord('entry', sales[1].id, {
    vehiclePlate: '30 B 915 MA',
    baseVersion: sales[1].version,
  });
  await emptyOwner.updateRecord('entry', sales[0].id, { qty: 24, priceOverride: true });

  await phone.signIn(emptyOwner);
  await phone.page.route('**/log-items*', (route) => route.abort(), { times: 1 });
  await phone.openFromMore(t('more.changeLog'));
  await expect(phone.getByText(t('common.loadFailed'))).toBeVisible();
  await capture('log-error');
  await phone.tap(t('common.retry'));
  await expect(phone.getByText(t('changeLog.marks.priceOverride'))).toBeVisible();
  await capture('log');
  await phone.tap(t('changeLog.compareVersions'));
  await capture('log-conflict-sheet');
  await phone.tap(t('common.close'));
  await phone.getByText(t('changeLog.marks.reopening')).evaluate((badge) => badge.scrollIntoView());
  await capture('log-scrolled');
  await phone
    .getByText(`→ ${values.productName}`)
    .evaluate((note) => note.scrollIntoView({ block: 'center' }));
  await capture('log-long-values');
  await phone.page.mouse.wheel(0, -5000);
  for (const filter of ['entity', 'action']) {
    await phone.tap(t(`changeLog.filters.${filter}`));
    await capture(`log-${filter}-sheet`);
    await phone.tap(t('common.close'));
  }
  await phone.tap(t('changeLog.filters.person'));
  await capture('log-person-sheet');
  await phone.tap(values.staffName);
  await phone.tap(t('changeLog.filters.dates'));
  await capture('log-dates-sheet');
  await phone.tap(t('common.yesterday'));
  await expect(phone.getByText(t('common.noMatchTitle'))).toBeVisible();
  await capture('log-no-match');
  await phone.setAirplaneMode(true);
  await phone.tap(t('common.clearFilter'));
  await capture('log-offline');
});

test('close period', async ({ phone, server, emptyOwner, hasExtremeData, capture, t }) => {
  const { month } = await addSalesWithProblems(emptyOwner, hasExtremeData ? EXTREME_VALUES : USUAL_VALUES);
  await insertLoadingWithoutWorker(server, emptyOwner.member, `${month}-11`);
  await emptyOwner.callApi('POST', `/periods/crusher_${month}/check`, {});
  await emptyOwner.callApi('POST', `/periods/enterprise_${month}/close`, {});

  await phone.signIn(emptyOwner);
  await phone.openFromMore(t('more.closePeriod'));
  await capture('periods');
  await phone.tap(t('periods.checkData'));
  await expect(phone.getByText(t('periods.problems.missingWorker'))).toBeVisible();
  await capture('periods-problems');
  await phone.tap(t('periods.approveAll', { priceCount: 4 }));
  await capture('periods-approve-dialog');
  await phone.tap(t('common.cancel'));
  await phone.getByText(t('periods.statuses.closed')).scrollIntoViewIfNeeded();
  await capture('periods-warnings');
  await phone.tap(t('terms.divisions.crusher'));
  await capture('periods-checked');
  await phone.tap(t('terms.divisions.enterprise'));
  await phone.tap(t('periods.reopen'));
  await capture('periods-reopen');
  await phone.goBack();
  await phone.setAirplaneMode(true);
  await capture('periods-offline');
});

test('stock below zero in a period', async ({ phone, emptyOwner, hasExtremeData, capture, t }) => {
  await addSalesWithProblems(emptyOwner, hasExtremeData ? EXTREME_VALUES : USUAL_VALUES);
  await phone.signIn(emptyOwner);
  await phone.openFromMore(t('more.closePeriod'));
  await phone.tap(t('periods.checkData'));
  await phone.getByText(t('periods.negativeStockHint')).scrollIntoViewIfNeeded();
  await capture('periods-negative-stock');
  await phone.tap(t('periods.problems.negativeStock'));
  await phone.tap(t('products.adjustStock'));
  await capture('periods-adjustment-form');
});

test('closing the current month', async ({ phone, emptyOwner, capture, t }) => {
  await phone.signIn(emptyOwner);
  await phone.openFromMore(t('more.closePeriod'));
  await phone.tap(t('periods.checkData'));
  await phone.tap(t('periods.close'));
  await capture('periods-current-month-dialog');
});

test('unsent entries of a period', async ({ phone, emptyOwner, hasExtremeData, capture, t }) => {
  const { staffName } = hasExtremeData ? EXTREME_VALUES : USUAL_VALUES;
  const periodId = `quarry_${getMonth(getToday())}`;
  const foreman = await emptyOwner.addStaff({ quarry: { create: true } }, { name: staffName });
  await emptyOwner.addRecord('account', { name: 'Kassa', type: 'cash', openingBalance: 5_000_000 });
  await phone.signIn(emptyOwner);
  await phone.setAirplaneMode(true);
  await phone.openNewEntry('expense');
  await phone.fill(t('terms.fields.amount'), '350000');
  await phone.tap(t('common.save'));
  await expect(phone.getByRole('tab', t('home.tab'))).toBeVisible();
  await emptyOwner.callApi('POST', `/periods/${periodId}/close`, {});
  await phone.setAirplaneMode(false);
  await phone.getRow(t('queue.rejectedCount', { count: 1 })).click();
  await capture('periods-rejected-entry');
  await phone.goBack();

  await phone.openFromMore(t('more.closePeriod'));
  await phone.tap(t('periods.statuses.closed'));
  await capture('periods-closed');
  await phone.tap(t('periods.reopen'));
  await phone.tap(t('periods.reopenTitle'));
  await foreman.callApi('PUT', '/sync/status', { pendingPeriodIds: [periodId] });
  await phone.tap(t('periods.checkData'));
  await expect(phone.getByText(t('periods.problems.otherPhone'))).toBeVisible();
  await phone.getByText(t('periods.otherPhoneHint')).scrollIntoViewIfNeeded();
  await capture('periods-unsent');
});

test('a member who may only view the quarry', async ({ phone, owner, capture, t }) => {
  await phone.signIn(await owner.addStaff({ quarry: { view: true } }, { name: 'Nodir' }));
  await capture('permissions-home');
  await phone.openTab(t('terms.divisions.quarry'));
  await capture('permissions-quarry');
  await phone.openTab(t('more.title'));
  await capture('permissions-more');
  for (const listName of ['customers', 'workers', 'products']) {
    const [{ name }] = await owner.callApi('GET', `/${listName}`);
    await phone.tap(t(`more.${listName}`));
    await capture(`permissions-${listName}`);
    await phone.tap(name);
    await capture(`permissions-${listName}-detail`);
    await phone.goBack();
    await expect(phone.getRow(name).first()).toBeVisible();
    await phone.goBack();
  }
});
