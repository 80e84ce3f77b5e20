import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { accounts, customers } from '@toshdaftar/domain/test/workedMonth';

import { openEnterprise, waitForNewestEntries, waitForRow } from '../support/financeSteps';
import {
  createPhone,
  fill,
  findInput,
  listServerRecords,
  openFromMore,
  returnToForeground,
  setOnline,
  startSignedIn,
  tap,
  waitForFigure,
} from '../support/renderApp';

const { cash, bank } = accounts;

async function saveAmount(amount) {
  await fill('Amount', amount);
  await tap('Save');
}

describe('the Enterprise tab', () => {
  it('shows the cash, bank, loan and profit of the worked month', async () => {
    await openEnterprise((api) => api.clock.setTime('2026-03-31T12:00:00Z'));

    await waitForRow('Cash desk', '6 350 000Today −700 000');
    await waitForRow('Bank', '27 302 740');
    await waitForRow('Loans', '8 000 000');
    await waitForRow('Monthly report', '+952 073');
  });

  it('offers no entry to a member who may only view', async () => {
    await openEnterprise((api) => api.addStaff({ enterprise: { view: true } }));

    expect(screen.queryByLabelText(/^New (entry|transfer)$/)).toBeNull();
  });

  it('has no transfer button while there is only one account', async () => {
    const phone = createPhone();
    phone.api.addRecord('account', { type: 'cash' });
    await startSignedIn(phone);

    await tap('Enterprise');

    await screen.findByText('1 account');
    expect(screen.queryByLabelText('New transfer')).toBeNull();
  });

  it('adds the first bank account from its empty tile', async () => {
    const phone = createPhone();
    phone.api.addRecord('account', { type: 'cash' });
    await startSignedIn(phone);
    await tap('Enterprise');

    await tap('No accounts yet');
    await fill('Name', 'Ipoteka');
    await tap('Save');

    await waitFor(() =>
      expect(listServerRecords(phone, 'account').at(-1)).toMatchObject({ name: 'Ipoteka', type: 'bank' }),
    );
  });

  it('reaches a transfer from More when the division is switched off', async () => {
    const phone = createPhone();
    phone.api.addWorkedMonth();
    phone.api.updateBusiness({ divisions: ['quarry'] });
    await startSignedIn(phone);

    await openFromMore('Cash desk');
    await tap('Money in');
    await tap('From another of your accounts');
    await saveAmount('400000');

    await waitForNewestEntries(phone, [{ amount: 400_000, accountId: bank.id, toAccountId: cash.id }]);
  });
});

describe('the money entry forms', () => {
  it.each([
    ['Transfer', { kind: 'transfer', accountId: bank.id, toAccountId: cash.id }],
    ['Other income', { kind: 'payment_in', division: 'enterprise', customerId: null }],
    ['Owner’s contribution', { kind: 'owner_contribution', accountId: cash.id }],
    ['Owner’s withdrawal', { kind: 'owner_withdrawal', accountId: cash.id }],
  ])('save "%s" from an amount alone', async (title, expected) => {
    const phone = await openEnterprise();

    await tap('New entry');
    await tap(title);
    await saveAmount('250000');

    await waitForNewestEntries(phone, [{ ...expected, amount: 250_000 }]);
  });

  it('refund the whole advance of a customer', async () => {
    const phone = await openEnterprise();

    await tap('New entry');
    await tap('Refund');
    await tap('B');
    await tap('Whole advance: 500 000');
    await tap('Save');

    await waitForNewestEntries(phone, [{ kind: 'refund', customerId: customers.b.id, amount: 500_000 }]);
  });

  it.each([
    { kind: 'transfer', toAccountId: cash.id },
    { kind: 'payment_in', division: 'crusher' },
    { kind: 'refund', customerId: customers.b.id },
    { kind: 'owner_contribution' },
    { kind: 'owner_withdrawal' },
  ])('keep the other fields when the amount of a $kind is edited', async (kindFields) => {
    const fields = {
      division: 'enterprise',
      date: '2026-04-02',
      accountId: bank.id,
      note: 'N',
      ...kindFields,
    };
    const phone = await openEnterprise((api) => {
      api.addRecord('entry', { ...fields, amount: 777 });
    });

    await tap(/^.?777$/);
    await tap('Edit');
    await saveAmount('888');

    await waitForNewestEntries(phone, [{ amount: 300_000 }, { ...fields, amount: 888 }]);
  });

  it('fix a transfer that the server rejected', async () => {
    const phone = await openEnterprise();
    await setOnline(phone, false);
    await tap('New transfer');
    await tap('Date');
    await tap('Earlier');
    await tap('30 March');
    await saveAmount('250000');
    phone.api.closePeriod('enterprise_2026-03');
    await setOnline(phone, true);

    await tap('1 entry needs attention');
    await tap('Fix');
    await tap('Date');
    await tap('Today');
    await tap('Save');

    await waitForNewestEntries(phone, [{ kind: 'transfer', date: '2026-04-15', amount: 250_000 }]);
  });

  it('refuse a transfer to the same account', async () => {
    await openEnterprise();
    await tap('New transfer');
    await findInput('Amount');

    await tap('Bank');
    await saveAmount('1000');

    expect(await screen.findByText('Choose two different accounts')).toBeOnTheScreen();
  });

  it('warn when a payout takes the account below zero', async () => {
    await openEnterprise();
    await tap('New transfer');

    await tap('Swap the accounts');
    await fill('Amount', '6350001');

    expect(await screen.findByText(/This leaves −1 UZS in “Cash”/)).toBeOnTheScreen();
  });

  it('warn when a wage payment takes the account below zero', async () => {
    await openEnterprise();
    await tap('Cash desk');
    await tap('Money out');
    await tap('Wages or an advance');

    await fill('Amount', '6350001');

    expect(await screen.findByText(/This leaves −1 UZS in “Cash”/)).toBeOnTheScreen();
  });

  it('warn when reversing a stored transfer takes its receiving account below zero', async () => {
    await openEnterprise();
    await tap('Cash desk');
    await tap('+3 000 000');
    await tap('Edit');

    await tap('Swap the accounts');
    await fill('Amount', '4000000');

    expect(await screen.findByText(/This leaves −650 000 UZS in “Cash”/)).toBeOnTheScreen();
  });
});

describe('the cash book', () => {
  it('shows the opening balance, in, out and closing balance of a day', async () => {
    await openEnterprise();

    await tap('Cash desk');

    await waitForFigure('31 March', 'Opening7 050 000In+300 000Out−1 000 000');
    expect(screen.getByText('Closing 6 350 000')).toBeOnTheScreen();
  });

  it.each([
    ['Cash desk', '+3 000 000'],
    ['Bank', '−3 000 000'],
  ])('signs a transfer from the side of "%s"', async (tileLabel, expectedAmount) => {
    await openEnterprise();

    await tap(tileLabel);

    await waitForRow('Transfer', expectedAmount);
  });

  it('leaves out the days after a chosen date', async () => {
    await openEnterprise();
    await tap('Cash desk');

    await tap('Go to a date');
    await tap('Earlier');
    await tap('10 March');

    await waitFor(() =>
      expect(screen.getAllByText(/^Closing/).map(({ props }) => props.children.replace(/\s/g, ' '))).toEqual([
        'Closing 5 250 000',
        'Closing 5 750 000',
      ]),
    );
  });

  it('pays an expense from its own account while offline', async () => {
    const phone = await openEnterprise();
    await tap('Cash desk');
    await setOnline(phone, false);

    await tap('Money out');
    await tap('Expense');
    await saveAmount('350000');

    await waitForFigure('Balance now', '6 000 000 UZS');
  });

  it('hides its figures when the member loses Enterprise view', async () => {
    let member;
    const phone = await openEnterprise((api) => (member = api.addStaff({ enterprise: { view: true } })));
    await tap('Cash desk');
    await waitForFigure('Balance now', '6 350 000 UZS');

    phone.api.updateMember(member.uid, { permissions: { quarry: { view: true } } });
    await returnToForeground(phone);

    expect(await screen.findByText('No access to finances')).toBeOnTheScreen();
    expect(screen.queryByText('Balance now')).toBeNull();
  });
});

describe('accounts', () => {
  it('are totalled by type', async () => {
    await openEnterprise();
    await openFromMore('Cash and bank accounts');
    await waitForFigure('In all accounts', '33 652 740 UZS');

    await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Bank' })));

    await waitForFigure('In the bank', '27 302 740 UZS');
  });

  it('can open with an overdraft', async () => {
    const phone = await openEnterprise();
    await openFromMore('Cash and bank accounts');

    await tap('New account');
    await fill('Name', 'Ipoteka');
    await tap('Bank');
    await fill('Opening balance', '1500,5');
    await tap('Change the sign');
    await tap('Save');

    await waitFor(() =>
      expect(listServerRecords(phone, 'account').at(-1)).toMatchObject({
        name: 'Ipoteka',
        type: 'bank',
        openingBalance: -1_500.5,
      }),
    );
  });

  it('lock the opening balance once an entry is in a closed period', async () => {
    await openEnterprise((api) => {
      api.closePeriod('quarry_2026-03');
    });
    await tap('Cash desk');

    await tap('Actions');
    await tap('Edit');

    await screen.findByText(/^Locked, because/);
    expect(await findInput('Opening balance')).toBeDisabled();
  });
});
