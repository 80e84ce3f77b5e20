import { use } from 'react';
import { useSelector } from 'react-redux';

import type { AppRuntime } from '../../runtime/createAppRuntime';
import { RuntimeContext } from '../../runtime/RuntimeProvider';
import type { RootState } from '../../store/store';

/** For the other data hooks. Screens use those. */
export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeProvider above it');
  return runtime;
}

export const useAppSelector = useSelector.withTypes<RootState>();
