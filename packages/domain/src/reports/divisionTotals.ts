import { fromLedgerValue, OTHER_INCOME_SUBJECT, type Ledger, type MonthlyTotal } from '../ledgers/ledgers';
import type { Division } from '../model/business';
import { sumIntegers } from '../numbers/decimal';

/** The ledgers that `sumOutputAndSales` reads. */
export const OUTPUT_AND_SALES_LEDGERS: readonly Ledger[] = [
  'produced_tonnes',
  'produced_bags',
  'extraction_trips',
  'income',
  'sold_tonnes',
];

export interface OutputAndSales {
  producedTonnes: number;
  producedBags: number;
  extractionTrips: number;
  /** Without other income. */
  salesAmount: number;
  soldTonnes: number;
}

export function sumOutputAndSales(
  monthlyTotals: readonly MonthlyTotal[],
  division: Division,
): OutputAndSales {
  const productTotals = monthlyTotals.filter(
    (row) => row.division === division && row.subjectId !== OTHER_INCOME_SUBJECT,
  );
  const sumLedger = (ledger: Ledger): number => {
    const totals = productTotals.filter((row) => row.ledger === ledger).map(({ total }) => total);
    return fromLedgerValue(ledger, sumIntegers(totals));
  };
  return {
    producedTonnes: sumLedger('produced_tonnes'),
    producedBags: sumLedger('produced_bags'),
    extractionTrips: sumLedger('extraction_trips'),
    salesAmount: sumLedger('income'),
    soldTonnes: sumLedger('sold_tonnes'),
  };
}
