import { sumIntegers } from '../numbers/decimal';
import { fromHundredths, sumMoney } from '../numbers/money';

/** What accounts received and paid on one date, transfers included. Both totals are non-negative hundredths. */
export interface DayMovement {
  date: string;
  inTotal: number;
  outTotal: number;
}

export interface Turnover {
  inAmount: number;
  outAmount: number;
  netAmount: number;
}

export interface CashBookDay extends Turnover {
  date: string;
  openingBalance: number;
  closingBalance: number;
}

/** A `null` balance is hidden from the member, so the caller must not show the sum without Enterprise `view`. */
export function sumBalances(accounts: readonly { balance: number | null }[]): number {
  return sumMoney(accounts.map(({ balance }) => balance ?? 0));
}

export function calculateTurnover(movements: readonly DayMovement[]): Turnover {
  const inTotal = sumIntegers(movements.map((movement) => movement.inTotal));
  const outTotal = sumIntegers(movements.map((movement) => movement.outTotal));
  return {
    inAmount: fromHundredths(inTotal),
    outAmount: fromHundredths(outTotal),
    netAmount: fromHundredths(inTotal - outTotal),
  };
}

/**
 * Carries a balance through consecutive days.
 * @param startBalance The account's balance before the first of `movements`.
 * @param movements Oldest first.
 */
export function buildCashBookDays(startBalance: number, movements: readonly DayMovement[]): CashBookDay[] {
  const days: CashBookDay[] = [];
  for (const movement of movements) {
    const openingBalance = days.at(-1)?.closingBalance ?? startBalance;
    const turnover = calculateTurnover([movement]);
    const closingBalance = sumMoney([openingBalance, turnover.netAmount]);
    days.push({ date: movement.date, openingBalance, ...turnover, closingBalance });
  }
  return days;
}
