import Big from 'big.js';

import { assertOwner, isOwner, type MemberAccess } from '../access/permissions';
import { hasChangedField } from '../collections';
import { RuleError } from '../errors';
import type { EntryFields } from '../model/entry';
import type { Product, Unit } from '../model/masterRecords';
import { MONEY_DECIMAL_COUNT } from '../numbers/money';
import { getTonnesPerUnit, type UnitFactors } from '../numbers/units';

export type PriceRange = Pick<Product, 'minPrice' | 'maxPrice'>;
export type PriceViolation = 'below_minimum' | 'above_maximum';
type SalePrice = Pick<EntryFields, 'price' | 'unit' | 'bagKg' | 'density'>;

export const PRICE_TERM_FIELDS = ['productId', 'unit', 'qty', 'price', 'customerId'] as const;

/**
 * Returns the product's limits as prices per `unit`. Each is rounded towards the inside of the range,
 * so a price is within the result exactly when its unrounded conversion is within the product's limits.
 */
export function getPriceRange(product: Product, unit: Unit, factors: UnitFactors): PriceRange {
  const { minPrice, maxPrice } = product;
  if (unit === product.unit) return { minPrice, maxPrice };

  const convertLimit = (limit: number, roundingMode: Big.RoundingMode): number =>
    getTonnesPerUnit(unit, factors)
      .times(limit)
      .div(getTonnesPerUnit(product.unit, factors))
      .round(MONEY_DECIMAL_COUNT, roundingMode)
      .toNumber();
  return {
    minPrice: minPrice === null ? null : convertLimit(minPrice, Big.roundUp),
    maxPrice: maxPrice === null ? null : convertLimit(maxPrice, Big.roundDown),
  };
}

export function findPriceViolation(sale: SalePrice, product: Product): PriceViolation | null {
  if (sale.price === null) return null;
  const factors = { bagKg: sale.bagKg ?? product.bagKg, density: sale.density ?? product.density };
  const { minPrice, maxPrice } = getPriceRange(product, sale.unit ?? product.unit, factors);
  if (minPrice !== null && sale.price < minPrice) return 'below_minimum';
  if (maxPrice !== null && sale.price > maxPrice) return 'above_maximum';
  return null;
}

/** Returns whether the owner's override of `storedSale` still applies after its edit to `sale`. */
export function keepsPriceOverride(storedSale: EntryFields, sale: EntryFields): boolean {
  return storedSale.priceOverride && !hasChangedField(storedSale, sale, PRICE_TERM_FIELDS);
}

interface PriceOverrideRequest {
  sale: EntryFields;
  /** The stored sale when it is edited, otherwise `null`. */
  storedSale: EntryFields | null;
  /** `priceOverride` as it was sent. */
  requestedOverride: boolean | undefined;
  product: Product;
  member: MemberAccess;
}

/**
 * Returns the `priceOverride` to store with the sale.
 * @throws RuleError `price_limit` or `permission_denied`
 */
export function resolvePriceOverride(request: PriceOverrideRequest): boolean {
  const { sale, storedSale, requestedOverride, product, member } = request;
  if (requestedOverride && !storedSale?.priceOverride) assertOwner(member, 'priceOverride');
  const ownerOverride = isOwner(member) ? requestedOverride : undefined;

  if (storedSale && !hasChangedField(storedSale, sale, PRICE_TERM_FIELDS)) {
    return ownerOverride ?? storedSale.priceOverride;
  }
  if (ownerOverride) return true;
  if (findPriceViolation(sale, product)) {
    const limits = `minPrice ${product.minPrice} and maxPrice ${product.maxPrice} per ${product.unit}`;
    throw new RuleError('price_limit', `price ${sale.price} per ${sale.unit} is outside ${limits}`, 'price');
  }
  return false;
}
