import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function MonthlyReportScreen(): ReactElement {
  return <Screen title="MonthlyReport" />;
}
