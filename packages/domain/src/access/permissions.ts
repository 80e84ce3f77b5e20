import { RuleError } from '../errors';
import { DIVISIONS, type Division } from '../model/business';
import type { MasterEntity } from '../model/masterRecords';
import {
  GRANTS,
  type DivisionGrants,
  type Grant,
  type Member,
  type PartialPermissions,
  type Permissions,
} from '../model/member';

export type MemberAccess = Pick<Member, 'role' | 'permissions'>;

function normalizeGrants(grants: Partial<DivisionGrants> = {}): DivisionGrants {
  return {
    view: GRANTS.some((grant) => grants[grant] === true),
    create: grants.create ?? false,
    edit: grants.edit ?? false,
    delete: grants.delete ?? false,
    export: grants.export ?? false,
  };
}

/** Returns the whole matrix, in which every other grant in a division implies `view` there. */
export function normalizePermissions(permissions: PartialPermissions): Permissions {
  return {
    quarry: normalizeGrants(permissions.quarry),
    crusher: normalizeGrants(permissions.crusher),
    enterprise: normalizeGrants(permissions.enterprise),
  };
}

const ALL_GRANTS: DivisionGrants = { view: true, create: true, edit: true, delete: true, export: true };
export const OWNER_PERMISSIONS: Permissions = {
  quarry: ALL_GRANTS,
  crusher: ALL_GRANTS,
  enterprise: ALL_GRANTS,
};

export function isOwner(member: MemberAccess): boolean {
  return member.role === 'owner';
}

export function hasGrant(member: MemberAccess, division: Division, grant: Grant): boolean {
  return isOwner(member) || member.permissions[division][grant];
}

export function getGrantedDivisions(member: MemberAccess, grant: Grant): Division[] {
  return DIVISIONS.filter((division) => hasGrant(member, division, grant));
}

export function hasAnyGrant(member: MemberAccess): boolean {
  return getGrantedDivisions(member, 'view').length > 0;
}

/** Finances are every division's entries, account balances, wages, loans and the monthly report. */
export function canViewFinances(member: MemberAccess): boolean {
  return hasGrant(member, 'enterprise', 'view');
}

export function canExportFinances(member: MemberAccess): boolean {
  return hasGrant(member, 'enterprise', 'export');
}

/** Customers and products need the grant in any division; workers, accounts and loans in Enterprise. */
export function hasRecordGrant(member: MemberAccess, entity: MasterEntity, grant: Grant): boolean {
  if (entity === 'customer' || entity === 'product') return getGrantedDivisions(member, grant).length > 0;
  return hasGrant(member, 'enterprise', grant);
}

export function assertGrant(member: MemberAccess, division: Division, grant: Grant, field?: string): void {
  if (!hasGrant(member, division, grant)) {
    throw new RuleError('permission_denied', `member lacks grant ${grant} in division ${division}`, field);
  }
}

export function assertRecordGrant(member: MemberAccess, entity: MasterEntity, grant: Grant): void {
  if (!hasRecordGrant(member, entity, grant)) {
    throw new RuleError('permission_denied', `member lacks grant ${grant} for entity ${entity}`);
  }
}

export function assertOwner(member: MemberAccess, field?: string): void {
  if (!isOwner(member)) {
    throw new RuleError('permission_denied', `role owner is required, but role is ${member.role}`, field);
  }
}
