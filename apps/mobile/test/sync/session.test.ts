import { randomUUID } from 'node:crypto';

import { listEntries } from '../../src/database/queries/entries';
import { setPreference } from '../../src/runtime/preferences';
import { getErrorCode } from '../../src/sync/errorCodes';
import { listUnsentChangeCounts } from '../../src/sync/queue/unsentChangeCounts';
import { createDelayedResponse } from '../fakes/api/failures';
import { startPhone, startSignedInPhone } from '../fakes/testPhone';
import { countFirstPages, createQuarry, DAY_MS, readCash } from './fixtures';

it.each([
  ['invalid_credentials', ({ api, foreman }) => api.updateMember(foreman.uid, { password: randomUUID() })],
  ['disabled', ({ api, foreman }) => api.updateMember(foreman.uid, { active: false })],
  ['unreachable', ({ phone }) => phone.goOffline()],
])('fails a sign-in with %s and stays signed out', async (code, causeFailure) => {
  const { api, foreman } = createQuarry();
  const phone = await startPhone(api);
  causeFailure({ api, foreman, phone });

  expect(await phone.signIn(foreman).catch(getErrorCode)).toBe(code);
  expect(phone.getState().session.status).toBe('signed_out');
});

it('opens a stored session with its figures while no request is answered', async () => {
  const { api } = createQuarry();
  const phone = await startSignedInPhone(api);
  api.failAlways(/./, createDelayedResponse().failure);

  await phone.restart();

  expect(phone.getState()).toMatchObject({
    session: { status: 'signed_in' },
    sync: { isFirstSyncComplete: true },
  });
  expect(await readCash(phone)).toBe(1_000_000);
});

it('returns to Sign-in at start when the token has expired, even offline', async () => {
  const { api } = createQuarry();
  const phone = await startSignedInPhone(api);
  phone.goOffline();

  api.clock.advanceBy(31 * DAY_MS);
  await phone.restart();

  expect(phone.getState().session).toMatchObject({ status: 'signed_out', signOutReason: 'expired' });
});

it('keeps the replica for a member who signs in again after an expiry', async () => {
  const { api } = createQuarry();
  const phone = await startSignedInPhone(api);
  api.clock.advanceBy(31 * DAY_MS);
  await phone.sync();

  await phone.signIn(api.owner);

  expect(countFirstPages(api)).toBe(1);
});

it('shows nothing of an expired session to the next member', async () => {
  const { api, foreman } = createQuarry();
  const phone = await startSignedInPhone(api);
  api.clock.advanceBy(31 * DAY_MS);
  await phone.sync();

  await phone.signIn(foreman);

  expect(await readCash(phone)).toBeNull();
});

it('refreshes the token, so that a phone in use outlives its first token', async () => {
  const { api } = createQuarry();
  const phone = await startSignedInPhone(api);
  api.clock.advanceBy(20 * DAY_MS);
  await phone.sync();

  api.clock.advanceBy(20 * DAY_MS);
  await phone.restart();

  expect(phone.getState().session.status).toBe('signed_in');
});

it.each([
  ['at sign-out', (phone) => phone.runtime.signOut()],
  [
    'when the member is disabled',
    (phone, { uid }) => phone.api.updateMember(uid, { active: false }) && phone.sync(),
  ],
])('deletes the replica and the token %s', async (_title, endSession) => {
  const { api, foreman } = createQuarry();
  const phone = await startSignedInPhone(api, foreman);

  await endSession(phone, foreman);

  expect(phone.replicaStorage.hasFile()).toBe(false);
  expect(phone.storage.items.has('session')).toBe(false);
});

it('stays signed in when a sync meets the old token during a password change', async () => {
  const { api } = createQuarry();
  const phone = await startSignedInPhone(api);
  const response = createDelayedResponse();
  api.failOnce(/change-password/, response.failure);
  const change = phone
    .getSession()
    .changePassword({ currentPassword: api.owner.password, newPassword: randomUUID() });
  await response.answered;
  api.failOnce(/GET \/sync/, (forward) => {
    setTimeout(response.release);
    return forward();
  });

  await Promise.all([phone.sync(), change]);
  await phone.sync();

  expect(phone.getState()).toMatchObject({ session: { status: 'signed_in' }, sync: { errorCode: null } });
});

describe('a shared phone', () => {
  async function prepareUnsentSales() {
    const quarry = createQuarry();
    const phone = await startSignedInPhone(quarry.api, quarry.foreman);
    phone.goOffline();
    await phone.createRecord('entry', quarry.buildSale());
    await phone.createRecord('entry', quarry.buildSale());
    await phone.runtime.signOut();
    phone.network.setOnline(true);
    return { ...quarry, phone };
  }

  it('tells whose changes are unsent', async () => {
    const { phone, foreman } = await prepareUnsentSales();

    expect(await listUnsentChangeCounts(phone.storage)).toEqual([
      { uid: foreman.uid, name: 'Foreman', count: 2 },
    ]);
  });

  it('neither shows nor sends them for another member', async () => {
    const { api, phone, listServerEntries } = await prepareUnsentSales();

    await phone.signIn(api.owner);

    expect(phone.getQueue()).toEqual([]);
    expect((await phone.read(listEntries)).items).toEqual([]);
    expect(listServerEntries()).toEqual([]);
  });

  it('sends them as their author at the next sign-in', async () => {
    const { api, phone, foreman, listServerEntries } = await prepareUnsentSales();
    await phone.signIn(api.owner);
    await phone.runtime.signOut();

    await phone.signIn(foreman);

    expect(listServerEntries().map(({ createdBy }) => createdBy)).toEqual([foreman.uid, foreman.uid]);
  });
});

it('keeps a stored preference when another is set after a failed read', async () => {
  const phone = await startPhone(createQuarry().api);
  setPreference(phone.storage, phone.runtime.store, 'language', 'uz');
  phone.storage.failOnce(/^multiGet preference/);
  await phone.restart();

  setPreference(phone.storage, phone.runtime.store, 'theme', 'light');
  await phone.restart();

  expect(phone.getState().preferences).toEqual({ language: 'uz', theme: 'light', csvFormat: 'standard' });
});
