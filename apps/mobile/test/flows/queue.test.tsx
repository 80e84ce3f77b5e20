import { screen, waitFor } from '@testing-library/react-native';

import * as homeFigures from '../../src/screens/home/HomeFigures';
import { respondWithError } from '../fakes/api/failures';
import { createPhoneWithCash, saveExpense } from '../support/cashFlows';
import {
  fill,
  listServerRecords,
  openFromMore,
  openNewEntry,
  restartApp,
  setOnline,
  startSignedIn,
  tap,
  waitForFigure,
} from '../support/renderApp';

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

    expect(await screen.findByText(/Once the period is reopened/)).toBeOnTheScreen();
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

  it('offers a retry hint in place of Fix after the division was switched off', async () => {
    const { phone } = createPhoneWithCash();
    await startSignedIn(phone, phone.api.addStaff({ quarry: { create: true } }));
    await setOnline(phone, false);
    await saveExpense('200000');
    await screen.findByText('pending');

    phone.api.updateBusiness({ divisions: ['crusher', 'enterprise'] });
    await setOnline(phone, true);
    await tap('1 entry needs attention');

    await screen.findByText('Once the owner switches the division back on, tap Retry.');
    expect(screen.queryByText('Fix')).toBeNull();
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
