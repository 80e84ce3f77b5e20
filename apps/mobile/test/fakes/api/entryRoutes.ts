import {
  assertLoanNotOverpaid,
  assertNoIssues,
  createEntryRecord,
  deleteEntryRecord,
  getEntryReferences,
  getLowestStock,
  getPostings,
  restoreMasterRecord,
  sumIntegers,
  updateEntryRecord,
} from '@toshdaftar/domain';

import { createWriteRoutes } from './writeRoutes';

/** Returns a subject's postings as they will be once `entry` is stored. */
function listPostingsWith(state, entry, ledger, subjectId) {
  return [...state.listRecords('entry').filter(({ id }) => id !== entry.id), entry]
    .flatMap(getPostings)
    .filter((posting) => posting.ledger === ledger && posting.subjectId === subjectId);
}

function sumPostings(postings) {
  return sumIntegers(postings.map(({ value }) => value));
}

function takesStockBelowZero(state, entry) {
  if (entry.kind !== 'sale' || entry.stockUnit === null) return false;
  const postings = listPostingsWith(state, entry, 'stock', entry.productId);
  const laterPostings = postings.filter(({ date }) => date > entry.date);
  return getLowestStock(sumPostings(postings), laterPostings) < 0;
}

/** Applies the rules that depend on other records, and returns the entry to store. */
function completeEntry(entry, { state, member }) {
  const references = getEntryReferences(entry).map((reference) => ({
    ...reference,
    record: state.records[reference.entity].get(reference.id),
  }));
  assertNoIssues(
    references.filter(({ record }) => !record).map(({ field }) => ({ field, reason: 'unknown_reference' })),
  );
  if (entry.loanId) {
    const loanTotal = sumPostings(listPostingsWith(state, entry, 'loan', entry.loanId));
    assertLoanNotOverpaid(state.records.loan.get(entry.loanId).principal, loanTotal, 'amount');
  }
  for (const { entity, record } of references) {
    if (record.deleted) state.saveRecord(entity, restoreMasterRecord(record), { member });
  }
  return { ...entry, negativeStock: takesStockBelowZero(state, entry) };
}

function getContext({ state, member }) {
  return state.getWriteContext(member);
}

export const entryRoutes = createWriteRoutes('entry', {
  createRecord: (request) => completeEntry(createEntryRecord(request.body, getContext(request)), request),
  updateRecord: (entry, request) =>
    completeEntry(updateEntryRecord(entry, request.body, getContext(request)), request),
  deleteRecord: (entry, request) => deleteEntryRecord(entry, getContext(request)),
});
