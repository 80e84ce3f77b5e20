import { expect, test } from '../support/demoFixtures';

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test('workers, wages and attendance', async ({ phone, owner, capture, t }) => {
  await phone.signIn(owner);
  await phone.openFromMore(t('more.workers'));
  await expect(phone.getRow(t('attendance.mark'))).toBeVisible();
  await capture('workers-list');

  await phone.tap(/^Rustam Qodirov/);
  await expect(phone.getByText(t('workers.broughtForward'))).toBeVisible();
  await capture('workers-detail');
  await scrollToTop(phone.getByText(t('workers.paidInMonth')));
  await capture('workers-detail-entries');
  await phone.tap(t('workers.views.terms'));
  await phone.tap(t('workers.changeRate'));
  await capture('workers-form-edit');
  await phone.setAirplaneMode(true);
  await phone.fill(t('workers.rate'), '5500');
  await phone.tap(t('common.save'));
  await scrollToTop(phone.getByText(t('workers.rateHistory')));
  await capture('workers-rates');

  await phone.tap(t('workers.views.days'));
  await phone.tap(t('common.earlier'));
  await capture('workers-calendar');
  await phone.getByRole('checkbox').and(phone.page.locator('[aria-checked=true]')).first().click();
  await capture('workers-calendar-locked-dialog');
  await phone.tap(t('common.close'));

  await phone.tap(t('workers.payWage'));
  await phone.fill(t('terms.fields.amount'), '25000000');
  await capture('workers-wage-payment');
  await phone.goBack();
  await phone.tap(t('common.discardConfirm'));
  await expect(phone.getByText(t('workers.payslip'))).toBeVisible();
  await phone.goBack();

  await phone.fill(t('workers.search'), 'Юсуф');
  await capture('workers-list-search');
  await phone.fill(t('workers.search'), '');
  await phone.getByRole('textbox', t('workers.search')).blur();
  await phone.tap(t('attendance.mark'));
  await phone.tap(t('terms.divisions.quarry'));
  await phone.tap(t('attendance.wholeDivision', { division: t('terms.divisions.quarry') }));
  await capture('attendance-form');
  await phone.tap(new RegExp(`^${t('common.fromDate')}`));
  await capture('attendance-date-sheet');
});

test('the first worker', async ({ phone, emptyOwner, capture, t }) => {
  await phone.signIn(emptyOwner);
  await phone.openFromMore(t('more.workers'));
  await expect(phone.getByText(t('workers.emptyTitle'))).toBeVisible();
  await capture('workers-list-empty');

  await phone.tap(t('common.add'));
  await phone.tap(t('common.save'));
  await capture('workers-form-errors');
  await phone.setAirplaneMode(true);
  await phone.fill(t('workers.name'), 'Olim Hamidov');
  await phone.select(t('workers.payBasis'), t('terms.payBases.monthly'));
  await phone.fill(t('workers.rate'), '3600000');
  await phone.tap(t('common.save'));
  await phone.tap('Olim Hamidov');
  await phone.getByText(t('attendance.markDays')).scrollIntoViewIfNeeded();
  await capture('workers-detail-no-days');

  await phone.tap(t('attendance.markDays'));
  await phone.tap(t('common.save'));
  await scrollToTop(phone.getByText(t('workers.broughtForward')));
  await capture('workers-detail-pending');
  await phone.tap(t('terms.kinds.attendance'));
  await phone.tap(t('common.edit'));
  await capture('attendance-form-edit');
});

test('a worker with 12-digit figures', async ({ phone, emptyOwner, capture, t }) => {
  const { id, name } = await emptyOwner.addRecord('worker', {
    name: 'Yusuf Karimov',
    payBasis: 'daily',
    rate: 999_999_999_999,
    openingUnpaid: -111_111_111_111,
  });
  await emptyOwner.addRecord('entry', { kind: 'attendance', division: 'quarry', workerIds: [id] });
  await phone.signIn(emptyOwner);
  await phone.openFromMore(t('more.workers'));
  await expect(phone.getRow(name)).toBeVisible();
  await capture('workers-list-long-figures');
  await phone.tap(name);
  await expect(phone.getByText(t('workers.broughtForward'))).toBeVisible();
  await capture('workers-detail-long-figures');
  await scrollToTop(phone.getByText(t('workers.broughtForward')));
  await capture('workers-month-long-figures');
  await phone.tap(t('workers.payslip'));
  await expect(phone.getFigure(t('workers.monthUnpaid'))).toBeVisible();
  await capture('workers-payslip-long-figures');
  await phone.goBack();
  await phone.tap(t('workers.payWage'));
  await phone.tap(t('common.save'));
  await capture('workers-wage-payment-errors');
});

test('an advance, a deactivated worker and a deleted one', async ({ phone, emptyOwner, capture, t }) => {
  const addWorker = (name, fields) =>
    emptyOwner.addRecord('worker', {
      name,
      payBasis: 'daily',
      rate: 180_000,
      divisionId: 'quarry',
      ...fields,
    });
  await emptyOwner.addRecord('account', { name: 'Kassa', type: 'cash', openingBalance: 300_000 });
  await addWorker('Akmal Rasulov', { openingUnpaid: -500_000 });
  await addWorker('Bobur Aliyev', { openingUnpaid: 720_000, active: false });
  const newWorker = await addWorker('Davron Usmonov', {});
  await phone.signIn(emptyOwner);
  await phone.openFromMore(t('more.workers'));
  await scrollToTop(phone.getRow('Akmal Rasulov'));
  await capture('workers-list-states');

  await phone.tap('Akmal Rasulov');
  await expect(phone.getFigure(t('terms.advance'))).toBeVisible();
  await capture('workers-detail-advance');
  await scrollToTop(phone.getByText(t('workers.monthAdvance')));
  await capture('workers-detail-no-work');
  await phone.goBack();

  await phone.tap('Bobur Aliyev');
  await capture('workers-detail-inactive');
  await phone.tap(t('workers.payWage'));
  await phone.fill(t('terms.fields.amount'), '720000');
  await capture('workers-wage-payment-overdraft');
  await phone.getRow('Bobur Aliyev').click();
  await capture('workers-wage-payment-worker-sheet');
  await phone.tap(t('common.close'));
  await phone.goBack();
  await phone.tap(t('common.discardConfirm'));
  await expect(phone.getByText(t('workers.payslip'))).toBeVisible();
  await phone.goBack();

  await phone.tap(newWorker.name);
  await phone.setAirplaneMode(true);
  await emptyOwner.callApi('DELETE', `/workers/${newWorker.id}`);
  await phone.setAirplaneMode(false);
  await expect(phone.getByText(t('workers.payWage'))).toBeHidden();
  await capture('workers-detail-deleted');
});

test('workers as a foreman sees them', async ({ phone, foreman, capture, t }) => {
  await phone.signIn(foreman);
  await phone.openFromMore(t('more.workers'));
  await expect(phone.getRow(t('attendance.mark'))).toBeVisible();
  await capture('workers-list-foreman');
  await phone.tap(/^Ulugʻbek Saidov/);
  await expect(phone.getByText(t('attendance.daysInOwnDivisions'))).toBeVisible();
  await capture('workers-detail-foreman');
});

test('a rate that reaches into a closed month', async ({ phone, emptyOwner, capture, t }) => {
  const worker = await emptyOwner.addRecord('worker', { name: 'Akmal', payBasis: 'daily', rate: 150_000 });
  const { date } = await emptyOwner.addRecord('entry', {
    kind: 'attendance',
    division: 'quarry',
    workerIds: [worker.id],
  });
  await emptyOwner.callApi('POST', `/periods/quarry_${date.slice(0, 7)}/close`, {});
  await phone.signIn(emptyOwner);
  await phone.openFromMore(t('more.workers'));
  await phone.tap('Akmal');
  await phone.tap(t('workers.views.terms'));
  await phone.tap(t('workers.changeRate'));
  await phone.fill(t('workers.rate'), '200000');
  await phone.tap(t('common.save'));
  await expect(phone.getByText(t('workers.closedRateDate'))).toBeVisible();
  await capture('workers-form-closed-month');
});
