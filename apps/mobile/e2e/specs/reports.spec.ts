import { randomInt } from 'node:crypto';

import { parse } from 'csv-parse/sync';

import { expect, test } from '../support/fixtures';

test(
  'a line that Telegram refuses is marked rejected, and the others arrive',
  { tag: '@acceptance-11' },
  async ({ phone, owner, telegram }) => {
    const chatId = `-100${randomInt(1e9)}`;
    const listDeliveredTitles = () => telegram.listDeliveredTexts(chatId).map((text) => text.split('\n')[0]);
    await owner.callApi('PATCH', '/business', { telegramChatId: chatId });
    const account = await owner.addRecord('account', { name: 'Cash', type: 'cash' });
    await owner.addRecord('entry', {
      kind: 'expense',
      division: 'crusher',
      accountId: account.id,
      amount: 200_000,
    });
    telegram.refuseMessages(chatId, /^Crusher/, 'Bad Request: message is too long');
    await phone.signIn(owner);
    await phone.openTab('Enterprise');
    await phone.tap('Monthly report');

    await phone.tap('Send to Telegram');

    await expect(phone.page.getByRole('dialog')).toContainText(/CrusherThe message is too long\W*rejected/);
    await expect(phone.getByText('sent')).toHaveCount(7);
    expect(listDeliveredTitles()).toEqual([
      'Test Quarry',
      'Quarry',
      'Enterprise',
      'Total',
      'Cash flow',
      'Sales by product',
      'Expenses by category',
    ]);

    telegram.acceptMessages(chatId);
    await phone.tap('Resend rejected lines');

    await expect(phone.getByText('sent')).toHaveCount(8);
    expect(telegram.listDeliveredTexts(chatId).slice(7)).toEqual([
      expect.stringMatching(/^Crusher\n.*Expenses: 200\s000\sUZS/s),
    ]);
  },
);

test(
  'the customers file has the right columns and readable Cyrillic and Latin text',
  { tag: '@acceptance-12' },
  async ({ phone, owner }) => {
    await owner.addRecord('customer', {
      name: 'ООО "Тош", филиал',
      note: '+998 90 123 45 67\nҚўнғироқ эрталаб',
      openingDebt: -1_250_000,
    });
    await owner.addRecord('customer', { name: 'Oʻktam Gʻaniyev', openingDebt: 300_000.5 });
    await phone.signIn(owner);
    await phone.openFromMore('Export to CSV');
    await phone.tap('Customers');

    const { bytes } = await phone.captureSharedFile(() => phone.tap('Export and share'));

    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(parse(bytes, { bom: true })).toEqual([
      ['Customer', 'Phone number', 'Note', 'Opening debt', 'Debt', 'Active'],
      ['ООО "Тош", филиал', '', "'+998 90 123 45 67\nҚўнғироқ эрталаб", '-1250000', '-1250000', 'Yes'],
      ['Oʻktam Gʻaniyev', '', '', '300000.5', '300000.5', 'Yes'],
    ]);
  },
);
