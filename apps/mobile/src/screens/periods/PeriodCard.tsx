import { getDateInTimeZone } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/basics/Badge';
import type { IconAppearance } from '../../components/basics/IconTile';
import { ListRow } from '../../components/lists/ListRow';
import { DIVISION_ICONS } from '../../components/records/appearance';
import type { MonthPeriod } from '../../database/queries/monthPeriods';
import { useRecordNames } from '../../hooks/data/useRecordNames';
import { useSession } from '../../hooks/data/useSession';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, RADII } from '../../theme';
import { FindingList } from './FindingList';
import { useClosingState, type ClosingState } from './useClosingState';
import type { PeriodClosing } from './usePeriodClosing';

const STATE_ICONS: Record<ClosingState, IconAppearance> = {
  open: { icon: 'lock-open-outline', tone: 'info' },
  failed: { icon: 'alert-circle-outline', tone: 'negative' },
  checked: { icon: 'checkmark', tone: 'positive' },
  closed: { icon: 'lock-closed-outline', tone: 'textSecondary' },
};

interface PeriodCardProps {
  period: MonthPeriod;
  closing: PeriodClosing;
  isSelected: boolean;
  onSelect: () => void;
}

function usePeriodSubtitle({ entryCount, closedAt, closedBy }: MonthPeriod): string {
  const { t } = useTranslation();
  const { timeZone } = useSession().business;
  const { formatCount, formatShortDate } = useFormatters();
  const names = useRecordNames();
  const countText = formatCount(entryCount, 'entries');
  if (closedAt === null || closedBy === null) return countText;
  const date = formatShortDate(getDateInTimeZone(new Date(closedAt), timeZone));
  return `${countText}\n${t('periods.closedBy', { date, name: names[closedBy] ?? '' })}`;
}

/** A division with the status of its month. The selected one also lists what its check found. */
export function PeriodCard({ period, closing, isSelected, onSelect }: PeriodCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isOnline } = useSyncStatus();
  const findings = closing.findingsById[period.id];
  const state = useClosingState(period, findings);
  const badgeLabel =
    state === 'failed'
      ? t('periods.problemCount', { count: findings?.problems.length ?? 0 })
      : t(`periods.statuses.${state}`);

  return (
    <View style={[styles.card, isSelected && styles.selected]}>
      <ListRow
        {...DIVISION_ICONS[period.division]}
        role="radio"
        aria-checked={isSelected}
        title={t(`terms.divisions.${period.division}`)}
        subtitle={usePeriodSubtitle(period)}
        lineCount={2}
        badge={<Badge {...STATE_ICONS[state]} label={badgeLabel} />}
        onPress={onSelect}
      />
      {isSelected && findings && state !== 'closed' && (
        <FindingList
          findings={findings}
          month={period.month}
          division={period.division}
          canApprove={isOnline && closing.runningStep === null}
          onApprove={(entryIds) => closing.approvePrices(period, entryIds)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accentText },
}));
