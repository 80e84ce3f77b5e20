import type { UseQueryResult } from '@tanstack/react-query';
import { summarizeLoan, type LoanSummary } from '@toshdaftar/domain';

import type { ListedEntry } from '../../database/queries/entryPages';
import { listLoanEntries } from '../../database/queries/loanEntries';
import { listLoans, type LoanWithOutstanding } from '../../database/queries/masterRecords';
import { useReplicaQuery } from './useReplicaQuery';
import { useSession } from './useSession';

export type LoanWithSummary = LoanWithOutstanding & LoanSummary;

/** Returns the `loan_in` entries of a loan, rejected ones included. A new loan has no `loanId`, and none. */
export function useLoanReceipts(loanId: string | undefined): UseQueryResult<ListedEntry[]> {
  return useReplicaQuery(['loanReceipts', loanId], async (database) => {
    const entries = loanId ? await listLoanEntries(database, loanId) : [];
    return entries.filter(({ kind }) => kind === 'loan_in');
  });
}

/** Returns one loan with its figures at the end of `toDate`. `data` is `null` if `id` is missing or unknown. */
export function useLoanWithSummary(
  id: string | null,
  toDate: string,
): UseQueryResult<LoanWithSummary | null> {
  const { currency } = useSession().business;
  return useReplicaQuery(['loanWithSummary', id, toDate, currency], async (database) => {
    const [loan] = id ? await listLoans(database, id) : [];
    if (!loan) return null;
    const countedEntries = (await listLoanEntries(database, loan.id)).filter(({ isCounted }) => isCounted);
    return { ...loan, ...summarizeLoan(loan, countedEntries, toDate, currency) };
  });
}
