import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { useColors, type Tone } from '../../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, tone = 'textSecondary', size = 20 }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[tone]} />;
}
