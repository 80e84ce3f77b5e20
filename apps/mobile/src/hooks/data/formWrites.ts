import type { MasterChangesMap, MasterEntity, MasterInputMap, StoredRecord } from '@toshdaftar/domain';

import type { Write } from './useSaveWrites';

/** Returns the write that saves a master record's form: an update of `record`, or a create if it is `null`. */
export function buildRecordWrite<Entity extends MasterEntity>(
  entity: Entity,
  { id, record }: { id: string; record: StoredRecord | null },
  fields: Omit<MasterInputMap[Entity], 'id'> & MasterChangesMap[Entity],
): Write {
  // TypeScript cannot relate a generic `entity` to one member of the `Write` union.
  if (!record) return { entity, action: 'create', input: { ...fields, id } } as Write;
  return { entity, action: 'update', id, changes: fields, baseVersion: record.version } as Write;
}
