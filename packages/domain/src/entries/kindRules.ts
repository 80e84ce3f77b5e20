import { DIVISIONS, type Division } from '../model/business';
import type { EntryField, EntryKind } from '../model/entry';

export interface EntryKindRules {
  divisions: readonly Division[];
  requiredFields: readonly EntryField[];
  /** Besides `note`, which every kind accepts. Any other field is refused. */
  optionalFields: readonly EntryField[];
  /** Whether the workers on such an entry earn wages from it. */
  isWork: boolean;
}

const UNIT_FIELDS = ['unit', 'bagKg', 'density', 'tonnes'] as const;
const TRUCK_FIELDS = ['trips', 'vehiclePlate'] as const;

const QUARRY_WORK_RULES: EntryKindRules = {
  divisions: ['quarry'],
  requiredFields: ['workerIds'],
  optionalFields: ['productId', 'qty', ...UNIT_FIELDS, ...TRUCK_FIELDS],
  isWork: true,
};

function createEnterpriseMoneyRules(...additionalFields: EntryField[]): EntryKindRules {
  return {
    divisions: ['enterprise'],
    requiredFields: ['accountId', 'amount', ...additionalFields],
    optionalFields: [],
    isWork: false,
  };
}

export const ENTRY_KIND_RULES: Record<EntryKind, EntryKindRules> = {
  sale: {
    divisions: ['quarry', 'crusher'],
    requiredFields: ['productId', 'qty', 'price'],
    optionalFields: [
      'accountId',
      'customerId',
      'workerIds',
      'priceOverride',
      ...UNIT_FIELDS,
      ...TRUCK_FIELDS,
    ],
    isWork: true,
  },
  payment_in: {
    divisions: DIVISIONS,
    requiredFields: ['accountId', 'amount'],
    optionalFields: ['customerId'],
    isWork: false,
  },
  expense: {
    divisions: DIVISIONS,
    requiredFields: ['accountId', 'amount'],
    optionalFields: ['expenseCategory', 'loanId'],
    isWork: false,
  },
  extraction: {
    divisions: ['quarry'],
    requiredFields: ['productId', 'qty', 'workerIds'],
    optionalFields: [...UNIT_FIELDS, ...TRUCK_FIELDS],
    isWork: true,
  },
  blasting: QUARRY_WORK_RULES,
  loading: QUARRY_WORK_RULES,
  production: {
    divisions: ['crusher'],
    requiredFields: ['productId', 'qty', 'workerIds'],
    optionalFields: [...UNIT_FIELDS, 'inputProductId', 'inputQty'],
    isWork: true,
  },
  adjustment: {
    divisions: DIVISIONS,
    requiredFields: ['productId', 'qty', 'reason'],
    optionalFields: UNIT_FIELDS,
    isWork: false,
  },
  attendance: { divisions: DIVISIONS, requiredFields: ['workerIds'], optionalFields: [], isWork: true },
  wage_paid: createEnterpriseMoneyRules('workerIds'),
  loan_in: createEnterpriseMoneyRules('loanId'),
  loan_repay: createEnterpriseMoneyRules('loanId'),
  transfer: createEnterpriseMoneyRules('toAccountId'),
  refund: createEnterpriseMoneyRules('customerId'),
  owner_contribution: createEnterpriseMoneyRules(),
  owner_withdrawal: createEnterpriseMoneyRules(),
};

export function usesField(kind: EntryKind, field: EntryField): boolean {
  const { requiredFields, optionalFields } = ENTRY_KIND_RULES[kind];
  return ['date', 'note', ...requiredFields, ...optionalFields].includes(field);
}

export function requiresWorker(kind: EntryKind, division: Division): boolean {
  const isQuarrySale = kind === 'sale' && division === 'quarry';
  return isQuarrySale || ENTRY_KIND_RULES[kind].requiredFields.includes('workerIds');
}
