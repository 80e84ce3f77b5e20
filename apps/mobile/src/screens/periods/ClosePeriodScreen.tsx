import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function ClosePeriodScreen(): ReactElement {
  return <Screen title="ClosePeriod" />;
}
