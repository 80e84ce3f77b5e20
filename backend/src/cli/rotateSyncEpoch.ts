import { rotateSyncEpochs } from '../repositories/businesses';
import { runDatabaseCommand } from './runCommand';

await runDatabaseCommand(async ({ database }) => {
  const businessCount = await rotateSyncEpochs(database);
  console.log(
    `Businesses with a new syncEpoch: ${businessCount}. Their phones will download all records again.`,
  );
});
