import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { createFakeTelegramClient } from '../../dev/fakeTelegramClient';
import { createApp } from '../../src/app';
import { parseConfig } from '../../src/config/config';
import { createDatabase } from '../../src/database/connection';
import { createLogger } from '../../src/logger';
import { createOwner } from '../../src/services/members/owners';
import { generateCredentials, signIn } from './apiClient';

export const START_TIME = '2026-04-15T07:00:00.000Z';
const MIN_BCRYPT_COST = 4;

/** Stands still, except that `sleep` moves it forward at once. */
function createFakeClock() {
  let time = Date.parse(START_TIME);
  return {
    now: () => new Date(time),
    async sleep(durationMs) {
      time += durationMs;
    },
    setTime(timestamp) {
      time = Date.parse(timestamp);
    },
  };
}

export async function startTestServer(databaseUrl, { config = {}, ...overrides } = {}) {
  const logLines = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const dependencies = {
    config: {
      ...parseConfig({ DATABASE_URL: databaseUrl, JWT_SECRET: randomUUID() }),
      passwordHashCost: MIN_BCRYPT_COST,
      ...config,
    },
    logger,
    clock: createFakeClock(),
    database: createDatabase(databaseUrl, logger),
    telegramClient: createFakeTelegramClient(() => {}),
    ...overrides,
  };
  const httpServer = createApp(dependencies).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');

  return {
    url: `http://127.0.0.1:${httpServer.address().port}`,
    clock: dependencies.clock,
    dependencies,
    logLines,
    async stop() {
      httpServer.close().closeAllConnections();
      await dependencies.database.destroy();
    },
  };
}

/** Returns the signed-in client of a new owner whose business is not set up. */
export async function addOwner(server) {
  const credentials = generateCredentials();
  await createOwner(server.dependencies, { name: 'Owner', hasTemporaryPassword: false, ...credentials });
  return signIn(server.url, credentials);
}

export async function addBusiness(server) {
  const owner = await addOwner(server);
  await owner.update('/business', { name: 'Test Quarry', divisions: ['quarry', 'crusher', 'enterprise'] });
  return owner;
}
