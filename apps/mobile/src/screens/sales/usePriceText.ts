import { findPriceViolation, getPriceRange, type EntryFields, type Unit } from '@toshdaftar/domain';
import { useTranslation } from 'react-i18next';

import type { ChosenProduct } from '../../components/work/useChosenProduct';
import { usePriceRangeText } from '../../components/work/usePriceRangeText';
import { useFormatters } from '../../hooks/useFormatters';

interface PriceText {
  /** `55 000 per t` */
  formatUnitPrice: (price: number, unit: Unit) => string;
  /** Returns the limits in the chosen unit, or `undefined` if there are none. */
  describeRange: (chosen: ChosenProduct) => string | undefined;
  /** Names the limit that the sale's price is outside of, or returns `undefined`. */
  describeViolation: (sale: EntryFields, chosen: ChosenProduct) => string | undefined;
}

export function usePriceText(): PriceText {
  const { t } = useTranslation();
  const { formatAmount, getUnitSymbol } = useFormatters();
  const describePriceRange = usePriceRangeText();

  const formatUnitPrice = (price: number, unit: Unit): string =>
    t('entries.pricePerUnit', { price: formatAmount(price), unit: getUnitSymbol(unit) });

  return {
    formatUnitPrice,
    describeRange: ({ product, unit, factors }) => describePriceRange(getPriceRange(product, unit, factors)),
    describeViolation: (sale, { product, unit, factors }) => {
      const violation = findPriceViolation(sale, product);
      const { minPrice, maxPrice } = getPriceRange(product, unit, factors);
      const limit = violation === 'below_minimum' ? minPrice : maxPrice;
      if (violation === null || limit === null) return undefined;
      return t(`sales.priceLimit.${violation}`, { price: formatUnitPrice(limit, unit) });
    },
  };
}
