import { describe, expect, it } from 'vitest';

import { getReceiptChanges, parseLoanPayment, splitLoanPayment, summarizeLoan } from '../src';
import { buildEntry, buildLoan, createTestId } from './builders';
import { captureIssues } from './outcomes';

const loan = buildLoan({ principal: 10_000_000, ratePct: 24, startDate: '2026-03-01' });
const sharedFields = {
  division: 'enterprise',
  date: '2026-03-31',
  accountId: createTestId(),
  loanId: loan.id,
};

describe('a loan summary', () => {
  const buildInterest = (amount) =>
    buildEntry({ ...sharedFields, kind: 'expense', expenseCategory: 'interest', amount });
  const entries = [
    buildEntry({ ...sharedFields, kind: 'loan_in', date: '2026-03-01', amount: 10_000_000 }),
    buildEntry({ ...sharedFields, kind: 'loan_repay', amount: 2_000_000 }),
    buildInterest(197_260),
  ];

  it('accrues interest on the lower principal after a repayment', () => {
    expect(summarizeLoan(loan, entries, '2026-04-15', 'UZS')).toEqual({
      receivedAmount: 10_000_000,
      repaidAmount: 2_000_000,
      repaidRatio: 0.2,
      accruedInterest: 276_164,
      paidInterest: 197_260,
      unpaidInterest: 78_904,
    });
  });

  it('leaves out the payments after its date', () => {
    expect(summarizeLoan(loan, entries, '2026-03-16', 'UZS')).toMatchObject({
      repaidAmount: 0,
      unpaidInterest: 98_630,
    });
  });

  it('has no unpaid interest when more than the estimate was paid', () => {
    expect(summarizeLoan(loan, [buildInterest(500_000)], '2026-03-31', 'UZS').unpaidInterest).toBe(0);
  });
});

describe('a loan payment', () => {
  const parsePayment = (amount, interestAmount) =>
    parseLoanPayment({ ...sharedFields, amount, interestAmount }, '2026-04-15');
  const repayment = {
    ...sharedFields,
    id: 'a',
    kind: 'loan_repay',
    amount: 2_000_000,
    expenseCategory: null,
  };
  const interest = { ...sharedFields, id: 'b', kind: 'expense', amount: 150.5, expenseCategory: 'interest' };

  it.each([
    ['2 000 000', '150,5', [repayment, interest]],
    ['2 000 000', '', [repayment]],
    ['', '150,5', [interest]],
    ['0', '150,5', [interest]],
  ])(
    'of principal "%s" and interest "%s" has one entry for each part',
    (amount, interestAmount, expected) => {
      const payment = parsePayment(amount, interestAmount);

      expect(splitLoanPayment(payment, { repaymentId: 'a', interestId: 'b' })).toMatchObject(expected);
    },
  );

  it.each([
    ['', '0', { amount: 'loan_payment_empty' }],
    ['-5', '100', { amount: 'negative' }],
    ['100', 'abc', { interestAmount: 'invalid_number' }],
    ['100', '1,250', { interestAmount: 'too_many_money_decimals' }],
  ])('of principal "%s" and interest "%s" is refused', (amount, interestAmount, expected) => {
    expect(captureIssues(() => parsePayment(amount, interestAmount))).toEqual(expected);
  });

  it('needs a loan even if it is interest only', () => {
    const values = { ...sharedFields, loanId: null, interestAmount: '100' };

    expect(captureIssues(() => parseLoanPayment(values, '2026-04-15'))).toEqual({ loanId: 'required' });
  });
});

describe('the receipt of an edited loan', () => {
  const receipt = { amount: 10_000_000, date: '2026-03-01' };
  const editedLoan = { principal: 12_000_000, startDate: '2026-03-02' };

  it('follows the principal and the start date', () => {
    expect(getReceiptChanges(receipt, loan, editedLoan)).toEqual({ amount: 12_000_000, date: '2026-03-02' });
  });

  it('keeps an amount that already differed from the principal', () => {
    expect(getReceiptChanges({ ...receipt, amount: 9_900_000 }, loan, editedLoan)).toEqual({
      date: '2026-03-02',
    });
  });

  it('keeps a date that already differed from the start date', () => {
    expect(getReceiptChanges({ ...receipt, date: '2026-03-05' }, loan, editedLoan)).toEqual({
      amount: 12_000_000,
    });
  });

  it('has no changes if neither was edited', () => {
    expect(getReceiptChanges(receipt, loan, loan)).toBeNull();
  });
});
