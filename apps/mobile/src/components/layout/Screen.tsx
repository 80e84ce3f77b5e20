import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme';
import { SyncBanner } from '../states/SyncBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** The frame of every signed-in screen: header, offline banner, then `children`. */
export function Screen({ children, ...headerProps }: PropsWithChildren<ScreenHeaderProps>): ReactElement {
  return (
    <View style={useStyles().screen}>
      <ScreenHeader {...headerProps} />
      <SyncBanner />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
