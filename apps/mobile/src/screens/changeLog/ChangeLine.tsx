import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FieldChange } from '../../changeLog/describeLogItem';
import { AppText } from '../../components/basics/AppText';
import { SPACING } from '../../theme';

/** These record an event, so "empty" before their first value would say nothing. */
const EVENT_FIELDS = ['password', 'reason', 'priceOverride', 'negativeStock'];

/** A field and its value. For an edit, the old value comes before the new one. */
export function ChangeLine({ change, isEdit }: { change: FieldChange; isEdit: boolean }): ReactElement {
  const { field, label, oldValue, newValue } = change;
  const { t } = useTranslation();
  const emptyText = t('changeLog.values.empty');
  const showsOldValue = isEdit && (oldValue !== null || !EVENT_FIELDS.includes(field));
  return (
    <View style={styles.line}>
      <AppText variant="secondary" style={styles.text}>
        {label}
      </AppText>
      <AppText variant="control" numberOfLines={4} style={styles.text}>
        {showsOldValue && <AppText variant="secondary">{`${oldValue ?? emptyText}\u00a0→ `}</AppText>}
        {newValue ?? (isEdit ? emptyText : oldValue)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
  text: { flexShrink: 1 },
});
