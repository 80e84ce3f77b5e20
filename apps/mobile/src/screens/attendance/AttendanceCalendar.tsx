import { useNavigation } from '@react-navigation/native';
import {
  canViewFinances,
  getGrantedDivisions,
  getMonthRange,
  isDateClosed,
  listOtherWork,
  type Division,
} from '@toshdaftar/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/basics/AppText';
import { Button } from '../../components/basics/Button';
import { Chip, ChipGroup } from '../../components/basics/Chip';
import { ClosedPeriodNotice } from '../../components/entries/ClosedPeriodNotice';
import { Field } from '../../components/forms/Field';
import { Card } from '../../components/layout/Card';
import { DetailRow } from '../../components/lists/DetailRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { MonthCalendar } from '../../components/pickers/MonthCalendar';
import type { MonthStepperProps } from '../../components/pickers/MonthStepper';
import { QueryContent } from '../../components/states/QueryContent';
import { SkeletonRows } from '../../components/states/Skeleton';
import { useWorkerMonthEntries } from '../../hooks/data/useAttendance';
import { useClosedPeriodIds } from '../../hooks/data/usePeriods';
import { useSession } from '../../hooks/data/useSession';
import type { WorkerWithWages } from '../../hooks/data/useWorkers';
import { useAttendanceDivisions } from './useAttendanceDivisions';
import { useDayToggle } from './useDayToggle';

const UNMARK_GRANTS = ['edit', 'delete'] as const;

export interface WorkerMonthProps extends MonthStepperProps {
  worker: WorkerWithWages;
}

/** One worker's days in a month. A tap marks or unmarks a day at once. */
export function AttendanceCalendar({ worker, month, onMonthChange }: WorkerMonthProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { member } = useSession();
  const closedPeriodIds = useClosedPeriodIds();
  const query = useWorkerMonthEntries(worker.id, month);
  const { divisionOptions, defaultDivision } = useAttendanceDivisions(worker);
  const [pickedDivision, setPickedDivision] = useState<Division>();

  const division = pickedDivision ?? defaultDivision;
  const workEntries = query.data ?? [];
  const workedDates = [...new Set(workEntries.map(({ date }) => date))];
  const lockedDates = listOtherWork(workEntries).map(({ date }) => date);
  const toggleDay = useDayToggle(worker, workEntries, division);
  const canUnmark = UNMARK_GRANTS.some((grant) => getGrantedDivisions(member, grant).length > 0);
  const canCorrect = !worker.deleted && (division !== undefined || canUnmark);
  const { fromDate } = getMonthRange(month);
  const isClosed = division !== undefined && isDateClosed(closedPeriodIds, division, fromDate);
  const hints = [
    canCorrect && !isClosed && t('attendance.calendarHint'),
    lockedDates.length > 0 && t('attendance.lockHint'),
  ].filter(Boolean);

  return (
    <>
      <Card>
        <MonthCalendar
          month={month}
          onMonthChange={onMonthChange}
          selectedDates={workedDates}
          lockedDates={lockedDates}
          onDayPress={canCorrect && query.isSuccess ? toggleDay : undefined}
        />
        {hints.length > 0 && <AppText variant="secondary">{hints.join(' ')}</AppText>}
      </Card>
      {isClosed && (
        <ClosedPeriodNotice division={division} date={fromDate} message={t('attendance.closedMessage')} />
      )}
      <QueryContent query={query} skeleton={<SkeletonRows rowCount={1} />}>
        {() => (
          <RowGroup>
            <DetailRow
              label={t(canViewFinances(member) ? 'attendance.daysWorked' : 'attendance.daysInOwnDivisions')}
              value={String(workedDates.length)}
            />
          </RowGroup>
        )}
      </QueryContent>
      {canCorrect && divisionOptions.length > 1 && (
        <Field name="division" label={t('attendance.newDayDivision')}>
          <ChipGroup>
            {divisionOptions.map(({ value, label }) => (
              <Chip
                key={value}
                label={label}
                isSelected={value === division}
                onPress={() => setPickedDivision(value)}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
      {canCorrect && division && (
        <Button
          variant="link"
          icon="calendar-outline"
          label={t('attendance.markRange')}
          onPress={() => navigate('AttendanceForm', { workerId: worker.id, month, division })}
        />
      )}
    </>
  );
}
