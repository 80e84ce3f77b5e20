import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function OtherIncomeFormScreen(): ReactElement {
  return <Screen title="OtherIncomeForm" />;
}
