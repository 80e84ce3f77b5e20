import { assertGrant, assertOwner } from '@toshdaftar/domain';

import { FakeApiError } from './responses';

const SECTION_TITLES = [
  'Quarry',
  'Crusher',
  'Enterprise',
  'Total',
  'Cash flow',
  'Sales by product',
  'Expenses by category',
];

/** Gives the fake server a bot. Without one, it answers as a server that has no bot token. */
export function addTelegramBot(api) {
  api.state.telegramBot = {
    /** `{ chatId, title }` of each accepted message, where `title` is its first row. */
    deliveredMessages: [],
    /** Telegram's `description`, by the title of the message that it refuses. */
    refusalsByTitle: new Map(),
  };
  return api.state.telegramBot;
}

function sendMessage({ telegramBot, business }, title) {
  if (!telegramBot) throw new FakeApiError('telegram_not_configured');
  if (!business.telegramChatId) throw new FakeApiError('telegram_not_configured', 'telegramChatId');
  const reason = telegramBot.refusalsByTitle.get(title);
  if (reason) return { ok: false, reason };
  telegramBot.deliveredMessages.push({ chatId: business.telegramChatId, title });
  return { ok: true };
}

function sendReport({ state, member, params, body }) {
  assertGrant(member, 'enterprise', 'export');
  const titles = [state.business.name, ...SECTION_TITLES];
  const requestedTitles = body.lineIndexes?.map((index) => titles[index]) ?? titles;
  return requestedTitles.map((title) => ({
    line: `${title}\n${params.month}`,
    ...sendMessage(state, title),
  }));
}

function sendTestMessage({ state, member }) {
  assertOwner(member);
  return sendMessage(state, state.business.name);
}

export const telegramRoutes = {
  'POST /reports/:month/telegram': sendReport,
  'POST /telegram/test': sendTestMessage,
};
