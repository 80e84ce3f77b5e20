import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function AdjustmentFormScreen(): ReactElement {
  return <Screen title="AdjustmentForm" />;
}
