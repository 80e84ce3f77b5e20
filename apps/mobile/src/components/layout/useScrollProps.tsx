import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefresh } from '../../hooks/data/useRefresh';
import { GUTTER, SIZES, useColors } from '../../theme';

type ScrollProps = Pick<
  ScrollViewProps,
  'refreshControl' | 'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'keyboardDismissMode'
>;

/** Gives a screen's scrolling content pull-to-refresh, the gutter, and room for the floating button. */
export function useScrollProps(): ScrollProps {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isRefreshing, refresh } = useRefresh();
  return {
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    contentContainerStyle: {
      padding: GUTTER,
      paddingBottom: insets.bottom + SIZES.floatingButton + 2 * GUTTER,
    },
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refresh}
        tintColor={colors.accentText}
        colors={[colors.accentText]}
        progressBackgroundColor={colors.surfaceRaised}
      />
    ),
  };
}
