import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/basics/SegmentedControl';
import { Field } from '../../components/forms/Field';
import { Card } from '../../components/layout/Card';
import { THEME_PREFERENCES, usePreferences } from '../../hooks/data/usePreferences';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_OPTIONS } from '../../i18n/createI18n';

export function PreferencesCard(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { theme, setLanguage, setTheme } = usePreferences();
  const themeOptions = THEME_PREFERENCES.map((value) => ({ value, label: t(`more.themes.${value}`) }));
  return (
    <Card>
      <Field name="language" label={t('more.language')}>
        <SegmentedControl
          label={t('more.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
      </Field>
      <Field name="theme" label={t('more.theme')}>
        <SegmentedControl label={t('more.theme')} options={themeOptions} value={theme} onChange={setTheme} />
      </Field>
    </Card>
  );
}
