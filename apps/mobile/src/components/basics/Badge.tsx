import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, RADII, SPACING, useColors } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { IconAppearance } from './IconTile';

export function Badge({ icon, tone, label }: IconAppearance & { label: string }): ReactElement {
  const backgroundColor = getTint(useColors()[tone]);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon name={icon} tone={tone} size={13} />
      <AppText variant="badge" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.pill,
  },
});
