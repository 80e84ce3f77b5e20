import type { EntryKind } from '@toshdaftar/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccounts, type AccountWithBalance } from '../../hooks/data/useAccounts';
import { useEntry, type ListedEntry } from '../../hooks/data/useEntries';
import { useProducts, type ProductWithStock } from '../../hooks/data/useProducts';
import { useWorkers, type WorkerWithWages } from '../../hooks/data/useWorkers';
import type { EntryFormParams } from '../../navigation/params';
import { EntryFormLoader, type EntryFormData } from '../entries/EntryFormLoader';
import { FormLoader } from '../forms/FormLoader';
import { combineQueries } from '../states/QueryContent';

/** The records are as they were when the form opened. */
export interface WorkFormData extends EntryFormData {
  products: ProductWithStock[];
  workers: WorkerWithWages[];
  accounts: AccountWithBalance[];
  repeatedEntry: ListedEntry | null;
}

interface WorkFormLoaderProps {
  kind: EntryKind;
  params: (EntryFormParams & { repeatedEntryId?: string }) | undefined;
  children: (data: WorkFormData) => ReactNode;
}

/** An `EntryFormLoader` that also loads the records from which a work form takes its defaults. */
export function WorkFormLoader({ kind, params, children }: WorkFormLoaderProps): ReactElement {
  const { t } = useTranslation();
  const recordsQuery = combineQueries({
    products: useProducts(),
    workers: useWorkers(),
    accounts: useAccounts(),
    repeatedEntry: useEntry(params?.repeatedEntryId),
  });
  return (
    <EntryFormLoader kind={kind} params={params}>
      {(data) => (
        <FormLoader title={t(`terms.kinds.${kind}`)} query={recordsQuery}>
          {(records) => children({ ...data, ...records })}
        </FormLoader>
      )}
    </EntryFormLoader>
  );
}
