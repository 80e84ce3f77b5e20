import type { EntryInput } from '@toshdaftar/domain';

import type { TotalLookup } from '../../src/services/ledgers/totalLookup';
import type { Random } from './random';

export type DemoEntry = Omit<EntryInput, 'id' | 'date'>;

export interface DemoDay {
  date: string;
  /** Days since the demo's first date. */
  dayIndex: number;
  /** 0 for today. */
  ageInDays: number;
  random: Random;
  /** All-time totals at the start of the day. */
  getTotal: TotalLookup;
}
