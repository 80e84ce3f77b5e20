import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function LoanFormScreen(): ReactElement {
  return <Screen title="LoanForm" />;
}
