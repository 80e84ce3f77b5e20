import { expect, test } from '../support/demoFixtures';

async function openReport(phone, t) {
  await phone.openTab(t('terms.divisions.enterprise'));
  await phone.tap(t('reports.title'));
  await expect(phone.getByRole('heading', t('reports.cashFlow.title'))).toBeVisible();
}

function scrollToHeading(phone, title) {
  return phone.getByRole('heading', title).evaluate((heading) => heading.scrollIntoView());
}

test('monthly report and export', async ({ phone, owner, capture, t }) => {
  const captureFigure = async (label, name) => {
    await phone.tap(label);
    await expect(phone.getFigure(t('common.total'))).toBeVisible();
    await capture(name);
    await phone.goBack();
  };
  await phone.signIn(owner);
  await openReport(phone, t);
  await capture('report');
  await captureFigure(t('reports.figures.income'), 'report-income');
  await captureFigure(t('reports.figures.wages'), 'report-wages');
  await scrollToHeading(phone, t('reports.byDivision'));
  await capture('report-divisions');
  await captureFigure(t('reports.cashFlow.closing'), 'report-balances');
  await scrollToHeading(phone, t('reports.salesByProduct'));
  await capture('report-sales');

  await phone.tap(t('terms.divisions.quarry'));
  await expect(phone.getRow(t('terms.kinds.extraction'))).toBeVisible();
  await capture('report-division');
  await captureFigure(t('terms.kinds.extraction'), 'report-production');
  await phone.goBack();

  const heldRoute = new Promise((resolve) => phone.page.route('**/telegram', resolve, { times: 1 }));
  await phone.tap(t('telegram.sendReport'));
  await capture('telegram-sending');
  await (await heldRoute).abort();
  await capture('telegram-no-answer');
  await phone.tap(t('common.retry'));
  await expect(phone.getByText(t('telegram.allSent'))).toBeVisible();
  await capture('telegram-sent');
  await phone.tap(t('common.done'));

  await phone.tap(t('reports.exportCsv'));
  await capture('export-report');
  await phone.tap(t('exportData.datasets.entry.title'));
  await capture('export-entries');

  await phone.tap(t('exportData.datasets.changeLog.title'));
  await phone.tap(t('exportData.period.allTime'));
  await phone.page.route(/log-items/, (route) => route.abort(), { times: 1 });
  await phone.tap(t('exportData.export'));
  await expect(phone.getByText(t('exportData.failed'))).toBeVisible();
  await capture('export-error');
  // The second page never arrives, which keeps the progress on the screen.
  await phone.page.route(/log-items\?.*cursor/, () => {});
  await phone.tap(t('exportData.export'));
  await expect(phone.getByRole('button', t('common.cancel'))).toBeVisible();
  await capture('export-progress');
  await phone.tap(t('common.cancel'));
  await phone.setAirplaneMode(true);
  await capture('export-offline');
  await phone.goBack();
  await capture('report-offline');
});

test('report of a new business and Telegram setup', async ({ phone, emptyOwner, capture, t }) => {
  await emptyOwner.addRecord('account', { name: 'Kassa', type: 'cash', openingBalance: 5_000_000 });
  await phone.signIn(emptyOwner);
  await openReport(phone, t);
  await capture('report-empty');

  await phone.tap(t('reports.exportCsv'));
  await phone.tap(t('exportData.datasets.customer.title'));
  await phone.tap(t('exportData.export'));
  await expect(phone.getByText(t('exportData.emptyTitle'))).toBeVisible();
  await capture('export-empty');
  await phone.goBack();

  await phone.tap(t('telegram.sendReport'));
  await expect(phone.getByText(t('telegram.noChat.title'))).toBeVisible();
  await capture('telegram-no-chat');
  await phone.tap(t('telegram.setUp'));
  await capture('telegram-settings');
  await phone.fill(t('telegram.chatId'), 'Karyer');
  await phone.tap(t('telegram.test.saveAndSend'));
  await capture('telegram-settings-error');
  await phone.fill(t('telegram.chatId'), 'https://t.me/c/1234567890/56');
  await phone.tap(t('telegram.test.saveAndSend'));
  await expect(phone.getByText(t('telegram.test.sentTitle'))).toBeVisible();
  await capture('telegram-settings-sent');
  // The development server refuses every message to this chat.
  await phone.fill(t('telegram.chatId'), '404');
  await phone.tap(t('telegram.test.saveAndSend'));
  await expect(phone.getByText(t('telegram.refusals.chatNotFound.cause'))).toBeVisible();
  await capture('telegram-settings-refused');
  await phone.goBack();

  await phone.page.route('**/entries', (route) => route.abort());
  await phone.goBack();
  await phone.openTab(t('home.tab'));
  await phone.openNewEntry('expense');
  await phone.fill(t('terms.fields.amount'), '350000');
  await phone.tap(t('common.save'));
  await openReport(phone, t);
  await phone.tap(t('telegram.sendReport'));
  await capture('telegram-unsent-warning');
  await phone.tap(t('telegram.sendAnyway'));
  await expect(phone.getByRole('button', t('telegram.resendRejected'))).toBeVisible();
  await capture('telegram-rejected');
  await phone.tap(t('common.close'));
  await capture('report-loss');
});

test('report and export after the grants are withdrawn', async ({ phone, emptyOwner, capture, t }) => {
  const accountant = await emptyOwner.addStaff({ enterprise: { export: true } });
  await phone.signIn(accountant);
  await openReport(phone, t);
  await phone.tap(t('reports.exportCsv'));

  await phone.setAirplaneMode(true);
  await emptyOwner.callApi('PATCH', `/staff/${accountant.member.uid}`, { permissions: {} });
  await phone.setAirplaneMode(false);
  await expect(phone.getByText(t('exportData.noAccessMessage'))).toBeVisible();
  await capture('export-no-access');
  await phone.goBack();
  await capture('report-no-access');
});
