import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FieldChange } from '../../changeLog/describeLogItem';
import { AppText } from '../../components/basics/AppText';
import { SPACING } from '../../theme';

/** These record an event, so "empty" before their first value would say nothing. */
const EVENT_FIELDS = ['password', 'reason', 'priceOverride', 'negativeStock'];
/** Two 12-digit amounts fit. Longer values are truncated separately, so that the old one cannot hide the new one. */
const MAX_INLINE_LENGTH = 60;
const MAX_LINE_COUNT = 3;

export function ValueLine({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View style={styles.line}>
      <AppText variant="secondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="control" numberOfLines={MAX_LINE_COUNT} style={styles.value}>
        {children}
      </AppText>
    </View>
  );
}

/** A field and its value. For an edit, the old value comes before the new one. */
export function ChangeLine({ change, isEdit }: { change: FieldChange; isEdit: boolean }): ReactElement {
  const { field, label, oldValue, newValue } = change;
  const { t } = useTranslation();
  if (!isEdit || (oldValue === null && EVENT_FIELDS.includes(field))) {
    return <ValueLine label={label}>{newValue ?? oldValue}</ValueLine>;
  }

  const oldText = oldValue ?? t('changeLog.values.empty');
  const newText = newValue ?? t('changeLog.values.empty');
  if (oldText.length + newText.length <= MAX_INLINE_LENGTH) {
    return (
      <ValueLine label={label}>
        <AppText variant="secondary">{`${oldText}\u00a0→ `}</AppText>
        {newText}
      </ValueLine>
    );
  }
  return (
    <View>
      <AppText variant="secondary" numberOfLines={MAX_LINE_COUNT}>{`${label}: ${oldText}`}</AppText>
      <AppText variant="control" numberOfLines={MAX_LINE_COUNT}>
        {`→\u00a0${newText}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  label: { flexShrink: 1 },
  value: { flexShrink: 1, marginLeft: 'auto' },
});
