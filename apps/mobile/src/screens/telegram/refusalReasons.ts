import type { TFunction } from 'i18next';

/** The Bot API identifies a refusal only by its English `description`. */
const REASON_PATTERNS = [
  ['unreachable', /^unreachable$/],
  ['chatNotFound', /chat not found|chat was deleted/i],
  ['botBlocked', /blocked by the user|can't initiate conversation/i],
  ['botRemoved', /bot was kicked|bot is not a member/i],
  ['noRights', /rights|CHAT_WRITE_FORBIDDEN/i],
  ['invalidToken', /^(Unauthorized|Not Found)/i],
  ['rateLimited', /^Too Many Requests/i],
  ['tooLong', /too long/i],
] as const;

export interface Refusal {
  cause: string;
  advice: string;
}

/** Puts the `reason` of a rejected Telegram message in the user's words. */
export function describeRefusal(reason: string | undefined, t: TFunction): Refusal {
  const name = REASON_PATTERNS.find(([, pattern]) => pattern.test(reason ?? ''))?.[0] ?? 'other';
  return {
    cause: t(`telegram.refusals.${name}.cause`),
    advice: t(`telegram.refusals.${name}.advice`, { reason }),
  };
}
