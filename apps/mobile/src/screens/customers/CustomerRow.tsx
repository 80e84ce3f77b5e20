import { countDaysBetween } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../components/lists/joinDetails';
import { RecordRow } from '../../components/records/RecordRow';
import type { DebtStart } from '../../hooks/data/useCustomerDebts';
import type { CustomerWithDebt } from '../../hooks/data/useCustomers';
import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenRecord } from '../../hooks/useOpenRecord';

interface CustomerRowProps {
  customer: CustomerWithDebt;
  /** Shown in place of the phone number. */
  debtStart?: DebtStart;
}

export function CustomerRow({ customer, debtStart }: CustomerRowProps): ReactElement {
  const { id, name, phoneNumber, active, debt } = customer;
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { openDetail } = useOpenRecord();
  const today = useToday();

  const describeAge = ({ oldestUnpaidDate }: DebtStart): string => {
    if (oldestUnpaidDate === null) return t('customers.unpaidSinceOpening');
    if (oldestUnpaidDate >= today) return t('customers.unpaidSinceToday');
    return t('customers.unpaidDays', { count: countDaysBetween(oldestUnpaidDate, today) });
  };

  return (
    <RecordRow
      record={customer}
      icon="person-outline"
      tone={active ? 'info' : 'textSecondary'}
      title={name}
      subtitle={joinDetails([
        !active && t('records.inactive'),
        debtStart ? describeAge(debtStart) : phoneNumber,
      ])}
      lineCount={2}
      value={formatAmount(Math.abs(debt))}
      valueTone={debt < 0 ? 'positive' : undefined}
      caption={debt < 0 ? t('terms.advance') : undefined}
      onPress={() => openDetail('customer', id)}
    />
  );
}
