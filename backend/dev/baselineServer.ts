// The benchmark's reference for writes: the least that Express and pg must do to store an entry with a
// version and a log row.
import express from 'express';
import pg from 'pg';

import { loadEnvironment, parseConfig } from '../src/config/config';
import { createLogger } from '../src/logger';

const config = parseConfig(loadEnvironment());
const pool = new pg.Pool({ connectionString: config.databaseUrl });

await pool.query(`
  create table baseline_counter as select 0::bigint as version;
  create table baseline_entries (id uuid primary key, version bigint not null, entry jsonb not null);
  create table baseline_log (version bigint primary key, entry jsonb not null);
`);

async function storeEntry(entry: { id: string }): Promise<number> {
  const client = await pool.connect();
  try {
    await client.query('begin');
    const { rows } = await client.query<{ version: string }>(
      'update baseline_counter set version = version + 1 returning version',
    );
    const version = Number(rows[0]?.version);
    await client.query('insert into baseline_entries values ($1, $2, $3)', [entry.id, version, entry]);
    await client.query('insert into baseline_log values ($1, $2)', [version, entry]);
    await client.query('commit');
    return version;
  } finally {
    client.release();
  }
}

const app = express();
app.post('/entries', express.json(), async (request, response) => {
  const entry = request.body as { id: string };
  response.status(201).json({ ...entry, version: await storeEntry(entry) });
});

const server = app.listen(config.port, config.host, () =>
  createLogger(config.logLevel).info(server.address(), 'server.started'),
);
