import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function AccountListScreen(): ReactElement {
  return <Screen title="AccountList" />;
}
