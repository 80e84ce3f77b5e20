import type { UseQueryResult } from '@tanstack/react-query';
import {
  buildDivisionReport,
  buildMonthlyReport,
  canViewFinances,
  type Division,
  type MonthlyReport,
  type MonthlyReportInput,
  type ProfitReport,
} from '@toshdaftar/domain';

import { getMonthlyReportInput } from '../../database/queries/monthlyReport';
import { useReplicaQuery } from './useReplicaQuery';
import { useSession } from './useSession';

function useReportQuery<Report>(
  month: string,
  scope: Division | 'business',
  buildReport: (input: MonthlyReportInput) => Report,
): UseQueryResult<Report> {
  const { member, business } = useSession();
  const { currency, divisions } = business;
  const enabled = canViewFinances(member);
  // A disabled query still returns its cached data, so `enabled` is part of the key.
  return useReplicaQuery(
    ['monthlyReport', month, scope, currency, divisions, enabled],
    async (database) => buildReport(await getMonthlyReportInput(database, { currency, divisions }, month)),
    { enabled },
  );
}

/** Returns the report of `month`, calculated on the phone. It has no data without Enterprise `view`. */
export function useMonthlyReport(month: string): UseQueryResult<MonthlyReport> {
  return useReportQuery(month, 'business', buildMonthlyReport);
}

/** Like `useMonthlyReport`, for one division. */
export function useDivisionReport(month: string, division: Division): UseQueryResult<ProfitReport> {
  return useReportQuery(month, division, (input) => buildDivisionReport(input, division));
}
