import { useState, type ReactNode } from 'react';

import type { QueryState } from '../states/QueryContent';
import { QueryScreen } from '../states/QueryScreen';

interface FormLoaderProps<Data> {
  title: string;
  /** Data of `null` means that the record to edit does not exist on this phone. */
  query: QueryState<Data | null>;
  children: (data: Data) => ReactNode;
}

/** Loads what a form starts from and then holds on to it, so that no later sync resets typed input. */
export function FormLoader<Data extends object>({
  title,
  query,
  children,
}: FormLoaderProps<Data>): ReactNode {
  const [initialData, setInitialData] = useState<Data | null>(null);
  if (!initialData && query.data) setInitialData(query.data);
  return (
    <QueryScreen
      title={title}
      query={{ data: initialData ?? query.data, error: query.error, refetch: query.refetch }}
    >
      {children}
    </QueryScreen>
  );
}
