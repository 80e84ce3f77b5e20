import type { Entry } from '../model/entry';
import { calculateBalance } from './balances';
import { getPostings } from './postings';

/**
 * Returns an account's balance or a loan's outstanding principal as it would be without `entry`.
 * A form that edits `entry` compares its new amount with this.
 * @param balance Includes `entry`.
 */
export function calculateBalanceWithoutEntry(
  balance: number,
  entry: Entry,
  subject: { ledger: 'account' | 'loan'; id: string },
): number {
  const posting = getPostings(entry).find(
    ({ ledger, subjectId }) => ledger === subject.ledger && subjectId === subject.id,
  );
  return calculateBalance(balance, -(posting?.value ?? 0));
}
