import {
  createDelayedResponse,
  loseRequest,
  loseResponse,
  respondAsCaptivePortal,
  respondWith,
  respondWithError,
} from '../fakes/api/failures';
import { startSignedInPhone } from '../fakes/testPhone';
import { createQuarry, readCash, readDebt } from './fixtures';

it('counts an offline expense at once and marks it pending', async () => {
  const { api, buildExpense } = createQuarry();
  const phone = await startSignedInPhone(api);
  phone.goOffline();

  const id = await phone.createRecord('entry', buildExpense());

  expect(await phone.findEntry(id)).toMatchObject({ syncStatus: 'pending' });
  expect(await readCash(phone)).toBe(800_000);
});

it('removes an accepted change from storage and shows the record as synced', async () => {
  const { api, buildExpense, listServerEntries } = createQuarry();
  const phone = await startSignedInPhone(api);
  api.failAlways(/GET \/sync/, loseRequest);

  const id = await phone.createRecord('entry', buildExpense());
  await phone.sync();

  expect(phone.listQueueKeys()).toEqual([]);
  expect(await phone.findEntry(id)).toMatchObject({ ...listServerEntries()[0], syncStatus: 'synced' });
});

it('keeps an accepted change until the returned record is stored', async () => {
  const { api, buildExpense, listServerEntries } = createQuarry();
  const phone = await startSignedInPhone(api);
  api.failOnce(/POST \/entries/, (forward) => {
    phone.replicaStorage.failAlways(/^COMMIT/);
    return forward();
  });

  await phone.createRecord('entry', buildExpense());
  await phone.sync();

  expect(listServerEntries()).toHaveLength(1);
  expect(phone.getQueueStatuses()).toEqual(['pending']);
});

it.each([
  ['a lost request', loseRequest],
  ['a lost response', loseResponse],
  ['500', respondWithError('internal_error')],
  ['503', respondWithError('unavailable')],
  ['429', respondWithError('rate_limited')],
  ['408', respondWith(408, { code: 'unavailable', message: 'request timed out' })],
  ['the HTML of a captive portal', respondAsCaptivePortal],
  ['the HTML 403 of a proxy', respondWith(403, '<h1>Forbidden</h1>')],
  ['the JSON 401 of a proxy', respondWith(401, { code: 'AUTH_REQUIRED', message: 'Sign in' })],
  ['200 with another record', respondWith(200, { id: 'another-id', version: 1 })],
])('keeps a change pending after %s, and delivers it once afterwards', async (_title, failure) => {
  const { api, buildExpense } = createQuarry();
  const phone = await startSignedInPhone(api);
  api.failAlways(/POST \/entries/, failure);

  await phone.createRecord('entry', buildExpense());
  await phone.sync();
  expect(phone.getQueueStatuses()).toEqual(['pending']);

  api.clearFailures();
  await phone.sync();
  expect(phone.getQueue()).toEqual([]);
  expect(api.state.logItems.filter(({ entity }) => entity === 'entry')).toHaveLength(1);
});

it.each([
  ['invalid_token', 'expired'],
  ['disabled', 'disabled'],
])(
  'returns to Sign-in after %s, and sends the change after the next sign-in',
  async (code, signOutReason) => {
    const { api, buildExpense, listServerEntries } = createQuarry();
    const phone = await startSignedInPhone(api);
    api.failOnce(/POST \/entries/, respondWithError(code));

    await phone.createRecord('entry', buildExpense());
    await phone.sync();
    expect(phone.getState().session).toMatchObject({ status: 'signed_out', signOutReason });

    await phone.signIn(api.owner);
    expect(listServerEntries()).toHaveLength(1);
  },
);

it.each(['validation_failed', 'permission_denied', 'not_found', 'period_closed', 'payload_too_large'])(
  'marks a change rejected after %s and counts it in no total',
  async (code) => {
    const { api, buildExpense } = createQuarry();
    const phone = await startSignedInPhone(api);
    api.failOnce(/POST \/entries/, respondWithError(code, 'date'));

    const id = await phone.createRecord('entry', buildExpense());
    await phone.sync();

    expect(await phone.findEntry(id)).toMatchObject({
      syncStatus: 'rejected',
      rejection: { code, field: 'date' },
    });
    expect(await readCash(phone)).toBe(1_000_000);
  },
);

it('sends the changes around a sale that a lowered price limit rejects', async () => {
  const { api, foreman, gravel, buildExpense, buildSale, listServerEntries } = createQuarry();
  const phone = await startSignedInPhone(api, foreman);
  phone.goOffline();
  for (const fields of [buildExpense(), buildSale(), buildExpense()])
    await phone.createRecord('entry', fields);
  api.updateRecord('product', gravel.id, { maxPrice: 40_000 });

  await phone.reconnect();

  expect(listServerEntries().map(({ kind }) => kind)).toEqual(['expense', 'expense']);
  expect(phone.getQueue()).toMatchObject([{ status: 'rejected', rejection: { code: 'price_limit' } }]);
  expect(await readDebt(phone)).toBe(0);
});

it('sends every change of a record separately and in order, also after a restart', async () => {
  const { api, buildExpense } = createQuarry();
  const phone = await startSignedInPhone(api);
  phone.goOffline();
  const id = await phone.createRecord('entry', buildExpense({ amount: 1 }));
  for (const amount of [2, 3, 4, 5]) await phone.updateRecord('entry', id, { amount });
  await phone.deleteRecord('entry', id);

  await phone.restart();
  await phone.reconnect();

  const logItems = api.state.logItems.filter(({ entityId }) => entityId === id);
  expect(logItems.map(({ action, after }) => `${action} ${after.amount}`)).toEqual([
    'create 1',
    'update 2',
    'update 3',
    'update 4',
    'update 5',
    'delete 5',
  ]);
});

it('delivers three changes once each when the app is killed during the first request', async () => {
  const { api, buildExpense } = createQuarry();
  const phone = await startSignedInPhone(api);
  const response = createDelayedResponse();
  api.failOnce(/POST \/entries/, response.failure);
  for (const amount of [1, 2, 3]) await phone.createRecord('entry', buildExpense({ amount }));
  await response.answered;

  await phone.restart();
  await phone.sync();

  const logItems = api.state.logItems.filter(({ entity }) => entity === 'entry');
  expect(logItems.map(({ after }) => after.amount)).toEqual([1, 2, 3]);
});

it('still pulls while the server keeps failing on a change', async () => {
  const { api, buildExpense, buildSale } = createQuarry();
  const phone = await startSignedInPhone(api);
  api.failAlways(/POST \/entries/, respondWithError('internal_error'));
  await phone.createRecord('entry', buildExpense());

  api.addRecord('entry', buildSale());
  await phone.sync();

  expect(await readDebt(phone)).toBe(500_000);
});

it('gives a request 15 s, and a Telegram report 60 s', async () => {
  const { api } = createQuarry();
  const phone = await startSignedInPhone(api);
  api.failOnce(/telegram/, respondWith(200, []));

  await phone.getSession().api.getBusiness();
  await phone.getSession().api.sendMonthlyReport('2026-03');

  expect(api.requests.slice(-2).map(({ timeout }) => timeout)).toEqual([15_000, 60_000]);
});

it('reports both periods of a rejected edit that moves an entry', async () => {
  const { api, buildExpense } = createQuarry();
  const { id } = api.addRecord('entry', buildExpense({ date: '2026-03-31' }));
  const phone = await startSignedInPhone(api);
  api.failOnce(/PATCH/, respondWithError('permission_denied'));

  await phone.updateRecord('entry', id, { date: '2026-04-01' });
  await phone.sync();

  expect(api.state.pendingPeriodIdsByUid.get(api.owner.uid)).toEqual(['quarry_2026-04', 'quarry_2026-03']);
});
