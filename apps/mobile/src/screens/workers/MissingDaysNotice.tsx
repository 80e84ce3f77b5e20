import { useNavigation } from '@react-navigation/native';
import { expectsWorkedDays } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/basics/Button';
import { Notice } from '../../components/states/Notice';
import type { PayslipData } from '../../hooks/data/useDocuments';
import { useAttendanceDivisions } from '../attendance/useAttendanceDivisions';

/** Explains the zero of a monthly worker who has no days in the month, and offers to mark them. */
export function MissingDaysNotice({ payslip }: { payslip: PayslipData }): ReactElement | null {
  const { worker, month, workedDates } = payslip;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { defaultDivision } = useAttendanceDivisions(worker);
  if (workedDates.length > 0 || !expectsWorkedDays(worker, month)) return null;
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
