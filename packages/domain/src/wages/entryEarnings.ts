import { getMonth } from '../dates';
import { UNSYNCED_VERSION } from '../model/masterRecords';
import { calculateMonthlyWages, type PaidWorker, type WageLine, type WorkEntry } from './monthlyWages';

export type WorkDraft = Pick<WorkEntry, 'kind' | 'division' | 'date' | 'trips' | 'tonnes' | 'workerIds'>;

/**
 * Returns what a listed worker earns from `draft` if it is their only entry of its date, or `null` if it
 * has none of the trips or tonnes that they are paid for.
 */
export function calculateEntryEarnings(
  worker: PaidWorker,
  draft: WorkDraft,
  currency: string,
): WageLine | null {
  const entry = { ...draft, id: 'draft', createdAt: draft.date, version: UNSYNCED_VERSION, deleted: false };
  return calculateMonthlyWages(worker, [entry], getMonth(draft.date), currency).lines[0] ?? null;
}
