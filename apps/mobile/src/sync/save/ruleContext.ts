import {
  getEntryReferences,
  type EntryFields,
  type EntryWriteContext,
  type Product,
  type RecordUsage,
  type RecordWriteContext,
} from '@toshdaftar/domain';

import { getRecordUsage } from '../../database/queries/recordUsage';
import { getRecordRows, type RecordRow } from '../../database/recordRows';
import { isEntry } from '../../database/records';
import type { SqlDatabase } from '../../database/sqlDatabase';
import { getWriteRecordId, type Write } from './writes';

export const NO_USAGE: RecordUsage = { hasEntries: false, hasClosedEntries: false };

/** The same for every write of one Save. */
export type SaveContext = Omit<EntryWriteContext, 'products'>;

/** What the domain rules need from the replica to judge one write. */
export interface RuleContext extends EntryWriteContext, RecordWriteContext {
  /** The row that the write is about, if it exists. */
  row: RecordRow | null;
  /** The master records that the entry refers to before or after the write, by id. */
  referencedRows: ReadonlyMap<string, RecordRow>;
}

function listReferencedIds(write: Write, row: RecordRow | null): string[] {
  if (write.entity !== 'entry') return [];
  const storedEntries = [row?.record, row?.syncState?.draft]
    .flatMap((record) => record ?? [])
    .filter(isEntry);
  const versions: Partial<EntryFields>[] = [...storedEntries];
  if (write.action === 'create') versions.push(write.input);
  if (write.action === 'update') versions.push(write.changes);
  return versions.flatMap(getEntryReferences).map(({ id }) => id);
}

export async function loadRuleContext(
  database: SqlDatabase,
  write: Write,
  saveContext: SaveContext,
): Promise<RuleContext> {
  const id = getWriteRecordId(write);
  const row = (await getRecordRows(database, [id])).get(id) ?? null;
  const referencedRows = await getRecordRows(database, listReferencedIds(write, row));
  const products = [...referencedRows.values()]
    .filter(({ entity }) => entity === 'product')
    .map(({ record }) => record as Product);
  const usage = row && write.entity !== 'entry' ? await getRecordUsage(database, id) : NO_USAGE;
  return { ...saveContext, row, referencedRows, products, usage };
}
