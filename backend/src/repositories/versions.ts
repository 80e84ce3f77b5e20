import { sql, type Expression, type SqlBool } from 'kysely';

import type { Database } from '../database/connection';

/** Versions above `since`, up to and including `until`. */
export interface VersionRange {
  since: number;
  until: number;
}

const SYNCED_TABLES = [
  'members',
  'customers',
  'workers',
  'products',
  'accounts',
  'loans',
  'entries',
  'periods',
];

export function isInVersionRange({ since, until }: VersionRange): Expression<SqlBool> {
  return sql`version > ${since} and version <= ${until}`;
}

/** Returns the version of the `recordCount`th record that changed after `since`, if so many did. */
export async function findNthVersion(
  database: Database,
  businessId: string,
  since: number,
  recordCount: number,
): Promise<number | undefined> {
  const tableQueries = SYNCED_TABLES.map(
    (table) => sql`(
      select version from ${sql.table(table)}
      where business_id = ${businessId} and version > ${since}
      order by version limit ${recordCount}
    )`,
  );
  const { rows } = await sql<{ version: number }>`
    ${sql.join(tableQueries, sql` union all `)}
    order by version offset ${recordCount - 1} limit 1
  `.execute(database);
  return rows[0]?.version;
}
