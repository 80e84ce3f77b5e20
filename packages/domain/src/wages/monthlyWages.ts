import { groupBy } from '../collections';
import { countDaysInMonth, getMonth } from '../dates';
import { ENTRY_KIND_RULES } from '../entries/kindRules';
import type { MonthlyTotal } from '../ledgers/ledgers';
import { DIVISIONS, type Division } from '../model/business';
import type { Entry } from '../model/entry';
import { UNSYNCED_VERSION, type PayBasis, type PayTerms, type Worker } from '../model/masterRecords';
import { sumIntegers } from '../numbers/decimal';
import {
  createFraction,
  multiplyFractions,
  roundFraction,
  sumFractions,
  type Fraction,
} from '../numbers/fraction';
import { getPayoutDecimalCount, sumMoney, toHundredths } from '../numbers/money';
import { QUANTITY_DECIMAL_COUNT, toThousandths } from '../numbers/quantity';
import { getPayTerms } from './payTerms';

/** The fields of an entry that wages depend on. */
export type WorkEntry = Pick<
  Entry,
  'id' | 'kind' | 'division' | 'date' | 'trips' | 'tonnes' | 'workerIds' | 'createdAt' | 'version' | 'deleted'
>;
export type PaidWorker = Pick<Worker, 'id' | 'rateHistory'>;

/** The work that one division paid at one rate, such as "12 days × 150 000". */
export interface WageLine extends PayTerms {
  division: Division;
  /** Days, or the worker's share of the trips or tonnes, rounded to 0.001 for display. */
  quantity: number;
  amount: number;
  entryIds: string[];
}

export interface MonthlyWages {
  /** The sum of the lines' amounts. */
  earnedAmount: number;
  lines: WageLine[];
  /** The distinct dates of the worker's work entries, ascending. */
  workedDates: string[];
}

/** Orders by date, then by creation. Entries that the server has not accepted yet come last. */
function getSortKey(entry: WorkEntry): string {
  return `${entry.date} ${entry.version === UNSYNCED_VERSION ? 1 : 0} ${entry.createdAt} ${entry.id}`;
}

function getWorkEntries(worker: PaidWorker, entries: readonly WorkEntry[], month: string): WorkEntry[] {
  return entries
    .filter((entry) => entry.workerIds.includes(worker.id) && getMonth(entry.date) === month)
    .filter((entry) => !entry.deleted && ENTRY_KIND_RULES[entry.kind].isWork)
    .map((entry) => ({ entry, sortKey: getSortKey(entry) }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ entry }) => entry);
}

/** A day is paid once, for its first entry. Trips and tonnes are paid on every entry that has some. */
function getPaidEntries(worker: PaidWorker, workEntries: readonly WorkEntry[]): WorkEntry[] {
  return workEntries.filter((entry, index) => {
    const { payBasis } = getPayTerms(worker.rateHistory, entry.date);
    if (payBasis === 'trip') return Boolean(entry.trips);
    if (payBasis === 'tonne') return Boolean(entry.tonnes);
    return entry.date !== workEntries[index - 1]?.date;
  });
}

/** Returns one worker's equal share of `field`, summed over `entries`. */
function sumShares(entries: readonly WorkEntry[], field: 'trips' | 'tonnes'): Fraction {
  const entriesByWorkerCount = groupBy(entries, (entry) => entry.workerIds.length);
  const shares = [...entriesByWorkerCount].map(([workerCount, group]) => {
    const thousandths = sumIntegers(group.map((entry) => toThousandths(entry[field] ?? 0)));
    return createFraction(thousandths, workerCount * 1000);
  });
  return sumFractions(shares);
}

function getPaidQuantity(payBasis: PayBasis, paidEntries: readonly WorkEntry[]): Fraction {
  if (payBasis === 'trip') return sumShares(paidEntries, 'trips');
  if (payBasis === 'tonne') return sumShares(paidEntries, 'tonnes');
  return createFraction(paidEntries.length, 1);
}

function getUnitRate({ payBasis, rate }: PayTerms, month: string): Fraction {
  return createFraction(rate, payBasis === 'monthly' ? countDaysInMonth(month) : 1);
}

/** Rounds the running total instead of each amount, so that the results add up to the total rounded once. */
function roundCumulatively(exactAmounts: readonly Fraction[], decimalCount: number): number[] {
  const getRunningTotal = (count: number): number =>
    roundFraction(sumFractions(exactAmounts.slice(0, count)), decimalCount);
  return exactAmounts.map((_, index) => sumMoney([getRunningTotal(index + 1), -getRunningTotal(index)]));
}

/** Returns what a worker earned in `month`. Entries of other workers, months or kinds are ignored. */
export function calculateMonthlyWages(
  worker: PaidWorker,
  entries: readonly WorkEntry[],
  month: string,
  currency: string,
): MonthlyWages {
  const workEntries = getWorkEntries(worker, entries, month);
  const paidEntries = getPaidEntries(worker, workEntries);

  const lines = DIVISIONS.flatMap((division): WageLine[] => {
    const divisionEntries = paidEntries.filter((entry) => entry.division === division);
    const groups = [...groupBy(divisionEntries, (entry) => getPayTerms(worker.rateHistory, entry.date))].map(
      ([terms, group]) => ({ terms, group, quantity: getPaidQuantity(terms.payBasis, group) }),
    );
    const amounts = roundCumulatively(
      groups.map(({ terms, quantity }) => multiplyFractions(quantity, getUnitRate(terms, month))),
      getPayoutDecimalCount(currency),
    );
    return groups.map(({ terms, group, quantity }, index) => ({
      ...terms,
      division,
      quantity: roundFraction(quantity, QUANTITY_DECIMAL_COUNT),
      amount: amounts[index] ?? 0,
      entryIds: group.map(({ id }) => id),
    }));
  });

  return {
    earnedAmount: sumMoney(lines.map(({ amount }) => amount)),
    lines,
    workedDates: [...new Set(workEntries.map(({ date }) => date))],
  };
}

/** Returns the worker's `wage_earned` total of `month` for every division, zeros included. */
export function calculateWageTotals(
  worker: PaidWorker,
  entries: readonly WorkEntry[],
  month: string,
  currency: string,
): MonthlyTotal[] {
  const { lines } = calculateMonthlyWages(worker, entries, month, currency);
  return DIVISIONS.map((division) => {
    const amounts = lines
      .filter((line) => line.division === division)
      .map(({ amount }) => toHundredths(amount));
    return { ledger: 'wage_earned', subjectId: worker.id, division, month, total: sumIntegers(amounts) };
  });
}
