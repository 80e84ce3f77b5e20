import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function CustomerDetailScreen(): ReactElement {
  return <Screen title="CustomerDetail" />;
}
