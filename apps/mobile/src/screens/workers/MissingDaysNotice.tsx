import { useNavigation } from '@react-navigation/native';
import { expectsWorkedDays, getMonthRange, isDateClosed } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/basics/Button';
import { ClosedPeriodNotice } from '../../components/entries/ClosedPeriodNotice';
import { Notice } from '../../components/states/Notice';
import type { PayslipData } from '../../hooks/data/useDocuments';
import { useClosedPeriodIds } from '../../hooks/data/usePeriods';
import { useAttendanceDivisions } from '../attendance/useAttendanceDivisions';

/** Explains the zero of a monthly worker who has no days in the month, and offers to mark them. */
export function MissingDaysNotice({ payslip }: { payslip: PayslipData }): ReactElement | null {
  const { worker, month, workedDates } = payslip;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { defaultDivision } = useAttendanceDivisions(worker);
  const closedPeriodIds = useClosedPeriodIds();
  const { fromDate } = getMonthRange(month);
  if (workedDates.length > 0 || !expectsWorkedDays(worker, month)) return null;
  if (defaultDivision && isDateClosed(closedPeriodIds, defaultDivision, fromDate)) {
    return (
      <ClosedPeriodNotice
        division={defaultDivision}
        date={fromDate}
        message={t('workers.noDaysClosedMessage')}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="calendar-outline"
      title={t('workers.noDaysTitle')}
      message={t('workers.noDaysMessage')}
    >
      {defaultDivision && (
        <Button
          isCompact
          label={t('attendance.markDays')}
          onPress={() =>
            navigate('AttendanceForm', { workerId: worker.id, month, division: defaultDivision })
          }
        />
      )}
    </Notice>
  );
}
