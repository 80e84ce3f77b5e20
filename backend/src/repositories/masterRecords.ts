import { groupBy, type EntryReference, type MasterEntity } from '@toshdaftar/domain';
import { sql, type Expression, type Insertable, type SqlBool } from 'kysely';

import type { Database } from '../database/connection';
import { createConstantRead, createRead, runRead, type Read } from '../database/reads';
import type { RecordMap, Tables } from '../database/tables';
import { MASTER_TABLES, type MasterRow, type MasterTableName } from './masterTables';
import { isInVersionRange, type VersionRange } from './versions';

export type MasterRecordLists = { [Entity in MasterEntity]: RecordMap[Entity][] };

function readRecords<Entity extends MasterEntity>(
  businessId: string,
  entity: Entity,
  condition: Expression<SqlBool>,
): Read<RecordMap[Entity][]> {
  const { tableName, toRecord } = MASTER_TABLES[entity];
  const query = sql<MasterRow<Entity>>`
    select * from ${sql.table(tableName)} where business_id = ${businessId} and ${condition} order by version
  `;
  return createRead(query, (rows) => rows.map(toRecord));
}

export async function findMasterRecord<Entity extends MasterEntity>(
  database: Database,
  businessId: string,
  entity: Entity,
  id: string,
): Promise<RecordMap[Entity] | undefined> {
  const [record] = await runRead(database, readRecords(businessId, entity, sql`id = ${id}`));
  return record;
}

/** Leaves deleted records out. */
export function readMasterRecords<Entity extends MasterEntity>(
  businessId: string,
  entity: Entity,
): Read<RecordMap[Entity][]> {
  return readRecords(businessId, entity, sql`not deleted`);
}

export function listMasterRecords<Entity extends MasterEntity>(
  database: Database,
  businessId: string,
  entity: Entity,
): Promise<RecordMap[Entity][]> {
  return runRead(database, readMasterRecords(businessId, entity));
}

export function listChangedMasterRecords<Entity extends MasterEntity>(
  database: Database,
  businessId: string,
  entity: Entity,
  range: VersionRange,
): Promise<RecordMap[Entity][]> {
  return runRead(database, readRecords(businessId, entity, isInVersionRange(range)));
}

interface ReferencedRow<Entity extends MasterEntity = MasterEntity> {
  entity: Entity;
  row: MasterRow<Entity>;
}

function toRecordLists(rows: readonly ReferencedRow[]): MasterRecordLists {
  const records: MasterRecordLists = { customer: [], worker: [], product: [], account: [], loan: [] };
  function addRecord<Entity extends MasterEntity>({ entity, row }: ReferencedRow<Entity>): void {
    records[entity].push(MASTER_TABLES[entity].toRecord(row));
  }
  rows.forEach(addRecord);
  return records;
}

/** Reads the records that exist, deleted ones included. */
export function readReferencedRecords(
  businessId: string,
  references: readonly EntryReference[],
): Read<MasterRecordLists> {
  if (references.length === 0) return createConstantRead(toRecordLists([]));

  const tableQueries = [...groupBy(references, ({ entity }) => entity)].map(
    ([entity, group]) => sql`
      select ${sql.lit(entity)} as entity, to_json(record) as row
      from ${sql.table(MASTER_TABLES[entity].tableName)} as record
      where business_id = ${businessId} and id = any(${group.map(({ id }) => id)})
    `,
  );
  return createRead(sql<ReferencedRow>`${sql.join(tableQueries, sql` union all `)}`, toRecordLists);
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
