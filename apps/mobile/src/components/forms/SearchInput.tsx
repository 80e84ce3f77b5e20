import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../basics/IconButton';
import { InputBox } from './InputBox';

interface SearchInputProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchInput({ label, value, onChange, autoFocus }: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      label={label}
      placeholder={label}
      icon="search-outline"
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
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
