import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryFormLoader } from '../../components/entries/EntryFormLoader';
import type { ScreenProps } from '../../navigation/types';
import { LoanEntryForm } from './LoanEntryForm';

export function LoanReceiptFormScreen({ route }: ScreenProps<'LoanReceiptForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryFormLoader kind="loan_in" params={route.params}>
      {(data) => (
        <LoanEntryForm
          data={data}
          initialLoanId={route.params?.loanId}
          amountHint={t('loans.receiptHint')}
          accountLabel={t('entries.paidInto')}
        />
      )}
    </EntryFormLoader>
  );
}
