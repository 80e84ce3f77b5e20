import {
  applyChanges,
  assertOwner,
  normalizePermissions,
  parseStaffChanges,
  parseStaffInput,
  sortByName,
} from '@toshdaftar/domain';
import { buildStaff } from '@toshdaftar/domain/test/builders';

import { setPassword } from './authRoutes';
import { FakeApiError } from './responses';

function listStaff({ state, member }) {
  assertOwner(member);
  return sortByName(state.listRecords('member'));
}

function createStaff({ state, member, body }) {
  assertOwner(member);
  const { password, permissions, ...fields } = parseStaffInput(body);
  if (state.listRecords('member').some(({ login }) => login === fields.login)) {
    throw new FakeApiError('login_taken', 'login');
  }
  const record = buildStaff(permissions, { ...fields, hasTemporaryPassword: true });
  setPassword(state, record.uid, password);
  return state.saveRecord('member', record, { member });
}

function updateStaff({ state, member, params, body }) {
  assertOwner(member);
  const { password, permissions, ...fields } = parseStaffChanges(body);
  const before = state.records.member.get(params.uid);
  const hasPasswordChange = password !== undefined;
  if (hasPasswordChange) setPassword(state, before.uid, password);
  const after = applyChanges(before, {
    ...fields,
    permissions: permissions && normalizePermissions(permissions),
    hasTemporaryPassword: hasPasswordChange || before.hasTemporaryPassword,
  });
  return state.saveRecord('member', after, { member, hasPasswordChange });
}

export const staffRoutes = {
  'GET /staff': listStaff,
  'POST /staff': createStaff,
  'PATCH /staff/:uid': updateStaff,
};
