import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function RefundFormScreen(): ReactElement {
  return <Screen title="RefundForm" />;
}
