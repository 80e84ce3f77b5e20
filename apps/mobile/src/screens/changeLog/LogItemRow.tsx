import { getDateInTimeZone } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LogItem } from '../../changeLog/describeLogItem';
import { AppText } from '../../components/basics/AppText';
import { Icon } from '../../components/basics/Icon';
import type { IconAppearance } from '../../components/basics/IconTile';
import { Touchable } from '../../components/basics/Touchable';
import { joinDetails } from '../../components/lists/joinDetails';
import { ListRow } from '../../components/lists/ListRow';
import { useSession } from '../../hooks/data/useSession';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, RADII, SIZES, SPACING } from '../../theme';
import { ChangeLine, ValueLine } from './ChangeLine';
import { LogMarks } from './LogMarks';
import { useLogItemDescription } from './useLogItemDescription';

/** How many fields of a new or deleted record are shown in the list. An edit shows all that changed. */
const SUMMARY_FIELD_COUNT = 2;

const ACTION_ICONS: Record<LogItem['action'], IconAppearance> = {
  create: { icon: 'add', tone: 'positive' },
  update: { icon: 'create-outline', tone: 'info' },
  delete: { icon: 'trash-outline', tone: 'negative' },
};

const PERIOD_ICON: IconAppearance = { icon: 'calendar-outline', tone: 'accentText' };

interface LogItemRowProps {
  item: LogItem;
  /** Without it the heading is not a link. */
  onOpenRecord?: (item: LogItem) => void;
  onOpenDetails: (item: LogItem) => void;
}

/** The heading opens the record, and the values under it open every field of the item. */
export function LogItemRow({ item, onOpenRecord, onOpenDetails }: LogItemRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timeZone } = useSession().business;
  const { formatDate, formatTime } = useFormatters();
  const { title, authorName, actionLabel, entryDate, marks, changes } = useLogItemDescription(item);
  // The first change to a period is logged as a create, but the user sees a change of status.
  const isPeriod = item.entity === 'period';
  const isEdit = item.action === 'update' || isPeriod;
  // The title already has the name.
  const shownChanges = isEdit
    ? changes
    : changes.filter(({ field }) => field !== 'name').slice(0, SUMMARY_FIELD_COUNT);
  // A change to an earlier day's entry is what an owner looks for, so its date is shown even if it is unchanged.
  const showsEntryDate =
    entryDate !== null &&
    entryDate !== getDateInTimeZone(new Date(item.at), timeZone) &&
    !shownChanges.some(({ field }) => field === 'date');

  return (
    <>
      <ListRow
        {...(isPeriod ? PERIOD_ICON : ACTION_ICONS[item.action])}
        title={title}
        subtitle={joinDetails([formatTime(item.at), actionLabel, authorName])}
        lineCount={2}
        onPress={onOpenRecord && (() => onOpenRecord(item))}
      />
      <Touchable
        accessibilityHint={t('changeLog.detailsHint')}
        onPress={() => onOpenDetails(item)}
        style={styles.details}
      >
        <View style={styles.lines}>
          <LogMarks marks={marks} />
          {shownChanges.map((change) => (
            <ChangeLine key={change.field} change={change} isEdit={isEdit} />
          ))}
          {showsEntryDate && (
            <ValueLine label={t('changeLog.fields.entryDate')}>{formatDate(entryDate)}</ValueLine>
          )}
          {changes.length === 0 && <AppText variant="secondary">{t('changeLog.noChanges')}</AppText>}
          {item.hasConflict && (
            <AppText variant="control" tone="accentText">
              {t('changeLog.compareVersions')}
            </AppText>
          )}
        </View>
        <Icon name="chevron-expand" size={14} />
      </Touchable>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  details: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: 14,
    marginBottom: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.background,
  },
  lines: { flex: 1, gap: SPACING.xs },
}));
