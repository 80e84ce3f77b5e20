import type { Ledger } from '@toshdaftar/domain';

import type { SubjectTotal } from '../../repositories/allTimeTotals';

export type TotalLookup = (ledger: Ledger, subjectId: string) => number;

/** The lookup returns 0 for a subject that is not in `totals`. */
export function createTotalLookup(totals: readonly SubjectTotal[]): TotalLookup {
  const totalsByKey = new Map(
    totals.map(({ ledger, subjectId, total }) => [`${ledger} ${subjectId}`, total]),
  );
  return (ledger, subjectId) => totalsByKey.get(`${ledger} ${subjectId}`) ?? 0;
}
