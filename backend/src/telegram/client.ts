export interface TelegramMessage {
  chatId: string;
  text: string;
  timeoutMs: number;
}

export interface TelegramFailure {
  ok: false;
  /** Telegram's `description`, or `unreachable`. */
  reason: string;
  retryAfterMs?: number;
  /** The new id of a group that became a supergroup. */
  migratedChatId?: string;
}

export type TelegramResult = { ok: true } | TelegramFailure;

export interface TelegramClient {
  /** Never rejects: a network error is the result `UNREACHABLE`. */
  sendMessage: (message: TelegramMessage) => Promise<TelegramResult>;
}

export const UNREACHABLE: TelegramFailure = { ok: false, reason: 'unreachable' };

interface BotApiResponse {
  ok?: boolean;
  description?: string;
  parameters?: { retry_after?: number; migrate_to_chat_id?: number };
}

function toResult({ ok, description, parameters = {} }: BotApiResponse, botToken: string): TelegramResult {
  if (ok === true) return { ok };
  if (description === undefined) return UNREACHABLE;
  return {
    ok: false,
    // A proxy at TELEGRAM_API_URL may quote the request's path.
    reason: description.replaceAll(botToken, '[token]'),
    retryAfterMs: parameters.retry_after === undefined ? undefined : parameters.retry_after * 1000,
    migratedChatId: parameters.migrate_to_chat_id?.toString(),
  };
}

export function createTelegramClient(apiUrl: string, botToken: string): TelegramClient {
  return {
    async sendMessage({ chatId, text, timeoutMs }) {
      try {
        const response = await fetch(`${apiUrl}/bot${botToken}/sendMessage`, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          // Without a parse_mode, names are never read as markup.
          body: JSON.stringify({ chat_id: chatId, text }),
          signal: AbortSignal.timeout(timeoutMs),
        });
        return toResult((await response.json()) as BotApiResponse, botToken);
      } catch {
        // The error is dropped because it may contain the URL, and so the token.
        return UNREACHABLE;
      }
    },
  };
}
