import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function ChangeLogScreen(): ReactElement {
  return <Screen title="ChangeLog" />;
}
