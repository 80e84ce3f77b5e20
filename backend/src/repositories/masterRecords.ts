import { groupBy, type EntryReference, type MasterEntity } from '@toshdaftar/domain';
import { sql, type Expression, type Insertable, type SqlBool } from 'kysely';

import type { Database } from '../database/connection';
import type { RecordMap, Tables } from '../database/tables';
import { MASTER_TABLES, type MasterRow, type MasterTableName } from './masterTables';
import { isInVersionRange, type VersionRange } from './versions';

export type MasterRecordLists = { [Entity in MasterEntity]: RecordMap[Entity][] };

async function selectRecords<Entity extends MasterEntity>(
  database: Database,
  businessId: string,
  entity: Entity,
  condition: Expression<SqlBool>,
): Promise<RecordMap[Entity][]> {
  const { tableName, toRecord } = MASTER_TABLES[entity];
  const { rows } = await sql<MasterRow<Entity>>`
    select * from ${sql.table(tableName)} where business_id = ${businessId} and ${condition} order by version
  `.execute(database);
  return rows.map(toRecord);
}

export async function findMasterRecord<Entity extends MasterEntity>(
  database: Database,
  businessId: string,
  entity: Entity,
  id: string,
): Promise<RecordMap[Entity] | undefined> {
  const [record] = await selectRecords(database, businessId, entity, sql`id = ${id}`);
  return record;
}

/** Leaves deleted records out. */
export function listMasterRecords<Entity extends MasterEntity>(
  database: Database,
  businessId: string,
  entity: Entity,
): Promise<RecordMap[Entity][]> {
  return selectRecords(database, businessId, entity, sql`not deleted`);
}

export function listChangedMasterRecords<Entity extends MasterEntity>(
  database: Database,
  businessId: string,
  entity: Entity,
  range: VersionRange,
): Promise<RecordMap[Entity][]> {
  return selectRecords(database, businessId, entity, isInVersionRange(range));
}

/** Returns the records that exist, deleted ones included, in one round trip. */
export async function listReferencedRecords(
  database: Database,
  businessId: string,
  references: readonly EntryReference[],
): Promise<MasterRecordLists> {
  const records: MasterRecordLists = { customer: [], worker: [], product: [], account: [], loan: [] };
  if (references.length === 0) return records;

  const tableQueries = [...groupBy(references, ({ entity }) => entity)].map(
    ([entity, group]) => sql`
      select ${sql.lit(entity)} as entity, to_json(record) as row
      from ${sql.table(MASTER_TABLES[entity].tableName)} as record
      where business_id = ${businessId} and id = any(${group.map(({ id }) => id)})
    `,
  );
  const { rows } = await sql<{ entity: MasterEntity; row: MasterRow<MasterEntity> }>`
    ${sql.join(tableQueries, sql` union all `)}
  `.execute(database);

  function addRecord<Entity extends MasterEntity>(entity: Entity, row: MasterRow<Entity>): void {
    records[entity].push(MASTER_TABLES[entity].toRecord(row));
  }
  for (const { entity, row } of rows) addRecord(entity, row);
  return records;
}

export async function upsertMasterRecord<Entity extends MasterEntity>(
  database: Database,
  entity: Entity,
  record: RecordMap[Entity],
): Promise<void> {
  const { tableName, toRow } = MASTER_TABLES[entity];
  const row = toRow(record) as Insertable<Tables[MasterTableName]>;
  await database
    .insertInto(tableName)
    .values(row)
    .onConflict((conflict) => conflict.columns(['id', 'businessId']).doUpdateSet(row))
    .execute();
}
