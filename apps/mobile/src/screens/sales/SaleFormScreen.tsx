import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function SaleFormScreen(): ReactElement {
  return <Screen title="SaleForm" />;
}
