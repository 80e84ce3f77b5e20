import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function OwnerContributionFormScreen(): ReactElement {
  return <Screen title="OwnerContributionForm" />;
}
