import {
  assertMonthClosable,
  assertOwner,
  parsePeriodId,
  parseReopening,
  UNSYNCED_VERSION,
  type Member,
  type PeriodClose,
  type PeriodFindings,
} from '@toshdaftar/domain';

import type { CoreDependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { findPeriod } from '../../repositories/periods';
import { runWrite, type Write } from '../writes/runWrite';
import { getPeriodFindings } from './periodFindings';

export interface PeriodCheckRequest {
  pendingEntryIds?: readonly string[];
}

export interface PeriodCheckResult extends PeriodFindings {
  period: PeriodClose;
}

const OPEN_STATE = { status: 'open', closedBy: null, closedAt: null } as const;

/** `storedPeriod` is `null` for a period that has always been open. */
async function loadPeriod(
  { transaction, business }: Write,
  id: string,
): Promise<{ period: PeriodClose; storedPeriod: PeriodClose | null }> {
  const key = parsePeriodId(id);
  if (!key) throw new ApiError('validation_failed', `id ${id} is not of the form quarry_2026-03`, 'id');
  const storedPeriod = (await findPeriod(transaction, business.id, id)) ?? null;
  const openPeriod = { id, businessId: business.id, ...key, ...OPEN_STATE, version: UNSYNCED_VERSION };
  return { period: storedPeriod ?? openPeriod, storedPeriod };
}

export async function checkPeriod(
  dependencies: CoreDependencies,
  member: Member,
  id: string,
  { pendingEntryIds = [] }: PeriodCheckRequest,
): Promise<PeriodCheckResult> {
  assertOwner(member);
  return runWrite(dependencies, member, async (write) => {
    const { period, storedPeriod } = await loadPeriod(write, id);
    const findings = await getPeriodFindings(write, period, pendingEntryIds);
    const status = findings.problems.length === 0 ? 'checked' : 'open';
    if (period.status === 'closed' || period.status === status) return { period, ...findings };

    const after: PeriodClose = { ...period, status };
    return { period: await write.saveRecord({ entity: 'period', before: storedPeriod, after }), ...findings };
  });
}

export async function closePeriod(
  dependencies: CoreDependencies,
  member: Member,
  id: string,
  { pendingEntryIds = [] }: PeriodCheckRequest,
): Promise<PeriodClose> {
  assertOwner(member);
  return runWrite(dependencies, member, async (write) => {
    const { period, storedPeriod } = await loadPeriod(write, id);
    if (period.status === 'closed') return period;
    assertMonthClosable(period.month, write.today);

    const { problems } = await getPeriodFindings(write, period, pendingEntryIds);
    if (problems.length > 0) {
      const codes = [...new Set(problems.map(({ code }) => code))];
      throw new ApiError('period_check_failed', `period ${id} has problems: ${codes.join(', ')}`);
    }
    const after: PeriodClose = { ...period, status: 'closed', closedBy: member.uid, closedAt: write.now };
    return write.saveRecord({ entity: 'period', before: storedPeriod, after });
  });
}

export async function reopenPeriod(
  dependencies: CoreDependencies,
  member: Member,
  id: string,
  values: object,
): Promise<PeriodClose> {
  assertOwner(member);
  const { reason } = parseReopening(values);
  return runWrite(dependencies, member, async (write) => {
    const { period } = await loadPeriod(write, id);
    if (period.status !== 'closed') return period;
    return write.saveRecord({
      entity: 'period',
      before: period,
      after: { ...period, ...OPEN_STATE },
      reason,
    });
  });
}
