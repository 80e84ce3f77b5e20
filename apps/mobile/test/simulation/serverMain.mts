// The real server on a temporary database, in a process of its own. The parent controls it by IPC messages.
import { randomUUID } from 'node:crypto';

import {
  DEFAULT_DATABASE_URL,
  executeStatement,
  replaceDatabaseName,
} from '../../../../backend/dev/databaseSetup';
import { loadEnvironment } from '../../../../backend/src/config/config';
import { migrateDatabase } from '../../../../backend/src/database/migrations';
import { createOwner } from '../../../../backend/src/services/members/owners';
import { startTestServer } from '../../../../backend/test/support/testServer';

// Small pages, so that faults also fall between the pages of one pull.
const CONFIG = { syncPageSize: 10, rateLimitPerMinute: 1_000_000 };

// Holds the transaction of a customer whose name ends in "slow" after it has taken its version.
const SLOW_COMMIT_TRIGGER = `
  create function delay_commit() returns trigger language plpgsql
    as 'begin perform pg_sleep(0.5); return new; end';
  create trigger delay_commit after insert on customers
    for each row when (new.name like '%slow') execute function delay_commit()`;

/** On a clock that stands still, overlapping writes would take the same version, and one would fail. */
function createRunningClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(timestamp) {
      offsetMs = Date.parse(timestamp) - Date.now();
    },
  };
}

const maintenanceUrl = replaceDatabaseName(
  loadEnvironment().DATABASE_URL ?? DEFAULT_DATABASE_URL,
  'postgres',
);
const databaseName = `toshdaftar_simulation_${randomUUID().replaceAll('-', '')}`;
const databaseUrl = replaceDatabaseName(maintenanceUrl, databaseName);

await executeStatement(maintenanceUrl, `create database ${databaseName}`);
await migrateDatabase(databaseUrl);
await executeStatement(databaseUrl, SLOW_COMMIT_TRIGGER);
const server = await startTestServer(databaseUrl, { config: CONFIG, clock: createRunningClock() });

const COMMANDS = {
  createOwner: (credentials) =>
    createOwner(server.dependencies, { name: 'Owner', hasTemporaryPassword: false, ...credentials }),
  setTime: (timestamp) => server.clock.setTime(timestamp),
};

process.on('message', async ({ command, argument }) => {
  await COMMANDS[command](argument);
  process.send({ isDone: true });
});
process.on('disconnect', async () => {
  await server.stop();
  await executeStatement(maintenanceUrl, `drop database ${databaseName} with (force)`);
});
process.send({ url: server.url });
