import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createPhone,
  listServerRecords,
  openFromMore,
  setOnline,
  startSignedIn,
  tap,
  waitForFigure,
} from '../support/renderApp';

/** A business with two monthly workers of the quarry, on 15 April. */
function createQuarry() {
  const phone = createPhone();
  const addWorker = (name) =>
    phone.api.addRecord('worker', { name, divisionId: 'quarry', payBasis: 'monthly', rate: 3_000_000 }).id;
  const addWork = (kind, date, workerIds) =>
    phone.api.addRecord('entry', { kind, division: 'quarry', date, workerIds });
  return { phone, guardId: addWorker('Guard'), cookId: addWorker('Cook'), addWork };
}

async function openWorkerList(phone, member) {
  await startSignedIn(phone, member);
  await openFromMore('Workers');
}

async function openGuardCalendar(phone) {
  await openWorkerList(phone);
  await tap('Guard');
  await tap('Days');
  await screen.findByText('Days worked');
}

async function openGuardCalendarAsForeman(phone) {
  await openWorkerList(phone, phone.api.addStaff({ quarry: { create: true, edit: true } }));
  await tap('Guard');
  await screen.findByText('Days in your divisions');
}

/** Presses each day before the previous one is saved. */
function tapDaysAtOnce(dayLabels) {
  return act(async () => dayLabels.forEach((label) => fireEvent.press(screen.getByLabelText(label))));
}

function waitForServerEntries(phone, expected) {
  return waitFor(() => expect(listServerRecords(phone, 'entry')).toMatchObject(expected));
}

describe('the attendance form', () => {
  it('marks a whole division for each day of a range', async () => {
    const { phone, guardId, cookId } = createQuarry();
    await openWorkerList(phone);

    await tap('Mark attendance');
    await tap(/^First day, /);
    await tap('14 April');
    await tap('Everyone in Quarry');
    await tap('Save');

    await waitForServerEntries(phone, [
      { kind: 'attendance', date: '2026-04-14', workerIds: [cookId, guardId] },
      { kind: 'attendance', date: '2026-04-15', workerIds: [cookId, guardId] },
    ]);
  });

  it('does not mark a worker twice for a day', async () => {
    const { phone, guardId, cookId, addWork } = createQuarry();
    addWork('attendance', '2026-04-15', [guardId]);
    await openWorkerList(phone);

    await tap('Mark attendance');
    await tap('Everyone in Quarry');
    await tap('Save');

    await waitForServerEntries(phone, [{ workerIds: [guardId] }, { workerIds: [cookId] }]);
  });

  it('refuses an edit that adds a worker who is already marked', async () => {
    const { phone, guardId, cookId, addWork } = createQuarry();
    addWork('attendance', '2026-04-10', [guardId]);
    addWork('attendance', '2026-04-10', [cookId]);
    await openWorkerList(phone);
    await tap('Guard');
    await tap('Attendance');

    await tap('Edit');
    await tap('Cook');
    await tap('Save');

    expect(await screen.findByText('Already marked for this day: Cook')).toBeOnTheScreen();
  });

  it('saves an edit of a day that two phones both marked', async () => {
    const { phone, guardId, cookId, addWork } = createQuarry();
    addWork('attendance', '2026-04-10', [guardId, cookId]);
    addWork('attendance', '2026-04-10', [cookId]);
    await openWorkerList(phone);
    await tap('Guard');
    await tap('Attendance');

    await tap('Edit');
    await screen.findByText('2 chosen');
    await tap('Guard');
    await tap('Save');

    await waitForServerEntries(phone, [{ workerIds: [cookId] }, { workerIds: [cookId] }]);
  });

  it('lets a foreman mark days in their own division', async () => {
    const { phone, guardId } = createQuarry();
    await openWorkerList(phone, phone.api.addStaff({ crusher: { create: true } }));

    await tap('Mark attendance');
    await screen.findByRole('checkbox', { name: /Guard/ });
    await tap('Guard');
    await tap('Save');

    await waitForServerEntries(phone, [{ division: 'crusher', workerIds: [guardId] }]);
  });

  it('fills the month so far from the prompt of a monthly worker', async () => {
    await openWorkerList(createQuarry().phone);
    await tap('Guard');

    await tap('Mark days');
    await tap('Save');

    await waitForFigure('Unpaid', '1 500 000 UZS');
    expect(screen.queryByText('No days marked')).toBeNull();
  });

  it('leaves the date on a mark that the server rejects', async () => {
    const { phone } = createQuarry();
    await openWorkerList(phone);
    await setOnline(phone, false);
    await tap('Mark attendance');
    await tap('Everyone in Quarry');
    await tap('Save');
    await screen.findByText('Saved');

    phone.api.closePeriod('quarry_2026-04');
    await setOnline(phone, true);
    await tap('Guard');

    expect(await screen.findByText('Attendance · 15 Apr')).toBeOnTheScreen();
  });

  it('is not offered for a closed month without days', async () => {
    const { phone } = createQuarry();
    phone.api.closePeriod('quarry_2026-04');
    await openWorkerList(phone);

    await tap('Guard');

    await screen.findByText(/^No days were marked/);
    expect(screen.queryByText('Mark days')).toBeNull();
  });
});

describe('a worker’s calendar', () => {
  it('marks a tapped day in the worker’s division', async () => {
    const { phone, guardId } = createQuarry();
    await openGuardCalendar(phone);

    await tap('10 April');

    await waitForServerEntries(phone, [{ division: 'quarry', date: '2026-04-10', workerIds: [guardId] }]);
  });

  it('does not explain the lock in a month without a locked day', async () => {
    await openGuardCalendar(createQuarry().phone);

    expect(screen.getByText('Tap a day to mark or unmark it.')).toBeOnTheScreen();
  });

  it('marks every day of a quick series of taps', async () => {
    const { phone } = createQuarry();
    await openGuardCalendar(phone);

    await tapDaysAtOnce(['8 April', '9 April', '10 April']);

    await waitForServerEntries(phone, [
      { date: '2026-04-08' },
      { date: '2026-04-09' },
      { date: '2026-04-10' },
    ]);
  });

  it('marks a day once on a double tap', async () => {
    const { phone } = createQuarry();
    await openGuardCalendar(phone);

    await tapDaysAtOnce(['8 April', '8 April']);
    await screen.findByRole('checkbox', { name: '8 April', checked: true });
    await tap('9 April');

    await waitForServerEntries(phone, [{ date: '2026-04-08', deleted: false }, { date: '2026-04-09' }]);
  });

  it('warns a member without delete before a mark that they cannot remove', async () => {
    const { phone } = createQuarry();
    await openGuardCalendarAsForeman(phone);

    await tap('10 April');

    expect(await screen.findByText(/You will not be able to unmark it/)).toBeOnTheScreen();
  });

  it('saves the mark that a member without delete confirms', async () => {
    const { phone } = createQuarry();
    await openGuardCalendarAsForeman(phone);

    await tap('10 April');
    await tap('Mark');

    await waitForServerEntries(phone, [{ date: '2026-04-10' }]);
  });

  it('names the grant that unmarking a day needs', async () => {
    const { phone, guardId, addWork } = createQuarry();
    addWork('attendance', '2026-04-10', [guardId]);
    await openGuardCalendarAsForeman(phone);

    await tap('10 April');

    expect(await screen.findByText(/needs the “Delete” permission in Quarry/)).toBeOnTheScreen();
  });

  it('unmarks one worker and keeps the others on the entry', async () => {
    const { phone, guardId, cookId, addWork } = createQuarry();
    addWork('attendance', '2026-04-10', [guardId, cookId]);
    await openGuardCalendar(phone);

    await tap('10 April');

    await waitForServerEntries(phone, [{ workerIds: [cookId], deleted: false }]);
  });

  it('deletes an entry whose only worker is unmarked', async () => {
    const { phone, guardId, addWork } = createQuarry();
    addWork('attendance', '2026-04-10', [guardId]);
    await openGuardCalendar(phone);

    await tap('10 April');

    await waitForServerEntries(phone, [{ deleted: true }]);
  });

  it('says why a day from other work cannot be unmarked', async () => {
    const { phone, guardId, addWork } = createQuarry();
    addWork('blasting', '2026-04-10', [guardId]);
    await openGuardCalendar(phone);

    await tap('10 April');

    expect(await screen.findByText(/^Guard is listed on that day’s entry “Blasting”/)).toBeOnTheScreen();
  });

  it('refuses a day of a closed period', async () => {
    const { phone } = createQuarry();
    phone.api.closePeriod('quarry_2026-04');
    await openGuardCalendar(phone);

    await tap('10 April');

    expect(await screen.findByText('This would change a closed period')).toBeOnTheScreen();
    expect(screen.getByLabelText('10 April')).not.toBeChecked();
  });

  it('is read-only for a member who may only view', async () => {
    const { phone } = createQuarry();
    await openWorkerList(phone, phone.api.addStaff({ quarry: { view: true } }));

    await tap('Guard');
    await screen.findByText('Days in your divisions');

    expect(screen.getByLabelText('10 April')).toBeDisabled();
  });
});
