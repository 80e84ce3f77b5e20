import type { Division } from './business';

export const GRANTS = ['view', 'create', 'edit', 'delete', 'export'] as const;
export type Grant = (typeof GRANTS)[number];

export type DivisionGrants = Record<Grant, boolean>;
export type Permissions = Record<Division, DivisionGrants>;
/** A permission matrix in which an omitted division or grant means `false`. */
export type PartialPermissions = Partial<Record<Division, Partial<DivisionGrants>>>;

export interface Member {
  uid: string;
  businessId: string;
  name: string;
  login: string;
  role: 'owner' | 'staff';
  permissions: Permissions;
  divisionId: Division | null;
  active: boolean;
  hasTemporaryPassword: boolean;
  lastSyncedAt: string | null;
  version: number;
}
