import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '../../components/forms/Field';
import { InputBox } from '../../components/forms/InputBox';
import { NumberField } from '../../components/forms/NumberField';
import { useDigitGrouping } from '../../components/forms/useDigitGrouping';
import { FieldRow } from '../../components/work/FieldRow';
import { QuantityField } from '../../components/work/QuantityField';
import { useChosenProduct, useMeasuredQuantity } from '../../components/work/useChosenProduct';
import { discardTypedTonnes, type WorkForm, type WorkFormProps } from '../../components/work/workForm';
import { useFormatters } from '../../hooks/useFormatters';

/** Shows the calculated tonnes until they are typed over. */
function TonnesField({ form }: { form: WorkForm }): ReactElement {
  const { t } = useTranslation();
  const { formatNumberInput, formatQuantity } = useFormatters();
  const { field, fieldState } = useController({ control: form.control, name: 'tonnes' });
  const { formatText, onKeyPress } = useDigitGrouping();
  const countedTonnes = useMeasuredQuantity(form)?.tonnes;
  const calculatedTonnes = useMeasuredQuantity(form, { tonnes: null })?.tonnes;
  const calculatedText = formatNumberInput(calculatedTonnes);
  const shownText = field.value ?? calculatedText;
  const label = t('terms.fields.tonnes');
  const hint =
    calculatedTonnes === undefined || calculatedTonnes === countedTonnes
      ? undefined
      : t('crusher.calculatedTonnes', { quantity: formatQuantity(calculatedTonnes, 't') });

  return (
    <Field name="tonnes" label={label} hint={hint} error={fieldState.error?.message}>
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

/** What a shift made: bags, bag weight and tonnes, or a bulk quantity. */
export function OutputFields({ form, data }: WorkFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumberInput } = useFormatters();
  const chosen = useChosenProduct(form);
  const isBagged = chosen?.unit === 'bag';

  return (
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
      {chosen && chosen.unit !== 't' && <TonnesField form={form} />}
    </FieldRow>
  );
}
