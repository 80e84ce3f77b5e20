import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, SPACING } from '../../theme';

interface FieldRowProps extends PropsWithChildren {
  /** The width that each child needs at the default font size. */
  minWidths: readonly number[];
}

/** Sets number fields side by side, and wraps them when a larger font would hide their digits. */
export function FieldRow({ minWidths, children }: FieldRowProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.row}>
      {Children.map(children, (child, index) =>
        child ? (
          <View style={{ flexGrow: 1, flexBasis: (minWidths[index] ?? 0) * fontScale }}>{child}</View>
        ) : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
