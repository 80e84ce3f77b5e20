import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';

import type { NetworkMonitor } from '../sync/services';
import { appStateMonitor } from './appStateMonitor';
import { phoneDevice } from './phoneDevice';
import { sqliteReplicaStorage } from './replicaStorage';
import type { AppServices } from './services';

const DEFAULT_SERVER_PORT = 4000;

/** Without `EXPO_PUBLIC_API_URL`, the server is expected on the computer that serves the JavaScript bundle. */
function getApiUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  const bundlerAddress = Constants.expoConfig?.hostUri;
  if (!bundlerAddress) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');
  return `http://${new URL(`http://${bundlerAddress}`).hostname}:${DEFAULT_SERVER_PORT}`;
}

function createNetworkMonitor(): NetworkMonitor {
  // The reachability probe would contact a third party. Sync itself shows whether the server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // iOS does not report the changes that happen while the app is in the background.
  appStateMonitor.subscribe((isForeground) => {
    if (isForeground) void NetInfo.refresh();
  });
  return {
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

export function createPhoneServices(): AppServices {
  return {
    apiUrl: getApiUrl(),
    storage: AsyncStorage,
    replicaStorage: sqliteReplicaStorage,
    network: createNetworkMonitor(),
    appState: appStateMonitor,
    clock: { now: () => new Date() },
    device: phoneDevice,
  };
}
