import {
  getAllowedUnits,
  measureTypedQuantity,
  QUANTITY_DECIMAL_COUNT,
  type MeasuredQuantity,
  type TypedQuantity,
  type Unit,
  type UnitFactors,
} from '@toshdaftar/domain';
import { useWatch } from 'react-hook-form';

import { useProducts, type ProductWithStock } from '../../hooks/data/useProducts';
import { useTypedNumber } from '../forms/useTypedNumber';
import type { WorkForm } from './workForm';

export interface ChosenProduct {
  product: ProductWithStock;
  unit: Unit;
  /** The factors that the entry will keep. They always allow `unit`. */
  factors: UnitFactors;
}

export function useChosenProduct({ control }: WorkForm): ChosenProduct | null {
  const [productId, unit, density] = useWatch({ control, name: ['productId', 'unit', 'density'] });
  const bagKg = useTypedNumber({ control, name: 'bagKg' }, QUANTITY_DECIMAL_COUNT);
  const product = useProducts().data?.find(({ id }) => id === productId);
  if (!product || !unit) return null;

  // A bag weight of 0 is on the way to being typed, and cannot be divided by.
  const factors = { bagKg: bagKg || product.bagKg, density: density ?? product.density };
  return getAllowedUnits(factors).includes(unit) ? { product, unit, factors } : null;
}

/** Follows the quantity on every keystroke, so use it in a small component. `null` while it is incomplete. */
export function useMeasuredQuantity(
  form: WorkForm,
  overrides: Partial<TypedQuantity> = {},
): MeasuredQuantity | null {
  const product = useChosenProduct(form)?.product;
  const [qty, unit, bagKg, density, tonnes] = useWatch({
    control: form.control,
    name: ['qty', 'unit', 'bagKg', 'density', 'tonnes'],
  });
  return product ? measureTypedQuantity({ qty, unit, bagKg, density, tonnes, ...overrides }, product) : null;
}
