import { runCommand } from './cli/runCommand';
import { systemClock } from './clock';
import { parseConfig } from './config/config';
import { createDatabase } from './database/connection';
import { createLogger } from './logger';
import { startServer } from './server';
import { createTelegramClient } from './telegram/client';

await runCommand(async (environment) => {
  const config = parseConfig(environment);
  const logger = createLogger(config.logLevel);
  const { telegramApiUrl, telegramBotToken } = config;

  await startServer({
    config,
    logger,
    clock: systemClock,
    database: createDatabase(config.databaseUrl, logger),
    telegramClient: telegramBotToken ? createTelegramClient(telegramApiUrl, telegramBotToken) : null,
  });
});
