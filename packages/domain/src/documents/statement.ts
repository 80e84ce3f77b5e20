import { calculateBalance } from '../ledgers/balances';
import type { Ledger, Posting } from '../ledgers/ledgers';
import { getPostings } from '../ledgers/postings';
import type { Entry } from '../model/entry';
import type { Customer } from '../model/masterRecords';
import { fromHundredths, sumMoney } from '../numbers/money';

export interface StatementRow {
  entry: Entry;
  soldAmount: number;
  /** Equals `soldAmount` on a paid sale, and is negative on a refund. */
  paidAmount: number;
  /** The debt after the entry. */
  debt: number;
}

/** `openingDebt` + `soldAmount` − `paidAmount` = `closingDebt`. A negative debt is an advance. */
export interface StatementTotals {
  openingDebt: number;
  soldAmount: number;
  paidAmount: number;
  closingDebt: number;
}

export interface Statement extends StatementTotals {
  rows: StatementRow[];
}

export interface StatementInput {
  customer: Pick<Customer, 'openingDebt'>;
  /** The customer's ledger integer before the first date of the statement. */
  earlierTotal: number;
  /** The customer's sales, payments and refunds within the statement's dates, oldest first. */
  entries: readonly Entry[];
}

/** Whatever was sold and did not add to the debt was paid. */
export function calculateStatementTotals(totals: Omit<StatementTotals, 'paidAmount'>): StatementTotals {
  return { ...totals, paidAmount: sumMoney([totals.openingDebt, totals.soldAmount, -totals.closingDebt]) };
}

/** Returns what one entry's `postings` add to the two columns of a statement, as ledger integers. */
export function getStatementValues(postings: readonly Posting[]): { soldValue: number; paidValue: number } {
  const getValue = (ledger: Ledger): number =>
    postings.find((posting) => posting.ledger === ledger)?.value ?? 0;
  const soldValue = getValue('income');
  return { soldValue, paidValue: soldValue - getValue('customer') };
}

export function buildStatement({ customer, earlierTotal, entries }: StatementInput): Statement {
  const openingDebt = calculateBalance(customer.openingDebt, earlierTotal);
  const rows: StatementRow[] = [];
  let debt = openingDebt;
  for (const entry of entries) {
    const { soldValue, paidValue } = getStatementValues(getPostings(entry));
    debt = calculateBalance(debt, soldValue - paidValue);
    rows.push({ entry, soldAmount: fromHundredths(soldValue), paidAmount: fromHundredths(paidValue), debt });
  }

  const soldAmount = sumMoney(rows.map((row) => row.soldAmount));
  return { ...calculateStatementTotals({ openingDebt, soldAmount, closingDebt: debt }), rows };
}
