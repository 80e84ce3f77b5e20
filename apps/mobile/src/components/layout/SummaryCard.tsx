import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  COLORS,
  ColorSchemeContext,
  getTint,
  GOLD_BORDER,
  RADII,
  SPACING,
  SUMMARY_GRADIENT,
  type Tone,
} from '../../theme';
import { AppText } from '../basics/AppText';
import { Figure } from '../basics/Figure';
import { Touchable } from '../basics/Touchable';

export interface SummaryDetail {
  label: string;
  value: string;
  onPress?: () => void;
}

interface SummaryCardProps extends PropsWithChildren {
  label: string;
  value: string;
  unit?: string;
  tone?: Tone;
  details?: readonly SummaryDetail[];
}

function Detail({ label, value, onPress }: SummaryDetail): ReactElement {
  const content = (
    <>
      <AppText variant="secondary">{label}</AppText>
      <AppText variant="amount">{value}</AppText>
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.detail}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={() => onPress()} hitSlop={SPACING.xs} style={styles.detail}>
      {content}
    </Touchable>
  );
}

/** A screen's main figure. The card is navy in both themes. */
export function SummaryCard(props: SummaryCardProps): ReactElement {
  const { label, value, unit, tone = 'accentText', details = [], children } = props;
  return (
    <ColorSchemeContext value="dark">
      <LinearGradient
        role="group"
        aria-label={label}
        colors={SUMMARY_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.card}
      >
        <View accessible>
          <AppText variant="label">{label}</AppText>
          <Figure variant="summary" tone={tone} value={value} unit={unit} />
        </View>
        {details.length > 0 && (
          <View style={styles.details}>
            {details.map((detail) => (
              <Detail key={detail.label} {...detail} />
            ))}
          </View>
        )}
        {children}
      </LinearGradient>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.summary,
    borderWidth: 1,
    borderColor: GOLD_BORDER,
  },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    columnGap: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: getTint(COLORS.dark.textPrimary),
  },
  detail: { flexGrow: 1 },
});
