import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, useColors, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

export interface IconAppearance {
  icon: IconName;
  tone: Tone;
}

export function IconTile({ icon, tone, size = 38 }: IconAppearance & { size?: number }): ReactElement {
  const backgroundColor = getTint(useColors()[tone]);
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }]}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
