import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function WorkerListScreen(): ReactElement {
  return <Screen title="WorkerList" />;
}
