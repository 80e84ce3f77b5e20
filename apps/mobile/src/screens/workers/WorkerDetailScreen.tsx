import { useNavigation } from '@react-navigation/native';
import { canExportFinances, hasGrant, hasPayTerms, type WageBalance } from '@toshdaftar/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/basics/Button';
import { ButtonRow } from '../../components/basics/ButtonRow';
import { SegmentedControl } from '../../components/basics/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { SummaryCard } from '../../components/layout/SummaryCard';
import { joinDetails } from '../../components/lists/joinDetails';
import { RecordMenu } from '../../components/records/RecordMenu';
import { RecordNotices } from '../../components/records/RecordNotices';
import { QueryScreen } from '../../components/states/QueryScreen';
import { useTextContext } from '../../documents/useTextContext';
import { describeRate } from '../../documents/wageText';
import { useSession } from '../../hooks/data/useSession';
import { useWorker, type WorkerWithWages } from '../../hooks/data/useWorkers';
import { useSelectedMonth } from '../../hooks/useSelectedMonth';
import type { ScreenProps } from '../../navigation/types';
import { AttendanceCalendar, type WorkerMonthProps } from '../attendance/AttendanceCalendar';
import { PayTermsView } from './PayTermsView';
import { WagesView } from './WagesView';

const VIEWS = ['wages', 'days', 'terms'] as const;

function WageSummary({ wages, openingUnpaid }: { wages: WageBalance; openingUnpaid: number }): ReactElement {
  const { t, formatAmount, currencyLabel } = useTextContext();
  const hasAdvance = wages.unpaidAmount < 0;
  const openingDetails =
    openingUnpaid === 0 ? [] : [{ label: t('workers.opening'), value: formatAmount(openingUnpaid) }];
  return (
    <SummaryCard
      label={t(hasAdvance ? 'terms.advance' : 'workers.unpaid')}
      value={formatAmount(Math.abs(wages.unpaidAmount))}
      unit={currencyLabel}
      tone={hasAdvance ? 'positive' : undefined}
      details={[
        ...openingDetails,
        { label: t('workers.earned'), value: formatAmount(wages.earnedAmount) },
        { label: t('workers.paid'), value: formatAmount(wages.paidAmount) },
      ]}
    />
  );
}

/** A member who does not receive pay terms sees only the calendar. A rejected worker has only its notice. */
function WorkerViews(props: WorkerMonthProps): ReactElement {
  const { worker } = props;
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('wages');

  if (!worker.isCounted || !worker.wages || !hasPayTerms(worker)) {
    return (
      <ScrollContent>
        <RecordNotices record={worker} />
        {worker.isCounted && <AttendanceCalendar {...props} />}
      </ScrollContent>
    );
  }

  const header = (
    <>
      <RecordNotices record={worker} />
      <WageSummary wages={worker.wages} openingUnpaid={worker.openingUnpaid} />
      <SegmentedControl
        label={t('workers.views.label')}
        options={VIEWS.map((value) => ({ value, label: t(`workers.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
    </>
  );
  if (view === 'wages') return <WagesView {...props} header={header} />;
  return (
    <ScrollContent>
      {header}
      {view === 'days' ? <AttendanceCalendar {...props} /> : <PayTermsView worker={worker} />}
    </ScrollContent>
  );
}

function WorkerFooter({ worker, month }: Omit<WorkerMonthProps, 'onMonthChange'>): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { member } = useSession();
  const canExport = canExportFinances(member);
  const canPay = hasGrant(member, 'enterprise', 'create');
  if (worker.deleted || !worker.isCounted || !(canExport || canPay)) return null;
  return (
    <ScreenFooter>
      <ButtonRow>
        {canExport && (
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('workers.payslip')}
            onPress={() => navigate('Payslip', { workerId: worker.id, month })}
          />
        )}
        {canPay && (
          <Button
            label={t('workers.payWage')}
            onPress={() => navigate('WagePaymentForm', { workerId: worker.id })}
          />
        )}
      </ButtonRow>
    </ScreenFooter>
  );
}

function WorkerDetail({
  worker,
  initialMonth,
}: {
  worker: WorkerWithWages;
  initialMonth?: string;
}): ReactElement {
  const context = useTextContext();
  const [month, setMonth] = useSelectedMonth(initialMonth);
  const divisionName = worker.divisionId && context.t(`terms.divisions.${worker.divisionId}`);
  const rateText = hasPayTerms(worker) && describeRate(worker, context);
  return (
    <Screen
      title={worker.name}
      subtitle={joinDetails([divisionName, rateText]) || context.t('terms.noDivision')}
      actions={<RecordMenu entity="worker" record={worker} name={worker.name} />}
    >
      <WorkerViews worker={worker} month={month} onMonthChange={setMonth} />
      <WorkerFooter worker={worker} month={month} />
    </Screen>
  );
}

export function WorkerDetailScreen({ route }: ScreenProps<'WorkerDetail'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('terms.entities.worker')} query={useWorker(route.params.id)}>
      {(worker) => <WorkerDetail worker={worker} initialMonth={route.params.month} />}
    </QueryScreen>
  );
}
