import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { RowFrame } from './RowFrame';

/** A card of a few rows with lines between them. Each direct child is one row. */
export function RowGroup({ children }: PropsWithChildren): ReactElement | null {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View>
      {rows.map((row, index) => (
        <RowFrame key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowFrame>
      ))}
    </View>
  );
}
