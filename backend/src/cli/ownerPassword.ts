import { randomBytes } from 'node:crypto';

import type { Environment } from '../config/config';
import type { OwnerPassword } from '../services/members/owners';

/** The password is not an argument, because other users of the machine can read arguments. */
export function getOwnerPassword({ OWNER_PASSWORD }: Environment): OwnerPassword {
  if (OWNER_PASSWORD) return { password: OWNER_PASSWORD, hasTemporaryPassword: false };
  return { password: randomBytes(8).toString('hex'), hasTemporaryPassword: true };
}

export function printTemporaryPassword({ password, hasTemporaryPassword }: OwnerPassword): void {
  if (hasTemporaryPassword) console.log(`Temporary password: ${password}`);
}
