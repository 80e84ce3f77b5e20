import { describe, expect, it } from 'vitest';

import { getMonthToDateRange, getPreviousMonthRange } from '../src';

describe('preset date ranges', () => {
  it('end the current month today', () => {
    expect(getMonthToDateRange('2026-03-05')).toEqual({ fromDate: '2026-03-01', toDate: '2026-03-05' });
  });

  it('take the previous month of January from the year before', () => {
    expect(getPreviousMonthRange('2026-01-31')).toEqual({ fromDate: '2025-12-01', toDate: '2025-12-31' });
  });
});
