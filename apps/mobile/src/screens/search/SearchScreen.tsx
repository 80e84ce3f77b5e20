import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function SearchScreen(): ReactElement {
  return <Screen title="Search" />;
}
