import { assertOwner, getDateInTimeZone } from '@toshdaftar/domain';

function listLogItems({ state, member, query }) {
  assertOwner(member);
  const { cursor = Infinity, limit = 50, fromDate = '0000', toDate = '9999', ...fieldFilter } = query;
  const matchingItems = state.logItems
    .filter((item) =>
      Object.entries(fieldFilter).every(([field, value]) => value === undefined || item[field] === value),
    )
    .filter(({ id, at }) => {
      const date = getDateInTimeZone(new Date(at), state.business.timeZone);
      return Number(id) < Number(cursor) && date >= fromDate && date <= toDate;
    })
    .reverse();
  const items = matchingItems.slice(0, limit);
  return { items, nextCursor: matchingItems.length > limit ? items.at(-1).id : null };
}

export const logRoutes = { 'GET /log-items': listLogItems };
