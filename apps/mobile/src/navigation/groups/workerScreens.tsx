import { AttendanceFormScreen } from '../../screens/attendance/AttendanceFormScreen';
import { WagePaymentFormScreen } from '../../screens/workers/WagePaymentFormScreen';
import { WorkerDetailScreen } from '../../screens/workers/WorkerDetailScreen';
import { WorkerFormScreen } from '../../screens/workers/WorkerFormScreen';
import { WorkerListScreen } from '../../screens/workers/WorkerListScreen';
import type { DetailParams, EntryFormParams, RecordFormParams } from '../params';
import { RootStack } from '../rootStack';

export type WorkerParamList = {
  WorkerList: undefined;
  WorkerDetail: DetailParams & { month?: string };
  WorkerForm: RecordFormParams | undefined;
  WagePaymentForm: (EntryFormParams & { workerId?: string }) | undefined;
  /** `month` presets the range to that month's days up to today. */
  AttendanceForm: (EntryFormParams & { workerId?: string; month?: string }) | undefined;
};

export const workerScreens = (
  <RootStack.Group>
    <RootStack.Screen name="WorkerList" component={WorkerListScreen} />
    <RootStack.Screen name="WorkerDetail" component={WorkerDetailScreen} />
    <RootStack.Screen name="WorkerForm" component={WorkerFormScreen} />
    <RootStack.Screen name="WagePaymentForm" component={WagePaymentFormScreen} />
    <RootStack.Screen name="AttendanceForm" component={AttendanceFormScreen} />
  </RootStack.Group>
);
