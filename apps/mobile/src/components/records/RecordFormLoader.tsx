import type { MasterEntity, StoredRecord } from '@toshdaftar/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { createRecordId } from '../../hooks/data/useSaveWrites';
import type { RecordFormParams } from '../../navigation/params';
import { FormLoader } from '../forms/FormLoader';
import type { QueryState } from '../states/QueryContent';

export interface RecordFormData<Target> {
  /** The id of the edited record, or the one that the new record gets. */
  id: string;
  /** The values to edit, which are the rejected ones while a change is being fixed. `null` for a new record. */
  record: Target | null;
  initialName: string;
  title: string;
}

interface RecordFormLoaderProps<Target> {
  entity: MasterEntity;
  params: RecordFormParams | undefined;
  /** The entity's by-id query for `params.id`. */
  query: QueryState<Target | null>;
  children: (data: RecordFormData<Target>) => ReactNode;
}

/** Loads what the form of a customer, worker, product, account or loan starts from. */
export function RecordFormLoader<Target extends StoredRecord & { draft: object | null }>(
  props: RecordFormLoaderProps<Target>,
): ReactNode {
  const { entity, params = {}, query, children } = props;
  const { t } = useTranslation();
  const [id] = useState(() => params.id ?? params.newId ?? createRecordId());
  const title = t(params.id === undefined ? `records.new.${entity}` : `terms.entities.${entity}`);
  const formData = { id, title, initialName: params.initialName ?? '' };

  if (params.id === undefined) return children({ ...formData, record: null });
  return (
    <FormLoader title={title} query={query}>
      {(record) => children({ ...formData, record: { ...record, ...record.draft, version: record.version } })}
    </FormLoader>
  );
}
