import { object, type ObjectSchema } from 'yup';

import { assertRecordGrant } from '../access/permissions';
import { applyChanges } from '../collections';
import { PAY_BASES, type Worker, type WorkerFields } from '../model/masterRecords';
import type { WorkerChanges, WorkerInput, WriteContext } from '../model/writes';
import { positiveMoneySchema, signedMoneySchema } from '../validation/numberSchemas';
import { parseFields } from '../validation/parseFields';
import { booleanSchema } from '../validation/primitiveSchemas';
import { createEnumSchema, dateSchema, divisionSchema, nameSchema } from '../validation/textSchemas';
import { replacePayTerms } from '../wages/payTerms';
import {
  assertNotDeleted,
  assertOpeningFigureEditable,
  createStoredRecord,
  type RecordWriteContext,
} from './storedRecord';

type DatedWorkerFields = WorkerFields & Pick<WorkerChanges, 'effectiveFrom'>;

const workerSchema: ObjectSchema<DatedWorkerFields> = object({
  name: nameSchema.required(),
  divisionId: divisionSchema.nullable().default(null),
  payBasis: createEnumSchema(PAY_BASES).required(),
  rate: positiveMoneySchema.required(),
  // A blank date counts as omitted, which means today.
  effectiveFrom: dateSchema.transform((date: unknown) => date ?? undefined),
  openingUnpaid: signedMoneySchema,
  active: booleanSchema.default(true),
});

export function parseWorkerFields(values: object, today: string): DatedWorkerFields {
  return parseFields(workerSchema, values, { today });
}

export function createWorkerRecord(input: WorkerInput, context: WriteContext): Worker {
  assertRecordGrant(context.member, 'worker', 'create');
  const { effectiveFrom, ...fields } = parseWorkerFields(input, context.today);
  const rateHistory = [{ effectiveFrom: null, payBasis: fields.payBasis, rate: fields.rate }];
  return { ...createStoredRecord(input.id, context), ...fields, rateHistory };
}

export function updateWorkerRecord(
  worker: Worker,
  changes: WorkerChanges,
  context: RecordWriteContext,
): Worker {
  assertRecordGrant(context.member, 'worker', 'edit');
  assertNotDeleted('worker', worker);
  const { effectiveFrom = context.today, ...fields } = parseWorkerFields(
    applyChanges(worker, changes),
    context.today,
  );
  if (fields.openingUnpaid !== worker.openingUnpaid) {
    assertOpeningFigureEditable('openingUnpaid', context.usage);
  }
  if (changes.payBasis === undefined && changes.rate === undefined) return { ...worker, ...fields };

  const terms = { effectiveFrom, payBasis: fields.payBasis, rate: fields.rate };
  return { ...worker, ...fields, rateHistory: replacePayTerms(worker.rateHistory, terms) };
}
