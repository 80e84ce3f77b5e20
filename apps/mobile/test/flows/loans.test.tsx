import { screen, waitFor } from '@testing-library/react-native';
import { accounts, loan } from '@toshdaftar/domain/test/workedMonth';

import { respondWithError } from '../fakes/api/failures';
import {
  openEnterprise,
  waitForEntriesOfKind,
  waitForNewestEntries,
  waitForRow,
} from '../support/financeSteps';
import { fill, setOnline, tap, waitForFigure } from '../support/renderApp';

async function openLoan(arrangeServer) {
  const phone = await openEnterprise(arrangeServer);
  await tap('Loans');
  await waitForFigure('Left to repay', '8 000 000 UZS');
  await tap('Lender');
  await screen.findByText('Outstanding principal');
  return phone;
}

describe('the loan detail', () => {
  it('shows the principal and interest of the worked month on 15 April', async () => {
    await openLoan();

    await waitForFigure('Outstanding principal', '8 000 000 UZS');
    await waitForRow('Interest', '−197 260');
    expect(screen.getByText('78 904')).toBeOnTheScreen();
    expect(screen.getByText(/^About 276 164 UZS has accrued/)).toBeOnTheScreen();
  });
});

describe('a new loan', () => {
  async function fillNewLoan() {
    const phone = await openEnterprise();
    await tap('Loans');
    await tap('New loan');
    await fill('Lender', 'Vodiy');
    await fill('Loan amount', '5000000');
    return phone;
  }

  it('is received into the bank account in the same Save', async () => {
    const phone = await fillNewLoan();

    await tap('Received into an account');
    await tap('Save');

    await waitForNewestEntries(phone, [{ kind: 'loan_in', amount: 5_000_000, accountId: accounts.bank.id }]);
  });

  it('moves no money unless it is received into an account', async () => {
    await fillNewLoan();

    await tap('Save');
    await waitForFigure('Left to repay', '13 000 000 UZS');
    await tap('Back');

    await waitForRow('Bank', '27 302 740');
  });

  it('takes its waiting receipt along when it is fixed after a rejection', async () => {
    const phone = await fillNewLoan();
    phone.api.failOnce(/^POST \/loans/, respondWithError('validation_failed', 'principal'));
    await tap('Received into an account');
    await tap('Save');

    await screen.findByText('rejected');
    await tap('Vodiy');
    await tap('Fix');
    await fill('Loan amount', '6000000');
    await tap('Save');

    await waitForEntriesOfKind(phone, 'loan_in', [{ amount: 10_000_000 }, { amount: 6_000_000 }]);
  });

  it('shows its amount while it is rejected', async () => {
    const phone = await fillNewLoan();
    phone.api.failOnce(/^POST \/loans/, respondWithError('validation_failed', 'principal'));
    await tap('Save');
    await screen.findByText('rejected');

    await tap('Vodiy');

    expect(await screen.findByText('5 000 000 UZS')).toBeOnTheScreen();
  });

  it('can be received later, in part', async () => {
    await fillNewLoan();
    await tap('Save');
    await tap('Vodiy');

    await tap('Actions');
    await tap('Record money received');
    await fill('Amount', '2000000');
    await tap('Save');

    expect(await screen.findByText(/have received 2 000 000 UZS from this loan/)).toBeOnTheScreen();
  });
});

describe('an edit of the loan amount', () => {
  async function editPrincipal(principal, arrangeServer) {
    const phone = await openLoan(arrangeServer);
    await tap('Actions');
    await tap('Edit');
    await fill('Loan amount', principal);
    return phone;
  }

  it('also corrects the money received', async () => {
    const phone = await editPrincipal('12000000');

    await tap('Save');

    await waitForEntriesOfKind(phone, 'loan_in', [
      { amount: 12_000_000, date: '2026-03-01', accountId: accounts.bank.id },
    ]);
  });

  it('keeps the money received on request', async () => {
    await editPrincipal('12000000');

    await tap('Also correct the money received');
    await tap('Save');

    expect(await screen.findByText(/have received 10 000 000 UZS from this loan/)).toBeOnTheScreen();
  });

  it('keeps the money received in a closed period', async () => {
    await editPrincipal('12000000', (api) => {
      api.closePeriod('enterprise_2026-03');
    });
    await screen.findByText(/money received in that period stays as it is/);

    await tap('Save');

    expect(await screen.findByText(/have received 10 000 000 UZS from this loan/)).toBeOnTheScreen();
  });

  it('says that the money received cannot move into a closed period', async () => {
    await editPrincipal('12000000', (api) => {
      api.closePeriod('enterprise_2026-02');
    });

    await tap('01.03.2026');
    await tap('Earlier');
    await tap('27 February');

    expect(await screen.findByText(/February 2026.* closed/)).toBeOnTheScreen();
  });

  it('names the repaid sum when it is below it', async () => {
    await editPrincipal('1999999');

    await tap('Save');

    expect(await screen.findByText('Cannot be less than the 2 000 000 UZS already repaid')).toBeOnTheScreen();
  });
});

describe('a loan payment', () => {
  it('is split into a repayment and an interest expense', async () => {
    const phone = await openLoan();
    await tap('Record payment');

    await fill('Principal', '1000000');
    await tap('Estimate: 78 904');
    await waitForFigure('Total', '1 078 904 UZS');
    await tap('Save');

    await waitForNewestEntries(phone, [
      { kind: 'loan_repay', amount: 1_000_000, loanId: loan.id },
      { kind: 'expense', expenseCategory: 'interest', amount: 78_904, loanId: loan.id },
    ]);
  });

  it('may be interest only', async () => {
    const phone = await openLoan();
    await tap('Record payment');

    await fill('Interest', '50000');
    await tap('Save');

    await waitForNewestEntries(phone, [{ kind: 'payment_in' }, { kind: 'expense', amount: 50_000 }]);
  });

  it('of all that is left marks the loan as repaid', async () => {
    await openLoan();
    await tap('Record payment');

    await tap('All that is left: 8 000 000');
    await tap('Save');
    await waitForFigure('Outstanding principal', 'Repaid10 000 000');
    await tap('Back');

    expect(await screen.findByText('Repaid in full')).toBeOnTheScreen();
  });

  it('starts with the only loan that is not repaid', async () => {
    const phone = await openEnterprise();
    await tap('Cash desk');
    await tap('Money out');
    await tap('Principal and interest');

    await fill('Principal', '1000000');
    await tap('Save');

    await waitForNewestEntries(phone, [{ amount: 1_000_000, loanId: loan.id, accountId: accounts.cash.id }]);
  });

  it('warns when its two parts together take the account below zero', async () => {
    await openLoan();
    await tap('Record payment');

    await fill('Principal', '6000000');
    await fill('Interest', '400000');
    await tap('Cash');

    expect(await screen.findByText(/This leaves −50 000 UZS in “Cash”/)).toBeOnTheScreen();
  });

  it('needs one of its two parts', async () => {
    await openLoan();
    await tap('Record payment');

    await tap('Save');

    expect(await screen.findByText('Enter the principal, the interest or both')).toBeOnTheScreen();
  });

  it('stops asking for a part once the interest is typed', async () => {
    await openLoan();
    await tap('Record payment');
    await tap('Save');
    await screen.findByText('Enter the principal, the interest or both');

    await fill('Interest', '50000');

    await waitFor(() => expect(screen.queryByText('Enter the principal, the interest or both')).toBeNull());
  });

  it('names the outstanding principal when it is above it', async () => {
    await openLoan();
    await tap('Record payment');

    await fill('Principal', '8000000,01');
    await tap('Save');

    expect(await screen.findByText('More than the outstanding principal of 8 000 000 UZS')).toBeOnTheScreen();
  });

  it('does not count its own stored amount when it is edited', async () => {
    await openLoan();
    await tap('Principal');
    await tap('Edit');

    await fill('Amount', '10000001');
    await tap('Save');

    expect(
      await screen.findByText('More than the outstanding principal of 10 000 000 UZS'),
    ).toBeOnTheScreen();
  });

  it('can be fixed after another phone repaid most of the loan first', async () => {
    const phone = await openLoan();
    await setOnline(phone, false);
    await tap('Record payment');
    await fill('Principal', '5000000');
    await tap('Save');
    const repayment = {
      kind: 'loan_repay',
      division: 'enterprise',
      loanId: loan.id,
      accountId: accounts.bank.id,
    };
    phone.api.addRecord('entry', { ...repayment, amount: 7_000_000 });
    await setOnline(phone, true);

    await tap('1 entry needs attention');
    await tap('Fix');
    await fill('Amount', '1000000');
    await tap('Save');

    await waitForNewestEntries(phone, [{ amount: 7_000_000 }, { ...repayment, amount: 1_000_000 }]);
  });
});

describe('the money received from a loan', () => {
  it('can be moved to another account', async () => {
    const phone = await openLoan();
    await tap('Loan received');
    await tap('Edit');

    await tap('Cash');
    await tap('Save');

    await waitForEntriesOfKind(phone, 'loan_in', [
      { amount: 10_000_000, accountId: accounts.cash.id, loanId: loan.id },
    ]);
  });
});
