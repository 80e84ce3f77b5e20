import type { Division } from '../model/business';
import { buildMonthlyReport, type MonthlyReport, type MonthlyReportInput } from './monthlyReport';

/** The sections that one division has too. Accounts belong to no division, so there is no cash flow. */
export interface ProfitReport extends Omit<MonthlyReport, 'divisions' | 'cashFlow'> {
  /** Absent for the whole business. */
  division?: Division;
}

export function buildDivisionReport(input: MonthlyReportInput, division: Division): ProfitReport {
  const monthlyTotals = input.monthlyTotals.filter((total) => total.division === division);
  const { divisions, cashFlow, ...sections } = buildMonthlyReport({ ...input, monthlyTotals });
  return { ...sections, division };
}

/** Returns whether the month has any income, expenses, wages or production. */
export function hasReportFigures({ totals }: ProfitReport): boolean {
  return Object.values(totals).some((figure) => figure !== 0);
}
