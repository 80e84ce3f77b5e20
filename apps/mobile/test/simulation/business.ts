import { randomUUID } from 'node:crypto';

import { DIVISIONS } from '@toshdaftar/domain';

import { createApiClient } from '../../src/api/apiClient';
import { createFakeClock } from '../fakes/fakeClock';
import { createSimulatedPhone } from './simulatedPhone';

export const ALL_GRANTS = { view: true, create: true, edit: true, delete: true };
export const ACCOUNTANT_PERMISSIONS = { quarry: ALL_GRANTS, crusher: ALL_GRANTS, enterprise: ALL_GRANTS };
export const FOREMAN_PERMISSIONS = { quarry: ALL_GRANTS };

function generateCredentials() {
  return { login: randomUUID(), password: randomUUID() };
}

async function addStartingRecords(api) {
  const addId = (fields) => ({ id: randomUUID(), ...fields });
  await api.createAccount(addId({ name: 'Cash', type: 'cash', openingBalance: 5_000_000 }));
  await api.createAccount(addId({ name: 'Bank', type: 'bank' }));
  await api.createCustomer(addId({ name: 'Customer', openingDebt: 1_000_000 }));
  await api.createWorker(addId({ name: 'Driver', payBasis: 'tonne', rate: 5_000 }));
  await api.createWorker(addId({ name: 'Guard', payBasis: 'monthly', rate: 3_000_000 }));
  await api.createLoan(addId({ lender: 'Lender', principal: 300_000, startDate: '2026-01-01' }));
  const gravel = await api.createProduct(addId({ name: 'Gravel', unit: 't', maxPrice: 60_000 }));
  const openingStock = { productId: gravel.id, qty: 5_000, reason: 'Opening stock' };
  await api.createEntry(
    addId({ kind: 'adjustment', division: 'enterprise', date: '2026-01-01', ...openingStock }),
  );
}

/** Creates a business on the real server, with three phones that have signed in and synced. */
export async function createSimulatedBusiness(server) {
  const apiUrl = server.url;
  const clock = createFakeClock();
  const credentials = {
    owner: generateCredentials(),
    accountant: generateCredentials(),
    foreman: generateCredentials(),
  };
  await server.setTime(clock.now());
  await server.createOwner(credentials.owner);

  let token = '';
  /** The owner's connection for what needs the server. No fault is injected into it. */
  const ownerApi = createApiClient({ apiUrl, getToken: () => token });
  async function signInOwner() {
    ({ token } = await ownerApi.signIn(credentials.owner));
  }
  await signInOwner();
  await ownerApi.updateBusiness({ name: 'Simulated Quarry', divisions: [...DIVISIONS] });
  const staff = [
    await ownerApi.createStaff({
      name: 'Accountant',
      permissions: ACCOUNTANT_PERMISSIONS,
      ...credentials.accountant,
    }),
    await ownerApi.createStaff({ name: 'Foreman', permissions: FOREMAN_PERMISSIONS, ...credentials.foreman }),
  ];
  await addStartingRecords(ownerApi);
  const { items: setupLogItems } = await ownerApi.listLogItems();

  const phones = Object.keys(credentials).map((name) =>
    createSimulatedPhone({ name, apiUrl, credentials: credentials[name], clock }),
  );
  for (const phone of phones) {
    await phone.restart();
    await phone.sync();
  }

  return {
    phones,
    staff,
    ownerApi,
    setupLogItemCount: setupLogItems.length,
    /** Every write whose Save resolved: `{ phone, write, recordId, marker, isWithdrawn }`. */
    savedWrites: [],
    markerCount: 0,
    async advanceTime(durationMs) {
      clock.advanceBy(durationMs);
      await server.setTime(clock.now());
      await signInOwner();
    },
    stop: () => Promise.all(phones.map((phone) => phone.runtime.stop())),
  };
}
