import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';

// UNBUILT_SCREEN
export function DeliveryNoteScreen(): ReactElement {
  return <Screen title="DeliveryNote" />;
}
