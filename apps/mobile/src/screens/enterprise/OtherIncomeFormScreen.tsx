import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryFormLoader } from '../../components/entries/EntryFormLoader';
import type { ScreenProps } from '../../navigation/types';
import { CashEntryForm } from './CashEntryForm';

export function OtherIncomeFormScreen({ route }: ScreenProps<'OtherIncomeForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryFormLoader kind="payment_in" params={route.params}>
      {(data) => (
        <CashEntryForm
          data={data}
          direction="in"
          title={t('terms.otherIncome')}
          hint={t('enterprise.otherIncomeHint')}
        />
      )}
    </EntryFormLoader>
  );
}
