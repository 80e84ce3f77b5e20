import { canExportFinances } from '@toshdaftar/domain';
import type { ReactElement } from 'react';

import { SummaryCard } from '../../components/layout/SummaryCard';
import { MonthStepper } from '../../components/pickers/MonthStepper';
import { QueryScreen } from '../../components/states/QueryScreen';
import { buildPayslipContent } from '../../documents/payslipContent';
import { useTextContext } from '../../documents/useTextContext';
import { getMonthBalanceLabel } from '../../documents/wageText';
import { usePayslip } from '../../hooks/data/useDocuments';
import { useSession } from '../../hooks/data/useSession';
import { useSelectedMonth } from '../../hooks/useSelectedMonth';
import type { ScreenProps } from '../../navigation/types';
import { MissingDaysNotice } from '../workers/MissingDaysNotice';
import { WageBreakdown } from '../workers/WageBreakdown';
import { DocumentScreen } from './DocumentScreen';

export function PayslipScreen({ route }: ScreenProps<'Payslip'>): ReactElement {
  const context = useTextContext();
  const { t, formatAmount, currencyLabel } = context;
  const { member } = useSession();
  const [month, setMonth] = useSelectedMonth(route.params.month);
  const query = usePayslip(route.params.workerId, month, { keepsPreviousData: true });
  const title = t('documents.payslip.title');

  return (
    <QueryScreen title={title} query={canExportFinances(member) ? query : { ...query, data: null }}>
      {(payslip) => (
        <DocumentScreen
          title={title}
          subtitle={payslip.worker.name}
          hasPendingChanges={payslip.hasPendingChanges}
          loadData={() => payslip}
          buildContent={buildPayslipContent}
          isOutdated={query.isPlaceholderData}
        >
          <MonthStepper month={month} onMonthChange={setMonth} />
          <SummaryCard
            label={getMonthBalanceLabel(payslip.unpaidAmount, context)}
            value={formatAmount(Math.abs(payslip.unpaidAmount))}
            unit={currencyLabel}
            tone={payslip.unpaidAmount < 0 ? 'positive' : undefined}
          />
          <MissingDaysNotice payslip={payslip} />
          <WageBreakdown payslip={payslip} />
        </DocumentScreen>
      )}
    </QueryScreen>
  );
}
