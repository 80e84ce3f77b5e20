import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { App } from '../../src/App';
import { appStateMonitor } from '../../src/platform/appStateMonitor';
import { sqliteReplicaStorage } from '../../src/platform/replicaStorage';
import type { AppServices } from '../../src/platform/services';
import { createFakeDevice } from './fakeDevice';
import { createFakeNetworkMonitor } from './fakeNetworkMonitor';
import { createFaultyReplicaStorage } from './faultyReplicaStorage';

const services: AppServices = {
  apiUrl: new URLSearchParams(location.search).get('apiUrl') ?? `http://${location.hostname}:4000`,
  storage: AsyncStorage,
  replicaStorage: createFaultyReplicaStorage(sqliteReplicaStorage),
  network: createFakeNetworkMonitor(),
  appState: appStateMonitor,
  clock: { now: () => new Date() },
  device: createFakeDevice(),
};

registerRootComponent(() => <App services={services} />);
