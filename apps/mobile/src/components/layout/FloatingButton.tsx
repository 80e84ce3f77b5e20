import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, GUTTER, SIZES } from '../../theme';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';

/** The "+" at the bottom right. `label` is read by screen readers. */
export function FloatingButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottom = GUTTER + (isAboveTabBar ? 0 : insets.bottom);
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, { bottom }]}>
      <Icon name="add" tone="onAccent" size={30} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: GUTTER,
    width: SIZES.floatingButton,
    height: SIZES.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    backgroundColor: colors.accent,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
