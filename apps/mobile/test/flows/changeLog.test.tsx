import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { loseRequest } from '../fakes/api/failures';
import {
  createPhone,
  openFromMore,
  returnToForeground,
  setOnline,
  startSignedIn,
  tap,
  waitForFigure,
} from '../support/renderApp';

/** The owner adds an account and an expense at 12:00 on 15 April. Jasur edits the expense at 14:30 a day later. */
function createPhoneWithEditedExpense() {
  const phone = createPhone();
  const { api } = phone;
  const member = api.addStaff({ quarry: { edit: true } }, { name: 'Jasur' });
  const account = api.addRecord('account');
  const expense = api.addRecord('entry', {
    kind: 'expense',
    division: 'quarry',
    accountId: account.id,
    expenseCategory: 'fuel',
    amount: 500_000,
  });
  phone.clock.setTime('2026-04-16T09:30:00Z');
  api.state.saveRecord('entry', { ...expense, amount: 600_000 }, { member });
  return { phone, expense };
}

async function openChangeLog(arrangeServer = () => {}) {
  const { phone, expense } = createPhoneWithEditedExpense();
  arrangeServer(phone.api, expense);
  await startSignedIn(phone);
  await openFromMore('Change log');
  return { phone, expense };
}

function waitForItems(expectedCaptions) {
  const listCaptions = () => screen.getAllByText(/^\d\d:\d\d · /).map(({ props }) => props.children);
  // A recycling list does not keep its rows in the order in which they are drawn.
  return waitFor(() => expect(listCaptions().sort().reverse()).toEqual(expectedCaptions));
}

describe('the change log', () => {
  it('shows who edited a record, when, and the old and new value', async () => {
    await openChangeLog();

    expect(await screen.findByText('14:30 · Edited · Jasur')).toBeOnTheScreen();
    expect(screen.getByText('500 000 → 600 000')).toBeOnTheScreen();
  });

  it('gives the date of an entry only where it is not the day of the change', async () => {
    await openChangeLog();

    await screen.findByText('14:30 · Edited · Jasur');
    expect(screen.getAllByText('15.04.2026')).toHaveLength(1);
  });

  it.each([
    { filter: 'Person', option: 'Jasur', expectedCaption: '14:30 · Edited · Jasur' },
    { filter: 'Record', option: 'Account', expectedCaption: '12:00 · Added · Owner' },
    { filter: 'Action', option: 'Edited', expectedCaption: '14:30 · Edited · Jasur' },
    { filter: 'Dates', option: 'Today', expectedCaption: '14:30 · Edited · Jasur' },
  ])('filters by $filter', async ({ filter, option, expectedCaption }) => {
    await openChangeLog();

    await tap(`${filter}: All`);
    await fireEventAsync.press(await screen.findByRole('radio', { name: option }));

    await waitForItems([expectedCaption]);
  });

  it('filters by a range of days picked in either order', async () => {
    const { phone } = await openChangeLog();

    await tap('Dates: All');
    await tap('9 April');
    await tap('2 April');
    await tap('Show 2 Apr – 9 Apr');

    await screen.findByText('Nothing found');
    const request = phone.api.requests.findLast(({ line }) => line === 'GET /log-items');
    expect(request.query).toEqual({ fromDate: '2026-04-02', toDate: '2026-04-09' });
  });

  it('offers to clear a filter that matches nothing', async () => {
    await openChangeLog();
    await tap('Action: All');
    await tap('Deleted');

    await tap('Show all');

    expect(await screen.findByText('14:30 · Edited · Jasur')).toBeOnTheScreen();
  });

  it('asks for the items before the last loaded one at the end of the list', async () => {
    const { phone } = await openChangeLog((api, { kind, division, accountId }) =>
      api.addEntries(50, { kind, division, accountId, amount: 1 }),
    );
    const [row] = await screen.findAllByText('14:30 · Added · Owner');

    await fireEventAsync(row, 'endReached');

    const cursors = phone.api.requests
      .filter(({ line }) => line === 'GET /log-items')
      .map(({ query }) => query.cursor);
    expect(cursors).toEqual([undefined, '7']);
  });

  it('shows both versions of a conflict', async () => {
    await openChangeLog((api, { id, version }) =>
      api.updateRecord('entry', id, { amount: 700_000, baseVersion: version }),
    );

    await tap('Conflict');

    await screen.findByText(/Two phones edited this record/);
    expect(screen.getByLabelText('Amount. Replaced: 600 000. Kept: 700 000')).toBeOnTheScreen();
  });

  it('marks a reopening and gives its reason', async () => {
    await openChangeLog((api) => {
      api.closePeriod('quarry_2026-03');
      api.callAsOwner('POST /periods/quarry_2026-03/reopen', { reason: 'Late invoice' });
    });

    expect(await screen.findByText('Reopened')).toBeOnTheScreen();
    expect(screen.getByText(/Late invoice/)).toBeOnTheScreen();
  });

  it('opens the record of an item', async () => {
    await openChangeLog();

    await tap('14:30 · Edited · Jasur');

    await waitForFigure('Amount', '600 000 UZS');
  });

  it('shows only one record’s items as its history', async () => {
    await openChangeLog();
    await tap('14:30 · Edited · Jasur');

    await tap('History of changes');

    await waitForItems(['14:30 · Edited · Jasur', '12:00 · Added · Owner']);
  });

  it('shows a change that a sync brings while it is open', async () => {
    const { phone, expense } = await openChangeLog();
    await screen.findByText('14:30 · Edited · Jasur');

    phone.api.deleteRecord('entry', expense.id);
    await returnToForeground(phone);

    expect(await screen.findByText('14:30 · Deleted · Owner')).toBeOnTheScreen();
  });

  it('loads on Retry after a failure', async () => {
    await openChangeLog((api) => api.failOnce(/GET \/log-items/, loseRequest));
    await screen.findByText(/Cannot reach the server/);

    await tap('Retry');

    expect(await screen.findByText('14:30 · Edited · Jasur')).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    const { phone } = createPhoneWithEditedExpense();
    await startSignedIn(phone);
    await setOnline(phone, false);

    await openFromMore('Change log');

    expect(await screen.findByText('This needs a connection to the server.')).toBeOnTheScreen();
  });
});
