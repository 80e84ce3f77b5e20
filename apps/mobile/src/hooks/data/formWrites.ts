import type { MasterChangesMap, MasterEntity, MasterInputMap, StoredRecord } from '@toshdaftar/domain';

import { pickFields } from '../../sync/requestBodies';
import { listChangedFields } from '../../sync/save/planWrite';
import type { Write } from './useSaveWrites';

/**
 * Returns the write that saves a master record's form: an update of `record`, or a create if it is `null`.
 * An update has only the edited fields, so that it reverts nothing that synced while the form was open.
 * @param requiredFields Fields that an update has even if they are unedited.
 */
export function buildRecordWrite<Entity extends MasterEntity>(
  entity: Entity,
  { id, record }: { id: string; record: StoredRecord | null },
  fields: Omit<MasterInputMap[Entity], 'id'> & MasterChangesMap[Entity],
  requiredFields: readonly string[] = [],
): Write {
  // TypeScript cannot relate a generic `entity` to one member of the `Write` union.
  if (!record) return { entity, action: 'create', input: { ...fields, id } } as Write;
  const changes = pickFields(fields, [...listChangedFields(record, fields), ...requiredFields]);
  return { entity, action: 'update', id, changes, baseVersion: record.version } as Write;
}
