import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, GUTTER, SPACING } from '../../theme';

/** The bar of main actions. Make it the last child of a `Screen`. */
export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.barBackground,
  },
}));
