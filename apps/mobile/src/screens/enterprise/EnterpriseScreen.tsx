import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function EnterpriseScreen(): ReactElement {
  return <Screen title="Enterprise" />;
}
