import {
  assertOwner,
  checkPeriodData,
  getMonth,
  getPostings,
  groupBy,
  isDateClosed,
  parsePeriodId,
  parseReopening,
  sumIntegers,
} from '@toshdaftar/domain';

import { FakeApiError } from './responses';

const OPEN_STATE = { status: 'open', closedBy: null, closedAt: null };

function loadPeriod({ state, member, params: { id } }) {
  assertOwner(member);
  return (
    state.records.period.get(id) ?? { id, businessId: state.business.id, ...parsePeriodId(id), ...OPEN_STATE }
  );
}

function isInPeriod({ division, date }, period) {
  return division === period.division && getMonth(date) === period.month;
}

function listMonthEndStocks(postings, period) {
  const stockPostings = postings.filter(
    ({ ledger, date }) => ledger === 'stock' && getMonth(date) <= period.month,
  );
  return [...groupBy(stockPostings, ({ subjectId }) => subjectId)]
    .filter(([, productPostings]) => productPostings.some((posting) => isInPeriod(posting, period)))
    .map(([productId, productPostings]) => ({
      productId,
      total: sumIntegers(productPostings.map(({ value }) => value)),
    }));
}

function getFindings({ state, member, body }, period) {
  const { closedPeriodIds } = state.getWriteContext(member);
  const entries = state.listRecords('entry').filter(({ deleted }) => !deleted);
  const postings = entries.flatMap(getPostings);
  const workPostings = postings.filter(
    ({ ledger, date }) => ledger === 'work' && getMonth(date) === period.month,
  );
  const earlierOpenMonths = entries
    .filter(
      ({ division, date }) => division === period.division && !isDateClosed(closedPeriodIds, division, date),
    )
    .map(({ date }) => getMonth(date))
    .filter((month) => month < period.month);
  return checkPeriodData({
    ...period,
    timeZone: state.business.timeZone,
    callerUid: member.uid,
    pendingEntryIds: body.pendingEntryIds ?? [],
    entries: entries.filter((entry) => isInPeriod(entry, period)),
    products: state.listRecords('product'),
    monthEndStocks: listMonthEndStocks(postings, period),
    members: state
      .listRecords('member')
      .map((record) => ({ ...record, pendingPeriodIds: state.pendingPeriodIdsByUid.get(record.uid) ?? [] })),
    workers: state.listRecords('worker'),
    workedWorkerIds: new Set(workPostings.map(({ subjectId }) => subjectId)),
    earlierOpenMonths: [...new Set(earlierOpenMonths)],
  });
}

function checkPeriod(request) {
  const period = loadPeriod(request);
  const findings = getFindings(request, period);
  const status = findings.problems.length === 0 ? 'checked' : 'open';
  if (period.status === 'closed' || period.status === status) return { period, ...findings };
  return { period: request.state.saveRecord('period', { ...period, status }), ...findings };
}

function closePeriod(request) {
  const { state, member } = request;
  const period = loadPeriod(request);
  if (getFindings(request, period).problems.length > 0) throw new FakeApiError('period_check_failed');
  return state.saveRecord('period', {
    ...period,
    status: 'closed',
    closedBy: member.uid,
    closedAt: state.clock.now().toISOString(),
  });
}

function reopenPeriod(request) {
  return request.state.saveRecord(
    'period',
    { ...loadPeriod(request), ...OPEN_STATE },
    parseReopening(request.body),
  );
}

export const periodRoutes = {
  'POST /periods/:id/check': checkPeriod,
  'POST /periods/:id/close': closePeriod,
  'POST /periods/:id/reopen': reopenPeriod,
};
