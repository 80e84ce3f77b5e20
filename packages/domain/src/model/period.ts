import type { Division } from './business';

export type PeriodStatus = 'open' | 'checked' | 'closed';

/** One division's month. A period without a record is open. */
export interface PeriodClose {
  /** `division_YYYY-MM`. */
  id: string;
  businessId: string;
  division: Division;
  month: string;
  status: PeriodStatus;
  closedBy: string | null;
  closedAt: string | null;
  version: number;
}
