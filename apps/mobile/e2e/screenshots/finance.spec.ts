import { getToday } from '../support/apiSession';
import { expect, test } from '../support/demoFixtures';

async function openEnterprise(phone, member, t) {
  await phone.signIn(member);
  await phone.openTab(t('terms.divisions.enterprise'));
  await expect(phone.getByText(t('enterprise.monthlyReport'))).toBeVisible();
}

async function chooseFromSheet(phone, buttonLabel, itemTitle) {
  await phone.tap(buttonLabel);
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await phone.tap(itemTitle);
}

async function scrollDown(phone, distance) {
  await phone.page.mouse.move(180, 320);
  await phone.page.mouse.wheel(0, distance);
}

async function discardForm(phone, t) {
  await phone.goBack();
  await phone.tap(t('common.discardConfirm'));
}

test('enterprise and its forms', async ({ phone, owner, capture, t }) => {
  await openEnterprise(phone, owner, t);
  await capture('enterprise');
  await scrollDown(phone, 450);
  await capture('enterprise-entries');
  await phone.tap(t('home.newEntry'));
  await capture('enterprise-new-entry');

  await phone.tap(t('terms.kinds.transfer'));
  await phone.fill(t('terms.fields.amount'), '999999999999');
  await capture('enterprise-transfer-form');
  await phone.fill(t('terms.fields.amount'), '1,250');
  await phone.tap(t('common.save'));
  await capture('enterprise-transfer-form-error');
  await discardForm(phone, t);

  for (const [name, titleKey] of [
    ['other-income', 'terms.otherIncome'],
    ['refund', 'terms.kinds.refund'],
    ['contribution', 'terms.kinds.owner_contribution'],
    ['withdrawal', 'terms.kinds.owner_withdrawal'],
  ]) {
    await chooseFromSheet(phone, t('home.newEntry'), t(titleKey));
    await expect(phone.getFigure(t('common.total'))).toBeVisible();
    await capture(`enterprise-${name}-form`);
    await phone.goBack();
  }
});

test('accounts and the cash book', async ({ phone, owner, capture, t }) => {
  await phone.signIn(owner);
  await phone.openFromMore(t('more.accounts'));
  await expect(phone.getFigure(t('accounts.totals.all'))).toBeVisible();
  await capture('account-list');
  await phone.tap(t('records.new.account'));
  await capture('account-form');
  await phone.tap(t('common.save'));
  await capture('account-form-error');
  await phone.goBack();

  await phone.getRow('Asosiy kassa').click();
  await expect(phone.getByText(t('accounts.dayOpening')).first()).toBeVisible();
  await capture('account-detail');
  await scrollDown(phone, 450);
  await capture('account-detail-days');
  for (const [name, labelKey] of [
    ['menu', 'records.actions'],
    ['money-in-sheet', 'accounts.moneyIn'],
    ['money-out-sheet', 'accounts.moneyOut'],
  ]) {
    await phone.tap(t(labelKey));
    await capture(`account-${name}`);
    await phone.tap(t('common.close'));
  }
  await chooseFromSheet(phone, t('records.actions'), t('common.edit'));
  await expect(phone.getByText(t('records.openingLocked'))).toBeVisible();
  await capture('account-form-locked');
  await phone.goBack();
  await chooseFromSheet(phone, t('accounts.goToDate'), t('common.yesterday'));
  await capture('account-detail-earlier');
  await chooseFromSheet(phone, t('accounts.goToDate'), t('common.today'));

  await phone.setAirplaneMode(true);
  await chooseFromSheet(phone, t('accounts.moneyOut'), t('terms.kinds.transfer'));
  await phone.fill(t('terms.fields.amount'), '1500000');
  await phone.tap(t('common.save'));
  await expect(phone.getByText(t('queue.pending'))).toBeVisible();
  await capture('account-detail-offline');
});

test('loans', async ({ phone, owner, capture, t }) => {
  const cashier = await owner.addStaff({ enterprise: { create: true, edit: true } }, { name: 'Nigora' });
  await openEnterprise(phone, cashier, t);
  await phone.tap(t('loans.title'));
  await expect(phone.getFigure(t('loans.totalOutstanding'))).toBeVisible();
  await capture('loan-list');
  await phone.tap(t('records.new.loan'));
  await phone.tap(t('loans.isReceived'));
  await capture('loan-form');
  await phone.tap(t('common.save'));
  await capture('loan-form-error');
  await discardForm(phone, t);

  const loans = await owner.callApi('GET', '/loans');
  const [largestLoan] = loans.sort((left, right) => right.principal - left.principal);
  await phone.tap(largestLoan.lender);
  await expect(phone.getFigure(t('loans.outstanding'))).toBeVisible();
  await capture('loan-detail');
  await phone.tap(t('loans.recordPayment'));
  await expect(phone.getFigure(t('common.total'))).toBeVisible();
  await capture('loan-payment-form');
  await phone.fill(t('loans.principalPart'), '999999999999');
  await phone.tap(t('common.save'));
  const [textBeforeAmount] = t('loans.aboveOutstanding', { amount: '|' }).split('|');
  await expect(phone.page.getByText(textBeforeAmount)).toBeVisible();
  await capture('loan-payment-form-error');
  await discardForm(phone, t);
  await phone.goBack();

  await phone.tap('Vodiy Bank');
  await chooseFromSheet(phone, t('records.actions'), t('common.edit'));
  await phone.fill(t('loans.principal'), '125000000');
  await capture('loan-form-closed-period');
  await phone.setAirplaneMode(true);
  await phone.tap(t('common.save'));
  await expect(phone.getByText(t('queue.pendingNotice'))).toBeVisible();
  await capture('loan-detail-offline');
  await scrollDown(phone, 520);
  await capture('loan-detail-payments');
  await chooseFromSheet(phone, t('records.actions'), t('loans.recordReceipt'));
  await capture('loan-receipt-form');
  await phone.goBack();

  await owner.callApi('PATCH', `/staff/${cashier.member.uid}`, { permissions: { quarry: { view: true } } });
  await phone.setAirplaneMode(false);
  await expect(phone.getByText(t('enterprise.noAccessTitle'))).toBeVisible();
  await capture('loan-no-permission');
});

test('finances of an empty business', async ({ phone, emptyOwner, capture, t }) => {
  await openEnterprise(phone, emptyOwner, t);
  await capture('enterprise-empty');
  await phone.tap(t('loans.title'));
  await capture('loan-list-empty');
  await phone.goBack();
  await phone.openFromMore(t('more.accounts'));
  await capture('account-list-empty');
  await phone.tap(t('common.add'));
  await phone.fill(t('accounts.name'), 'Kassa 1');
  await phone.tap(t('common.save'));
  await phone.tap('Kassa 1');
  await capture('account-detail-empty');
  await chooseFromSheet(phone, t('accounts.goToDate'), t('common.yesterday'));
  await capture('account-detail-no-match');
  await phone.goBack();
  await phone.tap(t('terms.accountTypes.bank'));
  await capture('account-list-no-match');
});

test('repaid loans and rejected records', async ({ phone, emptyOwner, capture, t }) => {
  await emptyOwner.addRecord('account', { name: 'Kassa 1', type: 'cash', openingBalance: 5_000_000 });
  const bank = await emptyOwner.addRecord('account', { name: 'Ipoteka Bank', type: 'bank' });
  const addLoan = async (lender, principal, entryKinds) => {
    const loan = await emptyOwner.addRecord('loan', {
      lender,
      principal,
      ratePct: 22,
      startDate: getToday(),
    });
    const fields = { division: 'enterprise', loanId: loan.id, accountId: bank.id, amount: principal };
    for (const kind of entryKinds) await emptyOwner.addRecord('entry', { ...fields, kind });
  };
  await addLoan('Vodiy Bank', 80_000_000, ['loan_in']);
  await addLoan('Akmal aka', 15_000_000, ['loan_in', 'loan_repay']);
  const cashier = await emptyOwner.addStaff({ enterprise: { create: true, edit: true, export: true } });
  await openEnterprise(phone, cashier, t);

  await phone.tap(t('loans.title'));
  await phone.tap('Akmal aka');
  await capture('loan-detail-repaid');
  await phone.tap(t('loans.principalPart'));
  await phone.tap(t('common.edit'));
  await expect(phone.getByText(t('loans.repaymentHint'))).toBeVisible();
  await capture('loan-repayment-form-edit');
  await phone.goBack();
  await phone.goBack();
  await phone.goBack();
  await phone.tap('Vodiy Bank');
  await chooseFromSheet(phone, t('records.actions'), t('common.edit'));
  await phone.fill(t('loans.principal'), '85000000');
  await capture('loan-form-edit');
  await discardForm(phone, t);
  await phone.goBack();

  await phone.setAirplaneMode(true);
  await phone.tap(t('records.new.loan'));
  await phone.fill(t('loans.lender'), 'Hamkor Bank');
  await phone.fill(t('loans.principal'), '30000000');
  await phone.tap(t('common.save'));
  await expect(phone.getRow('Hamkor Bank')).toBeVisible();
  await phone.goBack();
  await phone.tap(t('enterprise.newTransfer'));
  await phone.fill(t('terms.fields.amount'), '1500000');
  await phone.tap(t('common.save'));
  await expect(phone.getByText(t('enterprise.monthlyReport'))).toBeVisible();
  await emptyOwner.callApi('PATCH', `/staff/${cashier.member.uid}`, {
    permissions: { enterprise: { export: true } },
  });
  await phone.setAirplaneMode(false);
  await expect(phone.getByText(t('queue.rejected'))).toBeVisible();
  await capture('enterprise-rejected');

  await phone.tap(t('terms.accountTypes.cash'));
  await capture('account-detail-rejected');
  await phone.goBack();
  await phone.tap(t('loans.title'));
  await capture('loan-list-rejected');
  await phone.tap('Hamkor Bank');
  await capture('loan-detail-rejected');
  await phone.goBack();
  await phone.goBack();
  await phone.openFromMore(t('more.export'));
  await phone.getByText(t('exportData.rejectedNotice')).scrollIntoViewIfNeeded();
  await capture('export-rejected');
});
