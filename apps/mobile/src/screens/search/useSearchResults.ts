import { matchesSearch } from '@toshdaftar/domain';
import { useTranslation } from 'react-i18next';

import { loadNextPage } from '../../components/lists/loadNextPage';
import type { ListSection } from '../../components/lists/SectionedList';
import { combineQueries, type QueryState } from '../../components/states/QueryContent';
import { useCustomers, type CustomerWithDebt } from '../../hooks/data/useCustomers';
import type { ListedEntry } from '../../hooks/data/useEntries';
import { useEntriesByReference, useEntrySearch } from '../../hooks/data/useEntrySearch';
import { useProducts, type ProductWithStock } from '../../hooks/data/useProducts';
import { useWorkers, type WorkerWithWages } from '../../hooks/data/useWorkers';
import { getCustomerSearchText } from '../customers/customerListing';

export type SearchResult =
  | { entity: 'customer'; record: CustomerWithDebt }
  | { entity: 'worker'; record: WorkerWithWages }
  | { entity: 'product'; record: ProductWithStock }
  | { entity: 'entry'; record: ListedEntry };

interface SearchResultsQuery extends QueryState<ListSection<SearchResult>[]> {
  hasMoreEntries: boolean;
  loadMoreEntries: () => void;
}

/** Returns everything that matches `query`, with a section for each kind of record. */
export function useSearchResults(query: string): SearchResultsQuery {
  const { t } = useTranslation();
  const entriesQuery = useEntrySearch(query);
  const { data, error, refetch } = combineQueries({
    referencedEntries: useEntriesByReference(query),
    customers: useCustomers(),
    workers: useWorkers(),
    products: useProducts(),
    entries: entriesQuery,
  });
  const matchesName = ({ name }: { name: string }): boolean => matchesSearch(name, query);
  const matchesCustomer = (customer: CustomerWithDebt): boolean =>
    matchesSearch(getCustomerSearchText(customer), query);

  const sections: ListSection<SearchResult>[] | undefined = data && [
    {
      key: 'reference',
      title: t('search.reference'),
      items: data.referencedEntries.map((record) => ({ entity: 'entry', record })),
    },
    {
      key: 'customers',
      title: t('more.customers'),
      items: data.customers.filter(matchesCustomer).map((record) => ({ entity: 'customer', record })),
    },
    {
      key: 'workers',
      title: t('more.workers'),
      items: data.workers.filter(matchesName).map((record) => ({ entity: 'worker', record })),
    },
    {
      key: 'products',
      title: t('search.products'),
      items: data.products.filter(matchesName).map((record) => ({ entity: 'product', record })),
    },
    {
      key: 'entries',
      title: t('search.entries'),
      items: data.entries.map((record) => ({ entity: 'entry', record })),
    },
  ];

  return {
    data: sections,
    error,
    refetch,
    hasMoreEntries: entriesQuery.hasNextPage,
    loadMoreEntries: () => loadNextPage(entriesQuery),
  };
}
