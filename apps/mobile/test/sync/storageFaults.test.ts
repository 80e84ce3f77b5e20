import { listEntries } from '../../src/database/queries/entries';
import { getErrorCode } from '../../src/sync/errorCodes';
import { DISK_FULL_ERROR, DISK_IO_ERROR } from '../fakes/faultInjector';
import { createWrite, startSignedInPhone } from '../fakes/testPhone';
import { countFirstPages, createQuarry, readCash } from './fixtures';

const SQLITE_PAGE_SIZE = 4096;

/** Returns an offline phone with one queued expense of 200,000. */
async function prepareQueuedExpense() {
  const quarry = createQuarry();
  const phone = await startSignedInPhone(quarry.api);
  phone.goOffline();
  await phone.createRecord('entry', quarry.buildExpense());
  await phone.sync();
  return { ...quarry, phone };
}

it.each([
  ['a failed queue write', 'storage_failed', 'storage', /^setItem queue/, DISK_IO_ERROR],
  ['a full disk under the queue', 'storage_full', 'storage', /^setItem queue/, DISK_FULL_ERROR],
  ['a full disk under the replica', 'storage_full', 'replicaStorage', /^INSERT/, DISK_FULL_ERROR],
])(
  'fails a Save after %s with %s, and changes nothing',
  async (_title, code, storageName, pattern, error) => {
    const { phone, buildExpense } = await prepareQueuedExpense();
    phone[storageName].failOnce(pattern, error);

    const errorCode = await phone.createRecord('entry', buildExpense()).catch(getErrorCode);

    expect(errorCode).toBe(code);
    expect(phone.getQueue()).toHaveLength(1);
    expect(await readCash(phone)).toBe(800_000);
  },
);

it('completes a Save whose replica commit fails after the queue write', async () => {
  const { phone, buildExpense } = await prepareQueuedExpense();
  phone.replicaStorage.failOnce(/^COMMIT/, DISK_FULL_ERROR);

  await phone.createRecord('entry', buildExpense());

  expect(await readCash(phone)).toBe(600_000);
});

it('fails a read instead of showing a total that lacks a queued change', async () => {
  const { phone, buildExpense } = await prepareQueuedExpense();
  phone.replicaStorage.failAlways(/^COMMIT/, DISK_FULL_ERROR);
  await phone.createRecord('entry', buildExpense());

  expect(await readCash(phone).catch(getErrorCode)).toBe('storage_full');
});

it('overwrites nothing while the queue cannot be read', async () => {
  const { phone, buildExpense } = await prepareQueuedExpense();
  const storedItems = new Map(phone.storage.items);
  phone.storage.failAlways(/^multiGet queue/);
  await phone.restart();

  const errorCode = await phone.createRecord('entry', buildExpense()).catch(getErrorCode);

  expect(errorCode).toBe('storage_failed');
  expect(phone.storage.items).toEqual(storedItems);
});

it('sends the queue once it can be read again', async () => {
  const { phone, listServerEntries } = await prepareQueuedExpense();
  phone.storage.failOnce(/^multiGet queue/);
  await phone.restart();

  await phone.reconnect();

  expect(listServerEntries()).toHaveLength(1);
});

it('keeps the queue when the stored session cannot be read', async () => {
  const { api, phone, listServerEntries } = await prepareQueuedExpense();
  phone.storage.items.set('session', '{"token":');
  await phone.restart();
  phone.network.setOnline(true);

  await phone.signIn(api.owner);

  expect(listServerEntries()).toHaveLength(1);
});

describe('an unreadable queue item', () => {
  async function prepareUnreadableItem(text) {
    const quarry = await prepareQueuedExpense();
    const key = `queue:${quarry.api.owner.uid}:0`;
    quarry.phone.storage.items.set(key, text);
    await quarry.phone.restart();
    return { ...quarry, key };
  }

  it.each([
    ['truncated JSON', '{"formatVersion":1,"changes":[{"id'],
    ['a newer format', '{"formatVersion":2,"changes":[],"replacedChangeIds":[]}'],
    [
      'a change without a record',
      '{"formatVersion":1,"changes":[{"id":"a","sequence":1}],"replacedChangeIds":[]}',
    ],
  ])('with %s is reported and kept, and blocks nothing', async (_title, text) => {
    const { phone, key, listServerEntries } = await prepareUnreadableItem(text);

    await phone.reconnect();

    expect(listServerEntries()).toHaveLength(1);
    expect(phone.getState().queue.unreadableKeys).toEqual([key]);
    expect(phone.storage.items.get(key)).toBe(text);
  });

  it('is removed alone when it is discarded', async () => {
    const { phone, key } = await prepareUnreadableItem('?');

    await phone.getSession().discardUnreadableKey(key);

    expect(phone.storage.items.has(key)).toBe(false);
    expect(phone.listQueueKeys()).toHaveLength(1);
  });
});

describe('the replica is rebuilt, with the queue kept,', () => {
  const runSql = (source) => (phone) => phone.read((database) => database.execAsync(source));

  it.each([
    ['when its header is destroyed', (phone) => phone.replicaStorage.damageFile(0)],
    ['when its tables are destroyed', (phone) => phone.replicaStorage.damageFile(4 * SQLITE_PAGE_SIZE)],
    ['when a stored value is no longer JSON', runSql(`UPDATE entries SET record = '{'`)],
    ['when its schema version is another', runSql('PRAGMA user_version = 999')],
  ])('%s', async (_title, damageReplica) => {
    const { api, phone, listServerEntries } = await prepareQueuedExpense();
    await damageReplica(phone);

    await phone.restart();
    await phone.reconnect();

    expect(countFirstPages(api)).toBe(2);
    expect(listServerEntries()).toHaveLength(1);
    expect(await readCash(phone)).toBe(800_000);
  });

  it('when a screen finds the damage while the app runs', async () => {
    const { phone } = await prepareQueuedExpense();
    await phone.replicaStorage.damageFile(0);

    await expect(readCash(phone)).rejects.toThrow('not a database');
    expect(phone.getState().sync.isFirstSyncComplete).toBe(false);

    await phone.reconnect();
    expect(await readCash(phone)).toBe(800_000);
  });
});

it('refuses a Save that Android could store but not read back', async () => {
  const { phone } = await prepareQueuedExpense();
  // JSON writes a control character as six, so few records reach the limit.
  const writes = Array.from({ length: 100 }, () =>
    createWrite('customer', { name: 'A', note: '\u0001'.repeat(1000) }),
  );

  await expect(phone.save(...writes)).rejects.toMatchObject({ code: 'limit_exceeded' });
});

it('drops a record from the replica when its change left the queue just before a kill', async () => {
  const { phone } = await prepareQueuedExpense();
  phone.storage.items.delete(phone.listQueueKeys()[0]);

  await phone.restart();

  expect((await phone.read(listEntries)).items).toEqual([]);
});
