import type { MasterEntity, MasterRecordMap } from '../model/masterRecords';
import type {
  AccountChanges,
  AccountInput,
  CustomerChanges,
  CustomerInput,
  LoanChanges,
  LoanInput,
  ProductChanges,
  ProductInput,
  WorkerChanges,
  WorkerInput,
  WriteContext,
} from '../model/writes';
import { createAccountRecord, updateAccountRecord } from './account';
import { createCustomerRecord, updateCustomerRecord } from './customer';
import { createLoanRecord, updateLoanRecord } from './loan';
import { createProductRecord, updateProductRecord } from './product';
import type { RecordWriteContext } from './storedRecord';
import { createWorkerRecord, updateWorkerRecord } from './worker';

export interface MasterInputMap {
  customer: CustomerInput;
  worker: WorkerInput;
  product: ProductInput;
  account: AccountInput;
  loan: LoanInput;
}

export interface MasterChangesMap {
  customer: CustomerChanges;
  worker: WorkerChanges;
  product: ProductChanges;
  account: AccountChanges;
  loan: LoanChanges;
}

/** Each function checks the permission, validates, and returns the record to store, or throws a RuleError. */
export interface MasterRecordRules<Entity extends MasterEntity> {
  createRecord: (input: MasterInputMap[Entity], context: WriteContext) => MasterRecordMap[Entity];
  updateRecord: (
    record: MasterRecordMap[Entity],
    changes: MasterChangesMap[Entity],
    context: RecordWriteContext,
  ) => MasterRecordMap[Entity];
}

export const MASTER_RECORD_RULES: { [Entity in MasterEntity]: MasterRecordRules<Entity> } = {
  customer: { createRecord: createCustomerRecord, updateRecord: updateCustomerRecord },
  worker: { createRecord: createWorkerRecord, updateRecord: updateWorkerRecord },
  product: { createRecord: createProductRecord, updateRecord: updateProductRecord },
  account: { createRecord: createAccountRecord, updateRecord: updateAccountRecord },
  loan: { createRecord: createLoanRecord, updateRecord: updateLoanRecord },
};
