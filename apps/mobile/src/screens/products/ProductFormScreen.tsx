import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function ProductFormScreen(): ReactElement {
  return <Screen title="ProductForm" />;
}
