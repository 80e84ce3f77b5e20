// One month of a small business, as API inputs, with figures that were worked out independently.
// The domain, the server and the app's replica must each arrive at `EXPECTED_FIGURES`.
import { createTestId } from './builders';

const addId = (input) => ({ id: createTestId(), ...input });

export const accounts = {
  cash: addId({ name: 'Cash', type: 'cash', openingBalance: 5_000_000 }),
  bank: addId({ name: 'Bank', type: 'bank', openingBalance: 20_000_000 }),
};

export const customers = {
  a: addId({ name: 'A', openingDebt: 1_000_000 }),
  b: addId({ name: 'B' }),
};

export const loan = addId({ lender: 'Lender', principal: 10_000_000, ratePct: 24, startDate: '2026-03-01' });

export const products = {
  gravel: addId({ name: 'Gravel', unit: 't', density: 1.5, minPrice: 45_000, maxPrice: 60_000 }),
  sand: addId({ name: 'Sand', unit: 'm3', density: 1.6 }),
  microcalcite: addId({ name: 'Microcalcite', unit: 'bag', bagKg: 25, minPrice: 8_000, maxPrice: 12_000 }),
};

export const workers = {
  w1: addId({ name: 'W1', payBasis: 'tonne', rate: 5_000 }),
  w2: addId({ name: 'W2', payBasis: 'tonne', rate: 4_000 }),
  w3: addId({ name: 'W3', payBasis: 'trip', rate: 30_000 }),
  w4: addId({ name: 'W4', payBasis: 'daily', rate: 150_000 }),
  w5: addId({ name: 'W5', payBasis: 'monthly', rate: 3_100_000 }),
};

export const rateChange = { workerId: workers.w1.id, changes: { rate: 6_000, effectiveFrom: '2026-03-16' } };

const [cash, bank] = Object.values(accounts).map(({ id }) => id);
const [gravel, sand, microcalcite] = Object.values(products).map(({ id }) => id);
const [w1, w2, w3, w4, w5] = Object.values(workers).map(({ id }) => id);

// prettier-ignore
const entryRows = [
  ['01', 'enterprise', 'loan_in', { amount: 10_000_000, accountId: bank, loanId: loan.id }],
  ['02', 'quarry', 'extraction', { productId: gravel, qty: 100, trips: 5, workerIds: [w1, w3, w4] }],
  ['02', 'crusher', 'production', { productId: microcalcite, qty: 400, inputProductId: gravel, inputQty: 12, workerIds: [w2, w4] }],
  ['03', 'quarry', 'extraction', { productId: sand, qty: 50, workerIds: [w1, w2] }],
  ['03', 'quarry', 'blasting', { workerIds: [w4, w5] }],
  ['05', 'quarry', 'sale', { customerId: customers.a.id, productId: gravel, qty: 16.1, price: 50_000, trips: 1, workerIds: [w3] }],
  ['06', 'quarry', 'sale', { accountId: cash, productId: gravel, qty: 10, unit: 'm3', price: 75_000, trips: 1, workerIds: [w3] }],
  ['08', 'enterprise', 'wage_paid', { amount: 500_000, accountId: cash, workerIds: [w4] }],
  ['10', 'crusher', 'sale', { customerId: customers.b.id, productId: microcalcite, qty: 5, unit: 't', price: 400_000 }],
  ['11', 'crusher', 'payment_in', { customerId: customers.b.id, amount: 2_500_000, accountId: bank }],
  ['12', 'quarry', 'expense', { amount: 1_200_000, accountId: cash }],
  ['16', 'crusher', 'production', { productId: microcalcite, qty: 400, tonnes: 9.8, workerIds: [w1, w2] }],
  ['17', 'enterprise', 'attendance', { workerIds: [w5] }],
  ['20', 'enterprise', 'transfer', { amount: 3_000_000, accountId: bank, toAccountId: cash }],
  ['21', 'quarry', 'adjustment', { productId: sand, qty: -2.5, reason: 'Stock count' }],
  ['25', 'quarry', 'expense', { amount: 999_000, accountId: cash }],
  ['31', 'enterprise', 'loan_repay', { amount: 2_000_000, accountId: bank, loanId: loan.id }],
  ['31', 'enterprise', 'expense', { amount: 197_260, accountId: bank, expenseCategory: 'interest', loanId: loan.id }],
  ['31', 'enterprise', 'owner_withdrawal', { amount: 1_000_000, accountId: cash }],
  ['31', 'quarry', 'payment_in', { customerId: customers.a.id, amount: 300_000, accountId: cash }],
];

/** In order of creation. */
export const entries = entryRows.map(([day, division, kind, fields]) =>
  addId({ date: `2026-03-${day}`, division, kind, ...fields }),
);

export const deletedEntryId = entries.find(({ amount }) => amount === 999_000).id;

export const EXPECTED_FIGURES = {
  balances: { Cash: 6_350_000, Bank: 27_302_740 },
  outstandingPrincipal: 8_000_000,
  debts: { A: 1_505_000, B: -500_000 },
  stocks: { Gravel: 56.9, Sand: 47.5, Microcalcite: 14.8 },
  earnedAmounts: { W1: 396_067, W2: 199_600, W3: 110_000, W4: 300_000, W5: 200_000 },
  debtSummary: { owedAmount: 1_505_000, advanceAmount: 500_000 },
  unpaidSummary: { owedAmount: 905_667, advanceAmount: 200_000 },
  report: {
    divisions: [
      { division: 'quarry', income: 1_555_000, expenses: 1_200_000, wages: 1_036_667, productionTonnes: 180 },
      { division: 'crusher', income: 2_000_000, expenses: 0, wages: 69_000, productionTonnes: 19.8 },
      { division: 'enterprise', income: 0, expenses: 197_260, wages: 100_000, productionTonnes: 0 },
    ],
    totals: { profit: 952_073 },
    cashFlow: { opening: 25_000_000, in: 13_550_000, out: 4_897_260, closing: 33_652_740 },
  },
};
