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
  // The line between rows is a top border: at fractional heights FlashList overlaps the bottom edge of a row.
  // Padding stands in for the missing bottom border. FlashList ignores a height difference of one point and would leave a gap.
  frame: {
    borderWidth: 1,
    borderBottomWidth: 0,
    paddingBottom: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    paddingBottom: 0,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));
