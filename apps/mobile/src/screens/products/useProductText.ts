import { convertQuantity, getStockUnit, type Product, type Unit } from '@toshdaftar/domain';
import { useTranslation } from 'react-i18next';

import { usePriceRangeText } from '../../components/work/usePriceRangeText';
import type { ProductWithStock } from '../../hooks/data/useProducts';
import { useFormatters } from '../../hooks/useFormatters';

interface ProductText {
  /** `14.8 t`, or nothing for a service. */
  describeStock: (product: ProductWithStock) => string | undefined;
  /** `592 bags`, or nothing without a bag weight. */
  describeBags: (product: ProductWithStock) => string | undefined;
  /** `45 000–60 000 per t`, or nothing without limits. */
  describePriceLimits: (product: Product) => string | undefined;
}

export function useProductText(): ProductText {
  const { t } = useTranslation();
  const { formatQuantity, getUnitSymbol } = useFormatters();
  const describePriceRange = usePriceRangeText();

  const describeStockIn = (product: ProductWithStock, unit?: Unit): string | undefined => {
    const stockUnit = getStockUnit(product);
    if (product.stock === null || stockUnit === null) return undefined;
    return unit
      ? formatQuantity(convertQuantity(product.stock, stockUnit, unit, product), unit)
      : formatQuantity(product.stock, stockUnit);
  };

  return {
    describeStock: (product) => describeStockIn(product),
    describeBags: (product) => (product.bagKg === null ? undefined : describeStockIn(product, 'bag')),
    describePriceLimits: (product) => {
      const price = describePriceRange(product);
      return price && t('entries.pricePerUnit', { price, unit: getUnitSymbol(product.unit) });
    },
  };
}
