import { getMonthRange, getVisibleDivisions, type Division } from '@toshdaftar/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller } from '../../components/basics/Chip';
import { EntryList } from '../../components/entries/EntryList';
import { FloatingButton } from '../../components/layout/FloatingButton';
import { Screen } from '../../components/layout/Screen';
import { MonthButton } from '../../components/pickers/MonthButton';
import { EmptyState, NoMatchState } from '../../components/states/EmptyState';
import { useEntries } from '../../hooks/data/useEntries';
import { useSession } from '../../hooks/data/useSession';
import { useFormatters } from '../../hooks/useFormatters';
import { useSelectedMonth } from '../../hooks/useSelectedMonth';
import { useSheet } from '../../hooks/useSheet';
import { NewEntrySheet, useQuickEntryKinds } from '../home/NewEntrySheet';

/** Every entry of a month, including those of a division that has been switched off. */
export function EntryListScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const { openSheet, sheetProps } = useSheet();
  const visibleDivisions = getVisibleDivisions(useSession().member);
  const [month, setMonth, showCurrentMonth] = useSelectedMonth();
  const [division, setDivision] = useState<Division>();
  const entriesQuery = useEntries({ ...getMonthRange(month), division });

  const openNewEntrySheet = (): void => {
    // An earlier month, or another division, would hide the new entry.
    showCurrentMonth();
    setDivision(undefined);
    openSheet();
  };
  const addEntry = useQuickEntryKinds().length > 0 ? openNewEntrySheet : undefined;

  const divisionChips = visibleDivisions.length > 1 && (
    <ChipScroller>
      {[undefined, ...visibleDivisions].map((option) => (
        <Chip
          key={option ?? 'all'}
          label={t(option ? `terms.divisions.${option}` : 'common.all')}
          isSelected={option === division}
          onPress={() => setDivision(option)}
        />
      ))}
    </ChipScroller>
  );

  const emptyState = division ? (
    <NoMatchState onClear={() => setDivision(undefined)} />
  ) : (
    <EmptyState
      icon="receipt-outline"
      title={t('entries.emptyTitle')}
      message={t('home.emptyMessage')}
      onAdd={addEntry}
    />
  );

  return (
    <Screen
      title={t('home.allEntries')}
      subtitle={formatMonth(month)}
      actions={<MonthButton value={month} onChange={setMonth} />}
    >
      <EntryList query={entriesQuery} grouping="day" header={divisionChips} emptyState={emptyState} />
      {addEntry && <FloatingButton label={t('home.newEntry')} onPress={addEntry} />}
      <NewEntrySheet {...sheetProps} />
    </Screen>
  );
}
