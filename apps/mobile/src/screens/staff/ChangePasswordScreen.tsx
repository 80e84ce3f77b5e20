import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function ChangePasswordScreen(): ReactElement {
  return <Screen title="ChangePassword" />;
}
