import { AppState } from 'react-native';

import type { AppStateMonitor } from '../sync/services';

export const appStateMonitor: AppStateMonitor = {
  subscribe: (listener) => {
    const subscription = AppState.addEventListener('change', (status) => listener(status === 'active'));
    return () => subscription.remove();
  },
};
