import { addDays, getMonthRange } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { useBalancesBefore } from '../../hooks/data/useReportDetails';
import { useToday } from '../../hooks/data/useToday';
import type { ScreenProps } from '../../navigation/types';
import { RecordAmountList } from './RecordAmountList';
import { useFigureSubtitle } from './useReportSubtitle';

/** The accounts behind the opening or closing balance of the report's cash flow. */
export function ReportBalancesScreen({ navigation, route }: ScreenProps<'ReportBalances'>): ReactElement {
  const { t } = useTranslation();
  const { month, figure } = route.params;
  const { fromDate, toDate } = getMonthRange(month);
  const subtitle = useFigureSubtitle(month);
  const today = useToday();
  const balanceDate = figure === 'opening' ? addDays(fromDate, -1) : toDate;
  const query = useBalancesBefore(addDays(balanceDate, 1));

  const openCashBook = (id: string): void =>
    navigation.navigate('AccountDetail', { id, toDate: balanceDate < today ? balanceDate : undefined });

  return (
    <Screen title={t(`reports.cashFlow.${figure}`)} subtitle={subtitle}>
      <RecordAmountList entity="account" query={query} onOpenRecord={openCashBook} />
    </Screen>
  );
}
