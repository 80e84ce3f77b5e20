import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function WorkerFormScreen(): ReactElement {
  return <Screen title="WorkerForm" />;
}
