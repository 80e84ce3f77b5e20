// These figures are whole only with Enterprise `view`, which the calling screen has to check.
import type { UseQueryResult } from '@tanstack/react-query';
import type { Division } from '@toshdaftar/domain';

import {
  getReportFigure,
  listBalancesBefore,
  listEarnedWages,
  type FigureFilter,
  type RecordAmount,
} from '../../database/queries/reportDetails';
import { useReplicaQuery } from './useReplicaQuery';

export type { FigureFilter, RecordAmount };

export function useReportFigure(filter: FigureFilter): UseQueryResult<number> {
  return useReplicaQuery(['reportFigure', filter], (database) => getReportFigure(database, filter));
}

export function useEarnedWages(month: string, division?: Division): UseQueryResult<RecordAmount[]> {
  return useReplicaQuery(['reportWages', month, division], (database) =>
    listEarnedWages(database, month, division),
  );
}

export function useBalancesBefore(date: string): UseQueryResult<RecordAmount[]> {
  return useReplicaQuery(['reportBalances', date], (database) => listBalancesBefore(database, date));
}
