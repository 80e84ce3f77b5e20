import {
  getCreatableDivisions,
  isDateClosed,
  isProductInDivision,
  type Division,
  type Product,
} from '@toshdaftar/domain';

import { useClosedPeriodIds } from '../../hooks/data/usePeriods';
import { useSession } from '../../hooks/data/useSession';

type ChooseDivision = (product: Pick<Product, 'divisionIds'>, date: string) => Division | undefined;

/**
 * Returns a function that chooses where an adjustment is recorded: preferably in an open period, and in one of
 * the product's divisions. Its result is `undefined` if the member may record none.
 */
export function useAdjustmentDivision(): ChooseDivision {
  const { business, member } = useSession();
  const closedPeriodIds = useClosedPeriodIds();
  const divisions = getCreatableDivisions(business, member, 'adjustment');
  return (product, date) => {
    const openDivisions = divisions.filter((division) => !isDateClosed(closedPeriodIds, division, date));
    return (
      openDivisions.find((division) => isProductInDivision(product, division)) ??
      openDivisions[0] ??
      divisions[0]
    );
  };
}
