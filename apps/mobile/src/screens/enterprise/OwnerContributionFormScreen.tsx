import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryFormLoader } from '../../components/entries/EntryFormLoader';
import type { ScreenProps } from '../../navigation/types';
import { CashEntryForm } from './CashEntryForm';

export function OwnerContributionFormScreen({ route }: ScreenProps<'OwnerContributionForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryFormLoader kind="owner_contribution" params={route.params}>
      {(data) => (
        <CashEntryForm
          data={data}
          direction="in"
          title={t('terms.kinds.owner_contribution')}
          hint={t('enterprise.contributionHint')}
        />
      )}
    </EntryFormLoader>
  );
}
