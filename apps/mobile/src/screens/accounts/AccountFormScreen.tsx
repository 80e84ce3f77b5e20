import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function AccountFormScreen(): ReactElement {
  return <Screen title="AccountForm" />;
}
