import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function ProductListScreen(): ReactElement {
  return <Screen title="ProductList" />;
}
