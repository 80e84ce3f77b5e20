import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function AttendanceFormScreen(): ReactElement {
  return <Screen title="AttendanceForm" />;
}
