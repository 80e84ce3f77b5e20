import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/basics/AppText';
import { Field } from '../../components/forms/Field';
import { InputBox } from '../../components/forms/InputBox';
import { NumberField } from '../../components/forms/NumberField';
import { useDigitGrouping } from '../../components/forms/useDigitGrouping';
import { Stack } from '../../components/layout/Stack';
import { FieldRow } from '../../components/work/FieldRow';
import { QuantityField } from '../../components/work/QuantityField';
import { useChosenProduct, useMeasuredQuantity } from '../../components/work/useChosenProduct';
import { discardTypedTonnes, type WorkForm, type WorkFormProps } from '../../components/work/workForm';
import { useFormatters } from '../../hooks/useFormatters';

/** Shows the calculated tonnes until they are typed over. */
function TonnesField({ form }: { form: WorkForm }): ReactElement {
  const { t } = useTranslation();
  const { formatNumberInput } = useFormatters();
  const { field, fieldState } = useController({ control: form.control, name: 'tonnes' });
  const { formatText, onKeyPress } = useDigitGrouping();
  const calculatedTonnes = useMeasuredQuantity(form, { tonnes: null })?.tonnes;
  const calculatedText = formatNumberInput(calculatedTonnes);
  const shownText = field.value ?? calculatedText;
  const label = t('terms.fields.tonnes');

  return (
    <Field name="tonnes" label={label} error={fieldState.error?.message}>
      <InputBox
        isNumeric
        inputMode="decimal"
        enterKeyHint="done"
        selectTextOnFocus
        label={label}
        placeholder={calculatedText}
        value={shownText}
        hasError={fieldState.invalid}
        onKeyPress={onKeyPress}
        onChangeText={(text) => field.onChange(formatText(text, shownText))}
      />
    </Field>
  );
}

/** Gives the calculated tonnes while the typed ones differ. It is too long for the column of `TonnesField`. */
function CalculatedTonnesHint({ form }: { form: WorkForm }): ReactElement | null {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const countedTonnes = useMeasuredQuantity(form)?.tonnes;
  const calculatedTonnes = useMeasuredQuantity(form, { tonnes: null })?.tonnes;
  if (calculatedTonnes === undefined || calculatedTonnes === countedTonnes) return null;
  return (
    <AppText variant="secondary" align="right">
      {t('crusher.calculatedTonnes', { quantity: formatQuantity(calculatedTonnes, 't') })}
    </AppText>
  );
}

/** What a shift made: bags, bag weight and tonnes, or a bulk quantity. */
export function OutputFields({ form, data }: WorkFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumberInput } = useFormatters();
  const chosen = useChosenProduct(form);
  const isBagged = chosen?.unit === 'bag';
  const hasTonnesField = chosen !== null && chosen.unit !== 't';

  return (
    <Stack gap="xs">
      <FieldRow minWidths={[126, 94, 82]}>
        <QuantityField form={form} data={data} label={isBagged ? t('terms.units.bag') : undefined} />
        {isBagged && (
          <NumberField
            control={form.control}
            name="bagKg"
            label={t('terms.fields.bagKg')}
            suffix={t('terms.kilogram')}
            placeholder={formatNumberInput(chosen.product.bagKg)}
            selectTextOnFocus
            onChangeText={() => discardTypedTonnes(form)}
          />
        )}
        {hasTonnesField && <TonnesField form={form} />}
      </FieldRow>
      {hasTonnesField && <CalculatedTonnesHint form={form} />}
    </Stack>
  );
}
