import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../components/lists/joinDetails';
import { RecordRow } from '../../components/records/RecordRow';
import type { CustomerWithDebt } from '../../hooks/data/useCustomers';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenRecord } from '../../hooks/useOpenRecord';

export function CustomerRow({ customer }: { customer: CustomerWithDebt }): ReactElement {
  const { id, name, phoneNumber, active, debt } = customer;
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { openDetail } = useOpenRecord();
  return (
    <RecordRow
      record={customer}
      icon="person-outline"
      tone={active ? 'info' : 'textSecondary'}
      title={name}
      subtitle={joinDetails([!active && t('records.inactive'), phoneNumber])}
      value={formatAmount(Math.abs(debt))}
      valueTone={debt < 0 ? 'positive' : undefined}
      caption={debt < 0 ? t('terms.advance') : undefined}
      onPress={() => openDetail('customer', id)}
    />
  );
}
