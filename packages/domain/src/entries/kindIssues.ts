import type { FieldIssue } from '../errors';
import type { Entry, EntryField, EntryFields } from '../model/entry';
import { ENTRY_KIND_RULES, requiresWorker, usesField } from './kindRules';

export type EntryClassification = Pick<Entry, 'kind' | 'division'>;

/** Each field on the left is meaningless without the field on the right. */
const FIELD_DEPENDENCIES: [EntryField, EntryField][] = [
  ['productId', 'qty'],
  ['qty', 'productId'],
  ['inputProductId', 'inputQty'],
  ['inputQty', 'inputProductId'],
];

function hasValue(fields: EntryFields, field: EntryField): boolean {
  if (field === 'workerIds') return fields.workerIds.length > 0;
  if (field === 'amount') return fields.amount !== 0;
  return fields[field] !== null && fields[field] !== false;
}

function findWorkerIssues({ workerIds }: EntryFields, { kind, division }: EntryClassification): FieldIssue[] {
  if (kind === 'wage_paid' && workerIds.length !== 1) {
    return [{ field: 'workerIds', reason: 'single_worker_required' }];
  }
  if (requiresWorker(kind, division) && workerIds.length === 0) {
    return [{ field: 'workerIds', reason: 'worker_required' }];
  }
  return [];
}

function findMissingFields(fields: EntryFields, { kind }: EntryClassification): FieldIssue[] {
  const dependencies = FIELD_DEPENDENCIES.filter(
    ([field]) => usesField(kind, field) && hasValue(fields, field),
  ).map(([, other]) => other);
  return [...ENTRY_KIND_RULES[kind].requiredFields, ...dependencies]
    .filter((field) => !hasValue(fields, field))
    .map((field) => ({ field, reason: 'required' }));
}

function findUnusedFields(fields: EntryFields, { kind }: EntryClassification): FieldIssue[] {
  return (Object.keys(fields) as EntryField[])
    .filter((field) => hasValue(fields, field) && !usesField(kind, field))
    .map((field) => ({ field, reason: 'unused_field' }));
}

function findConflicts(fields: EntryFields, { kind }: EntryClassification): FieldIssue[] {
  const issues: FieldIssue[] = [];
  if (kind === 'sale' && fields.accountId === null && fields.customerId === null) {
    issues.push({ field: 'customerId', reason: 'customer_required' });
  }
  if (kind === 'expense' && fields.loanId !== null && fields.expenseCategory !== 'interest') {
    issues.push({ field: 'loanId', reason: 'loan_requires_interest' });
  }
  if (fields.toAccountId !== null && fields.toAccountId === fields.accountId) {
    issues.push({ field: 'toAccountId', reason: 'same_account' });
  }
  if (fields.inputProductId !== null && fields.inputProductId === fields.productId) {
    issues.push({ field: 'inputProductId', reason: 'same_product' });
  }
  return issues;
}

/** Returns what is missing, superfluous or contradictory for an entry of this kind and division. */
export function findKindIssues(fields: EntryFields, classification: EntryClassification): FieldIssue[] {
  return [
    ...findWorkerIssues(fields, classification),
    ...findMissingFields(fields, classification),
    ...findUnusedFields(fields, classification),
    ...findConflicts(fields, classification),
  ];
}
