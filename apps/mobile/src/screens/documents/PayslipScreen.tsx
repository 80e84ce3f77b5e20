import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function PayslipScreen(): ReactElement {
  return <Screen title="Payslip" />;
}
