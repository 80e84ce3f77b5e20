import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme';
import { AppText } from '../basics/AppText';
import { Figure } from '../basics/Figure';
import { Icon } from '../basics/Icon';
import type { IconAppearance } from '../basics/IconTile';
import { Card } from './Card';

/** Above this, a long Russian word no longer fits a card of half of 360 points. */
const MAX_LABEL_SCALE = 1.2;

interface MetricCardProps extends IconAppearance {
  label: string;
  value: string;
  valueTone?: Tone;
  caption?: string;
  onPress?: () => void;
}

export function MetricCard({
  icon,
  tone,
  label,
  value,
  valueTone,
  caption,
  onPress,
}: MetricCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.labelRow}>
        <Icon name={icon} tone={tone} size={16} />
        <AppText variant="secondary" maxFontSizeMultiplier={MAX_LABEL_SCALE} style={styles.label}>
          {label}
        </AppText>
      </View>
      <Figure variant="metric" tone={valueTone} value={value} />
      {caption !== undefined && (
        <AppText variant="secondary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {caption}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 2 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
