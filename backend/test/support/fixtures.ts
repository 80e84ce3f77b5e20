import { test } from 'vitest';

import { migrateDatabase } from '../../src/database/migrations';
import { addStaff, createApiClient } from './apiClient';
import { createBooks } from './books';
import { createTestDatabase } from './database';
import { addBusiness, START_TIME, startTestServer } from './testServer';

/** Each test file has its own database and server, and each test its own business. */
export const it = test.extend({
  database: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const database = await createTestDatabase();
      await migrateDatabase(database.url);
      await use(database);
      await database.drop();
    },
    { scope: 'file' },
  ],

  sharedServer: [
    async ({ database }, use) => {
      const server = await startTestServer(database.url);
      await use(server);
      await server.stop();
    },
    { scope: 'file' },
  ],

  server: async ({ sharedServer }, use) => {
    sharedServer.clock.setTime(START_TIME);
    sharedServer.logLines.length = 0;
    await use(sharedServer);
  },

  /** Starts another server on the same database, with other dependencies or configuration. */
  startServer: async ({ database }, use) => {
    const servers = [];
    await use(async (overrides) => {
      servers.push(await startTestServer(database.url, overrides));
      return servers.at(-1);
    });
    await Promise.all(servers.map((server) => server.stop()));
  },

  anonymous: async ({ server }, use) => use(createApiClient(server.url)),
  owner: async ({ server }, use) => use(await addBusiness(server)),
  foreman: async ({ owner }, use) =>
    use(await addStaff(owner, { quarry: { create: true, edit: true, delete: true } })),
  books: async ({ owner }, use) => use(await createBooks(owner)),
});
