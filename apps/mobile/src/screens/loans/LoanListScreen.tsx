import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function LoanListScreen(): ReactElement {
  return <Screen title="LoanList" />;
}
