import { screen, waitFor } from '@testing-library/react-native';

import * as homeFigures from '../../src/screens/home/HomeFigures';
import { respondWithError } from '../fakes/api/failures';
import {
  createPhone,
  fill,
  listServerRecords,
  openFromMore,
  openNewEntry,
  restartApp,
  returnToForeground,
  setOnline,
  startSignedIn,
  tap,
  waitForFigure,
} from '../support/renderApp';

function createPhoneWithCash() {
  const phone = createPhone();
  const account = phone.api.addRecord('account', { openingBalance: 1_000_000 });
  const addExpense = (fields) =>
    phone.api.addRecord('entry', {
      kind: 'expense',
      division: 'quarry',
      accountId: account.id,
      expenseCategory: 'fuel',
      amount: 200_000,
      ...fields,
    });
  return { phone, addExpense };
}

async function saveExpense(amount) {
  await openNewEntry('Expense');
  await fill('Amount', amount);
  await tap('Save');
}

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

  it('hides a dismissed checklist', async () => {
    const phone = createPhone();
    await startSignedIn(phone);

    await tap('Hide the checklist');

    await waitFor(() => expect(screen.queryByText('Get started')).toBeNull());
    expect(phone.api.state.business.onboardingDismissed).toBe(true);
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

describe('the queue', () => {
  async function saveRejectedExpense() {
    const { phone } = createPhoneWithCash();
    await startSignedIn(phone);
    phone.api.failOnce(/POST \/entries/, respondWithError('period_closed'));
    await saveExpense('200000');
    await screen.findByText('rejected');
    return phone;
  }

  it('clears the pending badge on reconnection', async () => {
    const { phone } = createPhoneWithCash();
    await startSignedIn(phone);
    await setOnline(phone, false);
    await saveExpense('200000');
    await screen.findByText('pending');

    await setOnline(phone, true);

    await waitFor(() => expect(screen.queryByText('pending')).toBeNull());
    expect(listServerRecords(phone, 'entry')).toHaveLength(1);
  });

  it('gives the reason on a rejected row', async () => {
    await saveRejectedExpense();

    expect(screen.getByText('This would change a closed period')).toBeOnTheScreen();
  });

  it('counts a rejected entry in no total', async () => {
    await saveRejectedExpense();

    await waitForFigure('Cash and bank', '1 000 000 UZS');
  });

  it('sends a rejected entry again on Retry', async () => {
    const phone = await saveRejectedExpense();

    await tap('1 entry needs attention');
    await tap('Retry');

    await screen.findByText('Everything is sent');
    expect(listServerRecords(phone, 'entry')).toMatchObject([{ amount: 200_000 }]);
  });

  it('sends only the corrected entry after Fix', async () => {
    const phone = await saveRejectedExpense();

    await tap('1 entry needs attention');
    await tap('Fix');
    await fill('Amount', '150000');
    await tap('Save');

    await screen.findByText('Everything is sent');
    expect(listServerRecords(phone, 'entry')).toMatchObject([{ amount: 150_000 }]);
  });

  it('says what makes Retry succeed', async () => {
    await saveRejectedExpense();

    await tap('1 entry needs attention');

    expect(await screen.findByText(/Once the owner reopens the period/)).toBeOnTheScreen();
  });

  it('lets a member who may only create fix their rejected entry', async () => {
    const { phone } = createPhoneWithCash();
    await startSignedIn(phone, phone.api.addStaff({ quarry: { create: true } }));
    phone.api.failOnce(/POST \/entries/, respondWithError('period_closed'));
    await saveExpense('200000');

    await tap('1 entry needs attention');
    await tap('Fix');
    await fill('Amount', '150000');
    await tap('Save');

    await waitFor(() => expect(listServerRecords(phone, 'entry')).toMatchObject([{ amount: 150_000 }]));
  });

  it('offers no Fix after the member has lost the permission', async () => {
    const { phone } = createPhoneWithCash();
    const foreman = phone.api.addStaff({ quarry: { create: true } });
    await startSignedIn(phone, foreman);
    await setOnline(phone, false);
    await saveExpense('200000');
    await screen.findByText('pending');

    phone.api.updateMember(foreman.uid, { permissions: { quarry: { view: true } } });
    await setOnline(phone, true);
    await tap('1 entry needs attention');

    await screen.findByText('Retry');
    await waitFor(() => expect(screen.queryByText('Fix')).toBeNull());
  });

  it('offers no Fix for an edit of an entry that someone has deleted', async () => {
    const { phone, addExpense } = createPhoneWithCash();
    const expense = addExpense();
    await startSignedIn(phone);
    await setOnline(phone, false);
    await tap('Fuel');
    await tap('Edit');
    await fill('Amount', '250000');
    await tap('Save');
    await screen.findByText('Saved');

    phone.api.deleteRecord('entry', expense.id);
    await setOnline(phone, true);
    await tap('1 entry needs attention');

    await screen.findByText('Not counted in any total');
    expect(screen.queryByText('Fix')).toBeNull();
  });

  it('drops a rejected entry on Discard', async () => {
    const phone = await saveRejectedExpense();

    await tap('1 entry needs attention');
    await tap('Discard');
    await screen.findByText('Discard this change?');
    await tap('Discard');

    await screen.findByText('Everything is sent');
    expect(listServerRecords(phone, 'entry')).toEqual([]);
  });

  it('lists the dependents of a rejected record before discarding it', async () => {
    const { phone } = createPhoneWithCash();
    await startSignedIn(phone);
    await setOnline(phone, false);
    await tap('Add a customer');
    await fill('Name', 'Baraka');
    await tap('Save');
    await openNewEntry('Payment');
    await tap('Baraka');
    await fill('Amount', '300000');
    await tap('Save');
    await screen.findByText('pending');
    phone.api.failOnce(/POST \/customers/, respondWithError('permission_denied'));
    await setOnline(phone, true);

    await openFromMore('Customers');
    await tap('Baraka');
    await tap('Discard');

    expect(await screen.findByText(/discarded too: • Baraka · Payment · Cash · \+300 000/)).toBeOnTheScreen();
  });

  it('reports an unreadable item beside the others', async () => {
    const { phone } = createPhoneWithCash();
    await startSignedIn(phone);
    await setOnline(phone, false);
    await saveExpense('100000');
    await saveExpense('200000');
    await waitForFigure('Cash and bank', '700 000 UZS');
    const firstKey = [...phone.storage.items.keys()].find((key) => key.startsWith('queue:'));

    phone.storage.items.set(firstKey, '{"damaged');
    await restartApp(phone);
    await openFromMore('Unsent entries');

    expect(await screen.findByText('A saved entry cannot be read')).toBeOnTheScreen();
    expect(await screen.findByText('−200 000')).toBeOnTheScreen();
  });

  it('says that the storage is full', async () => {
    const { phone } = createPhoneWithCash();
    await startSignedIn(phone);
    phone.storage.failOnce(/^setItem queue/, new Error('database or disk is full (code 13 SQLITE_FULL)'));

    await saveExpense('200000');

    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  });
});

describe('a rendering error', () => {
  afterEach(() => jest.restoreAllMocks());

  it('offers a restart that keeps the queue', async () => {
    const { phone } = createPhoneWithCash();
    await startSignedIn(phone);
    await setOnline(phone, false);
    await saveExpense('200000');
    await screen.findByText('pending');
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const brokenComponent = jest.spyOn(homeFigures, 'HomeFigures').mockImplementation(() => {
      throw new Error('injected rendering error');
    });
    await restartApp(phone);
    await screen.findByText('Something went wrong');

    brokenComponent.mockRestore();
    await tap('Restart');

    expect(await screen.findByText('pending')).toBeOnTheScreen();
  });
});
