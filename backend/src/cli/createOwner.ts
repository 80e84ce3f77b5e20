import { parseArgs } from 'node:util';

import { createOwner } from '../services/members/owners';
import { getOwnerPassword, printTemporaryPassword } from './ownerPassword';
import { runDatabaseCommand } from './runCommand';

await runDatabaseCommand(async (dependencies, environment) => {
  const { login, name } = parseArgs({
    options: { login: { type: 'string' }, name: { type: 'string' } },
  }).values;
  if (!login || !name) throw new Error('Usage: npm run create-owner -- --login LOGIN --name NAME');

  const ownerPassword = getOwnerPassword(environment);
  const owner = await createOwner(dependencies, { login, name, ...ownerPassword });
  console.log(`Created owner ${owner.login} and business ${owner.businessId}.`);
  printTemporaryPassword(ownerPassword);
});
