import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function ProductionFormScreen(): ReactElement {
  return <Screen title="ProductionForm" />;
}
