import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function LoanPaymentFormScreen(): ReactElement {
  return <Screen title="LoanPaymentForm" />;
}
