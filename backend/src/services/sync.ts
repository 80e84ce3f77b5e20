import {
  canViewEntity,
  fromLedgerValue,
  getHiddenDivisions,
  getVisibleDivisions,
  hasAnyGrant,
  HIDDEN_TOTAL_LEDGERS,
  redactAccount,
  redactBusiness,
  redactMember,
  redactWorker,
  type Customer,
  type Entry,
  type Ledger,
  type Loan,
  type MasterEntity,
  type MasterRecordMap,
  type Member,
  type PeriodClose,
  type Product,
  type VisibleAccount,
  type VisibleBusiness,
  type VisibleMember,
  type VisibleWorker,
} from '@toshdaftar/domain';

import type { Database } from '../database/connection';
import { runRead } from '../database/reads';
import { runInSnapshot } from '../database/transactions';
import type { CoreDependencies, Dependencies } from '../dependencies';
import { readSubjectTotals } from '../repositories/allTimeTotals';
import { getBusinessState } from '../repositories/businesses';
import { listChangedEntries } from '../repositories/entries';
import { listChangedMasterRecords } from '../repositories/masterRecords';
import { findMember, listChangedMembers } from '../repositories/members';
import { listChangedPeriods } from '../repositories/periods';
import { updateSyncStatus, type SyncStatus } from '../repositories/syncStatus';
import { findNthVersion, type VersionRange } from '../repositories/versions';

interface ChangedRecords {
  members: VisibleMember[];
  customers: Customer[];
  workers: VisibleWorker[];
  products: Product[];
  accounts: VisibleAccount[];
  loans: Loan[];
  entries: Entry[];
  periods: PeriodClose[];
}

interface HiddenTotal {
  ledger: Ledger;
  subjectId: string;
  /** In whole units. */
  total: number;
}

export interface SyncPage extends ChangedRecords {
  business: VisibleBusiness;
  member: Member;
  hiddenTotals: HiddenTotal[];
  cursor: number;
  hasMore: boolean;
  syncEpoch: string;
}

const NO_RECORDS: ChangedRecords = {
  members: [],
  customers: [],
  workers: [],
  products: [],
  accounts: [],
  loans: [],
  entries: [],
  periods: [],
};

async function listChangedRecords(
  snapshot: Database,
  viewer: Member,
  range: VersionRange,
): Promise<ChangedRecords> {
  const { businessId } = viewer;
  const divisions = getVisibleDivisions(viewer);
  const listRecords = async <Entity extends MasterEntity>(
    entity: Entity,
  ): Promise<MasterRecordMap[Entity][]> =>
    canViewEntity(viewer, entity) ? listChangedMasterRecords(snapshot, businessId, entity, range) : [];

  const members = await listChangedMembers(snapshot, businessId, range);
  return {
    members: members.map((member) => redactMember(member, viewer)),
    customers: await listRecords('customer'),
    workers: (await listRecords('worker')).map((worker) => redactWorker(worker, viewer)),
    products: await listRecords('product'),
    accounts: (await listRecords('account')).map((account) => redactAccount(account, viewer)),
    loans: await listRecords('loan'),
    entries: await listChangedEntries(snapshot, businessId, divisions, range),
    periods: await listChangedPeriods(snapshot, businessId, divisions, range),
  };
}

async function listHiddenTotals(snapshot: Database, viewer: Member): Promise<HiddenTotal[]> {
  const hiddenDivisions = getHiddenDivisions(viewer);
  if (hiddenDivisions.length === 0 || !hasAnyGrant(viewer)) return [];
  const totals = await runRead(
    snapshot,
    readSubjectTotals(viewer.businessId, HIDDEN_TOTAL_LEDGERS, hiddenDivisions),
  );
  return totals
    .filter(({ total }) => total !== 0)
    .map(({ ledger, subjectId, total }) => ({ ledger, subjectId, total: fromLedgerValue(ledger, total) }));
}

export function getSyncPage(
  { database, config }: Dependencies,
  caller: Member,
  since: number,
): Promise<SyncPage> {
  return runInSnapshot(database, async (snapshot) => {
    const { business, lastVersion, syncEpoch } = await getBusinessState(snapshot, caller.businessId);
    // Read again, so that the grants that filter the page are those of its snapshot.
    const member = (await findMember(snapshot, business.id, caller.uid)) ?? caller;

    let cursor = lastVersion;
    let records = NO_RECORDS;
    if (since < lastVersion && hasAnyGrant(member)) {
      cursor = (await findNthVersion(snapshot, business.id, since, config.syncPageSize)) ?? lastVersion;
      records = await listChangedRecords(snapshot, member, { since, until: cursor });
    }

    const hasMore = cursor < lastVersion;
    const hiddenTotals = hasMore ? [] : await listHiddenTotals(snapshot, member);
    return {
      business: redactBusiness(business, member),
      member,
      ...records,
      hiddenTotals,
      cursor,
      hasMore,
      syncEpoch,
    };
  });
}

export function reportSyncStatus(
  { database, clock }: CoreDependencies,
  member: Member,
  status: SyncStatus,
): Promise<void> {
  return updateSyncStatus(database, member, status, clock.now().toISOString());
}
