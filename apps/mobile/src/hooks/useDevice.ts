import { createContext, use } from 'react';

import type { DeviceServices } from '../platform/services';

export const DeviceContext = createContext<DeviceServices | null>(null);

export function useDevice(): DeviceServices {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice needs a DeviceContext above it');
  return device;
}
