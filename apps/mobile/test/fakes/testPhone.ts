import { randomUUID } from 'node:crypto';

import { findEntry } from '../../src/database/queries/entries';
import { createAppRuntime } from '../../src/runtime/createAppRuntime';
import { createFakeSyncServices } from './fakeSyncServices';

const runningPhones = new Set();

afterEach(async () => {
  for (const phone of runningPhones) await phone.runtime.stop();
  runningPhones.clear();
});

export const createWrite = (entity, fields) => ({
  entity,
  action: 'create',
  input: { id: randomUUID(), ...fields },
});
export const updateWrite = (entity, id, changes) => ({ entity, action: 'update', id, changes });
export const deleteWrite = (entity, id) => ({ entity, action: 'delete', id });

/** Starts the app's runtime, without an interface and signed out. It is stopped after the test. */
export async function startPhone(api, { clock, storage } = {}) {
  const services = createFakeSyncServices({ api, clock, storage });
  const phone = {
    ...services,
    runtime: createAppRuntime(services),

    getSession: () => phone.runtime.getSession(),
    getState: () => phone.runtime.store.getState(),
    getQueue: () => phone.getState().queue.items,
    getQueueStatuses: () => phone.getQueue().map(({ status }) => status),
    listQueueKeys: () => [...services.storage.items.keys()].filter((key) => key.startsWith('queue:')),

    /** Calls a function of `src/database/queries` with the replica and `parameters`. */
    read: (query, ...parameters) =>
      phone.getSession().readReplica((database) => query(database, ...parameters)),
    findEntry: (id) => phone.read(findEntry, id),

    save: (...writes) => phone.getSession().saveWrites(writes),
    /** Returns the id of the new record. */
    async createRecord(entity, fields) {
      const write = createWrite(entity, fields);
      await phone.save(write);
      return write.input.id;
    },
    updateRecord: (entity, id, changes) => phone.save(updateWrite(entity, id, changes)),
    deleteRecord: (entity, id) => phone.save(deleteWrite(entity, id)),

    sync: () => phone.getSession().sync(),
    goOffline: () => services.network.setOnline(false),
    async reconnect() {
      services.network.setOnline(true);
      await phone.sync();
    },
    async signIn({ login, password }) {
      await phone.runtime.signIn({ login, password });
      await phone.sync();
    },
    async restart() {
      await phone.runtime.stop();
      phone.runtime = createAppRuntime(services);
      await phone.runtime.ready;
    },
  };
  runningPhones.add(phone);
  await phone.runtime.ready;
  return phone;
}

/** Starts a phone on which `member` has signed in and synced. */
export async function startSignedInPhone(api, member = api.owner, options = {}) {
  const phone = await startPhone(api, options);
  await phone.signIn(member);
  return phone;
}
