import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function WagePaymentFormScreen(): ReactElement {
  return <Screen title="WagePaymentForm" />;
}
