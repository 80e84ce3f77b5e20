import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../theme';

/** Sets its children one under another, evenly spaced. */
export function Stack({
  children,
  gap = 'md',
}: PropsWithChildren<{ gap?: keyof typeof SPACING }>): ReactElement {
  return <View style={{ gap: SPACING[gap] }}>{children}</View>;
}
