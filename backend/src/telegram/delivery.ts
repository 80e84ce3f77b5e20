import type { Clock } from '../clock';
import { UNREACHABLE, type TelegramClient, type TelegramFailure, type TelegramResult } from './client';

/** The app waits 60 seconds for the whole request. */
const DELIVERY_TIMEOUT_MS = 45_000;
const MESSAGE_TIMEOUT_MS = 10_000;
const MIN_RETRY_DELAY_MS = 1000;

export interface Message {
  line: string;
}

export interface Outcome {
  ok: boolean;
  reason?: string;
}

export interface Delivery<Line extends Message> {
  results: (Line & Outcome)[];
  /** Differs from the requested chat id if the group became a supergroup. */
  chatId: string;
}

/** Sends each line as one message, in order. A refused line does not stop the others. */
export async function deliverLines<Line extends Message>(
  client: TelegramClient,
  clock: Clock,
  requestedChatId: string,
  lines: readonly Line[],
): Promise<Delivery<Line>> {
  const deadline = clock.now().getTime() + DELIVERY_TIMEOUT_MS;
  const getRemainingMs = (): number => deadline - clock.now().getTime();
  let chatId = requestedChatId;
  // Set when a rate limit outlasts the deadline. Further requests would only prolong it.
  let rateLimitFailure: TelegramFailure | undefined;

  async function deliverLine(text: string): Promise<TelegramResult> {
    if (rateLimitFailure) return rateLimitFailure;
    const timeoutMs = Math.min(MESSAGE_TIMEOUT_MS, getRemainingMs());
    if (timeoutMs <= 0) return UNREACHABLE;

    const result = await client.sendMessage({ chatId, text, timeoutMs });
    if (result.ok) return result;
    if (result.migratedChatId && result.migratedChatId !== chatId) {
      chatId = result.migratedChatId;
      return deliverLine(text);
    }
    if (result.retryAfterMs === undefined) return result;

    const delayMs = Math.max(result.retryAfterMs, MIN_RETRY_DELAY_MS);
    if (delayMs >= getRemainingMs()) {
      rateLimitFailure = result;
      return result;
    }
    await clock.sleep(delayMs);
    return deliverLine(text);
  }

  const results: (Line & Outcome)[] = [];
  for (const message of lines) {
    const result = await deliverLine(message.line);
    results.push(result.ok ? { ...message, ok: true } : { ...message, ok: false, reason: result.reason });
  }
  return { results, chatId };
}
