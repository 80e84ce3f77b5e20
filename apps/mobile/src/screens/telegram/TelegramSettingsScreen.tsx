import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function TelegramSettingsScreen(): ReactElement {
  return <Screen title="TelegramSettings" />;
}
