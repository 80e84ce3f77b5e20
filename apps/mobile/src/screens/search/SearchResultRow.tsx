import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/basics/Badge';
import { EntryRow } from '../../components/entries/EntryRow';
import { useEntrySummary } from '../../components/entries/useEntrySummary';
import { joinDetails } from '../../components/lists/joinDetails';
import type { ListedEntry } from '../../hooks/data/useEntries';
import { useFormatters } from '../../hooks/useFormatters';
import { CustomerRow } from '../customers/CustomerRow';
import { ProductRow } from '../products/ProductRow';
import { WorkerRow } from '../workers/WorkerRow';
import type { SearchResult } from './useSearchResults';

/** Shows the entry's date, and the texts that search looks at. */
function EntryResultRow({ entry }: { entry: ListedEntry }): ReactElement {
  const { vehiclePlate, reason, note, deleted } = entry;
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { subtitle = '' } = useEntrySummary()(entry);
  const searchedText = joinDetails(
    [vehiclePlate, reason, note].filter((text) => text && !subtitle.includes(text)),
  );
  return (
    <EntryRow
      entry={entry}
      subtitle={[searchedText, subtitle].filter(Boolean).join('\n')}
      lineCount={2}
      caption={formatShortDate(entry.date)}
      isValueExcluded={deleted}
      badge={deleted && <Badge icon="trash-outline" tone="warning" label={t('search.deleted')} />}
    />
  );
}

export function SearchResultRow({ entity, record }: SearchResult): ReactElement {
  switch (entity) {
    case 'customer':
      return <CustomerRow customer={record} />;
    case 'worker':
      return <WorkerRow worker={record} />;
    case 'product':
      return <ProductRow product={record} />;
    case 'entry':
      return <EntryResultRow entry={record} />;
  }
}
