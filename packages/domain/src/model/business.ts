import type { PayBasis } from './masterRecords';

export const DIVISIONS = ['quarry', 'crusher', 'enterprise'] as const;
export type Division = (typeof DIVISIONS)[number];

export const DEFAULT_CURRENCY = 'UZS';
export const DEFAULT_TIME_ZONE = 'Asia/Tashkent';

export type DefaultRates = Partial<Record<PayBasis, number | null>>;

export interface BusinessFields {
  name: string;
  /** ISO 4217 code. */
  currency: string;
  /** Enabled divisions. Empty until the owner completes setup. */
  divisions: Division[];
  timeZone: string;
  telegramChatId: string | null;
  defaultRates: DefaultRates;
  onboardingDismissed: boolean;
}

export interface Business extends BusinessFields {
  id: string;
  ownerUid: string;
  createdAt: string;
  version: number;
}
