// The fake server stores no totals. It calculates each one from the entries when asked.
import { calculateWageTotals, DIVISIONS, getMonth, getPostings, sumIntegers } from '@toshdaftar/domain';

export function sumLedger(state, ledger, subjectId, divisions = DIVISIONS) {
  const postings = state
    .listRecords('entry')
    .filter(({ division }) => divisions.includes(division))
    .flatMap(getPostings)
    .filter((posting) => posting.ledger === ledger && posting.subjectId === subjectId);
  return sumIntegers(postings.map(({ value }) => value));
}

export function listWageTotals(state, worker) {
  const entries = state.listRecords('entry');
  const months = new Set(entries.map(({ date }) => getMonth(date)));
  return [...months].flatMap((month) => calculateWageTotals(worker, entries, month, state.business.currency));
}
