import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { EXPECTED_FIGURES } from '@toshdaftar/domain/test/workedMonth';
import { describe, expect } from 'vitest';

import { executeStatement } from '../../dev/databaseSetup';
import { migrateDatabase } from '../../src/database/migrations';
import { resetOwnerPassword } from '../../src/services/members/owners';
import { getFigures, signIn } from '../support/apiClient';
import { createTestDatabase } from '../support/database';
import { it as baseIt } from '../support/fixtures';
import { startTestServer } from '../support/testServer';

const it = baseIt.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
  upgradedOwner: async ({}, use) => {
    const database = await createTestDatabase();
    await executeStatement(
      database.url,
      readFileSync(new URL('dumps/schema_0004.sql', import.meta.url), 'utf8'),
    );
    await database.query(`update members set pending_period_ids = '{crusher_2026-03}'`);
    await migrateDatabase(database.url);

    const server = await startTestServer(database.url);
    const password = randomUUID();
    await resetOwnerPassword(server.dependencies, 'owner', { password, hasTemporaryPassword: false });
    await use(await signIn(server.url, { login: 'owner', password }));
    await server.stop();
    await database.drop();
  },
});

describe('a database stored at migration 0004, once migrated', () => {
  it('has all its entries', async ({ upgradedOwner }) => {
    expect((await upgradedOwner.read('/sync')).entries).toHaveLength(20);
  });

  it('gives the same monthly report', async ({ upgradedOwner }) => {
    expect(await upgradedOwner.read('/reports/2026-03')).toMatchObject(EXPECTED_FIGURES.report);
  });

  it("keeps a phone's report of unsent entries", async ({ upgradedOwner }) => {
    const { problems } = await upgradedOwner.execute('/periods/crusher_2026-03/check');

    expect(problems).toEqual([
      { code: 'pending_entry', entity: 'member', entityId: upgradedOwner.member.uid },
    ]);
  });

  it('sums a new entry with the stored postings of its month', async ({ upgradedOwner }) => {
    const cash = (await upgradedOwner.read('/accounts')).find(({ name }) => name === 'Cash');

    await upgradedOwner.create('/entries', {
      kind: 'expense',
      division: 'quarry',
      date: '2026-03-12',
      accountId: cash.id,
      amount: 350_000,
    });

    expect((await getFigures(upgradedOwner, '/accounts', 'balance')).Cash).toBe(6_000_000);
  });
});
