import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function WorkerDetailScreen(): ReactElement {
  return <Screen title="WorkerDetail" />;
}
