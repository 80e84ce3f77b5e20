import { hasChangedField } from '../collections';
import { MIN_DATE } from '../limits';
import type { PayTerms } from '../model/masterRecords';

/** Returns the item of `rateHistory` that applies on `date`. */
export function getPayTerms(rateHistory: readonly PayTerms[], date: string): PayTerms {
  const terms = rateHistory
    .filter(({ effectiveFrom }) => effectiveFrom === null || effectiveFrom <= date)
    .at(-1);
  if (!terms) throw new Error(`rateHistory has no terms for date ${date}`);
  return terms;
}

/** Returns `rateHistory` with everything from `terms.effectiveFrom` on replaced by `terms`. */
export function replacePayTerms(
  rateHistory: readonly PayTerms[],
  terms: PayTerms & { effectiveFrom: string },
): PayTerms[] {
  const earlierTerms = rateHistory.filter(
    ({ effectiveFrom }) => effectiveFrom === null || effectiveFrom < terms.effectiveFrom,
  );
  const previousTerms = earlierTerms.at(-1);
  const isUnchanged = previousTerms?.payBasis === terms.payBasis && previousTerms.rate === terms.rate;
  return isUnchanged ? earlierTerms : [...earlierTerms, terms];
}

/** Returns the first date on which two histories pay differently, or `null`. Earlier wages are unaffected. */
export function findFirstChangedDate(before: readonly PayTerms[], after: readonly PayTerms[]): string | null {
  const startDates = [...before, ...after].map(({ effectiveFrom }) => effectiveFrom ?? MIN_DATE).sort();
  const isChangedOn = (date: string): boolean =>
    hasChangedField(getPayTerms(before, date), getPayTerms(after, date), ['payBasis', 'rate']);
  return startDates.find(isChangedOn) ?? null;
}
