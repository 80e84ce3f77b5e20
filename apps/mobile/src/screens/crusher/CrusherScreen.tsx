import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function CrusherScreen(): ReactElement {
  return <Screen title="Crusher" />;
}
