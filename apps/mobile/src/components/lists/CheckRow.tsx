import type { ReactElement } from 'react';

import { CheckMark } from '../basics/CheckMark';
import { ListRow, type ListRowProps } from './ListRow';

interface CheckRowProps extends Omit<ListRowProps, 'accessory' | 'aria-checked'> {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
}

export function CheckRow({ isChecked, ...rowProps }: CheckRowProps): ReactElement {
  return <ListRow {...rowProps} aria-checked={isChecked} accessory={<CheckMark isChecked={isChecked} />} />;
}
