import { systemClock } from '../clock';
import { loadEnvironment, parseDatabaseUrl, PASSWORD_HASH_COST, type Environment } from '../config/config';
import { createDatabase } from '../database/connection';
import { isDatabaseUnavailable } from '../database/errors';
import type { CoreDependencies } from '../dependencies';
import { createLogger } from '../logger';

const UNAVAILABLE_MESSAGE = 'PostgreSQL is unreachable. Start it, or set DATABASE_URL in backend/.env.';

/** Prints a failure as one line and sets the exit code. */
export async function runCommand(command: (environment: Environment) => Promise<void>): Promise<void> {
  try {
    await command(loadEnvironment());
  } catch (error) {
    console.error(isDatabaseUnavailable(error) ? UNAVAILABLE_MESSAGE : (error as Error).message);
    process.exitCode = 1;
  }
}

export function runDatabaseCommand(
  command: (dependencies: CoreDependencies, environment: Environment) => Promise<void>,
): Promise<void> {
  return runCommand(async (environment) => {
    const logger = createLogger('silent');
    const database = createDatabase(parseDatabaseUrl(environment), logger);
    const config = { passwordHashCost: PASSWORD_HASH_COST };
    try {
      await command({ database, logger, config, clock: systemClock }, environment);
    } finally {
      await database.destroy();
    }
  });
}
