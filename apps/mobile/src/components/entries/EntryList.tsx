import { getMonth, groupBy } from '@toshdaftar/domain';
import type { ReactElement, ReactNode } from 'react';

import type { ListedEntry } from '../../hooks/data/useEntries';
import type { PagedQueryResult } from '../../hooks/data/useReplicaQuery';
import { useFormatters } from '../../hooks/useFormatters';
import { loadNextPage } from '../lists/loadNextPage';
import { SectionedList } from '../lists/SectionedList';
import { QueryContent } from '../states/QueryContent';
import { SkeletonRows } from '../states/Skeleton';
import { EntryRow } from './EntryRow';

interface EntryListProps<Item> {
  query: PagedQueryResult<Item>;
  grouping: 'day' | 'month';
  /** Returns the text at the right of the heading of a date or month. */
  getCaption?: (dateOrMonth: string) => string | undefined;
  /** Defaults to `EntryRow`. */
  renderRow?: (entry: Item) => ReactElement;
  header?: ReactNode;
  /** Shown once the last page is loaded. */
  footer?: ReactNode;
  emptyState: ReactNode;
}

/** The body of a screen that lists entries, loading further pages as it scrolls. */
export function EntryList<Item extends ListedEntry>(props: EntryListProps<Item>): ReactElement {
  const { query, grouping, getCaption, renderRow, header, footer, emptyState } = props;
  const { formatRelativeDate, formatMonth } = useFormatters();
  const isByDay = grouping === 'day';

  const entries = query.error ? [] : (query.data ?? []);
  const sections = [...groupBy(entries, ({ date }) => (isByDay ? date : getMonth(date)))].map(
    ([key, items]) => ({
      key,
      items,
      title: isByDay ? formatRelativeDate(key) : formatMonth(key),
      caption: getCaption?.(key),
    }),
  );

  return (
    <SectionedList
      sections={sections}
      getKey={({ id }) => id}
      renderRow={renderRow ?? ((entry) => <EntryRow entry={entry} />)}
      // The header's own queries usually fail too, and would repeat the error. They run again when it returns.
      header={query.error ? null : header}
      placeholder={<QueryContent query={query}>{() => emptyState}</QueryContent>}
      footer={query.hasNextPage ? <SkeletonRows rowCount={2} /> : query.isSuccess && footer}
      onEndReached={() => loadNextPage(query)}
    />
  );
}
