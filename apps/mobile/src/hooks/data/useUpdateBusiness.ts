import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { BusinessChanges, VisibleBusiness } from '@toshdaftar/domain';

import { useRuntime } from './useRuntime';

/** Needs the server. `useSession` has the new settings when it resolves. */
export function useUpdateBusiness(): UseMutationResult<VisibleBusiness, Error, BusinessChanges> {
  const runtime = useRuntime();
  return useMutation({ mutationFn: (changes) => runtime.getSession().updateBusiness(changes) });
}
