import bcrypt from 'bcryptjs';
import jwt from 'jsonwebtoken';
import { describe, expect, vi } from 'vitest';

import { buildError, createApiClient, generateCredentials } from '../support/apiClient';
import { it } from '../support/fixtures';

async function failSignIns(client, { login }, attemptCount, headers?) {
  for (let index = 0; index < attemptCount; index += 1) {
    await client.post('/auth/login', { login, password: 'incorrect' }, headers);
  }
}

describe('POST /auth/login', () => {
  it('returns a token with the uid and the role that lasts 30 days', async ({ owner }) => {
    const claims = jwt.decode(owner.token);

    expect(claims).toMatchObject({
      uid: owner.member.uid,
      role: 'owner',
      exp: Date.parse('2026-05-15T07:00:00Z') / 1000,
    });
  });

  it('ignores the case of the login and spaces around it', async ({ anonymous, owner }) => {
    const login = ` ${owner.credentials.login.toUpperCase()} `;

    const response = await anonymous.post('/auth/login', { ...owner.credentials, login });

    expect(response.body.member.uid).toBe(owner.member.uid);
  });

  it('refuses a wrong password', async ({ anonymous, owner }) => {
    const response = await anonymous.post('/auth/login', { ...owner.credentials, password: 'incorrect' });

    expect(response).toMatchObject(buildError(401, 'invalid_credentials'));
  });

  it('answers an unknown login exactly like a wrong password', async ({ anonymous, owner }) => {
    const wrongPasswordResponse = await anonymous.post('/auth/login', {
      ...owner.credentials,
      password: 'incorrect',
    });

    expect(await anonymous.post('/auth/login', generateCredentials())).toEqual(wrongPasswordResponse);
  });

  it('does the same bcrypt work for an unknown login as for a wrong password', async ({
    anonymous,
    owner,
  }) => {
    const compare = vi.spyOn(bcrypt, 'compare');

    await failSignIns(anonymous, owner.credentials, 1);
    await failSignIns(anonymous, generateCredentials(), 1);

    // bcrypt returns early, without hashing, unless the hash has 60 characters.
    const hashes = compare.mock.calls.map(([, hash]) => ({
      cost: bcrypt.getRounds(hash),
      length: hash.length,
    }));
    expect(hashes).toEqual([
      { cost: 4, length: 60 },
      { cost: 4, length: 60 },
    ]);
  });

  it('refuses a password that only starts with the correct 72 bytes', async ({ anonymous, owner }) => {
    const credentials = { ...generateCredentials(), password: 'x'.repeat(72) };
    await owner.execute('/staff', { name: 'Staff', ...credentials });

    const response = await anonymous.post('/auth/login', { ...credentials, password: 'x'.repeat(73) });

    expect(response).toMatchObject(buildError(401, 'invalid_credentials'));
  });

  it('tells a disabled member so after a correct password', async ({ anonymous, owner, foreman }) => {
    await owner.update(`/staff/${foreman.member.uid}`, { active: false });

    expect(await anonymous.post('/auth/login', foreman.credentials)).toMatchObject(
      buildError(403, 'disabled'),
    );
  });

  it('does not reveal a disabled member to a wrong password', async ({ anonymous, owner, foreman }) => {
    await owner.update(`/staff/${foreman.member.uid}`, { active: false });

    const response = await anonymous.post('/auth/login', { ...foreman.credentials, password: 'incorrect' });

    expect(response).toMatchObject(buildError(401, 'invalid_credentials'));
  });
});

describe('sign-in throttling', () => {
  const startClient = async (startServer, config?) => createApiClient((await startServer({ config })).url);

  it('refuses even the correct password after 10 failures', async ({ anonymous, owner }) => {
    await failSignIns(anonymous, owner.credentials, 10);

    expect(await anonymous.post('/auth/login', owner.credentials)).toMatchObject(
      buildError(429, 'rate_limited'),
    );
  });

  it('ends after 15 minutes', async ({ server, anonymous, owner }) => {
    await failSignIns(anonymous, owner.credentials, 10);
    server.clock.setTime('2026-04-15T07:15:00Z');

    expect((await anonymous.post('/auth/login', owner.credentials)).status).toBe(200);
  });

  it('starts counting again after a successful sign-in', async ({ anonymous, owner }) => {
    await failSignIns(anonymous, owner.credentials, 9);
    await anonymous.execute('/auth/login', owner.credentials);
    await failSignIns(anonymous, owner.credentials, 9);

    expect((await anonymous.post('/auth/login', owner.credentials)).status).toBe(200);
  });

  it('compares only 10 of many parallel attempts', async ({ startServer, owner }) => {
    const client = await startClient(startServer);
    const attempt = { ...owner.credentials, password: 'incorrect' };

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => client.post('/auth/login', attempt)),
    );

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(10);
  });

  it('does not lock out another address behind a trusted proxy', async ({ startServer, owner }) => {
    const client = await startClient(startServer, { trustProxyHops: 1 });
    await failSignIns(client, owner.credentials, 10, { 'X-Forwarded-For': '192.0.2.1' });

    const response = await client.post('/auth/login', owner.credentials, { 'X-Forwarded-For': '192.0.2.2' });

    expect(response.status).toBe(200);
  });

  it('ignores X-Forwarded-For when no proxy is trusted', async ({ startServer, owner }) => {
    const client = await startClient(startServer);
    await failSignIns(client, owner.credentials, 10, { 'X-Forwarded-For': '192.0.2.1' });

    const response = await client.post('/auth/login', owner.credentials, { 'X-Forwarded-For': '192.0.2.2' });

    expect(response.status).toBe(429);
  });

  it('limits an address that tries many different logins', async ({ startServer }) => {
    const client = await startClient(startServer);

    const responses = await Promise.all(
      Array.from({ length: 61 }, () => client.post('/auth/login', generateCredentials())),
    );

    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });
});
