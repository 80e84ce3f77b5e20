import type { TelegramClient } from '../src/telegram/client';

/** Messages to this chat id are refused, which shows the app's "rejected" state. */
export const UNKNOWN_CHAT_ID = '404';

export function createFakeTelegramClient(print: (text: string) => void): TelegramClient {
  return {
    sendMessage({ chatId, text }) {
      if (chatId === UNKNOWN_CHAT_ID)
        return Promise.resolve({ ok: false, reason: 'Bad Request: chat not found' });
      print(`[Telegram ${chatId}] ${text.replaceAll('\n', ' | ')}`);
      return Promise.resolve({ ok: true });
    },
  };
}
