import { ENTRY_KIND_RULES } from '../entries/kindRules';
import type { Entry, EntryKind } from '../model/entry';
import { toHundredths } from '../numbers/money';
import { toThousandths } from '../numbers/quantity';
import { OTHER_INCOME_SUBJECT, type Ledger, type Posting } from './ledgers';
import { getStockQuantity } from './stock';

/** A line whose subject or value is `null` does not apply to the entry. */
type PostingLine = [ledger: Ledger, subjectId: string | null, value: number | null];

/** An entry's figures as ledger integers. */
interface LedgerValues {
  amount: number;
  tonnes: number;
  stock: number;
}

function getReceiptLines(entry: Entry, { amount }: LedgerValues): PostingLine[] {
  if (entry.accountId === null) return [];
  return [
    ['account', entry.accountId, amount],
    ['cash_in', entry.kind, amount],
  ];
}

function getPayoutLines(entry: Entry, { amount }: LedgerValues): PostingLine[] {
  return [
    ['account', entry.accountId, -amount],
    ['cash_out', entry.kind, amount],
  ];
}

function getOutputLines(entry: Entry, { stock, tonnes }: LedgerValues): PostingLine[] {
  return [
    ['stock', entry.stockUnit && entry.productId, stock],
    ['produced_tonnes', entry.productId, tonnes],
  ];
}

const POSTING_RULES: Record<EntryKind, (entry: Entry, values: LedgerValues) => PostingLine[]> = {
  sale: (entry, values) => [
    ...getReceiptLines(entry, values),
    ['customer', entry.customerId, entry.accountId === null ? values.amount : 0],
    ['stock', entry.stockUnit && entry.productId, -values.stock],
    ['income', entry.productId, values.amount],
    ['sold_tonnes', entry.productId, values.tonnes],
  ],
  payment_in: (entry, values) => [
    ...getReceiptLines(entry, values),
    entry.customerId === null
      ? ['income', OTHER_INCOME_SUBJECT, values.amount]
      : ['customer', entry.customerId, -values.amount],
  ],
  expense: (entry, values) => [
    ...getPayoutLines(entry, values),
    ['expense', entry.expenseCategory, values.amount],
    ['loan', entry.loanId, 0],
  ],
  extraction: (entry, values) => [
    ...getOutputLines(entry, values),
    ['extraction_trips', entry.productId, entry.trips],
  ],
  blasting: () => [],
  loading: () => [],
  production: (entry, values) => [
    ...getOutputLines(entry, values),
    ['produced_bags', entry.productId, entry.unit === 'bag' ? entry.bags : null],
    ['stock', entry.inputProductId, -toThousandths(entry.inputQty ?? 0)],
  ],
  adjustment: (entry, values) => [['stock', entry.productId, values.stock]],
  attendance: () => [],
  wage_paid: (entry, values) => [
    ...getPayoutLines(entry, values),
    ['wage_paid', entry.workerIds[0] ?? null, values.amount],
  ],
  loan_in: (entry, values) => [...getReceiptLines(entry, values), ['loan', entry.loanId, 0]],
  loan_repay: (entry, values) => [...getPayoutLines(entry, values), ['loan', entry.loanId, -values.amount]],
  transfer: (entry, values) => [
    ['account', entry.accountId, -values.amount],
    ['account', entry.toAccountId, values.amount],
  ],
  refund: (entry, values) => [
    ...getPayoutLines(entry, values),
    ['customer', entry.customerId, values.amount],
  ],
  owner_contribution: getReceiptLines,
  owner_withdrawal: getPayoutLines,
};

function getWorkLines(entry: Entry): PostingLine[] {
  return ENTRY_KIND_RULES[entry.kind].isWork ? entry.workerIds.map((workerId) => ['work', workerId, 1]) : [];
}

/** Returns everything that an entry does to the books: at most one posting per ledger and subject. */
export function getPostings(entry: Entry): Posting[] {
  if (entry.deleted) return [];
  const values: LedgerValues = {
    amount: toHundredths(entry.amount),
    tonnes: toThousandths(entry.tonnes ?? 0),
    stock: toThousandths(getStockQuantity(entry)),
  };
  const { division, date } = entry;
  return [...POSTING_RULES[entry.kind](entry, values), ...getWorkLines(entry)].flatMap(
    ([ledger, subjectId, value]) =>
      subjectId === null || value === null ? [] : [{ ledger, subjectId, division, date, value }],
  );
}
