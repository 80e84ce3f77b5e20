import { fromLedgerValue, type CashBookDay } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/basics/AppText';
import { EntryRow } from '../../components/entries/EntryRow';
import { useEntrySummary } from '../../components/entries/useEntrySummary';
import { joinDetails } from '../../components/lists/joinDetails';
import type { CashBookEntry } from '../../hooks/data/useCashBook';
import { useRecordNames } from '../../hooks/data/useRecordNames';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, RADII, SPACING } from '../../theme';

/** The top of a day's card. The closing balance is in the heading above it. */
export function DayTotals({ day }: { day: CashBookDay }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatAmount, formatSignedAmount, formatRelativeDate } = useFormatters();
  const figures = [
    { label: t('accounts.dayOpening'), value: formatAmount(day.openingBalance) },
    { label: t('accounts.dayIn'), value: formatSignedAmount(day.inAmount) },
    { label: t('accounts.dayOut'), value: formatSignedAmount(-day.outAmount) },
  ];
  return (
    <View role="group" aria-label={formatRelativeDate(day.date)} style={styles.totals}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant="secondary">{label}</AppText>
          <AppText variant="control">{value}</AppText>
        </View>
      ))}
    </View>
  );
}

/** An entry as this account sees it: a transfer has a sign, and the caption is the balance after it. */
export function CashBookRow({ entry }: { entry: CashBookEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatSignedAmount } = useFormatters();
  const names = useRecordNames();
  const summarizeEntry = useEntrySummary();
  const isIncoming = entry.postingValue > 0;

  // The standard subtitle names the account, which is already the screen's title.
  const describeEntry = (): string | undefined => {
    if (entry.kind !== 'transfer') return summarizeEntry({ ...entry, accountId: null }).subtitle;
    const name = names[(isIncoming ? entry.accountId : entry.toAccountId) ?? ''] ?? '';
    return joinDetails([
      t(isIncoming ? 'accounts.transferFrom' : 'accounts.transferTo', { name }),
      entry.note,
    ]);
  };

  return (
    <EntryRow
      entry={entry}
      subtitle={describeEntry()}
      value={formatSignedAmount(fromLedgerValue('account', entry.postingValue))}
      valueTone={isIncoming ? 'positive' : 'negative'}
      caption={entry.balanceAfter === null ? undefined : formatAmount(entry.balanceAfter)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
    columnGap: SPACING.lg,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    // One less than the card's radius, which includes its border.
    borderTopLeftRadius: RADII.card - 1,
    borderTopRightRadius: RADII.card - 1,
    backgroundColor: colors.surfaceRaised,
  },
  // Equal widths keep the columns of all days aligned. A longer figure widens its own.
  figure: { minWidth: '29%' },
}));
