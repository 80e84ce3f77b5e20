import { describe, expect, it } from 'vitest';

import { calculateBalanceWithoutEntry } from '../src';
import { accountId, buildSampleEntry, loanId, toAccountId } from './sampleEntries';

describe('calculateBalanceWithoutEntry', () => {
  it.each([
    ['returns a transfer to its paying account', 'transfer', { ledger: 'account', id: accountId }, 1300.5],
    [
      'takes a transfer from its receiving account',
      'transfer',
      { ledger: 'account', id: toAccountId },
      699.5,
    ],
    ['keeps an account that the entry does not use', 'expense', { ledger: 'account', id: toAccountId }, 1000],
    ['adds a repayment back to its loan', 'loan_repay', { ledger: 'loan', id: loanId }, 1300.5],
    ['keeps a loan without its receipt', 'loan_in', { ledger: 'loan', id: loanId }, 1000],
  ])('%s', (_, kind, subject, expected) => {
    const entry = buildSampleEntry(kind, { amount: 300.5 });

    expect(calculateBalanceWithoutEntry(1000, entry, subject)).toBe(expected);
  });
});
