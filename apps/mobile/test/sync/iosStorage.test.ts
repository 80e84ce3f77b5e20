import { getErrorCode } from '../../src/sync/errorCodes';
import { createFakeIosStorage } from '../fakes/fakeIosStorage';
import { startSignedInPhone } from '../fakes/testPhone';
import { createQuarry } from './fixtures';

async function startOfflinePhone() {
  const quarry = createQuarry();
  const storage = createFakeIosStorage();
  const phone = await startSignedInPhone(quarry.api, quarry.api.owner, { storage });
  phone.goOffline();
  return { ...quarry, phone, storage };
}

describe('a full disk on iOS', () => {
  it('is recognized in any language', async () => {
    const { phone, storage, buildExpense } = await startOfflinePhone();
    storage.setDiskFull(true);

    expect(await phone.createRecord('entry', buildExpense()).catch(getErrorCode)).toBe('storage_full');
  });

  it('does not double an expense that is entered again after its Save failed', async () => {
    const { phone, storage, buildExpense, listServerEntries } = await startOfflinePhone();
    storage.setDiskFull(true);
    await expect(phone.createRecord('entry', buildExpense())).rejects.toThrow();
    storage.setDiskFull(false);
    await phone.createRecord('entry', buildExpense());

    storage.reloadManifest();
    await phone.restart();
    await phone.reconnect();

    expect(listServerEntries()).toHaveLength(1);
  });

  it('does not lose the payment of a part-paid sale when only the sale has been sent', async () => {
    const { phone, storage, buildPartPaidSaleWrites, listServerEntries } = await startOfflinePhone();
    await phone.save(...buildPartPaidSaleWrites());
    storage.setDiskFull(true);
    await phone.reconnect();

    storage.setDiskFull(false);
    storage.reloadManifest();
    await phone.restart();
    await phone.sync();

    expect(listServerEntries().map(({ kind }) => kind)).toEqual(['sale', 'payment_in']);
  });
});
