import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { AppText } from '../basics/AppText';

export function SectionHeader({ title, caption }: { title: string; caption?: string }): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="strong" style={styles.text}>
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText variant="secondary" style={styles.text}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingTop: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
