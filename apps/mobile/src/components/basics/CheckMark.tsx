import type { ReactElement } from 'react';

import { Icon } from './Icon';

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  return isChecked ? (
    <Icon name="checkmark-circle" tone="positive" size={26} />
  ) : (
    <Icon name="ellipse-outline" size={26} />
  );
}
