import { groupBy } from '../collections';
import { addMonths } from '../dates';
import { calculateBalance } from '../ledgers/balances';
import { fromLedgerValue, OTHER_INCOME_SUBJECT, type Ledger, type MonthlyTotal } from '../ledgers/ledgers';
import { DIVISIONS, type Business, type Division } from '../model/business';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../model/entry';
import type { Account, Product } from '../model/masterRecords';
import { sumIntegers } from '../numbers/decimal';
import { sumMoney } from '../numbers/money';
import { sortByName } from '../text/names';

export interface ReportFigures {
  income: number;
  expenses: number;
  wages: number;
  profit: number;
  productionTonnes: number;
  productionBags: number;
}

export interface CashFlow {
  opening: number;
  in: number;
  out: number;
  closing: number;
}

export interface ProductSales {
  productId: string;
  name: string;
  tonnes: number;
  amount: number;
}

export interface CategoryExpenses {
  category: ExpenseCategory;
  amount: number;
}

export interface TrendPoint {
  month: string;
  income: number;
  /** Expenses and wages earned. */
  costs: number;
}

/** The one shape behind the report screen, its CSV, the API and Telegram. */
export interface MonthlyReport {
  month: string;
  currency: string;
  divisions: (ReportFigures & { division: Division })[];
  totals: ReportFigures;
  cashFlow: CashFlow;
  /** Largest first. With `otherIncome`, they add up to `totals.income`. */
  salesByProduct: ProductSales[];
  otherIncome: number;
  /** Largest first. */
  expensesByCategory: CategoryExpenses[];
  /** Oldest first, ending with `month`. */
  trend: TrendPoint[];
}

export const REPORT_LEDGERS: readonly Ledger[] = [
  'income',
  'expense',
  'wage_earned',
  'cash_in',
  'cash_out',
  'sold_tonnes',
  'produced_tonnes',
  'produced_bags',
];

export interface MonthlyReportInput {
  month: string;
  business: Pick<Business, 'currency' | 'divisions'>;
  /** The totals of `REPORT_LEDGERS` for the months of `getTrendMonths(month)`. */
  monthlyTotals: readonly MonthlyTotal[];
  /** The sum of the `account` ledger over all months before `month`. */
  earlierAccountTotal: number;
  divisionsWithEntries: readonly Division[];
  accounts: readonly Pick<Account, 'openingBalance' | 'deleted'>[];
  products: readonly Pick<Product, 'id' | 'name'>[];
}

const TREND_MONTH_COUNT = 6;

export function getTrendMonths(month: string): string[] {
  return Array.from({ length: TREND_MONTH_COUNT }, (_, index) =>
    addMonths(month, index + 1 - TREND_MONTH_COUNT),
  );
}

/** A disabled division is still reported and closed in a month where it has entries. */
export function getReportedDivisions(
  enabledDivisions: readonly Division[],
  divisionsWithEntries: readonly Division[],
): Division[] {
  return DIVISIONS.filter(
    (division) => enabledDivisions.includes(division) || divisionsWithEntries.includes(division),
  );
}

function sumLedger(totals: readonly MonthlyTotal[] | undefined, ledger: Ledger): number {
  const ledgerTotals = (totals ?? []).filter((row) => row.ledger === ledger);
  return fromLedgerValue(ledger, sumIntegers(ledgerTotals.map(({ total }) => total)));
}

function calculateFigures(totals: readonly MonthlyTotal[] | undefined): ReportFigures {
  const income = sumLedger(totals, 'income');
  const expenses = sumLedger(totals, 'expense');
  const wages = sumLedger(totals, 'wage_earned');
  return {
    income,
    expenses,
    wages,
    profit: sumMoney([income, -expenses, -wages]),
    productionTonnes: sumLedger(totals, 'produced_tonnes'),
    productionBags: sumLedger(totals, 'produced_bags'),
  };
}

function calculateCashFlow(input: MonthlyReportInput, totals: readonly MonthlyTotal[]): CashFlow {
  const openingBalances = input.accounts
    .filter(({ deleted }) => !deleted)
    .map(({ openingBalance }) => openingBalance);
  const opening = calculateBalance(sumMoney(openingBalances), input.earlierAccountTotal);
  const cashIn = sumLedger(totals, 'cash_in');
  const cashOut = sumLedger(totals, 'cash_out');
  return { opening, in: cashIn, out: cashOut, closing: sumMoney([opening, cashIn, -cashOut]) };
}

function rankByAmount<Row extends { amount: number }>(rows: Row[]): Row[] {
  return rows.filter(({ amount }) => amount !== 0).sort((left, right) => right.amount - left.amount);
}

export function buildMonthlyReport(input: MonthlyReportInput): MonthlyReport {
  const { month, business } = input;
  const totalsByMonth = groupBy(input.monthlyTotals, (row) => row.month);
  const totals = totalsByMonth.get(month) ?? [];
  const totalsByDivision = groupBy(totals, (row) => row.division);
  const totalsBySubject = groupBy(totals, (row) => row.subjectId);

  return {
    month,
    currency: business.currency,
    divisions: getReportedDivisions(business.divisions, input.divisionsWithEntries).map((division) => ({
      division,
      ...calculateFigures(totalsByDivision.get(division)),
    })),
    totals: calculateFigures(totals),
    cashFlow: calculateCashFlow(input, totals),
    salesByProduct: rankByAmount(
      sortByName(input.products).map(({ id, name }) => ({
        productId: id,
        name,
        tonnes: sumLedger(totalsBySubject.get(id), 'sold_tonnes'),
        amount: sumLedger(totalsBySubject.get(id), 'income'),
      })),
    ),
    otherIncome: sumLedger(totalsBySubject.get(OTHER_INCOME_SUBJECT), 'income'),
    expensesByCategory: rankByAmount(
      EXPENSE_CATEGORIES.map((category) => ({
        category,
        amount: sumLedger(totalsBySubject.get(category), 'expense'),
      })),
    ),
    trend: getTrendMonths(month).map((trendMonth) => {
      const { income, expenses, wages } = calculateFigures(totalsByMonth.get(trendMonth));
      return { month: trendMonth, income, costs: sumMoney([expenses, wages]) };
    }),
  };
}
