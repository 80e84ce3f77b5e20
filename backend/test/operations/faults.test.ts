import { describe, expect } from 'vitest';

import { executeStatement } from '../../dev/databaseSetup';
import { buildError, createApiClient, getFigures, getLogItems, signIn } from '../support/apiClient';
import { ADMIN_DATABASE_URL, waitUntil } from '../support/database';
import { it } from '../support/fixtures';
import { startServerProcess } from '../support/processes';

const WRITER_COUNT = 16;
const UNAVAILABLE = buildError(503, 'unavailable');

async function startProcessWithClient(database, owner) {
  const serverProcess = await startServerProcess(database.url);
  return { ...serverProcess, client: await signIn(serverProcess.url, owner.credentials) };
}

function buildQueues(books, entryCount) {
  return Array.from({ length: WRITER_COUNT }, () =>
    Array.from({ length: entryCount }, () => books.buildExpense({ amount: 100 })),
  );
}

const getSortedIds = (records) => records.map(({ id }) => id).sort();

describe('two processes on one database', () => {
  it('give a reader that follows the cursor every entry of 16 writers exactly once', async ({
    database,
    owner,
    books,
  }) => {
    const processes = await Promise.all([0, 1].map(() => startProcessWithClient(database, owner)));
    const getClient = (index) => processes[index % 2].client;
    const queues = buildQueues(books, 5);

    let isWriting = true;
    const writing = Promise.all(
      queues.map(async (queue, writerIndex) => {
        for (const input of queue) await getClient(writerIndex).create('/entries', input);
      }),
    ).finally(() => (isWriting = false));

    const receivedEntries = [];
    for (let cursor = 0, pageIndex = 0, isLastPage = false; !isLastPage; pageIndex += 1) {
      isLastPage = !isWriting;
      const page = await getClient(pageIndex).read(`/sync?since=${cursor}`);
      receivedEntries.push(...page.entries);
      cursor = page.cursor;
    }
    await writing;

    expect(getSortedIds(receivedEntries)).toEqual(getSortedIds(queues.flat()));
    expect(await getFigures(owner, '/accounts', 'balance')).toEqual({ Cash: 992_000 });
  });

  it('share the count of failed sign-ins', async ({ database, owner }) => {
    const processes = await Promise.all([0, 1].map(() => startServerProcess(database.url)));
    const clients = processes.map(({ url }) => createApiClient(url));
    for (let index = 0; index < 10; index += 1) {
      await clients[index % 2].post('/auth/login', { ...owner.credentials, password: 'incorrect' });
    }

    expect(await clients[0].post('/auth/login', owner.credentials)).toMatchObject(
      buildError(429, 'rate_limited'),
    );
  });
});

describe('SIGKILL in the middle of writes', () => {
  /** Returns the entries that the process acknowledged before it died. */
  async function writeUntilKilled(database, owner, queues) {
    const { client, sendSignal, exitCode } = await startProcessWithClient(database, owner);
    const acknowledgedEntries = [];
    await Promise.allSettled(
      queues.map(async (queue) => {
        for (const input of queue) {
          acknowledgedEntries.push(await client.create('/entries', input));
          if (acknowledgedEntries.length === 20) sendSignal('SIGKILL');
        }
      }),
    );
    await exitCode;
    return acknowledgedEntries;
  }

  it('loses nothing that was acknowledged', async ({ database, owner, books }) => {
    const acknowledgedEntries = await writeUntilKilled(database, owner, buildQueues(books, 4));

    expect((await owner.read('/sync')).entries).toEqual(expect.arrayContaining(acknowledgedEntries));
  });

  it('leaves each retried entry stored, counted and logged once', async ({ database, owner, books }) => {
    const queues = buildQueues(books, 4);
    await writeUntilKilled(database, owner, queues);

    for (const input of queues.flat()) await owner.create('/entries', input);

    expect(await getFigures(owner, '/accounts', 'balance')).toEqual({ Cash: 993_600 });
    expect(await getLogItems(owner, { entity: 'entry', limit: 1000 })).toHaveLength(64);
  });
});

describe('SIGTERM', () => {
  it('lets a request in progress finish, then exits with code 0', async ({ database, owner, books }) => {
    const { client, sendSignal, waitForEvent, exitCode } = await startProcessWithClient(database, owner);
    const releaseLock = await database.lockBusiness(owner.member.businessId);
    const response = client.post('/entries', books.buildExpense());
    await database.waitForBlockedWrites(1);

    sendSignal('SIGTERM');
    await waitForEvent('shutdown.started');
    await releaseLock();

    expect((await response).status).toBe(201);
    expect(await exitCode).toBe(0);
  });
});

describe('dropped database connections', () => {
  const waitForRecovery = (client) => waitUntil(async () => (await client.get('/health')).status === 200);

  it('fail a write in progress with 503, and its retry succeeds', async ({ database, owner, books }) => {
    const { client } = await startProcessWithClient(database, owner);
    const input = books.buildExpense();
    const releaseLock = await database.lockBusiness(owner.member.businessId);
    const response = client.post('/entries', input);
    await database.waitForBlockedWrites(1);

    await database.dropServerConnections();

    expect(await response).toMatchObject(UNAVAILABLE);
    await releaseLock();
    await waitForRecovery(client);
    expect((await client.post('/entries', input)).status).toBe(201);
  });

  it('give 503 while PostgreSQL refuses connections, then recover without a restart', async ({
    database,
    owner,
  }) => {
    const { client } = await startProcessWithClient(database, owner);
    const allowConnections = (isAllowed) =>
      executeStatement(ADMIN_DATABASE_URL, `alter database ${database.name} allow_connections ${isAllowed}`);

    await allowConnections(false);
    await database.dropServerConnections();
    const responses = [await client.get('/health'), await client.get('/sync')];
    await allowConnections(true);
    await waitForRecovery(client);

    expect(responses).toMatchObject([UNAVAILABLE, UNAVAILABLE]);
    expect((await client.get('/sync')).status).toBe(200);
  });
});
