import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { createThemedStyles, RADII, SIZES, SPACING, useColors, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TONES = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  destructive: 'negative',
  link: 'accentText',
} satisfies Record<string, Tone>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TONES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** For a button inside a card or notice. */
  isCompact?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, variant = 'primary', icon, isLoading, isDisabled, isCompact } = props;
  const styles = useStyles();
  const colors = useColors();
  const tone = isDisabled ? 'textSecondary' : TONES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        isDisabled && variant !== 'link' && styles.disabled,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <AppText variant={isCompact ? 'control' : 'strong'} tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1, textAlign: 'center' },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceRaised },
  destructive: { backgroundColor: colors.negativeSurface },
  link: { minHeight: SIZES.touchTarget, alignSelf: 'flex-start', paddingHorizontal: 0 },
  disabled: { backgroundColor: colors.surfaceRaised, opacity: 0.6 },
}));
