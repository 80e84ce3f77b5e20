import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function StaffListScreen(): ReactElement {
  return <Screen title="StaffList" />;
}
