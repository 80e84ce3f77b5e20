import type { DemoDay, DemoEntry } from './demoDay';
import { ACCOUNTS, LOAN, OCCASIONAL_CUSTOMERS, PRODUCTS, WORKERS } from './records';

const { cash, bank } = ACCOUNTS;
const { overdue, prepaid } = OCCASIONAL_CUSTOMERS;
const OPENING_STOCK = { kind: 'adjustment', reason: 'Boshlangʻich qoldiq' } as const;

const ENTRIES_BY_DAY_INDEX: Record<number, DemoEntry[]> = {
  0: [
    { ...OPENING_STOCK, division: 'quarry', productId: PRODUCTS.gravel.id, qty: 1140 },
    { ...OPENING_STOCK, division: 'quarry', productId: PRODUCTS.sand.id, qty: 760 },
    { ...OPENING_STOCK, division: 'quarry', productId: PRODUCTS.stone.id, qty: 880 },
    { ...OPENING_STOCK, division: 'crusher', productId: PRODUCTS.microcalcite.id, qty: 5600 },
    { kind: 'loan_in', division: 'enterprise', accountId: bank.id, loanId: LOAN.id, amount: LOAN.principal },
  ],
  1: [{ kind: 'owner_contribution', division: 'enterprise', accountId: cash.id, amount: 15_000_000 }],
  17: [
    {
      kind: 'sale',
      division: 'quarry',
      customerId: overdue.id,
      productId: PRODUCTS.stone.id,
      qty: 71.4,
      price: 85_000,
      trips: 3,
      vehiclePlate: '85 B 740 EA',
      workerIds: [WORKERS.deliveryDriver.id],
    },
  ],
  46: [
    { kind: 'payment_in', division: 'quarry', customerId: overdue.id, accountId: cash.id, amount: 2_000_000 },
  ],
  73: [
    {
      kind: 'payment_in',
      division: 'enterprise',
      accountId: cash.id,
      amount: 3_800_000,
      note: 'Metallolom sotildi',
    },
  ],
  88: [
    {
      kind: 'adjustment',
      division: 'crusher',
      productId: PRODUCTS.microcalcite.id,
      qty: -36,
      reason: 'Yomgʻirda namlangan qoplar',
    },
  ],
  131: [
    {
      kind: 'payment_in',
      division: 'quarry',
      customerId: prepaid.id,
      accountId: bank.id,
      amount: 6_000_000,
      note: 'Oldindan toʻlov',
    },
  ],
  142: [
    {
      kind: 'refund',
      division: 'enterprise',
      customerId: prepaid.id,
      accountId: bank.id,
      amount: 1_500_000,
      note: 'Buyurtma kamaytirildi',
    },
  ],
};

export function planOneTimeEntries({ dayIndex }: DemoDay): DemoEntry[] {
  return ENTRIES_BY_DAY_INDEX[dayIndex] ?? [];
}
