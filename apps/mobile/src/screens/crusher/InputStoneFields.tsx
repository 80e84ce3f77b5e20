import { getStockUnit } from '@toshdaftar/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/basics/Button';
import { NumberField } from '../../components/forms/NumberField';
import { RecentChipsField } from '../../components/forms/OptionFields';
import { setFormValue } from '../../components/forms/useAppForm';
import { getSelectableRecords } from '../../components/records/selectableRecords';
import { useStockText } from '../../components/work/useStockText';
import type { WorkFormProps } from '../../components/work/workForm';
import { useProducts } from '../../hooks/data/useProducts';
import { useFormatters } from '../../hooks/useFormatters';

/** The stone that a shift used, which may be any division's. It stays a link until it is needed. */
export function InputStoneFields({ form, data }: WorkFormProps): ReactElement {
  const { control } = form;
  const { t } = useTranslation();
  const { getUnitSymbol } = useFormatters();
  const { buildProductOption, describeStock } = useStockText();
  const [productId, inputProductId] = useWatch({ control, name: ['productId', 'inputProductId'] });
  const [isExpanded, setIsExpanded] = useState(inputProductId !== null);

  const products = getSelectableRecords(useProducts().data, [inputProductId]).filter(
    ({ id, tracksStock }) => id === inputProductId || (tracksStock && id !== productId),
  );
  const recentIds = data.recentEntries
    .map((entry) => entry.inputProductId)
    .filter((recentId) => products.some(({ id }) => id === recentId));
  const inputProduct = products.find(({ id }) => id === inputProductId);
  const stockUnit = inputProduct && getStockUnit(inputProduct);

  const expandFields = (): void => {
    setFormValue(form, 'inputProductId', recentIds[0] ?? null);
    setIsExpanded(true);
  };
  const clearUnusedQuantity = (selectedId: string | null): void => {
    if (selectedId !== null) return;
    setFormValue(form, 'inputQty', '');
    void form.trigger(['inputProductId', 'inputQty']);
  };

  if (!isExpanded) {
    return (
      <Button variant="link" icon="layers-outline" label={t('crusher.addInput')} onPress={expandFields} />
    );
  }
  return (
    <>
      <RecentChipsField
        control={control}
        name="inputProductId"
        entity="product"
        label={t('terms.fields.inputProduct')}
        options={[{ value: null, label: t('crusher.noInput') }, ...products.map(buildProductOption)]}
        recentValues={[null, ...recentIds]}
        onSelect={clearUnusedQuantity}
      />
      {stockUnit && (
        <NumberField
          control={control}
          name="inputQty"
          label={t('crusher.inputQuantity')}
          suffix={getUnitSymbol(stockUnit)}
          hint={describeStock(inputProduct)}
        />
      )}
    </>
  );
}
