import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function QuarryScreen(): ReactElement {
  return <Screen title="Quarry" />;
}
