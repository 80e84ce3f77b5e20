import {
  DIVISIONS,
  fromHundredths,
  fromThousandths,
  getMonthRange,
  toHundredths,
  toThousandths,
  type CheckedEntry,
  type DateRange,
  type Division,
  type Entry,
  type PeriodKey,
  type WorkEntry,
} from '@toshdaftar/domain';
import { sql } from 'kysely';

import type { Database } from '../database/connection';
import { buildInsert, buildReplacements } from '../database/jsonRows';
import type { Tables } from '../database/tables';
import { convertNullable } from './convertNullable';
import { isInVersionRange, type VersionRange } from './versions';

/** Names every field, because rest and spread on so wide a row would take a quarter of a sync page's time. */
function toEntry(row: Tables['entries']): Entry {
  return {
    id: row.id,
    businessId: row.businessId,
    division: row.division,
    kind: row.kind,
    date: row.date,
    productId: row.productId,
    qty: convertNullable(row.qtyThousandths, fromThousandths),
    unit: row.unit,
    stockUnit: row.stockUnit,
    bagKg: convertNullable(row.bagKgThousandths, fromThousandths),
    density: convertNullable(row.densityThousandths, fromThousandths),
    bags: row.bags,
    tonnes: convertNullable(row.tonnesThousandths, fromThousandths),
    trips: row.trips,
    price: convertNullable(row.priceHundredths, fromHundredths),
    priceOverride: row.priceOverride,
    amount: fromHundredths(row.amountHundredths),
    accountId: row.accountId,
    toAccountId: row.toAccountId,
    customerId: row.customerId,
    workerIds: row.workerIds,
    loanId: row.loanId,
    inputProductId: row.inputProductId,
    inputQty: convertNullable(row.inputQtyThousandths, fromThousandths),
    expenseCategory: row.expenseCategory,
    vehiclePlate: row.vehiclePlate,
    reason: row.reason,
    note: row.note,
    negativeStock: row.negativeStock,
    createdBy: row.createdBy,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    deleted: row.deleted,
    version: row.version,
  };
}

function toEntryRow(entry: Entry): Tables['entries'] {
  const { qty, bagKg, density, tonnes, inputQty, price, amount, ...fields } = entry;
  return {
    qtyThousandths: convertNullable(qty, toThousandths),
    bagKgThousandths: convertNullable(bagKg, toThousandths),
    densityThousandths: convertNullable(density, toThousandths),
    tonnesThousandths: convertNullable(tonnes, toThousandths),
    inputQtyThousandths: convertNullable(inputQty, toThousandths),
    priceHundredths: convertNullable(price, toHundredths),
    amountHundredths: toHundredths(amount),
    ...fields,
  };
}

export async function findEntry(
  database: Database,
  businessId: string,
  id: string,
): Promise<Entry | undefined> {
  const row = await database
    .selectFrom('entries')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && toEntry(row);
}

export async function upsertEntries(database: Database, entries: readonly Entry[]): Promise<void> {
  const rows = entries.map(toEntryRow);
  await sql`
    ${buildInsert('entries', rows)} on conflict (id, business_id) do update set ${buildReplacements(rows)}
  `.execute(database);
}

export async function listChangedEntries(
  database: Database,
  businessId: string,
  divisions: readonly Division[],
  range: VersionRange,
): Promise<Entry[]> {
  const rows = await database
    .selectFrom('entries')
    .selectAll()
    .where('businessId', '=', businessId)
    .where('division', 'in', divisions)
    .where(isInVersionRange(range))
    .orderBy('version')
    .execute();
  return rows.map(toEntry);
}

/** Returns the entries in `range` that have a `work` posting for any of the workers. */
export async function listWorkEntries(
  database: Database,
  businessId: string,
  workerIds: readonly string[],
  { fromDate, toDate }: DateRange,
): Promise<WorkEntry[]> {
  const entryIds = database
    .selectFrom('postings')
    .select('entryId')
    .where('businessId', '=', businessId)
    .where('ledger', '=', 'work')
    .where('subjectId', 'in', workerIds)
    .where((eb) => eb.between('date', fromDate, toDate));
  const rows = await database
    .selectFrom('entries')
    .select(['id', 'kind', 'division', 'date', 'trips', 'workerIds', 'createdAt', 'version', 'deleted'])
    .select('tonnesThousandths as tonnes')
    .where('businessId', '=', businessId)
    // An array is looked up by primary key, whereas a join may be planned as a scan of all entries.
    .where('id', '=', sql<string>`any(array${entryIds})`)
    .execute();
  return rows.map((row) => ({ ...row, tonnes: convertNullable(row.tonnes, fromThousandths) }));
}

export async function listPeriodEntries(
  database: Database,
  businessId: string,
  { division, month }: PeriodKey,
): Promise<CheckedEntry[]> {
  const { fromDate, toDate } = getMonthRange(month);
  const rows = await database
    .selectFrom('entries')
    .select(['id', 'kind', 'workerIds', 'productId', 'unit', 'priceOverride'])
    .select(['priceHundredths as price', 'bagKgThousandths as bagKg', 'densityThousandths as density'])
    .where('businessId', '=', businessId)
    .where('division', '=', division)
    .where((eb) => eb.between('date', fromDate, toDate))
    .where('deleted', '=', false)
    .orderBy('date')
    .orderBy('createdAt')
    .execute();
  return rows.map((row) => ({
    ...row,
    price: convertNullable(row.price, fromHundredths),
    bagKg: convertNullable(row.bagKg, fromThousandths),
    density: convertNullable(row.density, fromThousandths),
  }));
}

export async function hasAnyEntry(database: Database, businessId: string): Promise<boolean> {
  const row = await database
    .selectFrom('entries')
    .select('id')
    .where('businessId', '=', businessId)
    .where('deleted', '=', false)
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

export async function listDivisionsWithEntries(
  database: Database,
  businessId: string,
  month: string,
): Promise<Division[]> {
  const { fromDate, toDate } = getMonthRange(month);
  // min() reads one index entry per division.
  const { rows } = await sql<{ division: Division }>`
    select division from unnest(${DIVISIONS}::text[]) as candidates (division)
    where ${toDate} >= (
      select min(date) from entries
      where business_id = ${businessId} and division = candidates.division and not deleted
        and date >= ${fromDate}
    )
  `.execute(database);
  return rows.map(({ division }) => division);
}

/** Returns the months before `month` in which the division has entries and is not closed, oldest first. */
export async function listEarlierOpenMonths(
  database: Database,
  businessId: string,
  { division, month }: PeriodKey,
): Promise<string[]> {
  // Each step jumps to the previous month that has an entry, and reads one index entry.
  const { rows } = await sql<{ month: string }>`
    with recursive months (first_date) as (
      select ${getMonthRange(month).fromDate}::date
      union all
      select (
        select date_trunc('month', max(date)::timestamp)::date from entries
        where business_id = ${businessId} and division = ${division} and not deleted
          and date < months.first_date
      )
      from months where first_date is not null
    )
    select to_char(first_date, 'YYYY-MM') as month from months
    where first_date < ${getMonthRange(month).fromDate}
    except
    select month from periods where business_id = ${businessId} and division = ${division} and status = 'closed'
    order by month
  `.execute(database);
  return rows.map((row) => row.month);
}
