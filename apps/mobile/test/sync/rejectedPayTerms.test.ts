import { respondWithError } from '../fakes/api/failures';
import { startSignedInPhone } from '../fakes/testPhone';
import { createQuarry } from './fixtures';

async function rejectQueue(phone) {
  phone.api.failAlways(/\/workers/, respondWithError('permission_denied'));
  await phone.reconnect();
  phone.api.clearFailures();
}

/** The server has the worker at a rate of 100,000. */
async function prepareRejectedEdits(...edits) {
  const { api, worker } = createQuarry();
  const phone = await startSignedInPhone(api);
  phone.goOffline();
  for (const changes of edits) await phone.updateRecord('worker', worker.id, changes);
  await rejectQueue(phone);
  return { phone, id: worker.id };
}

function listServerRates({ api }, id) {
  const { rateHistory } = api.state.records.worker.get(id);
  return rateHistory.map(({ effectiveFrom, rate }) => [effectiveFrom, rate]);
}

describe('a fix of a worker', () => {
  it('keeps the date of a rate change that another edit followed', async () => {
    const { phone, id } = await prepareRejectedEdits(
      { rate: 120_000, effectiveFrom: '2026-03-16' },
      { name: 'Bobur A.' },
    );

    await phone.updateRecord('worker', id, { name: 'Bobur Aliyev' });
    await phone.sync();

    expect(listServerRates(phone, id)).toEqual([
      [null, 100_000],
      ['2026-03-16', 120_000],
    ]);
  });

  it('keeps the earlier of two rate changes and corrects the later', async () => {
    const { phone, id } = await prepareRejectedEdits(
      { rate: 120_000, effectiveFrom: '2026-03-16' },
      { rate: 130_000, effectiveFrom: '2026-04-05' },
    );

    await phone.updateRecord('worker', id, { rate: 135_000 });
    await phone.sync();

    expect(listServerRates(phone, id)).toEqual([
      [null, 100_000],
      ['2026-03-16', 120_000],
      ['2026-04-05', 135_000],
    ]);
  });

  it('does not restore a rate change that a later one replaced', async () => {
    const { phone, id } = await prepareRejectedEdits(
      { rate: 1_200_000, effectiveFrom: '2026-03-16' },
      { rate: 120_000, effectiveFrom: '2026-03-16' },
    );

    await phone.updateRecord('worker', id, { effectiveFrom: '2026-04-01' });
    await phone.sync();

    expect(listServerRates(phone, id)).toEqual([
      [null, 100_000],
      ['2026-04-01', 120_000],
    ]);
  });

  it('keeps the first rate of a rejected create that a rate change followed', async () => {
    const phone = await startSignedInPhone(createQuarry().api);
    phone.goOffline();
    const id = await phone.createRecord('worker', { name: 'Jasur', payBasis: 'daily', rate: 90_000 });
    await phone.updateRecord('worker', id, { rate: 110_000, effectiveFrom: '2026-04-10' });
    await rejectQueue(phone);

    await phone.updateRecord('worker', id, { name: 'Jasur Karimov' });
    await phone.sync();

    expect(listServerRates(phone, id)).toEqual([
      [null, 90_000],
      ['2026-04-10', 110_000],
    ]);
  });
});

describe('a rate that the phone already shows', () => {
  it('reaches the server after the earlier change to that rate is rejected and discarded', async () => {
    const { phone, id } = await prepareRejectedEdits(
      { rate: 120_000, effectiveFrom: '2026-03-01' },
      { rate: 120_000, effectiveFrom: '2026-04-01' },
    );

    await phone.getSession().discardChange(phone.getQueue()[0].id);
    await phone.sync();

    expect(listServerRates(phone, id)).toEqual([
      [null, 100_000],
      ['2026-04-01', 120_000],
    ]);
  });

  it('replaces a rate that another phone set in the meantime', async () => {
    const { api, worker } = createQuarry();
    const phone = await startSignedInPhone(api);
    api.updateRecord('worker', worker.id, { rate: 150_000, effectiveFrom: '2026-04-10' });

    await phone.updateRecord('worker', worker.id, { rate: 100_000, effectiveFrom: '2026-04-01' });
    await phone.sync();

    expect(listServerRates(phone, worker.id)).toEqual([[null, 100_000]]);
  });
});
