import { hasReportFigures } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MonthButton } from '../../components/pickers/MonthButton';
import { QueryContent } from '../../components/states/QueryContent';
import { useDivisionReport } from '../../hooks/data/useMonthlyReport';
import { useSelectedMonth } from '../../hooks/useSelectedMonth';
import type { ScreenProps } from '../../navigation/types';
import { ProfitCard } from './ProfitCard';
import { ExpensesSection, ProductionSection, SalesSection } from './ReportSections';
import { EmptyReport, ReportSkeleton } from './ReportStates';
import { TrendChart } from './TrendChart';
import { useReportSubtitle } from './useReportSubtitle';

export function DivisionReportScreen({ navigation, route }: ScreenProps<'DivisionReport'>): ReactElement {
  const { t } = useTranslation();
  const { division } = route.params;
  const [month, setMonth] = useSelectedMonth(route.params.month);
  const query = useDivisionReport(month, division);
  const subtitle = useReportSubtitle(month, [division]);
  const openMonth = (earlierMonth: string): void =>
    navigation.push('DivisionReport', { month: earlierMonth, division });

  return (
    <Screen
      title={t(`terms.divisions.${division}`)}
      subtitle={subtitle}
      actions={<MonthButton value={month} onChange={setMonth} />}
    >
      <ScrollContent>
        <QueryContent query={query} skeleton={<ReportSkeleton />}>
          {(report) => (
            <>
              {hasReportFigures(report) ? <ProfitCard report={report} /> : <EmptyReport />}
              <ProductionSection report={report} />
              <TrendChart report={report} onOpenMonth={openMonth} />
              <SalesSection report={report} />
              <ExpensesSection report={report} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
