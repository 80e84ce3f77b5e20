import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function OwnerWithdrawalFormScreen(): ReactElement {
  return <Screen title="OwnerWithdrawalForm" />;
}
