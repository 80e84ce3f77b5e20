import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, getTint, RADII, useColors } from '../../theme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  ratio: number;
  color?: 'accent' | 'info' | 'positive';
}

export function ProgressBar({ label, ratio, color = 'accent' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(ratio, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 6,
    borderRadius: RADII.pill,
    backgroundColor: getTint(colors.textPrimary),
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADII.pill },
}));
