import { addDays, assertOwner, type DateRange, type Member } from '@toshdaftar/domain';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

import type { Database } from '../database/connection';
import type { LogItemRow } from '../database/tables';
import { getBusinessState } from '../repositories/businesses';
import { listLogItems } from '../repositories/logItems';
import type { VersionRange } from '../repositories/versions';
import { toEpochMicroseconds } from './writes/versions';

dayjs.extend(utc);
dayjs.extend(timezone);

const DEFAULT_PAGE_SIZE = 50;

export interface LogQuery extends Partial<
  Pick<LogItemRow, 'uid' | 'entity' | 'entityId' | 'action'> & DateRange
> {
  cursor?: string;
  limit?: number;
}

export type LogItem = { id: string } & Omit<LogItemRow, 'businessId' | 'version' | 'idempotencyKey'>;

export interface LogPage {
  items: LogItem[];
  nextCursor: string | null;
}

function toLogItem({ businessId, version, idempotencyKey, ...fields }: LogItemRow): LogItem {
  return { id: String(version), ...fields };
}

/** An item's version is its time, so dates and the cursor narrow the same index range. */
function getVersionRange({ fromDate, toDate, cursor }: LogQuery, timeZone: string): VersionRange {
  const getLastVersionBefore = (date: string): number =>
    toEpochMicroseconds(dayjs.tz(date, timeZone).toDate()) - 1;
  const upperBounds = [Number.MAX_SAFE_INTEGER];
  if (toDate) upperBounds.push(getLastVersionBefore(addDays(toDate, 1)));
  if (cursor) upperBounds.push(Number(cursor) - 1);
  return { since: fromDate ? getLastVersionBefore(fromDate) : 0, until: Math.min(...upperBounds) };
}

export async function getLogPage(database: Database, member: Member, query: LogQuery): Promise<LogPage> {
  assertOwner(member);
  const { business } = await getBusinessState(database, member.businessId);
  const { uid, entity, entityId, action, limit = DEFAULT_PAGE_SIZE } = query;

  // The extra row tells whether another page follows.
  const rows = await listLogItems(database, business.id, {
    filter: { uid, entity, entityId: entityId?.toLowerCase(), action },
    range: getVersionRange(query, business.timeZone),
    limit: limit + 1,
  });
  const items = rows.slice(0, limit).map(toLogItem);
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && rows.length > limit ? lastItem.id : null };
}
