import type { PriceRange } from '@toshdaftar/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';

/** Returns a function that gives `45 000 – 60 000`, `from 45 000`, or `undefined` if there are no limits. */
export function usePriceRangeText(): (range: PriceRange) => string | undefined {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  return ({ minPrice, maxPrice }) => {
    if (minPrice !== null && maxPrice !== null) {
      return `${formatAmount(minPrice)} – ${formatAmount(maxPrice)}`;
    }
    if (minPrice !== null) return t('products.priceFrom', { price: formatAmount(minPrice) });
    return maxPrice === null ? undefined : t('products.priceUpTo', { price: formatAmount(maxPrice) });
  };
}
