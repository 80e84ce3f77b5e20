// There is no sign-up: only the server's commands call these functions.
import { randomUUID } from 'node:crypto';

import {
  DEFAULT_CURRENCY,
  DEFAULT_TIME_ZONE,
  isOwner,
  normalizeLogin,
  OWNER_PERMISSIONS,
  parseStaffChanges,
  parseStaffInput,
  UNSYNCED_VERSION,
  type Business,
  type Member,
} from '@toshdaftar/domain';

import type { Database } from '../../database/connection';
import { runInTransaction } from '../../database/transactions';
import type { CoreDependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { upsertBusiness } from '../../repositories/businesses';
import { findCredentials, setPasswordHash } from '../../repositories/credentials';
import { runWrite } from '../writes/runWrite';
import { hashPassword } from './passwords';

export interface OwnerPassword {
  password: string;
  hasTemporaryPassword: boolean;
}

function createEmptyBusiness(owner: Member, now: Date): Business {
  return {
    id: owner.businessId,
    name: '',
    currency: DEFAULT_CURRENCY,
    divisions: [],
    timeZone: DEFAULT_TIME_ZONE,
    telegramChatId: null,
    defaultRates: {},
    onboardingDismissed: false,
    ownerUid: owner.uid,
    createdAt: now.toISOString(),
    version: UNSYNCED_VERSION,
  };
}

/** Creates an owner with a business that is not set up yet. */
export async function createOwner(
  dependencies: CoreDependencies,
  input: Pick<Member, 'login' | 'name'> & OwnerPassword,
): Promise<Member> {
  const { name, login, password } = parseStaffInput(input);
  const passwordHash = await hashPassword(dependencies, password);
  const owner: Member = {
    uid: randomUUID(),
    businessId: randomUUID(),
    name,
    login,
    role: 'owner',
    permissions: OWNER_PERMISSIONS,
    divisionId: null,
    active: true,
    hasTemporaryPassword: input.hasTemporaryPassword,
    lastSyncedAt: null,
    version: UNSYNCED_VERSION,
  };

  return runInTransaction(dependencies.database, async (transaction) => {
    // runWrite needs a row to lock.
    await upsertBusiness(transaction, createEmptyBusiness(owner, dependencies.clock.now()));
    return runWrite({ ...dependencies, database: transaction }, owner, async ({ business, saveRecord }) => {
      await saveRecord({ entity: 'business', before: null, after: business });
      const savedOwner = await saveRecord({ entity: 'member', before: null, after: owner });
      await setPasswordHash(transaction, owner.uid, passwordHash);
      return savedOwner;
    });
  });
}

async function getOwner(database: Database, login: string): Promise<Member> {
  const member = (await findCredentials(database, 'login', normalizeLogin(login)))?.member;
  if (!member || !isOwner(member)) throw new ApiError('not_found', `no owner has login ${login}`);
  return member;
}

export async function resetOwnerPassword(
  dependencies: CoreDependencies,
  login: string,
  { password, hasTemporaryPassword }: OwnerPassword,
): Promise<Member> {
  parseStaffChanges({ password });
  const passwordHash = await hashPassword(dependencies, password);
  const owner = await getOwner(dependencies.database, login);

  return runWrite(dependencies, owner, async ({ transaction, saveRecord }) => {
    const before = await getOwner(transaction, login);
    await setPasswordHash(transaction, owner.uid, passwordHash);
    return saveRecord({
      entity: 'member',
      before,
      after: { ...before, hasTemporaryPassword },
      hasPasswordChange: true,
    });
  });
}
