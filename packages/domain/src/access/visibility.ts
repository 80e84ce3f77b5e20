// What a member's phone may receive. A withheld field is absent, never zero.
import { DIVISIONS, type Business, type Division } from '../model/business';
import type { Entry } from '../model/entry';
import type { Account, MasterEntity, MasterRecordMap, Worker } from '../model/masterRecords';
import type { Member } from '../model/member';
import { canViewFinances, getGrantedDivisions, hasAnyGrant, isOwner, type MemberAccess } from './permissions';

type WithOptional<Target, Field extends keyof Target> = Omit<Target, Field> & Partial<Pick<Target, Field>>;

export type VisibleBusiness = WithOptional<Business, 'defaultRates' | 'telegramChatId'>;
export type VisibleAccount = WithOptional<Account, 'openingBalance'>;
export type VisibleWorker = WithOptional<Worker, 'payBasis' | 'rate' | 'rateHistory' | 'openingUnpaid'>;
export type VisibleMember = Pick<Member, 'uid' | 'name'> & Partial<Member>;

export interface VisibleRecordMap extends Omit<MasterRecordMap, 'account' | 'worker'> {
  account: VisibleAccount;
  worker: VisibleWorker;
}

/** Returns the divisions whose entries the member receives. */
export function getVisibleDivisions(viewer: MemberAccess): Division[] {
  return canViewFinances(viewer) ? [...DIVISIONS] : getGrantedDivisions(viewer, 'view');
}

export function getHiddenDivisions(viewer: MemberAccess): Division[] {
  const visibleDivisions = getVisibleDivisions(viewer);
  return DIVISIONS.filter((division) => !visibleDivisions.includes(division));
}

export function canViewEntity(viewer: MemberAccess, entity: MasterEntity): boolean {
  return entity === 'loan' ? canViewFinances(viewer) : hasAnyGrant(viewer);
}

/** Returns whether the member receives `record` with none of its fields withheld. */
export function canViewWholeRecord(
  viewer: MemberAccess,
  entity: MasterEntity | 'entry',
  record: VisibleRecordMap[MasterEntity] | Entry,
): boolean {
  if ('division' in record) return getVisibleDivisions(viewer).includes(record.division);
  return entity === 'customer' || entity === 'product' ? hasAnyGrant(viewer) : canViewFinances(viewer);
}

export function redactBusiness(business: Business, viewer: MemberAccess): VisibleBusiness {
  if (canViewFinances(viewer)) return business;
  const { defaultRates, telegramChatId, ...visibleFields } = business;
  return visibleFields;
}

export function redactAccount(account: Account, viewer: MemberAccess): VisibleAccount {
  if (canViewFinances(viewer)) return account;
  const { openingBalance, ...visibleFields } = account;
  return visibleFields;
}

export function redactWorker(worker: Worker, viewer: MemberAccess): VisibleWorker {
  if (canViewFinances(viewer)) return worker;
  const { payBasis, rate, rateHistory, openingUnpaid, ...visibleFields } = worker;
  return visibleFields;
}

export function redactMember(member: Member, viewer: MemberAccess): VisibleMember {
  return isOwner(viewer) ? member : { uid: member.uid, name: member.name };
}

export function hasPayTerms<Candidate extends VisibleWorker>(
  worker: Candidate,
): worker is Candidate & Worker {
  return worker.rateHistory !== undefined;
}
