import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '../lists/ListRow';
import { RowGroup } from '../lists/RowGroup';
import { BottomSheet, type SheetProps } from './BottomSheet';

export interface MenuItem extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  onPress: () => void;
}

/** A sheet of actions. It closes before the chosen one runs. */
export function MenuSheet({
  items,
  ...sheetProps
}: SheetProps & { title: string; items: readonly MenuItem[] }): ReactElement {
  const selectItem = (item: MenuItem): void => {
    sheetProps.onClose();
    item.onPress();
  };
  return (
    <BottomSheet {...sheetProps}>
      <RowGroup>
        {items.map((item) => (
          <ListRow key={item.title} {...item} lineCount={3} onPress={() => selectItem(item)} />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
