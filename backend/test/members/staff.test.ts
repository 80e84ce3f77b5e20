import { describe, expect } from 'vitest';

import { buildError, generateCredentials } from '../support/apiClient';
import { it } from '../support/fixtures';
import { raceRequests } from '../support/raceRequests';
import { addBusiness } from '../support/testServer';

describe('POST /staff', () => {
  it('creates an active staff member with a temporary password', async ({ owner }) => {
    const response = await owner.post('/staff', {
      name: 'Бобур',
      divisionId: 'quarry',
      ...generateCredentials(),
    });

    expect(response).toMatchObject({
      status: 201,
      body: { name: 'Бобур', role: 'staff', divisionId: 'quarry', active: true, hasTemporaryPassword: true },
    });
  });

  it('adds view to any other grant', async ({ owner }) => {
    const permissions = { crusher: { create: true } };

    const member = await owner.execute('/staff', { name: 'Staff', permissions, ...generateCredentials() });

    expect(member.permissions.crusher).toEqual({
      view: true,
      create: true,
      edit: false,
      delete: false,
      export: false,
    });
  });

  it('ignores a sent role', async ({ owner }) => {
    const member = await owner.execute('/staff', { name: 'Staff', role: 'owner', ...generateCredentials() });

    expect(member.role).toBe('staff');
  });

  it('refuses a login that any business uses, in any case', async ({ server, owner }) => {
    const { credentials } = await addBusiness(server);

    const response = await owner.post('/staff', {
      ...credentials,
      name: 'Staff',
      login: credentials.login.toUpperCase(),
    });

    expect(response).toMatchObject(buildError(409, 'login_taken', 'login'));
  });
});

describe('GET /staff', () => {
  it('lists the owner and the staff', async ({ owner, foreman }) => {
    expect(await owner.read('/staff')).toEqual([owner.member, foreman.member]);
  });
});

describe('PATCH /staff/:uid', () => {
  it('applies new grants to an existing token at once', async ({ owner, foreman, books }) => {
    await owner.update(`/staff/${foreman.member.uid}`, { permissions: { quarry: { view: true } } });

    expect(await foreman.post('/entries', books.buildExpense())).toMatchObject(
      buildError(403, 'permission_denied'),
    );
  });

  it('keeps the fields that are not sent', async ({ owner, foreman }) => {
    const member = await owner.update(`/staff/${foreman.member.uid}`, { name: 'Renamed' });

    expect(member).toEqual({ ...foreman.member, name: 'Renamed', version: member.version });
  });

  it('marks a reset password as temporary', async ({ anonymous, owner, foreman }) => {
    const { login, password } = foreman.credentials;
    await foreman.execute('/auth/change-password', {
      currentPassword: password,
      newPassword: 'their own password',
    });
    await owner.update(`/staff/${foreman.member.uid}`, { password: 'a reset password' });

    const { member } = await anonymous.execute('/auth/login', { login, password: 'a reset password' });

    expect(member.hasTemporaryPassword).toBe(true);
  });

  it.for([
    ['active', false],
    ['permissions', {}],
    ['password', 'a new password'],
  ])("refuses to change the owner's %s", async ([field, value], { owner }) => {
    const response = await owner.patch(`/staff/${owner.member.uid}`, { [field]: value });

    expect(response).toMatchObject(buildError(400, 'validation_failed', field));
  });

  it('renames the owner', async ({ owner }) => {
    expect(await owner.update(`/staff/${owner.member.uid}`, { name: 'Akmal' })).toMatchObject({
      name: 'Akmal',
      role: 'owner',
    });
  });
});

describe('a write that is authenticated before a change to its member commits', () => {
  it.for([
    ['disabled', { active: false }],
    ['permission_denied', { permissions: { quarry: { view: true } } }],
  ])('is refused with %s', async ([code, changes], { database, owner, foreman, books }) => {
    const responses = await raceRequests(
      database,
      owner,
      () => owner.patch(`/staff/${foreman.member.uid}`, changes),
      () => foreman.post('/entries', books.buildExpense()),
    );

    expect(responses).toMatchObject([{ status: 200 }, buildError(403, code)]);
  });
});
