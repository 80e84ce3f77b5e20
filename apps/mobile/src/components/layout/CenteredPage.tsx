import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, getTint, SIZES, SPACING, useColors } from '../../theme';

/** Leaves room for the button under the focused field. */
const KEYBOARD_CLEARANCE = SIZES.button + 2 * SPACING.xl;

/** A page without a header, for the screens that come before the books are open. */
export function CenteredPage({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const safePadding = { paddingTop: insets.top + SPACING.xl, paddingBottom: insets.bottom + SPACING.xl };
  return (
    <LinearGradient
      colors={[getTint(colors.info), `${colors.info}00`, `${colors.accent}00`, getTint(colors.accent)]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.page}
    >
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, safePadding]}
      >
        {children}
      </KeyboardAwareScrollView>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, paddingHorizontal: SPACING.xl },
}));
