import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer } from 'node:net';

import { describe, expect } from 'vitest';

import { DEMO_PASSWORD } from '../../dev/demo/members';
import { buildError, generateCredentials, signIn } from '../support/apiClient';
import { createTestDatabase } from '../support/database';
import { it as baseIt } from '../support/fixtures';
import { runBundle } from '../support/processes';

const it = baseIt.extend({
  runCommand: async ({ database }, use) =>
    use((bundleName, args = [], environment = {}) =>
      runBundle(bundleName, args, { DATABASE_URL: database.url, ...environment }),
    ),
});

const getPrintedPassword = ({ stdout }) => /Temporary password: (\S+)/.exec(stdout)[1];

describe('migrate', () => {
  it('applies each migration once', async ({ onTestFinished }) => {
    const emptyDatabase = await createTestDatabase();
    onTestFinished(emptyDatabase.drop);
    const migrate = () => runBundle('migrate', [], { DATABASE_URL: emptyDatabase.url });

    expect((await migrate()).stdout).toMatch(/^Applied 0001_/);
    expect((await migrate()).stdout).toBe('The database is up to date.\n');
  });

  it('says in one line that PostgreSQL is unreachable', async ({ onTestFinished }) => {
    const brokenServer = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    await once(brokenServer, 'listening');
    onTestFinished(() => brokenServer.close());

    const result = await runBundle('migrate', [], {
      DATABASE_URL: `postgres://user@127.0.0.1:${brokenServer.address().port}/name`,
    });

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: 'PostgreSQL is unreachable. Start it, or set DATABASE_URL in backend/.env.\n',
    });
  });
});

describe('create-owner', () => {
  it('uses OWNER_PASSWORD without printing it', async ({ server, runCommand }) => {
    const { login, password } = generateCredentials();

    const { stdout } = await runCommand('createOwner', ['--login', login, '--name', 'Акмал'], {
      OWNER_PASSWORD: password,
    });

    expect(stdout).not.toContain(password);
    expect((await signIn(server.url, { login, password })).member).toMatchObject({
      name: 'Акмал',
      role: 'owner',
      hasTemporaryPassword: false,
    });
  });

  it('prints a temporary password otherwise', async ({ server, runCommand }) => {
    const { login } = generateCredentials();

    const password = getPrintedPassword(
      await runCommand('createOwner', ['--login', login, '--name', 'Akmal']),
    );

    expect((await signIn(server.url, { login, password })).member.hasTemporaryPassword).toBe(true);
  });

  it('leaves no business behind when the login is taken', async ({ database, owner, runCommand }) => {
    const checksums = await database.getChecksums();

    const { exitCode } = await runCommand('createOwner', [
      '--login',
      owner.credentials.login,
      '--name',
      'Akmal',
    ]);

    expect(exitCode).toBe(1);
    expect(await database.getChecksums()).toEqual(checksums);
  });
});

describe('reset-password', () => {
  it("replaces an owner's password and revokes their tokens", async ({ server, owner, runCommand }) => {
    const { login } = owner.credentials;

    const password = getPrintedPassword(await runCommand('resetPassword', ['--login', login]));

    expect((await signIn(server.url, { login, password })).member.uid).toBe(owner.member.uid);
    expect(await owner.get('/business')).toMatchObject(buildError(401, 'invalid_token'));
  });

  it('refuses the login of a staff member', async ({ foreman, runCommand }) => {
    const { login } = foreman.credentials;

    expect(await runCommand('resetPassword', ['--login', login])).toMatchObject({
      exitCode: 1,
      stderr: `no owner has login ${login}\n`,
    });
  });
});

describe('rotate-sync-epoch', () => {
  it('changes the syncEpoch that phones receive', async ({ owner, runCommand }) => {
    const { syncEpoch } = await owner.read('/sync');

    await runCommand('rotateSyncEpoch');

    expect((await owner.read('/sync')).syncEpoch).not.toBe(syncEpoch);
  });
});

describe('the production build', () => {
  it.for([
    ['DATABASE_URL', ''],
    ['JWT_SECRET', ''],
    ['JWT_SECRET', 'x'.repeat(31)],
    ['PORT', '70000'],
  ])('refuses to start with %s set to %j', async ([name, value], { runCommand }) => {
    const result = await runCommand('main', [], { [name]: value });

    expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(name) });
  });

  it('contains no demo data, stand-in or test password', () => {
    const bundleText = readdirSync('dist')
      .map((fileName) => readFileSync(`dist/${fileName}`, 'utf8'))
      .join('');

    const foundTexts = [DEMO_PASSWORD, 'Oqtosh', 'createFakeTelegramClient', 'development-secret'].filter(
      (text) => bundleText.includes(text),
    );

    expect(foundTexts).toEqual([]);
  });
});
