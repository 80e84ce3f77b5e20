import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { COLORS, GOLD_BORDER, LOGO_COLORS, RADII } from '../../theme';

/** Three quarry benches. */
export function Logo(): ReactElement {
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={52} height={45} viewBox="0 0 48 42">
        <Polygon points="0,0 17,0 21,12 0,12" fill={LOGO_COLORS[0]} />
        <Polygon points="0,15 30.5,15 34.5,27 0,27" fill={LOGO_COLORS[1]} />
        <Polygon points="0,30 44,30 48,42 0,42" fill={LOGO_COLORS[2]} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.sheet,
    borderWidth: 1,
    borderColor: GOLD_BORDER,
    backgroundColor: COLORS.dark.surface,
  },
});
