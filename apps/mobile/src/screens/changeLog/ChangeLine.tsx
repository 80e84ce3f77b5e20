import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FieldChange } from '../../changeLog/describeLogItem';
import { AppText } from '../../components/basics/AppText';
import { SPACING } from '../../theme';

export const EMPTY_VALUE = '—';

/** A field and its value. With `hasOldValue`, the old value is struck through before the new one. */
export function ChangeLine({
  change,
  hasOldValue,
}: {
  change: FieldChange;
  hasOldValue: boolean;
}): ReactElement {
  const { label, oldValue, newValue } = change;
  return (
    <View style={styles.line}>
      <AppText variant="secondary" style={styles.text}>
        {label}
      </AppText>
      <AppText variant="control" numberOfLines={4} style={styles.text}>
        {hasOldValue && (
          <AppText variant="secondary">
            <AppText variant="secondary" style={oldValue !== null && styles.oldValue}>
              {oldValue ?? EMPTY_VALUE}
            </AppText>
            {'\u00a0→ '}
          </AppText>
        )}
        {newValue ?? (hasOldValue ? EMPTY_VALUE : oldValue)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
  text: { flexShrink: 1 },
  oldValue: { textDecorationLine: 'line-through' },
});
