// The routine of a working day. Output follows the stock, so that no product runs out.
import { calculateBalance, fromThousandths } from '@toshdaftar/domain';

import type { DemoDay, DemoEntry } from './demoDay';
import { ACCOUNTS, CRUSHER_CUSTOMERS, PRODUCTS, QUARRY_CUSTOMERS, VEHICLE_PLATES, WORKERS } from './records';

const SUNDAY = 0;
const DETAILED_DAY_COUNT = 14;
const { gravel, sand, stone, microcalcite } = PRODUCTS;

function getStock({ getTotal }: DemoDay, product: { id: string }): number {
  return fromThousandths(getTotal('stock', product.id));
}

function planExtraction(day: DemoDay, scale: number): DemoEntry {
  const scarcerProduct = getStock(day, sand) < getStock(day, stone) ? sand : stone;
  const product = getStock(day, gravel) < 1100 ? gravel : scarcerProduct;
  const trips = scale * day.random.getInteger(4, 7);
  return {
    kind: 'extraction',
    division: 'quarry',
    productId: product.id,
    qty: trips * (product === sand ? 12 : 20) + day.random.getInteger(0, 6),
    trips,
    workerIds: [WORKERS.excavatorOperator.id, WORKERS.quarryDriver.id, WORKERS.mechanic.id],
  };
}

function planCreditSale({ random }: DemoDay, scale: number): DemoEntry {
  const trips = scale * random.getInteger(2, 5);
  return {
    kind: 'sale',
    division: 'quarry',
    customerId: random.pickItem(QUARRY_CUSTOMERS).id,
    productId: gravel.id,
    qty: (trips * random.getInteger(225, 255)) / 10,
    price: random.getInteger(62_000, 72_000, 1000),
    trips,
    vehiclePlate: random.pickItem(VEHICLE_PLATES),
    workerIds: [WORKERS.deliveryDriver.id],
  };
}

function planCashSale({ random }: DemoDay, scale: number): DemoEntry {
  const trips = scale * random.getInteger(1, 2);
  return {
    kind: 'sale',
    division: 'quarry',
    accountId: ACCOUNTS.cash.id,
    productId: sand.id,
    qty: trips * random.getInteger(12, 16),
    price: random.getInteger(85_000, 100_000, 5000),
    trips,
    vehiclePlate: random.pickItem(VEHICLE_PLATES),
    workerIds: [WORKERS.deliveryDriver.id],
  };
}

function planProduction({ random }: DemoDay, scale: number): DemoEntry {
  const tonnes = scale * random.getInteger(16, 24);
  return {
    kind: 'production',
    division: 'crusher',
    productId: microcalcite.id,
    qty: (tonnes * 1000) / microcalcite.bagKg,
    inputProductId: stone.id,
    inputQty: tonnes + 2,
    workerIds: [WORKERS.crusherOperator.id, WORKERS.packer.id],
  };
}

function planCrusherSale(day: DemoDay, scale: number): DemoEntry {
  const { random } = day;
  const minBagCount = getStock(day, microcalcite) > 190 ? 1400 : 560;
  return {
    kind: 'sale',
    division: 'crusher',
    customerId: random.pickItem(CRUSHER_CUSTOMERS).id,
    productId: microcalcite.id,
    qty: scale * random.getInteger(minBagCount, minBagCount + 280, 40),
    price: random.getInteger(10_500, 12_500, 500),
    vehiclePlate: random.pickItem(VEHICLE_PLATES),
  };
}

/** The customer who owes most pays a part of it. */
function planCustomerPayment({ random, getTotal }: DemoDay): DemoEntry {
  const { customer, debt } = [...QUARRY_CUSTOMERS, ...CRUSHER_CUSTOMERS]
    .map((candidate) => ({
      customer: candidate,
      debt: calculateBalance(candidate.openingDebt ?? 0, getTotal('customer', candidate.id)),
    }))
    .reduce((left, right) => (right.debt > left.debt ? right : left));
  const cashBalance = calculateBalance(ACCOUNTS.cash.openingBalance, getTotal('account', ACCOUNTS.cash.id));
  return {
    kind: 'payment_in',
    division: QUARRY_CUSTOMERS.includes(customer) ? 'quarry' : 'crusher',
    customerId: customer.id,
    accountId: cashBalance < 45_000_000 ? ACCOUNTS.cash.id : ACCOUNTS.bank.id,
    amount: Math.ceil(debt / 1_000_000) * random.getInteger(6, 9) * 100_000,
  };
}

function planFuelExpense({ random }: DemoDay, scale: number): DemoEntry {
  const litres = scale * random.getInteger(300, 500, 20);
  return {
    kind: 'expense',
    division: 'quarry',
    expenseCategory: 'fuel',
    accountId: ACCOUNTS.cash.id,
    amount: litres * 11_500,
    note: `Solyarka, ${litres} litr`,
  };
}

/** Each plan runs every `interval` days, starting `offset` days into the demo, and always today. */
const ROUTINES = [
  { planEntry: planExtraction, interval: 1, offset: 0 },
  { planEntry: planProduction, interval: 2, offset: 1 },
  { planEntry: planFuelExpense, interval: 3, offset: 1 },
  { planEntry: planCashSale, interval: 2, offset: 4 },
  { planEntry: planCrusherSale, interval: 4, offset: 3 },
  { planEntry: planCustomerPayment, interval: 1, offset: 1 },
  { planEntry: planCreditSale, interval: 1, offset: 2 },
];

export function planDailyEntries(day: DemoDay): DemoEntry[] {
  if (day.ageInDays === 0) return ROUTINES.map(({ planEntry }) => planEntry(day, 1));
  if (new Date(day.date).getUTCDay() === SUNDAY) return [];

  // Older weeks have a third of the entries at three times the size, which keeps the seed short.
  const scale = day.ageInDays > DETAILED_DAY_COUNT ? 3 : 1;
  return ROUTINES.filter(({ interval, offset }) => (day.dayIndex - offset) % (interval * scale) === 0).map(
    ({ planEntry }) => planEntry(day, scale),
  );
}
