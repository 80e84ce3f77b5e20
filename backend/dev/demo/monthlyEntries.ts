import { calculateBalance, type Division, type ExpenseCategory, type WorkerInput } from '@toshdaftar/domain';

import type { DemoDay, DemoEntry } from './demoDay';
import { ACCOUNTS, LOAN, PRODUCTS, QUARRY_CUSTOMERS, VEHICLE_PLATES, WORKERS } from './records';

const { cash, bank } = ACCOUNTS;

function planExpense(
  { random }: DemoDay,
  division: Division,
  expenseCategory: ExpenseCategory,
  typicalAmount: number,
): DemoEntry {
  const amount = (typicalAmount / 100) * random.getInteger(85, 115);
  return { kind: 'expense', division, expenseCategory, accountId: bank.id, amount };
}

/** Pays what each worker is owed, rounded down to 100,000. */
function planWagePayments({ getTotal }: DemoDay): DemoEntry[] {
  return Object.values<WorkerInput>(WORKERS).flatMap(({ id, openingUnpaid = 0 }): DemoEntry[] => {
    const unpaidAmount = calculateBalance(
      openingUnpaid,
      getTotal('wage_earned', id) - getTotal('wage_paid', id),
    );
    const amount = Math.floor(unpaidAmount / 100_000) * 100_000;
    return amount > 0
      ? [{ kind: 'wage_paid', division: 'enterprise', accountId: cash.id, workerIds: [id], amount }]
      : [];
  });
}

function planLoanPayment({ getTotal }: DemoDay): DemoEntry[] {
  const outstandingPrincipal = calculateBalance(LOAN.principal, getTotal('loan', LOAN.id));
  const payment = { division: 'enterprise', accountId: bank.id, loanId: LOAN.id } as const;
  return [
    { ...payment, kind: 'loan_repay', amount: 10_000_000 },
    { ...payment, kind: 'expense', expenseCategory: 'interest', amount: outstandingPrincipal / 50 },
  ];
}

function planBlasting(day: DemoDay): DemoEntry[] {
  return [
    planExpense(day, 'quarry', 'explosives', 7_000_000),
    { kind: 'blasting', division: 'quarry', workerIds: [WORKERS.blaster.id, WORKERS.mechanic.id] },
  ];
}

function planHaulage({ random }: DemoDay): DemoEntry[] {
  const trips = random.getInteger(3, 6);
  const load = {
    division: 'quarry',
    qty: trips * 24,
    trips,
    vehiclePlate: random.pickItem(VEHICLE_PLATES),
  } as const;
  return [
    { ...load, kind: 'loading', productId: PRODUCTS.gravel.id, workerIds: [WORKERS.excavatorOperator.id] },
    {
      ...load,
      kind: 'sale',
      productId: PRODUCTS.haulage.id,
      price: 18_000,
      customerId: random.pickItem(QUARRY_CUSTOMERS).id,
      workerIds: [WORKERS.deliveryDriver.id],
    },
  ];
}

const PLANS_BY_DAY_OF_MONTH: Record<number, (day: DemoDay) => DemoEntry[]> = {
  3: planWagePayments,
  6: (day) => [planExpense(day, 'crusher', 'packaging', 9_000_000)],
  7: (day) => [planExpense(day, 'enterprise', 'meals', 3_200_000)],
  8: planBlasting,
  12: planHaulage,
  14: (day) => [planExpense(day, 'crusher', 'electricity', 24_000_000)],
  16: (day) => [planExpense(day, 'quarry', 'spare_parts', 8_500_000)],
  18: (day) => [planExpense(day, 'crusher', 'repairs', 4_000_000)],
  20: (day) => [planExpense(day, 'enterprise', 'taxes', 26_000_000)],
  22: planBlasting,
  24: (day) => [planExpense(day, 'enterprise', 'rent', 6_000_000)],
  25: () => [
    {
      kind: 'transfer',
      division: 'enterprise',
      accountId: bank.id,
      toAccountId: cash.id,
      amount: 20_000_000,
    },
  ],
  26: () => [{ kind: 'owner_withdrawal', division: 'enterprise', accountId: bank.id, amount: 90_000_000 }],
  28: planLoanPayment,
};

export function planMonthlyEntries(day: DemoDay): DemoEntry[] {
  const dayOfMonth = Number(day.date.slice(-2));
  const entries = PLANS_BY_DAY_OF_MONTH[dayOfMonth]?.(day) ?? [];
  const guardShift: DemoEntry = { kind: 'attendance', division: 'enterprise', workerIds: [WORKERS.guard.id] };
  return dayOfMonth % 3 === 1 ? [guardShift, ...entries] : entries;
}
