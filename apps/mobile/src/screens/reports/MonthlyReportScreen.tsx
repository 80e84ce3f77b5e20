import { canExportFinances, hasReportFigures } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MonthButton } from '../../components/pickers/MonthButton';
import { QueryContent } from '../../components/states/QueryContent';
import { useMonthlyReport } from '../../hooks/data/useMonthlyReport';
import { useSession } from '../../hooks/data/useSession';
import { useSelectedMonth } from '../../hooks/useSelectedMonth';
import type { ScreenProps } from '../../navigation/types';
import { ProfitCard } from './ProfitCard';
import { ReportFooter } from './ReportFooter';
import { CashFlowSection, DivisionsSection, ExpensesSection, SalesSection } from './ReportSections';
import { EmptyReport, ReportSkeleton } from './ReportStates';
import { TrendChart } from './TrendChart';
import { useReportSubtitle } from './useReportSubtitle';

export function MonthlyReportScreen({ navigation, route }: ScreenProps<'MonthlyReport'>): ReactElement {
  const { t } = useTranslation();
  const { member } = useSession();
  const [month, setMonth] = useSelectedMonth(route.params?.month);
  const query = useMonthlyReport(month);
  const divisions = query.data?.divisions.map(({ division }) => division);
  const subtitle = useReportSubtitle(month, divisions);
  const openMonth = (earlierMonth: string): void => navigation.push('MonthlyReport', { month: earlierMonth });

  return (
    <Screen
      title={t('reports.title')}
      subtitle={subtitle}
      actions={<MonthButton value={month} onChange={setMonth} />}
    >
      <ScrollContent>
        <QueryContent query={query} skeleton={<ReportSkeleton />}>
          {(report) => (
            <>
              {hasReportFigures(report) ? <ProfitCard report={report} /> : <EmptyReport />}
              <TrendChart report={report} onOpenMonth={openMonth} />
              {hasReportFigures(report) && <DivisionsSection report={report} />}
              <CashFlowSection report={report} />
              <SalesSection report={report} />
              <ExpensesSection report={report} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
      {canExportFinances(member) && <ReportFooter month={month} />}
    </Screen>
  );
}
