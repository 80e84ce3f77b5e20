import { OWNER_PERMISSIONS, type Member } from '@toshdaftar/domain';

import type { CoreDependencies } from '../../src/dependencies';
import { createOwner } from '../../src/services/members/owners';
import { createStaff } from '../../src/services/members/staff';

export const DEMO_PASSWORD = 'toshdaftar-demo';
export const DEMO_OWNER_LOGIN = 'owner';

export type DemoMembers = Record<'owner' | 'accountant' | 'foreman', Member>;

export async function createDemoMembers(dependencies: CoreDependencies): Promise<DemoMembers> {
  const ownerPassword = { password: DEMO_PASSWORD, hasTemporaryPassword: false };
  await createOwner(dependencies, { login: 'newowner', name: 'Sardor Nazarov', ...ownerPassword });
  const owner = await createOwner(dependencies, {
    login: DEMO_OWNER_LOGIN,
    name: 'Akmal Karimov',
    ...ownerPassword,
  });

  const accountantGrants = { create: true, edit: true, export: true };
  const accountant = await createStaff(dependencies, owner, {
    login: 'accountant',
    name: 'Dilnoza Yusupova',
    password: DEMO_PASSWORD,
    divisionId: 'enterprise',
    permissions: {
      quarry: accountantGrants,
      crusher: accountantGrants,
      enterprise: OWNER_PERMISSIONS.enterprise,
    },
  });
  const foreman = await createStaff(dependencies, owner, {
    login: 'foreman',
    name: 'Bahodir Ergashev',
    password: DEMO_PASSWORD,
    divisionId: 'quarry',
    permissions: { quarry: { create: true, edit: true } },
  });
  return { owner, accountant, foreman };
}
