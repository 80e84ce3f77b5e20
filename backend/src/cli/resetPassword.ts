import { parseArgs } from 'node:util';

import { resetOwnerPassword } from '../services/members/owners';
import { getOwnerPassword, printTemporaryPassword } from './ownerPassword';
import { runDatabaseCommand } from './runCommand';

await runDatabaseCommand(async (dependencies, environment) => {
  const { login } = parseArgs({ options: { login: { type: 'string' } } }).values;
  if (!login) throw new Error('Usage: npm run reset-password -- --login LOGIN');

  const ownerPassword = getOwnerPassword(environment);
  const owner = await resetOwnerPassword(dependencies, login, ownerPassword);
  console.log(`Reset the password of owner ${owner.login}.`);
  printTemporaryPassword(ownerPassword);
});
