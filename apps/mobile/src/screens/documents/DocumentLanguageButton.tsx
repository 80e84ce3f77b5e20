import type { Language } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/basics/Button';
import { CheckRow } from '../../components/lists/CheckRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { useSheet } from '../../hooks/useSheet';
import { LANGUAGE_OPTIONS } from '../../i18n/createI18n';

interface DocumentLanguageButtonProps {
  value: Language;
  onChange: (language: Language) => void;
}

/** Names the document's language, and opens a sheet with the others. */
export function DocumentLanguageButton({ value, onChange }: DocumentLanguageButtonProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet, closeSheet, sheetProps } = useSheet();
  const languageName = LANGUAGE_OPTIONS.find((option) => option.value === value)?.label ?? '';

  const selectLanguage = (language: Language): void => {
    onChange(language);
    closeSheet();
  };

  return (
    <>
      <Button variant="secondary" icon="globe-outline" label={languageName} onPress={openSheet} />
      <BottomSheet {...sheetProps} title={t('documents.language')}>
        <RowGroup>
          {LANGUAGE_OPTIONS.map((option) => (
            <CheckRow
              key={option.value}
              role="radio"
              title={option.label}
              isChecked={option.value === value}
              onPress={() => selectLanguage(option.value)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
