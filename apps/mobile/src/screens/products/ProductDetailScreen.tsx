import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function ProductDetailScreen(): ReactElement {
  return <Screen title="ProductDetail" />;
}
