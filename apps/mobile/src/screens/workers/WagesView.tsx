import { getMonthRange, getWorkShare, type WageLine } from '@toshdaftar/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EntryRow } from '../../components/entries/EntryRow';
import { joinDetails } from '../../components/lists/joinDetails';
import { SectionedList } from '../../components/lists/SectionedList';
import { MonthStepper } from '../../components/pickers/MonthStepper';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryContent } from '../../components/states/QueryContent';
import { useTextContext } from '../../documents/useTextContext';
import { describeWorkQuantity } from '../../documents/wageText';
import { usePayslip } from '../../hooks/data/useDocuments';
import type { ListedEntry } from '../../hooks/data/useEntries';
import { useRecordNames } from '../../hooks/data/useRecordNames';
import { useRejectedEntries } from '../../hooks/data/useRejectedEntries';
import type { WorkerMonthProps } from '../attendance/AttendanceCalendar';
import { MissingDaysNotice } from './MissingDaysNotice';
import { WageBreakdown } from './WageBreakdown';

function PaymentRow({ entry }: { entry: ListedEntry }): ReactElement {
  const { formatDayMonth } = useTextContext();
  const names = useRecordNames();
  return (
    <EntryRow
      entry={entry}
      title={formatDayMonth(entry.date)}
      subtitle={joinDetails([entry.accountId && names[entry.accountId], entry.note])}
      caption={undefined}
    />
  );
}

function WorkRow({ entry, lines }: { entry: ListedEntry; lines: readonly WageLine[] }): ReactElement {
  const context = useTextContext();
  const { t, formatShortDate } = context;
  const share = getWorkShare(entry, lines);
  const sharedTotal = share && share.workerCount > 1 && { ...share, quantity: share.entryQuantity };
  return (
    <EntryRow
      entry={entry}
      // The reason of a rejection replaces the subtitle, which has the date.
      title={joinDetails([t(`terms.kinds.${entry.kind}`), entry.rejection && formatShortDate(entry.date)])}
      subtitle={joinDetails([
        formatShortDate(entry.date),
        sharedTotal
          ? `${describeWorkQuantity(sharedTotal, context)} / ${sharedTotal.workerCount}`
          : t(`terms.divisions.${entry.division}`),
      ])}
      lineCount={2}
      value={share ? describeWorkQuantity(share, context) : undefined}
      valueTone={undefined}
      caption={share ? undefined : t('workers.noShare')}
      badge={undefined}
    />
  );
}

/** One worker's month: its arithmetic, then the payments and the work behind it, newest first. */
export function WagesView(props: WorkerMonthProps & { header: ReactNode }): ReactElement {
  const { worker, month, onMonthChange, header } = props;
  const { t } = useTranslation();
  const query = usePayslip(worker.id, month, { keepsPreviousData: true });
  const payslip = query.error ? null : query.data;
  const { payments = [], workEntries = [], lines = [] } = payslip ?? {};
  const rejectedEntries = useRejectedEntries(worker.id, getMonthRange(month)).data ?? [];

  return (
    <SectionedList
      sections={[
        { key: 'rejected', title: t('workers.notCounted'), items: rejectedEntries },
        { key: 'payments', title: t('workers.payments'), items: [...payments].reverse() },
        {
          key: 'work',
          title: t('workers.work'),
          caption: t('workers.workCaption'),
          items: [...workEntries].reverse(),
        },
      ]}
      getKey={({ id }) => id}
      renderRow={(entry) =>
        entry.kind === 'wage_paid' ? <PaymentRow entry={entry} /> : <WorkRow entry={entry} lines={lines} />
      }
      header={
        <>
          {header}
          <MonthStepper month={month} onMonthChange={onMonthChange} />
          {payslip && <MissingDaysNotice payslip={payslip} />}
          {payslip && <WageBreakdown payslip={payslip} />}
        </>
      }
      placeholder={
        <QueryContent query={query}>
          {() => (
            <EmptyState
              icon="hammer-outline"
              title={t('workers.noWorkTitle')}
              message={t('workers.noWorkMessage')}
            />
          )}
        </QueryContent>
      }
    />
  );
}
