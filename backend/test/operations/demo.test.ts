import { ENTRY_KINDS } from '@toshdaftar/domain';
import { describe, expect } from 'vitest';

import { DEMO_PASSWORD } from '../../dev/demo/members';
import { seedDemoOnce } from '../../dev/demo/seed';
import { migrateDatabase } from '../../src/database/migrations';
import { signIn } from '../support/apiClient';
import { createTestDatabase } from '../support/database';
import { it as baseIt } from '../support/fixtures';
import { startTestServer } from '../support/testServer';

const it = baseIt.extend({
  readAs: [
    async ({ sharedServer }, use) => {
      await seedDemoOnce(sharedServer.dependencies);
      await use(async (login, path) =>
        (await signIn(sharedServer.url, { login, password: DEMO_PASSWORD })).read(path),
      );
    },
    { scope: 'file' },
  ],
});

describe('the demo business', () => {
  it('has entries of every kind', async ({ readAs }) => {
    const { entries } = await readAs('accountant', '/sync');

    expect(new Set(entries.map(({ kind }) => kind))).toEqual(new Set(ENTRY_KINDS));
  });

  it('has entries from six months up to today', async ({ readAs }) => {
    const dates = (await readAs('owner', '/sync')).entries.map(({ date }) => date).sort();

    expect([dates[0], dates.at(-1)]).toEqual(['2025-11-01', '2026-04-15']);
  });

  it('never sells below zero stock', async ({ readAs }) => {
    expect((await readAs('owner', '/sync')).entries.filter(({ negativeStock }) => negativeStock)).toEqual([]);
  });

  it('has money in both accounts', async ({ readAs }) => {
    expect((await readAs('owner', '/accounts')).map(({ balance }) => balance > 0)).toEqual([true, true]);
  });

  it('makes a profit in every month', async ({ readAs }) => {
    const { trend } = await readAs('owner', '/reports/2026-04');

    expect(trend.filter(({ income, costs }) => income > costs)).toHaveLength(6);
  });

  it('shows the foreman only the quarry', async ({ readAs }) => {
    const { entries } = await readAs('foreman', '/sync');

    expect(new Set(entries.map(({ division }) => division))).toEqual(new Set(['quarry']));
  });

  it('leaves the second owner before setup', async ({ readAs }) => {
    expect((await readAs('newowner', '/business')).divisions).toEqual([]);
  });

  it('is not seeded twice', async ({ sharedServer, readAs }) => {
    const { cursor } = await readAs('owner', '/sync');

    await seedDemoOnce(sharedServer.dependencies);

    expect((await readAs('owner', '/sync')).cursor).toBe(cursor);
  });

  it('leaves nothing behind when the seed is interrupted', async ({ onTestFinished }) => {
    const database = await createTestDatabase();
    onTestFinished(database.drop);
    await migrateDatabase(database.url);
    const server = await startTestServer(database.url);
    onTestFinished(server.stop);
    const failingLogger = {
      info(_fields, event) {
        if (event === 'entry.created') throw new Error('interrupted');
      },
    };

    await expect(seedDemoOnce({ ...server.dependencies, logger: failingLogger })).rejects.toThrow(
      'interrupted',
    );

    expect(await database.query('select id from businesses')).toEqual([]);
  });
});
