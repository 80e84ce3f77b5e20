import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function SettingsScreen(): ReactElement {
  return <Screen title="Settings" />;
}
