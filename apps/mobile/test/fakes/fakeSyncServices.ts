import { createFakeApi } from './api/fakeApi';
import { createFakeClock } from './fakeClock';
import { createFakeAppState, createFakeNetwork } from './fakeMonitors';
import { createFakeReplicaStorage } from './fakeReplicaStorage';
import { createFakeStorage } from './fakeStorage';

/**
 * Returns the services of one phone, with `api`, the fake server that it talks to.
 * To restart the phone, stop its runtime and create another from the same services.
 * For a second phone of the same business, pass the first one's `api`.
 */
export function createFakeSyncServices({
  api,
  clock = api?.clock ?? createFakeClock(),
  storage = createFakeStorage(),
} = {}) {
  const server = api ?? createFakeApi({ clock });
  const network = createFakeNetwork();
  return {
    api: server,
    apiUrl: 'https://api.test',
    async httpAdapter(config) {
      if (!network.isOnline()) throw new Error('Network Error');
      return server.httpAdapter(config);
    },
    storage,
    replicaStorage: createFakeReplicaStorage(),
    network,
    appState: createFakeAppState(),
    clock,
  };
}
