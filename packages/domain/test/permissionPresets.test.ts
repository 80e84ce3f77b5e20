import { describe, expect, it } from 'vitest';

import { findPermissionPreset, normalizePermissions, PERMISSION_PRESETS, toggleGrant } from '../src';

const NO_GRANTS = { view: false, create: false, edit: false, delete: false, export: false };

describe('toggleGrant', () => {
  it('gives view together with any other grant', () => {
    const permissions = toggleGrant(normalizePermissions({}), 'quarry', 'export');

    expect(permissions.quarry).toEqual({ ...NO_GRANTS, view: true, export: true });
  });

  it('keeps view when the last other grant is revoked', () => {
    const permissions = toggleGrant(normalizePermissions({ quarry: { edit: true } }), 'quarry', 'edit');

    expect(permissions.quarry).toEqual({ ...NO_GRANTS, view: true });
  });

  it('revokes every grant of one division together with view', () => {
    const before = normalizePermissions({ quarry: { create: true, edit: true }, crusher: { view: true } });

    expect(toggleGrant(before, 'quarry', 'view')).toEqual({
      quarry: NO_GRANTS,
      crusher: { ...NO_GRANTS, view: true },
      enterprise: NO_GRANTS,
    });
  });
});

describe('permission presets', () => {
  it('recognizes the matrix of a preset', () => {
    const permissions = normalizePermissions({ crusher: { create: true, edit: true } });

    expect(findPermissionPreset(permissions)?.name).toBe('operator');
  });

  it('recognizes none once a grant differs', () => {
    const permissions = normalizePermissions({ crusher: { create: true, edit: true, delete: true } });

    expect(findPermissionPreset(permissions)).toBeUndefined();
  });

  it('shows the finances only to the cashier and the accountant', () => {
    const presets = PERMISSION_PRESETS.filter(({ permissions }) => permissions.enterprise.view);

    expect(presets.map(({ name }) => name)).toEqual(['cashier', 'accountant']);
  });
});
