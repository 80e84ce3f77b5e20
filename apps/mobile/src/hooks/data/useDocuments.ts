import type { UseQueryResult } from '@tanstack/react-query';
import type { DateRange } from '@toshdaftar/domain';

import {
  findDeliveryNote,
  findPayslip,
  findStatement,
  findStatementSummary,
  type DeliveryNoteData,
  type DocumentData,
  type PayslipData,
  type StatementData,
  type StatementSummary,
} from '../../database/queries/documents';
import { useReadReplica, useReplicaQuery, type ReplicaQueryOptions } from './useReplicaQuery';
import { useSession } from './useSession';

export type { DeliveryNoteData, DocumentData, PayslipData, StatementData, StatementSummary };

/** Only for members who receive every entry. The previous range's data stays until the new one is read. */
export function useStatementSummary(
  customerId: string,
  range: DateRange,
): UseQueryResult<StatementSummary | null> {
  return useReplicaQuery(
    ['statementSummary', customerId, range],
    (database) => findStatementSummary(database, customerId, range),
    { keepsPreviousData: true },
  );
}

/** Returns the function that reads the statement with all of its rows. */
export function useLoadStatement(customerId: string, range: DateRange): () => Promise<StatementData> {
  const readReplica = useReadReplica();
  return async () => {
    const statement = await readReplica((database) => findStatement(database, customerId, range));
    if (!statement) throw new Error(`customer ${customerId} is not in the replica or was rejected`);
    return statement;
  };
}

/** Returns one worker's month with the entries behind it. `data` is `null` without `workerId` or pay terms. */
export function usePayslip(
  workerId: string | null,
  month: string,
  options?: ReplicaQueryOptions,
): UseQueryResult<PayslipData | null> {
  const { currency } = useSession().business;
  return useReplicaQuery(
    ['payslip', workerId, month, currency],
    async (database) => (workerId === null ? null : findPayslip(database, workerId, month, currency)),
    options,
  );
}

export function useDeliveryNote(entryId: string): UseQueryResult<DeliveryNoteData | null> {
  return useReplicaQuery(['deliveryNote', entryId], (database) => findDeliveryNote(database, entryId));
}
