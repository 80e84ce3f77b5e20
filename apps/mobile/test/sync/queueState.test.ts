import { RuleError } from '@toshdaftar/domain';

import { findAffectedRecordIds } from '../../src/sync/overlay';
import { mergeSaves } from '../../src/sync/queue/pendingQueue';
import { parseSave } from '../../src/sync/queue/queueFormat';
import { respondWithError } from '../fakes/api/failures';
import { createFakeApi } from '../fakes/api/fakeApi';
import { createPicker, listChoosableRecords, pickWrite } from '../fakes/randomWrites';
import { startSignedInPhone } from '../fakes/testPhone';
import { createQuarry } from './fixtures';

const STEP_COUNT = 60;

function readStoredQueue(phone) {
  return mergeSaves(phone.listQueueKeys().map((key) => parseSave(phone.storage.items.get(key))));
}

async function saveRandomWrite(phone, pick, label) {
  const write = pickWrite(pick, await phone.read(listChoosableRecords), label, phone.api.owner);
  try {
    await phone.save(write);
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
  }
}

it.each([1, 2, 3, 4])('keeps the queue in memory equal to the stored one (seed %i)', async (seed) => {
  const pick = createPicker(seed);
  const api = createFakeApi();
  api.addWorkedMonth();
  const phone = await startSignedInPhone(api);
  const { retryChange, discardChange } = phone.getSession();

  for (let index = 0; index < STEP_COUNT; index += 1) {
    phone.network.setOnline(pick([true, false, false]));
    if (pick([true, false])) api.failOnce(/POST|PATCH|DELETE/, respondWithError('permission_denied'));

    await saveRandomWrite(phone, pick, `write ${index}`);
    await phone.sync();
    const rejectedItem = phone.getQueue().find(({ status }) => status === 'rejected');
    if (rejectedItem && pick([true, false, false])) await pick([retryChange, discardChange])(rejectedItem.id);
    await phone.sync();

    expect(phone.getQueue()).toEqual(readStoredQueue(phone));
  }
});

it('does not copy the queued changes when another is saved', async () => {
  const { api, buildExpense } = createQuarry();
  const phone = await startSignedInPhone(api);
  phone.goOffline();
  await phone.createRecord('entry', buildExpense());
  const [firstItem] = phone.getQueue();

  await phone.createRecord('entry', buildExpense());

  expect(phone.getQueue()[0]).toBe(firstItem);
});

describe('findAffectedRecordIds', () => {
  const [first, second, third] = ['a', 'b', 'c'].map((id) => ({ id, status: 'pending', record: { id } }));

  it.each([
    ['an added item', [first], [first, second], ['b']],
    ['a removed first item', [first, second, third], [second, third], ['a']],
    ['a removed middle item', [first, second, third], [first, third], ['b']],
    ['a new status', [first, second, third], [first, { ...second, status: 'rejected' }, third], ['b']],
    ['an equal copy', [first, second], [{ ...first }, second], []],
  ])('compares two queues that differ by %s', (_title, before, after, expectedIds) => {
    expect(findAffectedRecordIds(before, after)).toEqual(expectedIds);
  });
});
