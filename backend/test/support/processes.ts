import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { onTestFinished } from 'vitest';

import { waitUntil } from './database';

// An empty value keeps a developer's backend/.env from supplying one.
const BASE_ENVIRONMENT = {
  DATABASE_URL: '',
  OWNER_PASSWORD: '',
  TELEGRAM_BOT_TOKEN: '',
  JWT_SECRET: randomUUID(),
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'info',
  RATE_LIMIT_PER_MINUTE: '1000000',
};

/** Runs a bundle of the production build until it exits. */
export function runBundle(bundleName, args, environment) {
  return new Promise((resolve) => {
    const options = { env: { ...BASE_ENVIRONMENT, ...environment }, timeout: 60_000 };
    execFile(process.execPath, [`dist/${bundleName}.js`, ...args], options, (error, stdout, stderr) =>
      resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });
}

/** Starts the production build under plain Node. It is killed when the test ends. */
export async function startServerProcess(databaseUrl) {
  const child = spawn(process.execPath, ['dist/main.js'], {
    env: { ...BASE_ENVIRONMENT, DATABASE_URL: databaseUrl },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });

  const events = [];
  createInterface({ input: child.stdout }).on('line', (line) => events.push(line));
  const waitForEvent = async (name) =>
    JSON.parse(await waitUntil(() => events.find((line) => line.includes(`"msg":"${name}"`))));

  const { port } = await waitForEvent('server.started');
  return {
    url: `http://127.0.0.1:${port}`,
    sendSignal: (signal) => child.kill(signal),
    waitForEvent,
    exitCode,
  };
}
