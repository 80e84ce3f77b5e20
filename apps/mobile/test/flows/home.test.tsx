import { screen, waitFor } from '@testing-library/react-native';

import { createPhoneWithCash, saveExpense } from '../support/cashFlows';
import {
  createPhone,
  fill,
  listServerRecords,
  openNewEntry,
  returnToForeground,
  setOnline,
  startSignedIn,
  tap,
  waitForFigure,
} from '../support/renderApp';

describe('Home', () => {
  it('keeps advances apart from debts and unpaid wages', async () => {
    const phone = createPhone();
    phone.api.addWorkedMonth();

    await startSignedIn(phone);

    expect(await screen.findByRole('button', { name: 'Customers owe' })).toHaveTextContent(
      /1 505 000Advances 500 000/,
    );
    expect(screen.getByRole('button', { name: 'Unpaid wages' })).toHaveTextContent(/905 667Advances 200 000/);
  });

  it('says that nothing is owed instead of counting no debtors', async () => {
    const phone = createPhone();
    phone.api.addRecord('customer');

    await startSignedIn(phone);

    expect(await screen.findByRole('button', { name: 'Customers owe' })).toHaveTextContent(/0Nothing owed/);
  });

  it('adds up the money of today only', async () => {
    const { phone, addExpense } = createPhoneWithCash();
    addExpense({ amount: 200_000 });
    addExpense({ amount: 50_000, date: '2026-04-14' });

    await startSignedIn(phone);

    expect(await screen.findByText('In 0 · Out −200 000')).toBeOnTheScreen();
  });

  it('shows an entry from another phone after a sync', async () => {
    const { phone, addExpense } = createPhoneWithCash();
    await startSignedIn(phone);

    addExpense();
    await returnToForeground(phone);

    await waitForFigure('Cash and bank', '800 000 UZS');
  });

  it('shows an entry that another phone saved while a different tab was selected', async () => {
    const { phone, addExpense } = createPhoneWithCash();
    await startSignedIn(phone);
    await waitForFigure('Cash and bank', '1 000 000 UZS');
    await tap('Enterprise');
    addExpense();
    await returnToForeground(phone);
    await screen.findAllByText('Fuel');

    await tap('Home');

    await waitForFigure('Cash and bank', '800 000 UZS');
  });

  it('shows a saved entry after a visit to a different tab', async () => {
    const { phone } = createPhoneWithCash();
    await startSignedIn(phone);
    await tap('Enterprise');
    await tap('Home');
    await setOnline(phone, false);

    await saveExpense('200000');

    await waitForFigure('Cash and bank', '800 000 UZS');
  });

  it('ticks the checklist tasks whose records exist', async () => {
    const { phone, addExpense } = createPhoneWithCash();
    addExpense();

    await startSignedIn(phone);

    const doneTasks = await screen.findAllByRole('checkbox', { checked: true });
    expect(doneTasks.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Add a cash or bank account',
      'Make the first entry',
    ]);
  });

  it('drops the task rows of a finished checklist', async () => {
    const phone = createPhone();
    phone.api.addWorkedMonth();

    await startSignedIn(phone);

    await screen.findByText('5 of 5 done');
    expect(screen.queryByText('Add a worker')).toBeNull();
  });

  it('says that a finished checklist is complete', async () => {
    const phone = createPhone();
    phone.api.addWorkedMonth();

    await startSignedIn(phone);

    expect(await screen.findByText('You are all set')).toBeOnTheScreen();
  });

  it('hides a dismissed checklist', async () => {
    const phone = createPhone();
    await startSignedIn(phone);

    await tap('Hide the checklist');

    await waitFor(() => expect(screen.queryByText('Get started')).toBeNull());
    expect(phone.api.state.business.onboardingDismissed).toBe(true);
  });
});

describe('a tab that cannot read the local database', () => {
  async function openUnreadableTab() {
    const phone = createPhone();
    await startSignedIn(phone);
    await screen.findByText('No entries today');
    phone.replicaStorage.failAlways(/SELECT/);
    await tap('Quarry');
    await screen.findAllByText('Could not load this');
    return phone;
  }

  it('shows the error once', async () => {
    await openUnreadableTab();

    await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());

    expect(screen.getAllByText('Could not load this')).toHaveLength(1);
  });

  it('restores its totals and its list with one Retry', async () => {
    const phone = await openUnreadableTab();
    await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
    phone.replicaStorage.clearFailures();

    await tap('Retry');

    expect(await screen.findByText('Sold')).toBeOnTheScreen();
    expect(screen.getByText('No entries in this month')).toBeOnTheScreen();
  });
});

describe('the payment form', () => {
  async function openPaymentForm() {
    const { phone } = createPhoneWithCash();
    phone.api.addRecord('customer', { name: 'Sardor', openingDebt: 500_000 });
    await startSignedIn(phone);
    await openNewEntry('Payment');
    return phone;
  }

  it('needs a customer', async () => {
    const phone = await openPaymentForm();

    await fill('Amount', '300000');
    await tap('Save');

    expect(await screen.findByText('This is required')).toBeOnTheScreen();
    expect(listServerRecords(phone, 'entry')).toEqual([]);
  });

  it('fills in the whole debt with one tap', async () => {
    await openPaymentForm();

    await tap('Sardor');
    await tap('Whole debt: 500 000');
    await tap('Save');

    await waitForFigure('Cash and bank', '1 500 000 UZS');
  });

  it('chooses a customer who is created from its sheet', async () => {
    await openPaymentForm();

    await tap('Choose a customer');
    await fill('Search', 'Baraka');
    await tap('New customer');
    await screen.findByText('Phone number');
    await tap('Save');

    expect(await screen.findByLabelText('Customer, Baraka')).toBeOnTheScreen();
  });
});

describe('the entry detail', () => {
  async function openExpense(arrangeServer = () => {}) {
    const { phone, addExpense } = createPhoneWithCash();
    addExpense({ note: 'Diesel' });
    arrangeServer(phone.api);
    await startSignedIn(phone);
    await tap('Fuel');
    return phone;
  }

  it('edits one field and keeps the others', async () => {
    const phone = await openExpense();

    await tap('Edit');
    await fill('Amount', '250000');
    await tap('Save');

    await waitFor(() =>
      expect(listServerRecords(phone, 'entry')).toMatchObject([
        { amount: 250_000, expenseCategory: 'fuel', note: 'Diesel' },
      ]),
    );
  });

  it.each([
    ['a loan receipt', '01', 'Lender'],
    ['an extraction', '02', 'Extraction · Gravel'],
    ['a production with stone used', '02', 'Microcalcite'],
    ['a blasting', '03', 'Blasting'],
    ['a credit sale', '05', 'A'],
    ['a paid sale in another unit', '06', 'Walk-in buyer'],
    ['a wage payment', '08', 'W4'],
    ['a customer’s payment', '11', 'B'],
    ['an expense', '12', 'Other'],
    ['a production with typed tonnes', '16', 'Microcalcite'],
    ['an attendance', '17', 'Attendance'],
    ['a transfer', '20', 'Transfer'],
    ['an adjustment', '21', 'Sand'],
    ['a loan repayment', '31', 'Lender'],
    ['a loan’s interest', '31', 'Interest'],
    ['an owner’s withdrawal', '31', 'Owner’s withdrawal'],
  ])('queues nothing for an untouched edit of %s', async (_, day, rowTitle) => {
    const phone = createPhone();
    phone.api.addWorkedMonth();
    phone.clock.setTime(`2026-03-${day}T07:00:00.000Z`);
    await startSignedIn(phone);
    await setOnline(phone, false);

    await tap(rowTitle);
    await tap('Edit');
    await tap(/^Save( sale)?$/);

    await screen.findByText('Saved');
    expect(screen.queryByText(/1 entry waiting/)).toBeNull();
  });

  it('takes a deleted entry out of the balance', async () => {
    await openExpense();

    await tap('Delete');
    await screen.findByText('Delete this entry?');
    await tap('Delete');

    await waitForFigure('Cash and bank', '1 000 000 UZS');
  });

  it('shows a closed period in place of Edit and Delete', async () => {
    await openExpense((api) => api.closePeriod('quarry_2026-04'));

    expect(await screen.findByText('Quarry, April 2026 is closed')).toBeOnTheScreen();
    expect(screen.queryByText(/^(Edit|Delete)$/)).toBeNull();
  });
});
