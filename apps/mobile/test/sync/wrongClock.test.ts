import { createFakeClock } from '../fakes/fakeClock';
import { startSignedInPhone } from '../fakes/testPhone';
import { createQuarry } from './fixtures';

/** The server's time is 2026-04-15T07:00Z. */
async function startPhoneAt(timestamp) {
  const quarry = createQuarry();
  const phone = await startSignedInPhone(quarry.api, quarry.api.owner, { clock: createFakeClock(timestamp) });
  return { ...quarry, phone };
}

it('opens its session offline on a phone whose clock is years fast', async () => {
  const { phone } = await startPhoneAt('2031-04-15T07:00Z');
  phone.goOffline();

  await phone.restart();

  expect(phone.getState().session.status).toBe('signed_in');
});

it('keeps the session when a clock that was years slow is corrected', async () => {
  const { phone } = await startPhoneAt('2020-01-01T07:00Z');
  phone.goOffline();

  phone.clock.setTime('2026-04-15T07:00Z');
  await phone.restart();

  expect(phone.getState().session.status).toBe('signed_in');
});

it('keeps an entry dated tomorrow by a fast clock as rejected', async () => {
  const { phone, buildExpense } = await startPhoneAt('2026-04-16T07:00Z');

  await phone.createRecord('entry', buildExpense({ date: '2026-04-16' }));
  await phone.sync();

  expect(phone.getQueue()).toMatchObject([{ rejection: { field: 'date', reason: 'date_in_future' } }]);
});

it.each([
  ['2026-04-14T07:00Z', true],
  ['2031-04-15T07:00Z', true],
  ['2026-04-15T08:00Z', false],
])('compares a clock at %s with the server: isClockWrong is %s', async (timestamp, isClockWrong) => {
  const { phone } = await startPhoneAt(timestamp);

  expect(phone.getState().sync.isClockWrong).toBe(isClockWrong);
});

it('stops reporting a wrong clock once it is corrected', async () => {
  const { phone } = await startPhoneAt('2026-04-14T07:00Z');

  phone.clock.setTime('2026-04-15T07:00Z');
  await phone.sync();

  expect(phone.getState().sync.isClockWrong).toBe(false);
});
