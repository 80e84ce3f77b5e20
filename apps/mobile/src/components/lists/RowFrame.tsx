import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADII } from '../../theme';

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a card, so that a virtualized list can draw cards row by row. */
export function RowFrame({ children, isFirst, isLast }: PropsWithChildren<RowPosition>): ReactElement {
  const styles = useStyles();
  return <View style={[styles.frame, isFirst && styles.first, isLast && styles.last]}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  // Padding stands in for the missing top border. FlashList ignores a height difference of one point and would leave a gap.
  frame: {
    borderWidth: 1,
    borderTopWidth: 0,
    paddingTop: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    paddingTop: 0,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
