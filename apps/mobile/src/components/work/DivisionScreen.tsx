import { getMonthRange, hasGrant, isDateClosed, type EntryKind } from '@toshdaftar/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEntries } from '../../hooks/data/useEntries';
import { useClosedPeriodIds } from '../../hooks/data/usePeriods';
import { useSession } from '../../hooks/data/useSession';
import { useFormatters } from '../../hooks/useFormatters';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useSelectedMonth } from '../../hooks/useSelectedMonth';
import { useSheet } from '../../hooks/useSheet';
import { Chip, ChipScroller } from '../basics/Chip';
import { ClosedPeriodNotice } from '../entries/ClosedPeriodNotice';
import { EntryList } from '../entries/EntryList';
import { FloatingButton } from '../layout/FloatingButton';
import { Screen } from '../layout/Screen';
import { MenuSheet } from '../overlays/MenuSheet';
import { MonthButton } from '../pickers/MonthButton';
import { DIVISION_ICONS, ENTRY_KIND_ICONS } from '../records/appearance';
import { EmptyState, NoMatchState } from '../states/EmptyState';
import { DivisionTotals, type DivisionTotalsProps } from './DivisionTotals';

interface KindOption {
  kind: EntryKind;
  filterLabel: string;
  /** Shown under the kind's name in the "+" sheet. */
  hint: string;
}

interface DivisionScreenProps extends Omit<DivisionTotalsProps, 'month'> {
  /** The division's own kinds of entry. Sales are listed before them. */
  operations: readonly KindOption[];
  emptyMessage: string;
}

/** The tab of the quarry or the crusher: a month's totals, operations and sales. */
export function DivisionScreen(props: DivisionScreenProps): ReactElement {
  const { division, operations, emptyMessage, renderOutputCard } = props;
  const { t } = useTranslation();
  const { member } = useSession();
  const { formatMonth } = useFormatters();
  const { openNewEntryForm } = useOpenRecord();
  const { openSheet, sheetProps } = useSheet();
  const closedPeriodIds = useClosedPeriodIds();
  const [month, setMonth, showCurrentMonth] = useSelectedMonth();
  const [filterKind, setFilterKind] = useState<EntryKind | null>(null);

  const kindOptions: KindOption[] = [
    { kind: 'sale', filterLabel: t('sales.filter'), hint: t('home.entryHints.sale') },
    ...operations,
  ];
  const dateRange = getMonthRange(month);
  const kinds = filterKind ? [filterKind] : kindOptions.map(({ kind }) => kind);
  const entriesQuery = useEntries({ ...dateRange, division, kinds });
  const isMonthEmpty = filterKind === null && entriesQuery.data?.length === 0;
  const addEntry = hasGrant(member, division, 'create') ? openSheet : undefined;
  const clearFilter = (): void => setFilterKind(null);

  const openForm = (kind: EntryKind): void => {
    // An earlier month, or a filter on another kind, would hide the new entry.
    showCurrentMonth();
    if (kind !== filterKind) clearFilter();
    openNewEntryForm(kind, division);
  };

  const menuItems = kindOptions.map(({ kind, hint }) => ({
    ...ENTRY_KIND_ICONS[kind],
    title: t(`terms.kinds.${kind}`),
    subtitle: hint,
    onPress: () => openForm(kind),
  }));

  const header = (
    <>
      {isDateClosed(closedPeriodIds, division, dateRange.fromDate) && (
        <ClosedPeriodNotice
          division={division}
          date={dateRange.fromDate}
          message={t('entries.lockedMessage')}
        />
      )}
      <DivisionTotals division={division} month={month} renderOutputCard={renderOutputCard} />
      {!isMonthEmpty && (
        <ChipScroller>
          <Chip label={t('common.all')} isSelected={filterKind === null} onPress={clearFilter} />
          {kindOptions.map(({ kind, filterLabel }) => (
            <Chip
              key={kind}
              label={filterLabel}
              isSelected={kind === filterKind}
              onPress={() => setFilterKind(kind)}
            />
          ))}
        </ChipScroller>
      )}
    </>
  );

  const emptyState = filterKind ? (
    <NoMatchState onClear={clearFilter} />
  ) : (
    <EmptyState
      {...DIVISION_ICONS[division]}
      title={t('entries.emptyTitle')}
      message={emptyMessage}
      onAdd={addEntry}
    />
  );

  return (
    <Screen
      title={t(`terms.divisions.${division}`)}
      subtitle={formatMonth(month)}
      actions={<MonthButton value={month} onChange={setMonth} />}
    >
      <EntryList query={entriesQuery} grouping="day" header={header} emptyState={emptyState} />
      {addEntry && <FloatingButton label={t('home.newEntry')} onPress={addEntry} />}
      <MenuSheet {...sheetProps} title={t('home.newEntry')} items={menuItems} />
    </Screen>
  );
}
