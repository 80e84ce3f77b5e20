import { useNavigation } from '@react-navigation/native';
import { hasGrant } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/basics/Button';
import { EntryList } from '../../components/entries/EntryList';
import { EntryRow } from '../../components/entries/EntryRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { DetailRow } from '../../components/lists/DetailRow';
import { joinDetails } from '../../components/lists/joinDetails';
import { RowGroup } from '../../components/lists/RowGroup';
import type { MenuItem } from '../../components/overlays/MenuSheet';
import { ENTRY_KIND_ICONS } from '../../components/records/appearance';
import { RecordMenu } from '../../components/records/RecordMenu';
import { RecordNotices } from '../../components/records/RecordNotices';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryScreen } from '../../components/states/QueryScreen';
import type { ListedEntry } from '../../hooks/data/useEntries';
import { useLedgerEntries } from '../../hooks/data/useLedgerEntries';
import { useLoanWithSummary, type LoanWithSummary } from '../../hooks/data/useLoanEntries';
import { useRecordNames } from '../../hooks/data/useRecordNames';
import { useSession } from '../../hooks/data/useSession';
import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { FinanceGuard } from '../enterprise/FinanceGuard';
import { LoanFigures } from './LoanFigures';

/** Names the part of the payment instead of the lender, which is the screen's title. */
function LoanEntryRow({ entry }: { entry: ListedEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const names = useRecordNames();
  const partName = t(entry.kind === 'loan_repay' ? 'loans.principalPart' : 'terms.categories.interest');
  return (
    <EntryRow
      entry={entry}
      title={entry.kind === 'loan_in' ? t('loans.receiptTitle') : partName}
      subtitle={joinDetails([entry.accountId && names[entry.accountId], entry.note])}
      lineCount={2}
      caption={formatShortDate(entry.date)}
    />
  );
}

function LoanDetail({ loan }: { loan: LoanWithSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useSession();
  const { formatMoney, formatNumber, formatDate } = useFormatters();
  const entriesQuery = useLedgerEntries({ ledger: 'loan', subjectId: loan.id });
  const isCounted = loan.isCounted && !loan.deleted;
  const canAddEntry = isCounted && hasGrant(member, 'enterprise', 'create');

  const receiptItem: MenuItem = {
    ...ENTRY_KIND_ICONS.loan_in,
    title: t('loans.recordReceipt'),
    subtitle: t('loans.recordReceiptHint'),
    onPress: () => navigation.navigate('LoanReceiptForm', { loanId: loan.id }),
  };
  const extraItems = canAddEntry && loan.receivedAmount < loan.principal ? [receiptItem] : [];

  return (
    <Screen
      title={loan.lender}
      subtitle={t('loans.terms', { rate: formatNumber(loan.ratePct), date: formatDate(loan.startDate) })}
      actions={<RecordMenu entity="loan" record={loan} name={loan.lender} extraItems={extraItems} />}
    >
      <EntryList
        query={entriesQuery}
        grouping="month"
        renderRow={(entry) => <LoanEntryRow entry={entry} />}
        header={
          <>
            <RecordNotices record={loan} />
            {isCounted ? (
              <LoanFigures loan={loan} />
            ) : (
              <RowGroup>
                <DetailRow label={t('loans.principal')} value={formatMoney(loan.principal)} />
              </RowGroup>
            )}
          </>
        }
        emptyState={
          isCounted && (
            <EmptyState
              icon="receipt-outline"
              title={t('loans.noEntriesTitle')}
              message={t('loans.noEntriesMessage')}
            />
          )
        }
      />
      {canAddEntry && (
        <ScreenFooter>
          <Button
            variant={loan.outstandingPrincipal > 0 ? 'primary' : 'secondary'}
            label={t('loans.recordPayment')}
            onPress={() => navigation.navigate('LoanPaymentForm', { loanId: loan.id })}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

export function LoanDetailScreen({ route }: ScreenProps<'LoanDetail'>): ReactElement {
  const { t } = useTranslation();
  const loanQuery = useLoanWithSummary(route.params.id, useToday());
  return (
    <FinanceGuard title={t('terms.entities.loan')}>
      <QueryScreen title={t('terms.entities.loan')} query={loanQuery}>
        {(loan) => <LoanDetail loan={loan} />}
      </QueryScreen>
    </FinanceGuard>
  );
}
