import {
  redactBusiness,
  updateBusinessRecord,
  type Business,
  type BusinessChanges,
  type Member,
  type VisibleBusiness,
} from '@toshdaftar/domain';

import type { Database } from '../database/connection';
import type { CoreDependencies } from '../dependencies';
import { getBusinessState } from '../repositories/businesses';
import { hasAnyEntry } from '../repositories/entries';
import { runWrite } from './writes/runWrite';

export async function getBusiness(database: Database, member: Member): Promise<VisibleBusiness> {
  const { business } = await getBusinessState(database, member.businessId);
  return redactBusiness(business, member);
}

export function updateBusiness(
  dependencies: CoreDependencies,
  member: Member,
  changes: BusinessChanges,
): Promise<Business> {
  return runWrite(dependencies, member, async ({ transaction, business, saveRecord }) => {
    const hasEntries = await hasAnyEntry(transaction, business.id);
    const after = updateBusinessRecord(business, changes, { member, hasEntries });
    return saveRecord({ entity: 'business', before: business, after });
  });
}
