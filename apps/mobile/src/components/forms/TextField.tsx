import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../basics/IconButton';
import { Field } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';
import type { FieldProps } from './useAppForm';

export interface TextFieldProps<Values extends FieldValues, Fields>
  extends FieldProps<Values, Fields>, Omit<InputBoxProps, 'value' | 'hasError' | 'ref'> {
  /** Rewrites the text as it is typed. */
  formatText?: (text: string, previousText: string) => string;
}

export function TextField<Values extends FieldValues, Fields>(
  props: TextFieldProps<Values, Fields>,
): ReactElement {
  const { control, name, hint, formatText, onChangeText, ...inputProps } = props;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  const changeText = (typedText: string): void => {
    const text = formatText ? formatText(typedText, value) : typedText;
    onChange(text);
    onChangeText?.(text);
  };

  return (
    <Field name={name} label={props.label} hint={hint} error={error?.message}>
      <InputBox
        {...inputProps}
        ref={ref}
        value={value}
        onChangeText={changeText}
        hasError={error !== undefined}
      />
    </Field>
  );
}

export function PasswordField<Values extends FieldValues, Fields>(
  props: TextFieldProps<Values, Fields>,
): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...props}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailingButton={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
