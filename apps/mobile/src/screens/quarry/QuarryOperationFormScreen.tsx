import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function QuarryOperationFormScreen(): ReactElement {
  return <Screen title="QuarryOperationForm" />;
}
