import { DIVISIONS, getCreatableDivisions, isOwner, UNITS } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/basics/AppText';
import { CheckField } from '../../components/forms/CheckField';
import { MultiChipsField } from '../../components/forms/ChoiceFields';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { MoneyField, NumberField } from '../../components/forms/NumberField';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { Columns } from '../../components/layout/Columns';
import { Stack } from '../../components/layout/Stack';
import { RecordFormLoader, type RecordFormData } from '../../components/records/RecordFormLoader';
import { FieldRow } from '../../components/work/FieldRow';
import { useProduct, type ProductWithStock } from '../../hooks/data/useProducts';
import { useRecordUsage } from '../../hooks/data/useRecordUsage';
import { useSession } from '../../hooks/data/useSession';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { useProductForm, type ProductForm } from './useProductForm';

type SectionProps = Pick<ProductForm, 'control'>;

function UnitFactorFields({ control }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const unit = useWatch({ control, name: 'unit' });
  return (
    <Stack gap="sm">
      <Columns>
        <NumberField
          control={control}
          name="bagKg"
          label={t('terms.fields.bagKg')}
          suffix={t('terms.kilogram')}
        />
        <NumberField
          control={control}
          name="density"
          label={t('products.density')}
          suffix={t('products.densityUnit')}
        />
      </Columns>
      <AppText variant="secondary">{t(`products.factorHints.${unit}`)}</AppText>
    </Stack>
  );
}

function OpeningStockFields({ control }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { business, member } = useSession();
  const { getUnitSymbol } = useFormatters();
  const [unit, isService] = useWatch({ control, name: ['unit', 'isService'] });
  if (isService || getCreatableDivisions(business, member, 'adjustment').length === 0) return null;
  return (
    <FieldRow minWidths={[150, 150]}>
      <NumberField
        control={control}
        name="openingStock"
        label={t('products.openingStock')}
        placeholder="0"
        suffix={getUnitSymbol(unit)}
      />
      <DateField control={control} name="openingDate" label={t('products.openingDate')} />
    </FieldRow>
  );
}

function PriceLimitFields({ control }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const unit = useWatch({ control, name: 'unit' });
  return (
    <>
      <MoneyField control={control} name="minPrice" label={t('products.minPrice')} />
      <MoneyField
        control={control}
        name="maxPrice"
        label={t('products.maxPrice')}
        hint={t('products.priceLimitsHint', { perUnit: t(`products.perUnit.${unit}`) })}
      />
    </>
  );
}

function ProductEditor({ data }: { data: RecordFormData<ProductWithStock> }): ReactElement {
  const { record: product, title } = data;
  const { t } = useTranslation();
  const { business, member } = useSession();
  const { form, saveProduct } = useProductForm(data);
  const { control } = form;
  const hasEntries = useRecordUsage('product', product?.id).data?.hasEntries ?? false;
  // A change of unit that was rejected because of those entries must stay editable, or it could not be fixed.
  const isLocked = hasEntries && !product?.draft;
  const divisionOptions = DIVISIONS.filter(
    (division) =>
      (division !== 'enterprise' && business.divisions.includes(division)) ||
      product?.divisionIds.includes(division),
  ).map((value) => ({ value, label: t(`terms.divisions.${value}`) }));

  return (
    <FormScreen form={form} title={title} onSubmit={saveProduct}>
      <TextField control={control} name="name" label={t('products.name')} autoFocus={!product} />
      <SelectField
        control={control}
        name="unit"
        label={t('products.unit')}
        options={UNITS.map((value) => ({ value, label: t(`terms.units.${value}`) }))}
        hint={isLocked ? t('products.lockedHint') : undefined}
        isDisabled={isLocked}
      />
      <UnitFactorFields control={control} />
      {divisionOptions.length > 0 && (
        <MultiChipsField
          control={control}
          name="divisionIds"
          label={t('setup.divisions')}
          hint={t('products.divisionsHint')}
          options={divisionOptions}
        />
      )}
      {!isLocked && (
        <CheckField
          control={control}
          name="isService"
          label={t('products.service')}
          hint={t('products.serviceHint')}
        />
      )}
      {!product && <OpeningStockFields control={control} />}
      {isOwner(member) && <PriceLimitFields control={control} />}
    </FormScreen>
  );
}

export function ProductFormScreen({ route }: ScreenProps<'ProductForm'>): ReactElement {
  return (
    <RecordFormLoader entity="product" params={route.params} query={useProduct(route.params?.id)}>
      {(data) => <ProductEditor data={data} />}
    </RecordFormLoader>
  );
}
