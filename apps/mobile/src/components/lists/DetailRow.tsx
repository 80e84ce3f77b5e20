import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING, type Tone } from '../../theme';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';

export interface DetailRowProps {
  label: string;
  value: string;
  tone?: Tone;
  onPress?: () => void;
}

/** A label and its value. A long value moves under the label instead of being truncated. */
export function DetailRow({ label, value, tone, onPress }: DetailRowProps): ReactElement {
  const texts = (
    <View style={styles.texts}>
      <AppText tone="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="strong" tone={tone} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {texts}
      </View>
    );
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {texts}
      <Icon name="chevron-forward" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
  },
  label: { flexShrink: 1 },
  value: { flexShrink: 1, marginLeft: 'auto' },
});
