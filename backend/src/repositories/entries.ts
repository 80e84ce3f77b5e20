import {
  DIVISIONS,
  fromHundredths,
  fromThousandths,
  getMonthRange,
  toHundredths,
  toThousandths,
  type CheckedEntry,
  type Division,
  type Entry,
  type PeriodKey,
} from '@toshdaftar/domain';
import { sql, type Expression, type SqlBool } from 'kysely';

import type { Database } from '../database/connection';
import { buildInsert, buildReplacements } from '../database/jsonRows';
import { createRead, type Read } from '../database/reads';
import type { Tables, UnmappedRow } from '../database/tables';
import { convertNullable } from './convertNullable';
import { isInVersionRange, type VersionRange } from './versions';

/** Has no parameter, so that a reused plan can take the partial index of entries. */
const IS_NOT_DELETED = sql<SqlBool>`not deleted`;

/** Names every field, because rest and spread on so wide a row would take a quarter of a sync page's time. */
function toEntry(row: UnmappedRow<'entries'>): Entry {
  return {
    id: row.id,
    businessId: row.business_id,
    division: row.division,
    kind: row.kind,
    date: row.date,
    productId: row.product_id,
    qty: convertNullable(row.qty_thousandths, fromThousandths),
    unit: row.unit,
    stockUnit: row.stock_unit,
    bagKg: convertNullable(row.bag_kg_thousandths, fromThousandths),
    density: convertNullable(row.density_thousandths, fromThousandths),
    bags: row.bags,
    tonnes: convertNullable(row.tonnes_thousandths, fromThousandths),
    trips: row.trips,
    price: convertNullable(row.price_hundredths, fromHundredths),
    priceOverride: row.price_override,
    amount: fromHundredths(row.amount_hundredths),
    accountId: row.account_id,
    toAccountId: row.to_account_id,
    customerId: row.customer_id,
    workerIds: row.worker_ids,
    loanId: row.loan_id,
    inputProductId: row.input_product_id,
    inputQty: convertNullable(row.input_qty_thousandths, fromThousandths),
    expenseCategory: row.expense_category,
    vehiclePlate: row.vehicle_plate,
    reason: row.reason,
    note: row.note,
    negativeStock: row.negative_stock,
    createdBy: row.created_by,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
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

/** Bypasses the camel-case plugin, whose copy of each wide row would take a fifth of a sync page's time. */
async function selectEntries(
  database: Database,
  businessId: string,
  condition: Expression<SqlBool>,
): Promise<Entry[]> {
  const { rows } = await sql<UnmappedRow<'entries'>>`
    select * from entries where business_id = ${businessId} and ${condition} order by version
  `.execute(database.withoutPlugins());
  return rows.map(toEntry);
}

export async function findEntry(
  database: Database,
  businessId: string,
  id: string,
): Promise<Entry | undefined> {
  const [entry] = await selectEntries(database, businessId, sql`id = ${id}`);
  return entry;
}

export function readEntryExistence(businessId: string, id: string): Read<boolean> {
  const query = sql`select from entries where business_id = ${businessId} and id = ${id}`;
  return createRead(query, (rows) => rows.length > 0);
}

export async function upsertEntries(database: Database, entries: readonly Entry[]): Promise<void> {
  const rows = entries.map(toEntryRow);
  await sql`
    ${buildInsert('entries', rows)} on conflict (id, business_id) do update set ${buildReplacements(rows)}
  `.execute(database);
}

export function listChangedEntries(
  database: Database,
  businessId: string,
  divisions: readonly Division[],
  range: VersionRange,
): Promise<Entry[]> {
  return selectEntries(
    database,
    businessId,
    sql`division in (${sql.join(divisions)}) and ${isInVersionRange(range)}`,
  );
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
    .where(IS_NOT_DELETED)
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
    .where(IS_NOT_DELETED)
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
