import { useNavigation } from '@react-navigation/native';
import {
  canViewFinances,
  DIVISIONS,
  expectsWorkedDays,
  getCreatableDivisions,
  getMonth,
  hasPayTerms,
  summarizeDebts,
} from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '../../components/layout/Columns';
import { MetricCard } from '../../components/layout/MetricCard';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import type { ListSection } from '../../components/lists/SectionedList';
import { ENTITY_ICONS, ENTRY_KIND_ICONS } from '../../components/records/appearance';
import { RecordList } from '../../components/records/RecordList';
import { useMonthlyTotals } from '../../hooks/data/useMonthlyTotals';
import { useSession } from '../../hooks/data/useSession';
import { useToday } from '../../hooks/data/useToday';
import { useWorkers, type WorkerWithWages } from '../../hooks/data/useWorkers';
import { useFormatters } from '../../hooks/useFormatters';
import { WorkerRow } from './WorkerRow';

function WageTotals({ workers }: { workers: WorkerWithWages[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const { member } = useSession();
  if (!canViewFinances(member)) return null;

  const { owedAmount, advanceAmount } = summarizeDebts(
    workers.flatMap(({ wages }) => wages?.unpaidAmount ?? []),
  );
  return (
    <Columns>
      <MetricCard {...ENTITY_ICONS.worker} label={t('workers.unpaid')} value={formatAmount(owedAmount)} />
      <MetricCard
        icon="arrow-up"
        tone="positive"
        label={t('workers.advances')}
        value={formatAmount(advanceAmount)}
      />
    </Columns>
  );
}

function AttendanceLink(): ReactElement | null {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { member, business } = useSession();
  if (getCreatableDivisions(business, member, 'attendance').length === 0) return null;
  return (
    <RowGroup>
      <ListRow
        icon={ENTRY_KIND_ICONS.attendance.icon}
        tone="accentText"
        title={t('attendance.mark')}
        subtitle={t('attendance.markHint')}
        lineCount={2}
        onPress={() => navigate('AttendanceForm')}
      />
    </RowGroup>
  );
}

/** Returns a test for a monthly worker without a worked day in the current month. */
function useAttendanceCheck(): (worker: WorkerWithWages) => boolean {
  const month = getMonth(useToday());
  const workTotals = useMonthlyTotals({ ledgers: ['work'], months: [month] }).data;
  const workedIds = new Set(workTotals?.filter(({ total }) => total > 0).map(({ subjectId }) => subjectId));
  return (worker) =>
    workTotals !== undefined &&
    hasPayTerms(worker) &&
    expectsWorkedDays(worker, month) &&
    !workedIds.has(worker.id);
}

export function WorkerListScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const needsAttendance = useAttendanceCheck();

  const groupByDivision = (workers: WorkerWithWages[]): ListSection<WorkerWithWages>[] =>
    [...DIVISIONS, null].map((division) => {
      const items = workers.filter(({ divisionId }) => divisionId === division);
      const title = t(division ? `terms.divisions.${division}` : 'terms.noDivision');
      return { key: division ?? 'none', title, caption: formatCount(items.length, 'workers'), items };
    });

  return (
    <Screen title={t('workers.title')}>
      <RecordList
        entity="worker"
        query={useWorkers()}
        emptyTitle={t('workers.emptyTitle')}
        emptyMessage={t('workers.emptyMessage')}
        search={{ label: t('workers.search'), getText: ({ name }) => name }}
        getBalance={({ wages }) => wages?.unpaidAmount ?? 0}
        buildSections={groupByDivision}
        renderSummary={(workers) => (
          <>
            <WageTotals workers={workers} />
            <AttendanceLink />
          </>
        )}
        renderRow={(worker) => <WorkerRow worker={worker} needsAttendance={needsAttendance(worker)} />}
      />
    </Screen>
  );
}
