import { parseProductFields, type ProductFields } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { MoneyField } from '../../components/forms/NumberField';
import { useAppForm } from '../../components/forms/useAppForm';
import { Notice } from '../../components/states/Notice';
import { useProduct, type ProductWithStock } from '../../hooks/data/useProducts';
import { useSaveWrites } from '../../hooks/data/useSaveWrites';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';

function PriceLimitsForm({ product }: { product: ProductWithStock }): ReactElement {
  const { id, name, unit, version } = product;
  const { minPrice, maxPrice } = product.draft ?? product;
  const { t } = useTranslation();
  const { formatNumberInput } = useFormatters();
  const saveWrites = useSaveWrites();
  const form = useAppForm(
    { minPrice: formatNumberInput(minPrice), maxPrice: formatNumberInput(maxPrice) },
    (values) => parseProductFields({ ...product, ...values }),
  );

  const saveLimits = async (fields: ProductFields): Promise<void> => {
    const changes = { minPrice: fields.minPrice, maxPrice: fields.maxPrice };
    await saveWrites([{ entity: 'product', action: 'update', id, changes, baseVersion: version }]);
  };

  return (
    <FormScreen form={form} title={t('products.priceLimits')} subtitle={name} onSubmit={saveLimits}>
      <MoneyField control={form.control} name="minPrice" label={t('products.minPrice')} autoFocus />
      <MoneyField control={form.control} name="maxPrice" label={t('products.maxPrice')} />
      <Notice
        tone="info"
        message={t('products.priceLimitsHint', { perUnit: t(`products.perUnit.${unit}`) })}
      />
    </FormScreen>
  );
}

export function PriceLimitsFormScreen({ route }: ScreenProps<'PriceLimitsForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormLoader title={t('products.priceLimits')} query={useProduct(route.params.id)}>
      {(product) => <PriceLimitsForm product={product} />}
    </FormLoader>
  );
}
