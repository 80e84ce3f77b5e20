import type { ReactElement } from 'react';

import { WorkFormLoader } from '../../components/work/WorkFormLoader';
import type { ScreenProps } from '../../navigation/types';
import { EditAttendanceForm } from './EditAttendanceForm';
import { NewAttendanceForm } from './NewAttendanceForm';

export function AttendanceFormScreen({ route: { params } }: ScreenProps<'AttendanceForm'>): ReactElement {
  return (
    <WorkFormLoader kind="attendance" params={params}>
      {(data) =>
        data.entry ? (
          <EditAttendanceForm data={data} />
        ) : (
          <NewAttendanceForm data={data} initialWorkerId={params?.workerId} initialMonth={params?.month} />
        )
      }
    </WorkFormLoader>
  );
}
