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

/** Chooses the entry's product, and with it the unit and the conversion factors. */
export function ProductField({ form, data }: WorkFormProps): ReactElement {
  const { control } = form;
  const { t } = useTranslation();
  const { buildProductOption } = useStockText();
  const [kind, division, productId] = useWatch({ control, name: ['kind', 'division', 'productId'] });
  const products = getOfferedProducts(useProducts().data, { kind, division }, productId);
  const noneOptions = requiresProduct(kind) ? [] : [{ value: null, label: t('quarry.noProduct') }];
  const recentIds = data.recentEntries.map((entry) => entry.productId);

  const applyProduct = (selectedId: string | null): void => {
    const product = products.find(({ id }) => id === selectedId);
    setProductValues(form, getProductValues(product, data.entry));
    if (product) return;
    setFormValue(form, 'qty', '');
    void form.trigger(['productId', 'qty']);
  };

  return (
    <RecentChipsField
      control={control}
      name="productId"
      entity="product"
      label={t('terms.entities.product')}
      options={[...noneOptions, ...products.map(buildProductOption)]}
      recentValues={[null, ...recentIds]}
      onSelect={applyProduct}
    />
  );
}
