import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function AccountDetailScreen(): ReactElement {
  return <Screen title="AccountDetail" />;
}
