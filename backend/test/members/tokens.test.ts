import jwt from 'jsonwebtoken';
import { describe, expect } from 'vitest';

import { buildError, createApiClient } from '../support/apiClient';
import { it } from '../support/fixtures';

const INVALID_TOKEN = buildError(401, 'invalid_token');
const NEW_PASSWORD = 'a new password';

function changePassword(client, currentPassword = client.credentials.password) {
  return client.post('/auth/change-password', { currentPassword, newPassword: NEW_PASSWORD });
}

describe('a token', () => {
  it('expires after 30 days', async ({ server, owner }) => {
    server.clock.setTime('2026-05-15T07:00:00Z');

    expect(await owner.get('/business')).toMatchObject(INVALID_TOKEN);
  });

  it('lasts another 30 days after a refresh', async ({ server, owner }) => {
    server.clock.setTime('2026-05-14T07:00:00Z');
    const refreshedOwner = createApiClient(server.url, (await owner.post('/auth/refresh')).body);
    server.clock.setTime('2026-06-12T07:00:00Z');

    expect((await refreshedOwner.get('/business')).status).toBe(200);
  });

  it('is refused when signed with another secret', async ({ server, owner }) => {
    const token = jwt.sign(jwt.decode(owner.token), 'another secret');

    expect(await createApiClient(server.url, { token }).get('/business')).toMatchObject(INVALID_TOKEN);
  });

  it('is refused when unsigned', async ({ server, owner }) => {
    const token = jwt.sign(jwt.decode(owner.token), null, { algorithm: 'none' });

    expect(await createApiClient(server.url, { token }).get('/business')).toMatchObject(INVALID_TOKEN);
  });

  it('stays revoked when a disabled member is enabled again', async ({ owner, foreman }) => {
    await owner.update(`/staff/${foreman.member.uid}`, { active: false });
    await owner.update(`/staff/${foreman.member.uid}`, { active: true });

    expect(await foreman.get('/business')).toMatchObject(INVALID_TOKEN);
  });

  it('is revoked by a password reset', async ({ owner, foreman }) => {
    await owner.update(`/staff/${foreman.member.uid}`, { password: NEW_PASSWORD });

    expect(await foreman.get('/business')).toMatchObject(INVALID_TOKEN);
  });

  it('is revoked by a password change', async ({ owner }) => {
    await changePassword(owner);

    expect(await owner.get('/business')).toMatchObject(INVALID_TOKEN);
  });
});

describe('POST /auth/change-password', () => {
  it('returns a token that works', async ({ server, owner }) => {
    const { body: session } = await changePassword(owner);

    expect((await createApiClient(server.url, session).get('/business')).status).toBe(200);
  });

  it('lets the member sign in with the new password', async ({ anonymous, owner }) => {
    await changePassword(owner);

    expect(
      (await anonymous.post('/auth/login', { ...owner.credentials, password: NEW_PASSWORD })).status,
    ).toBe(200);
  });

  it('clears hasTemporaryPassword', async ({ foreman }) => {
    const response = await changePassword(foreman);

    expect(response.body.member.hasTemporaryPassword).toBe(false);
  });

  it('reports a wrong currentPassword as a field error, not as an expired session', async ({ owner }) => {
    expect(await changePassword(owner, 'incorrect')).toMatchObject(
      buildError(400, 'validation_failed', 'currentPassword'),
    );
  });

  it('is throttled like sign-in', async ({ owner }) => {
    for (let index = 0; index < 10; index += 1) await changePassword(owner, 'incorrect');

    expect(await changePassword(owner)).toMatchObject(buildError(429, 'rate_limited'));
  });
});
