import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function TransferFormScreen(): ReactElement {
  return <Screen title="TransferForm" />;
}
