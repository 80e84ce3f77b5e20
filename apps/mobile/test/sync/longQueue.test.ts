import { startSignedInPhone } from '../fakes/testPhone';
import { createQuarry, LONG_TEST_TIMEOUT_MS, readCash } from './fixtures';

const CHANGE_COUNT = 2_000;
const ANDROID_STORAGE_BYTES = 6_000_000;

it(
  'saves, shows and drains a queue of 2,000 changes',
  async () => {
    const { api, buildExpense, listServerEntries } = createQuarry();
    const phone = await startSignedInPhone(api);
    phone.goOffline();

    for (let index = 0; index < CHANGE_COUNT; index += 1)
      await phone.createRecord('entry', buildExpense({ amount: 100 }));
    await phone.restart();
    expect(phone.getQueue()).toHaveLength(CHANGE_COUNT);
    expect(await readCash(phone)).toBe(800_000);

    await phone.reconnect();
    expect(phone.listQueueKeys()).toEqual([]);
    expect(listServerEntries()).toHaveLength(CHANGE_COUNT);
    expect(await readCash(phone)).toBe(800_000);
  },
  LONG_TEST_TIMEOUT_MS,
);

it('does not sum a month again when the server accepts an expense', async () => {
  const { api, buildExpense } = createQuarry();
  const phone = await startSignedInPhone(api);
  phone.goOffline();
  await phone.createRecord('entry', buildExpense());
  phone.replicaStorage.failAlways(/INTO monthly_totals/);

  await phone.reconnect();

  expect(phone.getQueue()).toEqual([]);
});

it('stores a sale so compactly that 2,000 take under a third of the storage on Android', async () => {
  const { api, buildSale } = createQuarry();
  const phone = await startSignedInPhone(api);
  phone.goOffline();

  await phone.createRecord(
    'entry',
    buildSale({ trips: 1, vehiclePlate: '01 A 123 BC', note: 'Second site' }),
  );

  const [key] = phone.listQueueKeys();
  const byteCount = Buffer.byteLength(key + phone.storage.items.get(key));
  expect(byteCount * CHANGE_COUNT).toBeLessThan(ANDROID_STORAGE_BYTES / 3);
});
