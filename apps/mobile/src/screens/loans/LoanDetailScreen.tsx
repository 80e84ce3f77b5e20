import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function LoanDetailScreen(): ReactElement {
  return <Screen title="LoanDetail" />;
}
