import type { UseQueryResult } from '@tanstack/react-query';
import type { DateRange } from '@toshdaftar/domain';

import {
  findDeliveryNote,
  findPayslip,
  findStatement,
  type DeliveryNoteData,
  type DocumentData,
  type PayslipData,
  type StatementData,
} from '../../database/queries/documents';
import { useReplicaQuery, type ReplicaQueryOptions } from './useReplicaQuery';
import { useSession } from './useSession';

export type { DeliveryNoteData, DocumentData, PayslipData, StatementData };

/** Only for members who receive every entry. The previous range's data stays until the new one is read. */
export function useStatement(customerId: string, range: DateRange): UseQueryResult<StatementData | null> {
  return useReplicaQuery(
    ['statement', customerId, range],
    (database) => findStatement(database, customerId, range),
    { keepsPreviousData: true },
  );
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
