import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, isDisabled }: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} tone={tone} size={22} />
    </Touchable>
  );
}

/** The gold action at the right of a screen's header. */
export function HeaderButton({
  icon,
  label,
  onPress,
}: Omit<IconButtonProps, 'tone' | 'isDisabled'>): ReactElement {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <IconTile icon={icon} tone="accentText" size={40} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
});
