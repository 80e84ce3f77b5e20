import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../layout/Screen';
import { ScrollContent } from '../layout/ScrollContent';
import { EmptyState } from './EmptyState';
import { QueryContent, type QueryState } from './QueryContent';

interface QueryScreenProps<Data> {
  /** The title until `children` take over. */
  title: string;
  /** Data of `null` means that the record does not exist on this phone. */
  query: QueryState<Data | null>;
  /** Renders the whole screen, header included. */
  children: (data: Data) => ReactNode;
}

/** For a detail or form screen that cannot render without its data: covers loading, error and "not found". */
export function QueryScreen<Data>({ title, query, children }: QueryScreenProps<Data>): ReactNode {
  const { t } = useTranslation();
  // Data wins over the error of a later refetch, so that a form keeps its typed input.
  if (query.data !== undefined && query.data !== null) return children(query.data);
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryContent query={query}>
          {() => (
            <EmptyState
              icon="document-outline"
              title={t('common.missingTitle')}
              message={t('common.missingMessage')}
            />
          )}
        </QueryContent>
      </ScrollContent>
    </Screen>
  );
}
