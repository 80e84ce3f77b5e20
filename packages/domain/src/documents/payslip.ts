import { calculateWageBalance } from '../ledgers/balances';
import type { Entry } from '../model/entry';
import type { Worker } from '../model/masterRecords';
import { sumMoney } from '../numbers/money';
import { calculateMonthlyWages, type MonthlyWages, type WorkEntry } from '../wages/monthlyWages';

/** `broughtForwardAmount` + `earnedAmount` − `paidAmount` = `unpaidAmount`. A negative balance is an advance. */
export interface Payslip extends MonthlyWages {
  broughtForwardAmount: number;
  paidAmount: number;
  /** At the end of the month. */
  unpaidAmount: number;
}

export interface PayslipInput {
  worker: Pick<Worker, 'id' | 'rateHistory' | 'openingUnpaid'>;
  month: string;
  currency: string;
  /** The worker's `wage_earned` ledger integer over the months before `month`. */
  earlierEarnedTotal: number;
  /** The worker's `wage_paid` ledger integer over the months before `month`. */
  earlierPaidTotal: number;
  workEntries: readonly WorkEntry[];
  /** The worker's wage payments dated in `month`. */
  payments: readonly Pick<Entry, 'amount'>[];
}

export function buildPayslip(input: PayslipInput): Payslip {
  const { worker, month, currency, earlierEarnedTotal, earlierPaidTotal, workEntries, payments } = input;
  const earlierBalance = calculateWageBalance(worker.openingUnpaid, earlierEarnedTotal, earlierPaidTotal);
  const wages = calculateMonthlyWages(worker, workEntries, month, currency);
  const paidAmount = sumMoney(payments.map(({ amount }) => amount));
  return {
    ...wages,
    broughtForwardAmount: earlierBalance.unpaidAmount,
    paidAmount,
    unpaidAmount: sumMoney([earlierBalance.unpaidAmount, wages.earnedAmount, -paidAmount]),
  };
}

/** Returns what is still owed for the months before the payslip's. Payments settle the oldest wages first. */
export function calculateWageArrears({ broughtForwardAmount, paidAmount }: Payslip): number {
  return Math.max(sumMoney([broughtForwardAmount, -paidAmount]), 0);
}

/** Returns the part of a wage payment that exceeds what the worker is owed. */
export function calculateAdvancePart(paymentAmount: number, unpaidAmount: number): number {
  return Math.max(sumMoney([paymentAmount, -Math.max(unpaidAmount, 0)]), 0);
}
