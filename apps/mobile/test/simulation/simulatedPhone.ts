import axios from 'axios';

import { createAppRuntime } from '../../src/runtime/createAppRuntime';
import { createFakeAppState, createFakeNetwork } from '../fakes/fakeMonitors';
import { createFakeReplicaStorage } from '../fakes/fakeReplicaStorage';
import { createFakeStorage } from '../fakes/fakeStorage';

const sendOverHttp = axios.getAdapter('http');
const STORAGE_WRITE = /^(setItem|removeItem|deleteDatabase|COMMIT)/;

/** Each takes the place of the server for one request. */
export const NETWORK_FAULTS = {
  lostRequest() {
    throw new Error('Network Error');
  },
  async lostResponse(forward) {
    await forward();
    throw new Error('timeout of 15000ms exceeded');
  },
  unavailable: () => ({ status: 503, data: '{"code":"unavailable","message":"PostgreSQL is unreachable"}' }),
  captivePortal: () => ({ status: 200, data: '<!doctype html><title>Sign in to Wi-Fi</title>' }),
};

/** The app's real runtime, on storage in memory, talking to the real server over HTTP. */
export function createSimulatedPhone({ name, apiUrl, credentials, clock }) {
  const storage = createFakeStorage();
  const replicaStorage = createFakeReplicaStorage();
  const network = createFakeNetwork();
  const appState = createFakeAppState();
  /** One item per coming request: a fault, or `null` to let the request through. */
  let plannedFaults = [];
  let writeCountUntilKill = Infinity;
  const isKilled = () => writeCountUntilKill < 0;

  // A killed app can no longer read, write or send, so its error handlers have no effect either.
  const killSwitch = {
    test(operation) {
      if (STORAGE_WRITE.test(operation)) writeCountUntilKill -= 1;
      return isKilled();
    },
  };
  storage.failAlways(killSwitch);
  replicaStorage.failAlways(killSwitch);

  async function sendRequest(config) {
    if (isKilled() || !network.isOnline()) throw new Error('Network Error');
    if (config.params?.since === 0) phone.firstPageRequestCount += 1;
    const forward = () => sendOverHttp({ ...config, proxy: false });
    const fault = plannedFaults.shift();
    return fault ? { headers: {}, config, ...(await fault(forward)) } : forward();
  }

  const phone = {
    name,
    runtime: null,
    network,
    firstPageRequestCount: 0,
    isKilled,
    getState: () => phone.runtime.store.getState(),
    getSession: () => phone.runtime.getSession(),
    getMember: () => phone.getState().session.profile.member,
    getQueue: () => phone.getState().queue.items,
    isSignedIn: () => phone.getState().session.status === 'signed_in',
    isUsable: () => phone.isSignedIn() && phone.getState().sync.isFirstSyncComplete && !isKilled(),
    read: (query, ...parameters) =>
      phone.getSession().readReplica((database) => query(database, ...parameters)),

    failRequest(requestIndex, fault) {
      plannedFaults = [...Array(requestIndex).fill(null), fault];
    },
    killAfterWrites(writeCount) {
      writeCountUntilKill = writeCount;
    },
    clearFaults() {
      plannedFaults = [];
      writeCountUntilKill = Infinity;
      network.setOnline(true);
    },

    async restart() {
      await phone.runtime?.stop();
      writeCountUntilKill = Infinity;
      phone.runtime = createAppRuntime({
        apiUrl,
        httpAdapter: sendRequest,
        storage,
        replicaStorage,
        network,
        appState,
        clock,
      });
      // In the background no timer starts a sync, so the seed alone decides when one runs.
      appState.setForeground(false);
      await phone.runtime.ready;
    },

    /** Does what its member would: signs in if asked to, syncs, and opens the app again if it was killed. */
    async sync() {
      if (!phone.isSignedIn()) await Promise.allSettled([phone.runtime.signIn(credentials)]);
      if (phone.isSignedIn()) await phone.getSession().sync();
      if (!isKilled()) return;
      await phone.restart();
      await phone.sync();
    },
  };
  return phone;
}
