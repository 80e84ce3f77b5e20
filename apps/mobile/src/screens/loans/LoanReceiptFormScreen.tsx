import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function LoanReceiptFormScreen(): ReactElement {
  return <Screen title="LoanReceiptForm" />;
}
