import { ADJUSTMENT_MODES, getAllowedUnits, type AdjustmentMode, type Unit } from '@toshdaftar/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../../components/basics/Chip';
import { EntryFormLoader, type EntryFormData } from '../../components/entries/EntryFormLoader';
import { EntryFormFrame } from '../../components/entries/EntryFormScreen';
import { SegmentField } from '../../components/forms/ChoiceFields';
import { FormLoader } from '../../components/forms/FormLoader';
import { NumberField } from '../../components/forms/NumberField';
import { RecentChipsField } from '../../components/forms/OptionFields';
import { TextField } from '../../components/forms/TextField';
import { setFormValue } from '../../components/forms/useAppForm';
import { Stack } from '../../components/layout/Stack';
import { getSelectableRecords } from '../../components/records/selectableRecords';
import { UnitSelect } from '../../components/work/UnitSelect';
import { useStockText } from '../../components/work/useStockText';
import { useProducts, type ProductWithStock } from '../../hooks/data/useProducts';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { AdjustedStockTotal, CountComparison } from './AdjustmentPreview';
import { useAdjustmentForm, type AdjustmentForm } from './useAdjustmentForm';

const SUGGESTED_REASONS = {
  add: ['surplus', 'returned', 'correction'],
  writeOff: ['spoiled', 'ownUse', 'correction'],
  count: ['stocktake', 'survey'],
} as const satisfies Record<AdjustmentMode, readonly string[]>;

function listSuggestedReasons(mode: AdjustmentMode, t: TFunction): string[] {
  return SUGGESTED_REASONS[mode].map((key) => t(`products.adjustment.reasons.${key}`));
}

function ReasonField({ form, mode }: { form: AdjustmentForm; mode: AdjustmentMode }): ReactElement {
  const { t } = useTranslation();
  const currentReason = useWatch({ control: form.control, name: 'reason' });
  return (
    <Stack gap="sm">
      <TextField control={form.control} name="reason" label={t('terms.fields.reason')} />
      <ChipGroup>
        {listSuggestedReasons(mode, t).map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={reason === currentReason}
            onPress={() => setFormValue(form, 'reason', reason)}
          />
        ))}
      </ChipGroup>
    </Stack>
  );
}

interface AdjustmentQuantityFieldProps {
  form: AdjustmentForm;
  product: ProductWithStock | undefined;
}

function AdjustmentQuantityField({ form, product }: AdjustmentQuantityFieldProps): ReactElement {
  const { control } = form;
  const { t } = useTranslation();
  const { getUnitSymbol } = useFormatters();
  const { describeStock } = useStockText();
  const [mode, unit, bagKg, density] = useWatch({ control, name: ['mode', 'unit', 'bagKg', 'density'] });
  const units = getAllowedUnits({ bagKg, density });
  const selectUnit = (chosenUnit: Unit): void => setFormValue(form, 'unit', chosenUnit);
  return (
    <NumberField
      control={control}
      name="qty"
      label={t(mode === 'count' ? 'products.adjustment.countedStock' : 'terms.fields.quantity')}
      // A count has the stock of its own date in `CountComparison`.
      hint={product && mode !== 'count' ? describeStock(product, unit, { bagKg, density }) : undefined}
      suffix={units.length === 1 ? getUnitSymbol(unit) : undefined}
      trailingButton={units.length > 1 && <UnitSelect units={units} value={unit} onChange={selectUnit} />}
    />
  );
}

interface AdjustmentEditorProps {
  data: EntryFormData;
  /** The products at the time that the form opened. */
  initialProducts: ProductWithStock[];
  initialProductId: string | undefined;
}

function AdjustmentEditor({ data, initialProducts, initialProductId }: AdjustmentEditorProps): ReactElement {
  const { t } = useTranslation();
  const { buildProductOption } = useStockText();
  const products = (useProducts().data ?? initialProducts).filter(({ tracksStock }) => tracksStock);
  const { form, applyProduct, saveAdjustment } = useAdjustmentForm(data, products, initialProductId);
  const { control } = form;
  const [productId, mode] = useWatch({ control, name: ['productId', 'mode'] });
  const previewProps = productId === null ? null : { control, productId, entryId: data.id };
  const productOptions = getSelectableRecords(products, [productId]).map(buildProductOption);

  const clearUnsuitableReason = (newMode: AdjustmentMode): void => {
    const reason = form.getValues('reason');
    const isSuggestedFor = (option: AdjustmentMode): boolean =>
      listSuggestedReasons(option, t).includes(reason);
    if (isSuggestedFor(mode) && !isSuggestedFor(newMode)) setFormValue(form, 'reason', '');
  };

  return (
    <EntryFormFrame
      form={form}
      data={data}
      title={t('products.adjustment.title')}
      onSubmit={saveAdjustment}
      total={previewProps && <AdjustedStockTotal {...previewProps} />}
    >
      <RecentChipsField
        control={control}
        name="productId"
        label={t('terms.entities.product')}
        options={productOptions}
        recentValues={[data.entry?.productId ?? initialProductId ?? null]}
        chipCount={1}
        onSelect={applyProduct}
      />
      <SegmentField
        control={control}
        name="mode"
        label={t('products.adjustment.mode')}
        options={ADJUSTMENT_MODES.map((value) => ({ value, label: t(`products.adjustment.modes.${value}`) }))}
        onSelect={clearUnsuitableReason}
      />
      <AdjustmentQuantityField form={form} product={products.find(({ id }) => id === productId)} />
      {mode === 'count' && previewProps && <CountComparison {...previewProps} />}
      <ReasonField form={form} mode={mode} />
    </EntryFormFrame>
  );
}

export function AdjustmentFormScreen({ route }: ScreenProps<'AdjustmentForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormLoader title={t('products.adjustment.title')} query={useProducts()}>
      {(products) => (
        <EntryFormLoader kind="adjustment" params={route.params}>
          {(data) => (
            <AdjustmentEditor
              data={data}
              initialProducts={products}
              initialProductId={route.params?.productId}
            />
          )}
        </EntryFormLoader>
      )}
    </FormLoader>
  );
}
