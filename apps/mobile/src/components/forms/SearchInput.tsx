import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../basics/IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchInputProps extends Pick<InputBoxProps, 'autoFocus' | 'onFocusChange'> {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchInput({ label, value, onChange, ...focusProps }: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      {...focusProps}
      label={label}
      placeholder={label}
      icon="search-outline"
      value={value}
      onChangeText={onChange}
      autoCorrect={false}
      enterKeyHint="search"
      trailingButton={
        value !== '' && (
          <IconButton icon="close-circle" label={t('common.clear')} onPress={() => onChange('')} />
        )
      }
    />
  );
}
