import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryFormLoader } from '../../components/entries/EntryFormLoader';
import type { ScreenProps } from '../../navigation/types';
import { CashEntryForm } from './CashEntryForm';

export function OwnerWithdrawalFormScreen({ route }: ScreenProps<'OwnerWithdrawalForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryFormLoader kind="owner_withdrawal" params={route.params}>
      {(data) => (
        <CashEntryForm
          data={data}
          direction="out"
          title={t('terms.kinds.owner_withdrawal')}
          hint={t('enterprise.withdrawalHint')}
        />
      )}
    </EntryFormLoader>
  );
}
