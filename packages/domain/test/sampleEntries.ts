// A minimal valid entry of each kind, and the records that those entries refer to.
import { updateEntryRecord } from '../src';
import { buildEntry, buildProduct, buildWriteContext, createTestId } from './builders';

export const [accountId, toAccountId, customerId, workerId, loanId] = Array.from({ length: 5 }, createTestId);

export const gravel = buildProduct({ name: 'Gravel', density: 1.5, minPrice: 45_000, maxPrice: 60_000 });
export const sand = buildProduct({ name: 'Sand', unit: 'm3', density: 1.6 });
export const microcalcite = buildProduct({ name: 'Microcalcite', unit: 'bag', bagKg: 25 });
export const haulage = buildProduct({ name: 'Haulage', tracksStock: false });
export const products = [gravel, sand, microcalcite, haulage];

const moneyFields = { division: 'enterprise', accountId, amount: 1_000 };
const quarryFields = { division: 'quarry', workerIds: [workerId] };

export const SAMPLE_FIELDS = {
  sale: { ...quarryFields, customerId, productId: gravel.id, qty: 10, price: 50_000 },
  expense: moneyFields,
  payment_in: moneyFields,
  wage_paid: { ...moneyFields, workerIds: [workerId] },
  loan_in: { ...moneyFields, loanId },
  loan_repay: { ...moneyFields, loanId },
  transfer: { ...moneyFields, toAccountId },
  production: { division: 'crusher', workerIds: [workerId], productId: microcalcite.id, qty: 400 },
  extraction: { ...quarryFields, productId: gravel.id, qty: 10 },
  blasting: quarryFields,
  loading: quarryFields,
  adjustment: { division: 'quarry', productId: gravel.id, qty: -2.5, reason: 'Stock count' },
  attendance: quarryFields,
  refund: { ...moneyFields, customerId },
  owner_contribution: moneyFields,
  owner_withdrawal: moneyFields,
};

export function buildSampleEntry(kind, fields = {}, contextOverrides = {}) {
  return buildEntry({ kind, ...SAMPLE_FIELDS[kind], ...fields }, { products, ...contextOverrides });
}

export function editEntry(entry, changes, contextOverrides = {}) {
  return updateEntryRecord(entry, changes, buildWriteContext({ products, ...contextOverrides }));
}
