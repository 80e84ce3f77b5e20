import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

import dotenv from 'dotenv';
import pg from 'pg';

const BACKEND_DIRECTORY = path.resolve(__dirname, '../../../../backend');

dotenv.config({ path: path.join(BACKEND_DIRECTORY, '.env'), quiet: true });

function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432');
  url.pathname = databaseName;
  return url.href;
}

async function executeSql(databaseName, statement, values) {
  const client = new pg.Client(getDatabaseUrl(databaseName));
  await client.connect();
  return client.query(statement, values).finally(() => client.end());
}

/** Returns a function that resolves to the first match of a pattern in everything that the process prints. */
function watchOutput(childProcess) {
  let output = '';
  childProcess.stdout.on('data', (chunk) => (output += chunk));
  const exit = once(childProcess, 'exit');

  return async (pattern) => {
    while (!pattern.test(output)) {
      if (childProcess.exitCode !== null)
        throw new Error(`server exited before printing ${pattern}: ${output}`);
      await Promise.race([once(childProcess.stdout, 'data'), exit]);
    }
    return output.match(pattern);
  };
}

/**
 * Starts the real server on a free port and a temporary database.
 * @param entryPoint A file under `backend/`.
 */
export async function startServer(entryPoint, environment = {}) {
  const databaseName = `toshdaftar_e2e_${randomUUID().replaceAll('-', '')}`;
  const processOptions = {
    cwd: BACKEND_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: getDatabaseUrl(databaseName),
      JWT_SECRET: randomUUID(),
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      ...environment,
    },
  };

  function runCommand(file, commandArguments = [], commandEnvironment = {}) {
    const options = { ...processOptions, env: { ...processOptions.env, ...commandEnvironment } };
    return promisify(execFile)(process.execPath, ['--import', 'tsx', file, ...commandArguments], options);
  }

  await executeSql('postgres', `create database ${databaseName}`);
  await runCommand('src/cli/migrate.ts');
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', entryPoint], {
    ...processOptions,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const waitForOutput = watchOutput(serverProcess);
  const [, port] = await waitForOutput(/"port":(\d+).*"server\.started"/);

  return {
    url: `http://127.0.0.1:${port}`,
    waitForOutput,
    runCommand,
    executeSql: (statement, values) => executeSql(databaseName, statement, values),
    async stop() {
      serverProcess.kill('SIGKILL');
      await once(serverProcess, 'exit');
      await executeSql('postgres', `drop database ${databaseName} with (force)`);
    },
  };
}
