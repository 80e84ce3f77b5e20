import { countDaysBetween } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/basics/AppText';
import { Screen } from '../../components/layout/Screen';
import { joinDetails } from '../../components/lists/joinDetails';
import { RecordNotices } from '../../components/records/RecordNotices';
import { combineQueries } from '../../components/states/QueryContent';
import { QueryScreen } from '../../components/states/QueryScreen';
import { useDebtHistory, type DebtHistory } from '../../hooks/data/useCustomerDebts';
import { useCustomer, type CustomerWithDebt } from '../../hooks/data/useCustomers';
import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { CustomerFooter, CustomerHeaderActions, CustomerShortcuts } from './CustomerActions';
import { CustomerLedger } from './CustomerLedger';
import { DebtCard } from './DebtCard';

interface CustomerDetailProps {
  customer: CustomerWithDebt;
  /** `null` for a member who does not receive every entry. */
  history: DebtHistory | null;
}

function CustomerDetail({ customer, history }: CustomerDetailProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatShortDate } = useFormatters();
  const today = useToday();
  const lastPayment = history?.lastPayment;

  const describePaymentAge = (): string => {
    if (!lastPayment) return t('customers.noPayments');
    if (lastPayment.date >= today) return t('customers.paidToday');
    return t('customers.paidDaysAgo', { count: countDaysBetween(lastPayment.date, today) });
  };

  const facts = [
    lastPayment &&
      t('customers.lastPayment', {
        amount: formatAmount(lastPayment.amount),
        date: formatShortDate(lastPayment.date),
      }),
    joinDetails([customer.phoneNumber, customer.note]),
  ].filter(Boolean);

  return (
    <Screen
      title={customer.name}
      subtitle={history ? describePaymentAge() : t('terms.entities.customer')}
      actions={<CustomerHeaderActions customer={customer} />}
    >
      <CustomerLedger
        customer={customer}
        header={
          <>
            <RecordNotices record={customer} />
            {!customer.deleted && <DebtCard debt={customer.debt} debtAge={history?.debtAge} />}
            {facts.length > 0 && (
              <AppText selectable variant="secondary">
                {facts.join('\n')}
              </AppText>
            )}
            <CustomerShortcuts customer={customer} />
          </>
        }
      />
      <CustomerFooter customer={customer} />
    </Screen>
  );
}

export function CustomerDetailScreen({ route }: ScreenProps<'CustomerDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = combineQueries({
    customer: useCustomer(route.params.id),
    history: useDebtHistory(route.params.id),
  });
  return (
    <QueryScreen title={t('terms.entities.customer')} query={{ ...query, data: query.data?.customer }}>
      {(customer) => <CustomerDetail customer={customer} history={query.data?.history ?? null} />}
    </QueryScreen>
  );
}
