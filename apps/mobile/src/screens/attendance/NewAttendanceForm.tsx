import {
  countWorkerDays,
  getMonthRange,
  isDateClosed,
  listDates,
  MAX_ATTENDANCE_DAY_COUNT,
  planAttendanceMarks,
  type DateRange,
} from '@toshdaftar/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/basics/AppText';
import { ClosedPeriodNotice } from '../../components/entries/ClosedPeriodNotice';
import { useEntryForm } from '../../components/entries/useEntryForm';
import { ChipsField } from '../../components/forms/ChoiceFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormTotal } from '../../components/forms/FormTotal';
import { NoteField } from '../../components/forms/NoteField';
import { Stack } from '../../components/layout/Stack';
import { joinDetails } from '../../components/lists/joinDetails';
import { DateRangePicker } from '../../components/pickers/DateRangePicker';
import { getInitialWorkValues } from '../../components/work/workForm';
import type { WorkFormData } from '../../components/work/WorkFormLoader';
import { useAttendanceEntries, useAttendanceWrites } from '../../hooks/data/useAttendance';
import { useClosedPeriodIds } from '../../hooks/data/usePeriods';
import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';
import { AttendanceWorkersField } from './AttendanceWorkersField';
import { useAttendanceDivisions } from './useAttendanceDivisions';

interface NewAttendanceFormProps {
  data: WorkFormData;
  initialWorkerId: string | undefined;
  initialMonth: string | undefined;
}

function getInitialRange(month: string | undefined, today: string): DateRange {
  if (month === undefined) return { fromDate: today, toDate: today };
  const { fromDate, toDate } = getMonthRange(month);
  return { fromDate, toDate: toDate < today ? toDate : today };
}

/** Marks several workers for a day or a range of days. */
export function NewAttendanceForm({
  data,
  initialWorkerId,
  initialMonth,
}: NewAttendanceFormProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const closedPeriodIds = useClosedPeriodIds();
  const { markDays } = useAttendanceWrites();
  const { divisionOptions } = useAttendanceDivisions();
  const [range, setRange] = useState(getInitialRange(initialMonth, today));
  const existingMarks = useAttendanceEntries(range).data;
  const form = useEntryForm({
    ...getInitialWorkValues(data, formatters),
    workerIds: initialWorkerId === undefined ? [] : [initialWorkerId],
  });
  const { control } = form;
  const [division, workerIds] = useWatch({ control, name: ['division', 'workerIds'] });

  const newMarkCount = existingMarks && countWorkerDays(planAttendanceMarks(workerIds, range, existingMarks));
  const dates = listDates(range);
  const closedDate = dates.find((date) => isDateClosed(closedPeriodIds, division, date));

  return (
    <FormScreen
      form={form}
      title={t('terms.kinds.attendance')}
      subtitle={joinDetails([
        t(`terms.divisions.${division}`),
        dates.length === 1
          ? formatters.formatDayMonth(range.fromDate)
          : formatters.formatCount(dates.length, 'days'),
      ])}
      total={
        <FormTotal
          label={t('attendance.newMarks')}
          value={newMarkCount === undefined ? '…' : formatters.formatNumber(newMarkCount)}
        />
      }
      successMessage={newMarkCount === 0 ? t('attendance.alreadyMarked') : undefined}
      onSubmit={(fields) => markDays(fields, range)}
    >
      {closedDate !== undefined && (
        <ClosedPeriodNotice division={division} date={closedDate} message={t('entries.chooseOpenDate')} />
      )}
      <Stack gap="sm">
        <DateRangePicker range={range} onChange={setRange} maxDayCount={MAX_ATTENDANCE_DAY_COUNT} />
        {dates.length > 1 && (
          <AppText variant="secondary">
            {t('attendance.rangeHint', { dayCount: MAX_ATTENDANCE_DAY_COUNT })}
          </AppText>
        )}
      </Stack>
      {divisionOptions.length > 1 && (
        <ChipsField
          control={control}
          name="division"
          label={t('attendance.division')}
          options={divisionOptions}
        />
      )}
      <AttendanceWorkersField form={form} data={data} />
      <NoteField control={control} name="note" />
    </FormScreen>
  );
}
