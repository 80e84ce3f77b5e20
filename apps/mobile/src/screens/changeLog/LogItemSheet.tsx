import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FieldChange, LogItem } from '../../changeLog/describeLogItem';
import { AppText } from '../../components/basics/AppText';
import { Icon } from '../../components/basics/Icon';
import { Columns } from '../../components/layout/Columns';
import { DetailRow } from '../../components/lists/DetailRow';
import { joinDetails } from '../../components/lists/joinDetails';
import { RowGroup } from '../../components/lists/RowGroup';
import { BottomSheet, type SheetProps } from '../../components/overlays/BottomSheet';
import { Notice } from '../../components/states/Notice';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme';
import { LogMarks } from './LogMarks';
import { useLogItemDescription } from './useLogItemDescription';

const EMPTY_VALUE = '—';

interface VersionRowProps {
  field: FieldChange;
  oldHeading: string;
  newHeading: string;
}

function VersionRow({ field, oldHeading, newHeading }: VersionRowProps): ReactElement {
  const { label, isChanged } = field;
  const oldText = field.oldValue ?? EMPTY_VALUE;
  const newText = field.newValue ?? EMPTY_VALUE;
  const variant = isChanged ? 'control' : 'secondary';
  return (
    <View
      accessible
      aria-label={`${label}. ${oldHeading}: ${oldText}. ${newHeading}: ${newText}`}
      style={styles.row}
    >
      <View style={styles.label}>
        {isChanged && <Icon name="create-outline" tone="accentText" size={14} />}
        <AppText variant="secondary" tone={isChanged ? 'accentText' : 'textSecondary'}>
          {label}
        </AppText>
      </View>
      <Columns>
        <AppText variant={variant} tone="textPrimary">
          {oldText}
        </AppText>
        <AppText variant={variant} tone="textPrimary">
          {newText}
        </AppText>
      </Columns>
    </View>
  );
}

/** Both whole versions of an edited record, side by side, with the changed fields first. */
function VersionTable({
  fields,
  hasConflict,
}: {
  fields: FieldChange[];
  hasConflict: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const oldHeading = t(hasConflict ? 'changeLog.replacedVersion' : 'changeLog.before');
  const newHeading = t(hasConflict ? 'changeLog.keptVersion' : 'changeLog.after');
  const orderedFields = [...fields].sort((left, right) => Number(right.isChanged) - Number(left.isChanged));
  return (
    <RowGroup>
      <View style={styles.row}>
        <Columns>
          <AppText variant="label">{oldHeading}</AppText>
          <AppText variant="label">{newHeading}</AppText>
        </Columns>
      </View>
      {orderedFields.map((field) => (
        <VersionRow key={field.field} field={field} oldHeading={oldHeading} newHeading={newHeading} />
      ))}
    </RowGroup>
  );
}

/** Every field of a log item. */
export function LogItemSheet({ item, ...sheetProps }: SheetProps & { item: LogItem }): ReactElement {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const { title, authorName, actionLabel, marks, fields } = useLogItemDescription(item);
  return (
    <BottomSheet {...sheetProps} title={title}>
      <AppText variant="secondary">
        {joinDetails([formatTimestamp(item.at), actionLabel, authorName])}
      </AppText>
      <LogMarks marks={marks} />
      {item.hasConflict && <Notice tone="warning" message={t('changeLog.conflictNotice')} />}
      {item.action === 'update' ? (
        <VersionTable fields={fields} hasConflict={item.hasConflict} />
      ) : (
        <RowGroup>
          {fields.map(({ field, label, oldValue, newValue }) => (
            <DetailRow key={field} label={label} value={newValue ?? oldValue ?? EMPTY_VALUE} />
          ))}
        </RowGroup>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
