import { loseRequest, respondWithError } from '../fakes/api/failures';
import { startSignedInPhone } from '../fakes/testPhone';
import { countRequests, createQuarry, readCash } from './fixtures';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends a change right after its Save', async () => {
  const { api, buildExpense, listServerEntries } = createQuarry();
  const phone = await startSignedInPhone(api);

  await phone.createRecord('entry', buildExpense());
  await jest.advanceTimersByTimeAsync(0);

  expect(listServerEntries()).toHaveLength(1);
});

it('retries by itself after one 503', async () => {
  const { api, buildExpense } = createQuarry();
  const phone = await startSignedInPhone(api);
  api.failOnce(/POST \/entries/, respondWithError('unavailable'));
  await phone.createRecord('entry', buildExpense());
  await jest.advanceTimersByTimeAsync(0);
  expect(phone.getQueueStatuses()).toEqual(['pending']);

  await jest.advanceTimersByTimeAsync(2_000);

  expect(phone.getQueue()).toEqual([]);
});

it('backs off to one attempt a minute and never gives a change up', async () => {
  const { api, buildExpense } = createQuarry();
  const phone = await startSignedInPhone(api);
  api.failAlways(/./, loseRequest);
  await phone.createRecord('entry', buildExpense());

  await jest.advanceTimersByTimeAsync((2 + 4 + 8 + 16 + 32 + 10 * 60) * 1_000);

  expect(countRequests(api, 'POST /entries')).toBe(16);
  expect(phone.getQueueStatuses()).toEqual(['pending']);
});

it('syncs on reconnect', async () => {
  const { api, buildExpense, listServerEntries } = createQuarry();
  const phone = await startSignedInPhone(api);
  phone.goOffline();
  await phone.createRecord('entry', buildExpense());
  await jest.advanceTimersByTimeAsync(0);

  phone.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listServerEntries()).toHaveLength(1);
});

it('pulls every 30 s in the foreground', async () => {
  const { api, buildExpense } = createQuarry();
  const phone = await startSignedInPhone(api);
  api.addRecord('entry', buildExpense());

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await readCash(phone)).toBe(800_000);
});

it('pulls nothing in the background, and at once on return', async () => {
  const { api, buildExpense } = createQuarry();
  const phone = await startSignedInPhone(api);
  api.addRecord('entry', buildExpense());

  phone.appState.setForeground(false);
  await jest.advanceTimersByTimeAsync(600_000);
  expect(await readCash(phone)).toBe(1_000_000);

  phone.appState.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(await readCash(phone)).toBe(800_000);
});

describe('today', () => {
  async function startPhoneBeforeMidnight() {
    const { api } = createQuarry();
    api.clock.setTime('2026-03-31T23:59:30+05:00');
    return startSignedInPhone(api);
  }

  it('changes at midnight in the time zone of the business', async () => {
    const phone = await startPhoneBeforeMidnight();
    expect(phone.getState().today).toBe('2026-03-31');

    phone.clock.advanceBy(30_000);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(phone.getState().today).toBe('2026-04-01');
  });

  it('changes when the app returns to the foreground the next morning', async () => {
    const phone = await startPhoneBeforeMidnight();

    phone.clock.setTime('2026-04-01T07:00:00+05:00');
    phone.appState.setForeground(true);

    expect(phone.getState().today).toBe('2026-04-01');
  });

  it('follows a change of the time zone', async () => {
    const phone = await startPhoneBeforeMidnight();

    await phone.getSession().updateBusiness({ timeZone: 'Asia/Tokyo' });

    expect(phone.getState().today).toBe('2026-04-01');
  });
});
