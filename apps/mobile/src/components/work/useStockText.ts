import { convertQuantity, getStockUnit, type Unit, type UnitFactors } from '@toshdaftar/domain';
import { useTranslation } from 'react-i18next';

import type { ProductWithStock } from '../../hooks/data/useProducts';
import { useFormatters } from '../../hooks/useFormatters';
import type { PickerOption } from '../pickers/OptionSheet';

interface StockText {
  /** `In stock 24 t`, by default in the stock unit. `undefined` for a product without stock. */
  describeStock: (product: ProductWithStock, unit?: Unit, factors?: UnitFactors) => string | undefined;
  buildProductOption: (product: ProductWithStock) => PickerOption;
}

export function useStockText(): StockText {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();

  const describeStock: StockText['describeStock'] = (product, unit, factors = product) => {
    const stockUnit = getStockUnit(product);
    if (product.stock === null || stockUnit === null) return undefined;
    const shownUnit = unit ?? stockUnit;
    const quantity = convertQuantity(product.stock, stockUnit, shownUnit, factors);
    return t('sales.inStock', { quantity: formatQuantity(quantity, shownUnit) });
  };

  return {
    describeStock,
    buildProductOption: (product) => ({
      value: product.id,
      label: product.name,
      caption: describeStock(product) ?? t('products.service'),
    }),
  };
}
