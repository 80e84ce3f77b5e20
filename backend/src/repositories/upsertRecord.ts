import type { Database } from '../database/connection';
import type { RecordEntity, RecordMap } from '../database/tables';
import { upsertBusiness } from './businesses';
import { upsertEntries } from './entries';
import { upsertMasterRecord } from './masterRecords';
import { upsertMember } from './members';
import { upsertPeriod } from './periods';

const UPSERT_FUNCTIONS: {
  [Entity in RecordEntity]: (database: Database, record: RecordMap[Entity]) => Promise<void>;
} = {
  business: upsertBusiness,
  member: upsertMember,
  entry: (database, entry) => upsertEntries(database, [entry]),
  period: upsertPeriod,
  customer: (database, customer) => upsertMasterRecord(database, 'customer', customer),
  worker: (database, worker) => upsertMasterRecord(database, 'worker', worker),
  product: (database, product) => upsertMasterRecord(database, 'product', product),
  account: (database, account) => upsertMasterRecord(database, 'account', account),
  loan: (database, loan) => upsertMasterRecord(database, 'loan', loan),
};

export function upsertRecord<Entity extends RecordEntity>(
  database: Database,
  entity: Entity,
  record: RecordMap[Entity],
): Promise<void> {
  return UPSERT_FUNCTIONS[entity](database, record);
}
