import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LogItemDescription, LogMarkType } from '../../changeLog/describeLogItem';
import { Badge } from '../../components/basics/Badge';
import type { IconAppearance } from '../../components/basics/IconTile';
import { SPACING } from '../../theme';

const MARK_ICONS: Record<LogMarkType, IconAppearance> = {
  priceOverride: { icon: 'pricetag-outline', tone: 'warning' },
  conflict: { icon: 'git-compare-outline', tone: 'negative' },
  reopening: { icon: 'lock-open-outline', tone: 'warning' },
};

export function LogMarks({ marks }: Pick<LogItemDescription, 'marks'>): ReactElement | null {
  if (marks.length === 0) return null;
  return (
    <View style={styles.marks}>
      {marks.map(({ type, label }) => (
        <Badge key={type} {...MARK_ICONS[type]} label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
