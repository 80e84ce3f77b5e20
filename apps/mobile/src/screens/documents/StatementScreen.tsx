import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function StatementScreen(): ReactElement {
  return <Screen title="Statement" />;
}
