import {
  assertBalanceWithinLimit,
  assertLoanNotOverpaid,
  deleteMasterRecord,
  MASTER_RECORD_RULES,
  type Loan,
  type MasterChangesMap,
  type MasterEntity,
  type MasterInputMap,
  type Member,
} from '@toshdaftar/domain';

import type { RecordMap } from '../../database/tables';
import type { CoreDependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { findMasterRecord } from '../../repositories/masterRecords';
import { getRecordUsage } from '../../repositories/postings';
import { getRecordBalance, loadBalanceTotals } from '../ledgers/balances';
import { updateWagesForPayTerms } from '../ledgers/wages';
import {
  answerRepeatedChange,
  answerRepeatedCreate,
  type CreateResult,
  type DeleteRequest,
  type UpdateRequest,
} from '../writes/retries';
import { runWrite, type Write } from '../writes/runWrite';

async function assertPrincipalCoversRepayments(
  { transaction, business }: Write,
  _before: Loan,
  loan: Loan,
): Promise<void> {
  const getTotal = await loadBalanceTotals(transaction, business.id, 'loan');
  assertLoanNotOverpaid(loan.principal, getTotal('loan', loan.id), 'principal');
}

/** What an edit must do beyond storing its record. */
const UPDATE_HOOKS: {
  [Entity in MasterEntity]?: (
    write: Write,
    before: RecordMap[Entity],
    after: RecordMap[Entity],
  ) => Promise<void>;
} = {
  worker: updateWagesForPayTerms,
  loan: assertPrincipalCoversRepayments,
};

async function getRecord<Entity extends MasterEntity>(
  { transaction, business }: Write,
  entity: Entity,
  id: string,
): Promise<RecordMap[Entity]> {
  const record = await findMasterRecord(transaction, business.id, entity, id);
  if (!record) throw new ApiError('not_found', `${entity} ${id} does not exist`);
  return record;
}

export function createRecord<Entity extends MasterEntity>(
  dependencies: CoreDependencies,
  member: Member,
  entity: Entity,
  input: MasterInputMap[Entity],
): Promise<CreateResult<RecordMap[Entity]>> {
  return runWrite(dependencies, member, async (write) => {
    const storedRecord = await findMasterRecord(write.transaction, member.businessId, entity, input.id);
    if (storedRecord) return answerRepeatedCreate(write, entity, storedRecord);

    const after = MASTER_RECORD_RULES[entity].createRecord(input, write) as RecordMap[Entity];
    return { record: await write.saveRecord({ entity, before: null, after }), isNew: true };
  });
}

export function updateRecord<Entity extends MasterEntity>(
  dependencies: CoreDependencies,
  member: Member,
  entity: Entity,
  { id, idempotencyKey, changes }: UpdateRequest<MasterChangesMap[Entity]>,
): Promise<RecordMap[Entity]> {
  return runWrite(dependencies, member, async (write) => {
    const before = await getRecord(write, entity, id);
    const retryResult = await answerRepeatedChange(write, entity, before, idempotencyKey);
    if (retryResult) return retryResult;

    const usage = await getRecordUsage(write.transaction, member.businessId, entity, id);
    const context = { ...write, usage };
    const after = MASTER_RECORD_RULES[entity].updateRecord(before, changes, context) as RecordMap[Entity];
    await UPDATE_HOOKS[entity]?.(write, before, after);

    const getTotal = await loadBalanceTotals(write.transaction, member.businessId, entity);
    assertBalanceWithinLimit(getRecordBalance(entity, after, getTotal), id);
    return write.saveRecord({ entity, before, after, baseVersion: changes.baseVersion, idempotencyKey });
  });
}

export function deleteRecord<Entity extends MasterEntity>(
  dependencies: CoreDependencies,
  member: Member,
  entity: Entity,
  { id, idempotencyKey }: DeleteRequest,
): Promise<RecordMap[Entity]> {
  return runWrite(dependencies, member, async (write) => {
    const before = await getRecord(write, entity, id);
    const retryResult = await answerRepeatedChange(write, entity, before, idempotencyKey);
    if (retryResult) return retryResult;

    const usage = await getRecordUsage(write.transaction, member.businessId, entity, id);
    const after = deleteMasterRecord(entity, before, { ...write, usage });
    return before.deleted ? before : write.saveRecord({ entity, before, after, idempotencyKey });
  });
}
