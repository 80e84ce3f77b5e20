import type { UseQueryResult } from '@tanstack/react-query';
import type { PeriodClose } from '@toshdaftar/domain';
import { useMemo } from 'react';

import { listClosedPeriodIds, listPeriods } from '../../database/queries/periods';
import { useReplicaQuery } from './useReplicaQuery';

/** Returns the periods that were ever checked or closed. Any other period is open. */
export function usePeriods(): UseQueryResult<PeriodClose[]> {
  return useReplicaQuery(['periods'], listPeriods);
}

/** For `isDateClosed`. It is empty while loading; a Save checks the period again. */
export function useClosedPeriodIds(): ReadonlySet<string> {
  const { data } = useReplicaQuery(['closedPeriodIds'], listClosedPeriodIds);
  return useMemo(() => new Set(data), [data]);
}
