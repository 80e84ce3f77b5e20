import {
  canViewEntity,
  fromLedgerValue,
  getHiddenDivisions,
  getVisibleDivisions,
  hasAnyGrant,
  redactAccount,
  redactBusiness,
  redactMember,
  redactWorker,
} from '@toshdaftar/domain';

import { sumLedger } from './ledgers';

function listHiddenTotals(state, member) {
  const divisions = getHiddenDivisions(member);
  if (divisions.length === 0 || !hasAnyGrant(member)) return [];
  const listTotals = (ledger, entity) =>
    state.listRecords(entity).map(({ id }) => {
      return {
        ledger,
        subjectId: id,
        total: fromLedgerValue(ledger, sumLedger(state, ledger, id, divisions)),
      };
    });
  return [...listTotals('customer', 'customer'), ...listTotals('stock', 'product')].filter(
    ({ total }) => total !== 0,
  );
}

function getPageCursor(state, since) {
  const versions = Object.keys(state.records)
    .flatMap((entity) => state.listRecords(entity).map(({ version }) => version))
    .filter((version) => version > since)
    .sort((left, right) => left - right);
  return versions[state.syncPageSize - 1] ?? state.lastVersion;
}

function getSyncPage({ state, member, query: { since } }) {
  const cursor = getPageCursor(state, since);
  const hasMore = cursor < state.lastVersion;
  const listChanged = (entity) =>
    hasAnyGrant(member)
      ? state.listRecords(entity).filter(({ version }) => version > since && version <= cursor)
      : [];
  const isVisible = ({ division }) => getVisibleDivisions(member).includes(division);

  return {
    business: redactBusiness(state.business, member),
    member,
    members: listChanged('member').map((record) => redactMember(record, member)),
    customers: listChanged('customer'),
    workers: listChanged('worker').map((record) => redactWorker(record, member)),
    products: listChanged('product'),
    accounts: listChanged('account').map((record) => redactAccount(record, member)),
    loans: canViewEntity(member, 'loan') ? listChanged('loan') : [],
    entries: listChanged('entry').filter(isVisible),
    periods: listChanged('period').filter(isVisible),
    hiddenTotals: hasMore ? [] : listHiddenTotals(state, member),
    cursor,
    hasMore,
    syncEpoch: state.syncEpoch,
  };
}

function reportSyncStatus({ state, member, body }) {
  state.pendingPeriodIdsByUid.set(member.uid, body.pendingPeriodIds);
  state.records.member.set(member.uid, { ...member, lastSyncedAt: state.clock.now().toISOString() });
}

export const syncRoutes = { 'GET /sync': getSyncPage, 'PUT /sync/status': reportSyncStatus };
