import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function ExportScreen(): ReactElement {
  return <Screen title="Export" />;
}
