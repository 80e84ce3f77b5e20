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

test('report of a closed month and a failed read', async ({ phone, owner, capture, t }) => {
  await phone.signIn(owner);
  await openReport(phone, t);
  await phone
    .getByRole('button', /20\d\d: /)
    .first()
    .click();
  await expect(phone.getByText(new RegExp(`· ${t('reports.statuses.closed')}$`))).toBeVisible();
  await capture('report-closed');

  await phone.setReadFault(true);
  await phone.tap(t('reports.figures.income'));
  await expect(phone.getByRole('button', t('common.retry'))).toBeVisible();
  await capture('report-figure-error');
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

test('Telegram without a bot, with one refused line and offline', async ({
  phone,
  emptyOwner,
  capture,
  t,
}) => {
  // The development server always has a bot, so the answer of a server without one is supplied here.
  const refuseWithoutBot = (pattern) =>
    phone.page.route(
      pattern,
      (route) =>
        route.fulfill({
          status: 409,
          json: { code: 'telegram_not_configured', message: 'TELEGRAM_BOT_TOKEN is not set on the server' },
        }),
      { times: 1 },
    );
  const refuseSecondLine = async (route) => {
    const lines = await (await route.fetch()).json();
    await route.fulfill({ json: lines.with(1, { ...lines[1], ok: false, reason: 'Too Many Requests' }) });
  };
  await emptyOwner.callApi('PATCH', '/business', { telegramChatId: '-1001234567890' });
  await phone.signIn(emptyOwner);
  await openReport(phone, t);

  await refuseWithoutBot('**/telegram');
  await phone.tap(t('telegram.sendReport'));
  await expect(phone.getByText(t('telegram.noBot.title'))).toBeVisible();
  await capture('telegram-no-bot');
  await phone.page.route('**/telegram', refuseSecondLine, { times: 1 });
  await phone.tap(t('common.retry'));
  await expect(phone.getByRole('button', t('telegram.resendRejected'))).toBeVisible();
  await capture('telegram-one-rejected');
  await phone.setAirplaneMode(true);
  await capture('telegram-offline');
  await phone.setAirplaneMode(false);
  await phone.tap(t('common.close'));
  await phone.tap(t('reports.cashFlow.in'));
  await expect(phone.getByText(t('reports.emptyFigureMessage'))).toBeVisible();
  await capture('report-figure-empty');
  await phone.goBack();
  await phone.goBack();

  await phone.openFromMore(t('more.settings'));
  await phone.getRow('Telegram').click();
  await refuseWithoutBot('**/telegram/test');
  await phone.tap(t('telegram.test.send'));
  await expect(phone.getByText(t('telegram.noBot.title'))).toBeVisible();
  await capture('telegram-settings-no-bot');
  await phone.setAirplaneMode(true);
  await capture('telegram-settings-offline');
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
