import { DIVISIONS, type Division } from '../model/business';
import { GRANTS, type Grant, type Permissions } from '../model/member';
import { normalizePermissions, OWNER_PERMISSIONS } from './permissions';

export interface PermissionPreset {
  name: 'foreman' | 'operator' | 'cashier' | 'accountant';
  /** Where such a member usually works. */
  division: Division;
  permissions: Permissions;
}

export const PERMISSION_PRESETS: readonly PermissionPreset[] = [
  {
    name: 'foreman',
    division: 'quarry',
    permissions: normalizePermissions({ quarry: { create: true, edit: true }, crusher: { view: true } }),
  },
  {
    name: 'operator',
    division: 'crusher',
    permissions: normalizePermissions({ crusher: { create: true, edit: true } }),
  },
  {
    name: 'cashier',
    division: 'enterprise',
    permissions: normalizePermissions({
      quarry: { create: true },
      crusher: { create: true },
      enterprise: { create: true },
    }),
  },
  {
    name: 'accountant',
    division: 'enterprise',
    permissions: normalizePermissions({
      quarry: { create: true, edit: true, export: true },
      crusher: { create: true, edit: true, export: true },
      enterprise: OWNER_PERMISSIONS.enterprise,
    }),
  },
];

/** Returns the preset whose matrix equals `permissions`. */
export function findPermissionPreset(permissions: Permissions): PermissionPreset | undefined {
  return PERMISSION_PRESETS.find((preset) =>
    DIVISIONS.every((division) =>
      GRANTS.every((grant) => preset.permissions[division][grant] === permissions[division][grant]),
    ),
  );
}

/** Giving any grant also gives `view`, and revoking `view` revokes every grant in `division`. */
export function toggleGrant(permissions: Permissions, division: Division, grant: Grant): Permissions {
  const grants = permissions[division];
  const newGrants = grant === 'view' && grants.view ? {} : { ...grants, [grant]: !grants[grant] };
  return normalizePermissions({ ...permissions, [division]: newGrants });
}
