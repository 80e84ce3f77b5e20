import {
  hasRecordGrant,
  isRecordListed,
  matchesSearch,
  type MasterEntity,
  type StoredRecord,
} from '@toshdaftar/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/data/useSession';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { Button } from '../basics/Button';
import { SearchInput } from '../forms/SearchInput';
import { FloatingButton } from '../layout/FloatingButton';
import { SectionedList, type ListSection } from '../lists/SectionedList';
import { EmptyState, NoMatchState } from '../states/EmptyState';
import { QueryContent, type QueryState } from '../states/QueryContent';
import { ENTITY_ICONS } from './appearance';

interface RecordListProps<Item> {
  entity: MasterEntity;
  query: QueryState<Item[]>;
  emptyTitle: string;
  emptyMessage: string;
  /** Without it the list has no search field. */
  search?: { label: string; getText: (item: Item) => string };
  /** A deactivated record is listed while this is not zero, and otherwise on request. */
  getBalance: (item: Item) => number;
  renderRow: (item: Item) => ReactElement;
  /** Cards above the search field, made from all records. */
  renderSummary?: (items: Item[]) => ReactNode;
  /** Controls under the search field. */
  filters?: ReactNode;
  /** Groups, sorts or further filters the rows. */
  buildSections?: (items: Item[]) => ListSection<Item>[];
  onClearFilters?: () => void;
  /** Defaults to opening the entity's empty form. */
  onAdd?: () => void;
}

/** The body of a list of customers, workers, products, accounts or loans, in all its states. */
export function RecordList<Item extends StoredRecord & { active: boolean }>(
  props: RecordListProps<Item>,
): ReactElement {
  const { entity, query, search, getBalance, renderRow, renderSummary, filters, buildSections } = props;
  const { t } = useTranslation();
  const { member } = useSession();
  const { openRecordForm } = useOpenRecord();
  const [searchText, setSearchText] = useState('');
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const [showsInactive, setShowsInactive] = useState(false);

  const allItems = query.data ?? [];
  const isSearching = search !== undefined && searchText.trim() !== '';
  const shownItems = allItems.filter((item) =>
    isSearching
      ? matchesSearch(search.getText(item), searchText)
      : showsInactive || isRecordListed(item, getBalance(item)),
  );
  const hiddenCount = isSearching ? 0 : allItems.length - shownItems.length;
  const addRecord = hasRecordGrant(member, entity, 'create')
    ? (props.onAdd ?? (() => openRecordForm(entity)))
    : undefined;

  const clearFilters = (): void => {
    setSearchText('');
    props.onClearFilters?.();
  };

  // With the summary above the search field, the keyboard would cover the matches.
  const header = allItems.length > 0 && (
    <>
      {!isSearchFocused && !isSearching && renderSummary?.(allItems)}
      {search && (
        <SearchInput
          label={search.label}
          value={searchText}
          onChange={setSearchText}
          onFocusChange={setIsSearchFocused}
        />
      )}
      {filters}
    </>
  );

  const emptyState =
    hiddenCount < allItems.length ? (
      <NoMatchState onClear={clearFilters} />
    ) : (
      <EmptyState
        icon={ENTITY_ICONS[entity].icon}
        title={props.emptyTitle}
        message={props.emptyMessage}
        onAdd={addRecord}
      />
    );

  return (
    <>
      <SectionedList
        sections={buildSections?.(shownItems) ?? [{ key: entity, items: shownItems }]}
        getKey={({ id }) => id}
        renderRow={renderRow}
        header={header}
        placeholder={<QueryContent query={query}>{() => emptyState}</QueryContent>}
        footer={
          hiddenCount > 0 && (
            <Button
              variant="link"
              icon="eye-outline"
              label={t('records.showInactive', { count: hiddenCount })}
              onPress={() => setShowsInactive(true)}
            />
          )
        }
      />
      {addRecord && <FloatingButton label={t(`records.new.${entity}`)} onPress={addRecord} />}
    </>
  );
}
