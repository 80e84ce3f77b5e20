import { groupNumberText, parseNumberText } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { IconButton } from '../basics/IconButton';
import { TextField, type TextFieldProps } from './TextField';
import { useDigitGrouping } from './useDigitGrouping';

/** Its form value is the typed text. `formatNumberInput` makes that text from a stored number. */
export function NumberField<Values extends FieldValues, Fields>(
  props: TextFieldProps<Values, Fields>,
): ReactElement {
  return <TextField isNumeric inputMode="decimal" enterKeyHint="done" {...useDigitGrouping()} {...props} />;
}

export function MoneyField<Values extends FieldValues, Fields>(
  props: TextFieldProps<Values, Fields>,
): ReactElement {
  const { currencyLabel } = useFormatters();
  return <NumberField suffix={currencyLabel} {...props} />;
}

/** For an opening figure, which may be negative. The decimal keypad has no minus key, so a button gives the sign. */
export function SignedMoneyField<Values extends FieldValues, Fields>(
  props: TextFieldProps<Values, Fields>,
): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: props.control, name: props.name });
  const text: string = field.value;
  const isNegative = text.startsWith('-');
  return (
    <MoneyField
      {...props}
      trailingButton={
        <IconButton
          icon={isNegative ? 'remove-circle' : 'remove-circle-outline'}
          tone={isNegative ? 'accentText' : 'textSecondary'}
          label={t('common.changeSign')}
          isDisabled={props.editable === false}
          onPress={() => field.onChange(isNegative ? text.slice(1) : `-${text}`)}
        />
      }
    />
  );
}

/** A count that can be typed or stepped. */
export function StepperField<Values extends FieldValues, Fields>(
  props: TextFieldProps<Values, Fields>,
): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control: props.control, name: props.name });
  const count = Math.trunc(parseNumberText(field.value)?.value ?? 0);
  const setCount = (newCount: number): void => field.onChange(groupNumberText(String(newCount)));
  return (
    <NumberField
      {...props}
      inputMode="numeric"
      placeholder="0"
      style={styles.count}
      leadingButton={
        <IconButton
          icon="remove"
          label={t('common.decrease')}
          isDisabled={count <= 0}
          onPress={() => setCount(count - 1)}
        />
      }
      trailingButton={
        <IconButton
          icon="add"
          tone="accentText"
          label={t('common.increase')}
          onPress={() => setCount(count + 1)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  count: { textAlign: 'center' },
});
