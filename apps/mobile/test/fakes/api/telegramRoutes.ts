import { assertGrant, assertOwner } from '@toshdaftar/domain';

import { FakeApiError } from './responses';

const DIVISION_TITLES = { quarry: 'Quarry', crusher: 'Crusher', enterprise: 'Enterprise' };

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

function listReportLines({ business }) {
  return [
    { lineId: 'heading', title: business.name },
    ...business.divisions.map((division) => ({ lineId: division, title: DIVISION_TITLES[division] })),
    { lineId: 'total', title: 'Total' },
    { lineId: 'cash_flow', title: 'Cash flow' },
    { lineId: 'sales', title: 'Sales by product' },
    { lineId: 'expenses', title: 'Expenses by category' },
  ];
}

function sendReport({ state, member, params, body }) {
  assertGrant(member, 'enterprise', 'export');
  return listReportLines(state)
    .filter(({ lineId }) => body.lineIds?.includes(lineId) ?? true)
    .map(({ lineId, title }) => ({
      lineId,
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
