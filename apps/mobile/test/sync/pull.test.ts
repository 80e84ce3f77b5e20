import { listEntries } from '../../src/database/queries/entries';
import { readFigures } from '../database/replicaFigures';
import { createDelayedResponse, loseRequest, loseResponse, respondWithError } from '../fakes/api/failures';
import { createFakeClock } from '../fakes/fakeClock';
import { startPhone, startSignedInPhone } from '../fakes/testPhone';
import {
  countFirstPages,
  countRequests,
  createQuarry,
  LONG_TEST_TIMEOUT_MS,
  readCash,
  readDebt,
  WRITE_GRANTS,
} from './fixtures';

async function listDivisions(phone) {
  return (await phone.read(listEntries)).items.map(({ division }) => division);
}

it(
  'resumes a first sync of 50,000 entries that was cut halfway, and calls it complete only at the end',
  async () => {
    const { api, buildExpense } = createQuarry();
    api.addEntries(50_000, buildExpense({ amount: 10 }));
    api.failAlways(/GET \/sync/, (forward, { query }) => (query.since < 25_000 ? forward() : loseRequest()));
    const phone = await startSignedInPhone(api);

    await phone.restart();
    await phone.sync();
    expect(phone.getState().sync).toMatchObject({ isFirstSyncComplete: false, errorCode: 'unreachable' });

    api.clearFailures();
    await phone.sync();
    expect(phone.getState().sync).toMatchObject({ isFirstSyncComplete: true, firstSyncRecordCount: 50_004 });
    expect(countFirstPages(api)).toBe(1);
    expect(await readCash(phone)).toBe(500_000);
  },
  LONG_TEST_TIMEOUT_MS,
);

it('stores neither a page nor its cursor when one of them fails', async () => {
  const { api, buildExpense } = createQuarry();
  const phone = await startSignedInPhone(api);
  api.addRecord('entry', buildExpense());

  phone.replicaStorage.failOnce(/REPLACE INTO replica_state/);
  await phone.sync();
  expect(await readCash(phone)).toBe(1_000_000);

  await phone.sync();
  expect(await readCash(phone)).toBe(800_000);
});

it('has whole totals after a Save between two pages of the first sync', async () => {
  const { api, buildExpense } = createQuarry();
  api.addEntries(40, buildExpense({ amount: 1_000 }));
  api.state.syncPageSize = 15;
  api.failAlways(/GET \/sync/, (forward, { query }) => (query.since === 0 ? forward() : loseRequest()));
  const phone = await startSignedInPhone(api);
  await phone.createRecord('entry', buildExpense({ amount: 500 }));
  api.clearFailures();

  await phone.sync();

  expect(await readCash(phone)).toBe(959_500);
});

it('misses nothing on a phone whose clock runs an hour fast', async () => {
  const { api, buildExpense } = createQuarry();
  const phone = await startSignedInPhone(api, api.owner, { clock: createFakeClock('2026-04-15T08:00:00Z') });

  api.addRecord('entry', buildExpense());
  await phone.sync();

  expect(await readCash(phone)).toBe(800_000);
});

describe('a member without Enterprise view', () => {
  it('has whole debts and stock, and no balances or wages', async () => {
    const { api, foreman, buildSale, buildExtraction } = createQuarry();
    api.addRecord('entry', buildExtraction({ qty: 100 }));
    api.addRecord('entry', buildSale());
    api.addRecord('entry', buildSale({ division: 'crusher', qty: 0.333 }));

    const phone = await startSignedInPhone(api, foreman);

    expect(await phone.read(readFigures)).toMatchObject({
      debts: { Anvar: 516_650 },
      stocks: { Gravel: 89.667 },
      balances: { Cash: null },
      unpaidAmounts: { Bobur: null },
    });
  });

  it('receives old entries with a new grant, and loses them when it is revoked', async () => {
    const { api, foreman, buildSale } = createQuarry();
    api.addRecord('entry', buildSale({ division: 'crusher' }));
    const phone = await startSignedInPhone(api, foreman);

    api.updateMember(foreman.uid, { permissions: { quarry: WRITE_GRANTS, crusher: { view: true } } });
    await phone.sync();
    expect(await listDivisions(phone)).toEqual(['crusher']);

    api.updateMember(foreman.uid, { permissions: { quarry: WRITE_GRANTS } });
    await phone.sync();
    expect(await listDivisions(phone)).toEqual([]);
  });

  it('does not count a sale twice when its retry is answered after the grant was revoked', async () => {
    const { api, foreman, buildSale } = createQuarry();
    const phone = await startSignedInPhone(api, foreman);
    api.failOnce(/POST \/entries/, loseResponse);
    api.failAlways(/POST \/entries/, respondWithError('unavailable'));
    await phone.createRecord('entry', buildSale());
    await phone.sync();
    api.updateMember(foreman.uid, { permissions: { crusher: WRITE_GRANTS } });
    await phone.sync();

    api.clearFailures();
    await phone.sync();

    expect(await readDebt(phone)).toBe(500_000);
  });

  it('keeps the replica when only a write grant changes', async () => {
    const { api, foreman } = createQuarry();
    const phone = await startSignedInPhone(api, foreman);

    api.updateMember(foreman.uid, { permissions: { quarry: { view: true } } });
    await phone.sync();

    expect(phone.getState().session.profile.member.permissions.quarry.create).toBe(false);
    expect(countFirstPages(api)).toBe(1);
  });
});

it('drops the records that a restored server lacks, and keeps the queue', async () => {
  const { api, buildExpense } = createQuarry();
  const lostEntry = api.addRecord('entry', buildExpense({ amount: 1 }));
  const phone = await startSignedInPhone(api);
  api.failAlways(/POST \/entries/, respondWithError('unavailable'));
  await phone.createRecord('entry', buildExpense());

  api.state.records.entry.delete(lostEntry.id);
  api.state.syncEpoch = 'after-restore';
  await phone.sync();

  expect((await phone.read(listEntries)).items).toMatchObject([{ amount: 200_000, syncStatus: 'pending' }]);
});

it('keeps new settings when an older page arrives after them', async () => {
  const { api } = createQuarry();
  const phone = await startSignedInPhone(api);
  const response = createDelayedResponse();
  api.failOnce(/GET \/sync/, response.failure);
  const sync = phone.sync();
  await response.answered;
  api.failAlways(/GET \/sync/, loseRequest);

  await phone.getSession().updateBusiness({ name: 'Oq Tosh' });
  response.release();
  await sync;

  expect(phone.getState().session.profile.business.name).toBe('Oq Tosh');
});

it('stores no page that arrives after its member signed out', async () => {
  const { api, foreman, buildSale } = createQuarry();
  api.addRecord('entry', buildSale({ division: 'crusher' }));
  const response = createDelayedResponse();
  api.failOnce(/GET \/sync/, response.failure);
  const phone = await startPhone(api);
  const ownerSignIn = phone.signIn(api.owner);
  await response.answered;
  await phone.runtime.signOut();
  await phone.signIn(foreman);

  response.release();
  await ownerSignIn;

  expect(await listDivisions(phone)).toEqual([]);
  expect(phone.getState().session.profile.member.uid).toBe(foreman.uid);
});

describe('the debt comparison', () => {
  async function prepareWrongDebt() {
    const { api, buildSale } = createQuarry();
    api.addRecord('entry', buildSale());
    const phone = await startSignedInPhone(api);
    await phone.read((database) =>
      database.execAsync(`UPDATE totals SET total = 1 WHERE ledger = 'customer'`),
    );
    return phone;
  }

  it('rebuilds a replica with a wrong debt on pull-to-refresh', async () => {
    const phone = await prepareWrongDebt();

    await phone.getSession().refresh();

    expect(await readDebt(phone)).toBe(500_000);
  });

  it('rebuilds a replica with a wrong debt at start', async () => {
    const phone = await prepareWrongDebt();

    await phone.restart();
    await phone.sync();

    expect(await readDebt(phone)).toBe(500_000);
  });

  it('does not rebuild when a sale on another phone explains the difference', async () => {
    const { api, buildSale } = createQuarry();
    const phone = await startSignedInPhone(api);
    api.failOnce(/GET \/customers/, (forward) => api.addRecord('entry', buildSale()) && forward());

    await phone.getSession().refresh();

    expect(await readDebt(phone)).toBe(500_000);
    expect(countFirstPages(api)).toBe(1);
  });

  it('does not run while a change is queued', async () => {
    const { api, buildSale } = createQuarry();
    const phone = await startSignedInPhone(api);
    api.failOnce(/POST \/entries/, respondWithError('price_limit'));
    await phone.createRecord('entry', buildSale());

    await phone.getSession().refresh();

    expect(countRequests(api, 'GET /customers')).toBe(1);
  });
});
