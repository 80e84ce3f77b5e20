import type { Logger } from 'pino';

import type { Clock } from './clock';
import type { Config } from './config/config';
import type { Database } from './database/connection';
import type { TelegramClient } from './telegram/client';

/** What a write needs. The commands have only these. */
export interface CoreDependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  config: Pick<Config, 'passwordHashCost'>;
}

export interface Dependencies extends CoreDependencies {
  config: Config;
  /** `null` when the server has no bot token. */
  telegramClient: TelegramClient | null;
}
