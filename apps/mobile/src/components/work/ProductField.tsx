import type { Product } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useProducts } from '../../hooks/data/useProducts';
import { RecentChipsField } from '../forms/OptionFields';
import { setFormValue } from '../forms/useAppForm';
import { useStockText } from './useStockText';
import {
  getOfferedProducts,
  getProductValues,
  requiresProduct,
  setProductValues,
  type WorkFormProps,
} from './workForm';

const SHORT_NAME_LENGTH = 10;

/** Returns how many chips usually share one line with "All". */
function getChipCount(products: readonly Product[]): number {
  const longNameCount = products.filter(({ name }) => name.length > SHORT_NAME_LENGTH).length;
  return longNameCount > 1 ? 2 : 3;
}

/** Chooses the entry's product, and with it the unit and the conversion factors. */
export function ProductField({ form, data }: WorkFormProps): ReactElement {
  const { control } = form;
  const { t } = useTranslation();
  const { buildProductOption } = useStockText();
  const [kind, division, productId] = useWatch({ control, name: ['kind', 'division', 'productId'] });
  const products = getOfferedProducts(useProducts().data, { kind, division }, productId);
  const noneOptions = requiresProduct(kind) ? [] : [{ value: null, label: t('quarry.noProduct') }];
  const recentIds = data.recentEntries
    .filter((entry) => entry.division === division)
    .map((entry) => entry.productId);

  const applyProduct = (selectedId: string | null): void => {
    const product = products.find(({ id }) => id === selectedId);
    if (!product) setFormValue(form, 'qty', '');
    setProductValues(form, getProductValues(product, data.entry));
  };

  return (
    <RecentChipsField
      control={control}
      name="productId"
      entity="product"
      label={t('terms.entities.product')}
      options={[...noneOptions, ...products.map(buildProductOption)]}
      recentValues={[null, ...recentIds]}
      chipCount={getChipCount(products)}
      onSelect={applyProduct}
    />
  );
}
