import { screen, waitFor } from '@testing-library/react-native';

import { loseRequest, loseResponse } from '../fakes/api/failures';
import { addTelegramBot } from '../fakes/api/telegramRoutes';
import {
  createPhone,
  fill,
  openFromMore,
  openNewEntry,
  setOnline,
  startSignedIn,
  tap,
} from '../support/renderApp';
import { goToMonthlyReport, openMonthlyReport } from '../support/reportNavigation';

const CHAT_ID = '-1001234567890';

let phone;
let bot;

const listDeliveredTitles = () => bot.deliveredMessages.map(({ title }) => title);

beforeEach(() => {
  phone = createPhone();
  phone.api.updateBusiness({ name: 'Oqtosh', telegramChatId: CHAT_ID });
  bot = addTelegramBot(phone.api);
});

async function sendReport(member) {
  await openMonthlyReport(phone, member);
  await tap('Send to Telegram');
}

describe('sending the report to Telegram', () => {
  it('marks a refused line as rejected, with the reason', async () => {
    bot.refusalsByTitle.set('Crusher', 'Too Many Requests: retry after 50');

    await sendReport();

    expect(await screen.findByText('rejected')).toBeOnTheScreen();
    expect(screen.getByText('Too many messages')).toBeOnTheScreen();
    expect(screen.getAllByText('sent')).toHaveLength(7);
  });

  it('lists a rejected line before the sent ones', async () => {
    bot.refusalsByTitle.set('Expenses by category', 'unreachable');

    await sendReport();

    const [firstBadge] = await screen.findAllByText(/^(sent|rejected)$/);
    expect(firstBadge).toHaveTextContent('rejected');
  });

  it('resends only the lines that are still rejected', async () => {
    bot.refusalsByTitle.set('Crusher', 'unreachable').set('Cash flow', 'unreachable');
    await sendReport();
    await screen.findByText('6 of 8 lines sent');

    bot.refusalsByTitle.delete('Cash flow');
    await tap('Resend rejected lines');
    await screen.findByText('7 of 8 lines sent');
    bot.refusalsByTitle.clear();
    await tap('Resend rejected lines');

    await screen.findByText('The report is sent');
    expect(listDeliveredTitles().slice(6)).toEqual(['Cash flow', 'Crusher']);
  });

  it('keeps the rejected lines after the sheet is closed, without sending again', async () => {
    bot.refusalsByTitle.set('Crusher', 'unreachable');
    await sendReport();
    await screen.findByText('rejected');

    await tap('Close');
    await tap('1 line rejected');

    expect(await screen.findByText('Telegram is unreachable')).toBeOnTheScreen();
    expect(bot.deliveredMessages).toHaveLength(7);
  });

  it('resends the rejected line after an earlier line has left the report', async () => {
    bot.refusalsByTitle.set('Total', 'unreachable');
    await sendReport();
    await screen.findByText('rejected');

    bot.refusalsByTitle.clear();
    phone.api.updateBusiness({ divisions: ['quarry', 'enterprise'] });
    await tap('Resend rejected lines');

    await screen.findByText('The report is sent');
    expect(listDeliveredTitles().slice(7)).toEqual(['Total']);
  });

  it('drops a rejected line that has left the report', async () => {
    bot.refusalsByTitle.set('Crusher', 'unreachable');
    await sendReport();
    await screen.findByText('rejected');

    phone.api.updateBusiness({ divisions: ['quarry', 'enterprise'] });
    await tap('Resend rejected lines');

    expect(await screen.findByText('7 of 7 lines sent')).toBeOnTheScreen();
  });

  it('asks for the shown month in the language of the app, and waits 60 seconds', async () => {
    await sendReport();

    await screen.findByText('The report is sent');
    expect(phone.api.requests.filter(({ line }) => line.endsWith('/telegram'))).toMatchObject([
      { line: 'POST /reports/2026-04/telegram', body: { language: 'en' }, timeout: 60_000 },
    ]);
  });

  it('warns that lines may have arrived when the answer is lost', async () => {
    phone.api.failOnce(/telegram/, loseResponse);

    await sendReport();

    expect(await screen.findByText(/Look at the chat before you send again/)).toBeOnTheScreen();
  });

  it('leads the owner to the settings when there is no chat id', async () => {
    phone.api.updateBusiness({ telegramChatId: null });
    await sendReport();

    await tap('Set up Telegram');

    expect(await screen.findByText('How to find the chat ID')).toBeOnTheScreen();
  });

  it('tells staff to ask the owner when there is no chat id', async () => {
    phone.api.updateBusiness({ telegramChatId: null });

    await sendReport(phone.api.addStaff({ enterprise: { export: true } }));

    expect(await screen.findByText(/Ask the owner to enter the Telegram chat ID/)).toBeOnTheScreen();
  });

  it('names the server setting when there is no bot token', async () => {
    phone.api.state.telegramBot = undefined;

    await sendReport();

    expect(await screen.findByText(/TELEGRAM_BOT_TOKEN/)).toBeOnTheScreen();
  });

  it('is disabled offline, and says why', async () => {
    await openMonthlyReport(phone);

    await setOnline(phone, false);

    expect(screen.getByLabelText('Send to Telegram')).toBeDisabled();
    expect(screen.getByText('Telegram needs a connection to the server.')).toBeOnTheScreen();
  });

  it('waits for a confirmation while an entry has not reached the server', async () => {
    phone.api.addRecord('account');
    phone.api.failAlways(/POST \/entries/, loseRequest);
    await startSignedIn(phone);
    await openNewEntry('Expense');
    await fill('Amount', '200000');
    await tap('Save');
    await goToMonthlyReport();

    await tap('Send to Telegram');
    await screen.findByText('1 entry has not reached the server');
    expect(bot.deliveredMessages).toEqual([]);
    await tap('Send anyway');

    expect(await screen.findByText('The report is sent')).toBeOnTheScreen();
  });
});

describe('the Telegram settings', () => {
  beforeEach(async () => {
    await startSignedIn(phone);
    await openFromMore('Settings');
    await tap('Reports to Telegram');
  });

  it('send the test message to a newly typed chat', async () => {
    await fill('Chat ID', '-100777');

    await tap('Save and send a test');

    await screen.findByText('The test message is sent');
    expect(bot.deliveredMessages).toEqual([{ chatId: '-100777', title: 'Oqtosh' }]);
  });

  it('show the result when the saved chat id is typed in another way', async () => {
    await fill('Chat ID', '-100 1234567890');

    await tap('Save and send a test');

    expect(await screen.findByText('The test message is sent')).toBeOnTheScreen();
  });

  it('explain a refused test message', async () => {
    bot.refusalsByTitle.set('Oqtosh', 'Bad Request: chat not found');

    await tap('Send a test message');

    expect(await screen.findByText('Chat not found')).toBeOnTheScreen();
  });

  it('refuse a malformed chat id', async () => {
    await fill('Chat ID', 'my group');

    await tap('Save and send a test');

    expect(await screen.findByText(/^Enter a number such as/)).toBeOnTheScreen();
  });

  it('disconnect when the chat id is cleared', async () => {
    await fill('Chat ID', '');

    await tap('Save');

    await waitFor(() => expect(phone.api.state.business.telegramChatId).toBeNull());
  });
});
