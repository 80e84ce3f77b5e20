import { runCommand } from '../src/cli/runCommand';
import { systemClock } from '../src/clock';
import { parseConfig } from '../src/config/config';
import { createDatabase } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrations';
import type { Dependencies } from '../src/dependencies';
import { createLogger } from '../src/logger';
import { startServer } from '../src/server';
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from './databaseSetup';
import { DEMO_PASSWORD } from './demo/members';
import { seedDemoOnce } from './demo/seed';
import { createFakeTelegramClient } from './fakeTelegramClient';

const DEFAULT_ENVIRONMENT = {
  DATABASE_URL: DEFAULT_DATABASE_URL,
  JWT_SECRET: 'development-secret-never-used-in-production',
  // Request logs would scroll Expo's QR code away.
  LOG_LEVEL: 'warn',
};

/** The browser preview may run on any port and be opened by any address of this machine. */
const PREVIEW_ORIGIN = /^http:\/\//;

await runCommand(async (environment) => {
  const config = parseConfig({ ...DEFAULT_ENVIRONMENT, ...environment });
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);

  const logger = createLogger(config.logLevel);
  const dependencies: Dependencies = {
    config: { ...config, corsOrigins: [PREVIEW_ORIGIN, ...config.corsOrigins] },
    logger,
    clock: systemClock,
    database: createDatabase(config.databaseUrl, logger),
    telegramClient: createFakeTelegramClient(console.log),
  };
  await seedDemoOnce(dependencies, () => console.log('Creating the demo business…'));
  const port = await startServer(dependencies);

  console.log(`Server: http://localhost:${port}`);
  console.log(`Test logins: owner, accountant, foreman, newowner. Password: ${DEMO_PASSWORD}`);
});
