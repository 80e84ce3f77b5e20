import { describe, expect, it } from 'vitest';

import {
  buildDeliveryNote,
  buildPayslip,
  buildStatement,
  calculateAdvancePart,
  calculateWageArrears,
  getWorkShare,
} from '../src';
import { buildCustomer, buildEntry, buildProduct, buildWorker, createTestId } from './builders';

const customer = buildCustomer({ name: 'Nur Beton', openingDebt: 1_000 });
const product = buildProduct({ name: 'Sand', density: 1.6 });
const accountId = createTestId();

function buildSale(fields = {}) {
  const saleFields = { productId: product.id, customerId: customer.id, qty: 10, price: 50, ...fields };
  return buildEntry({ kind: 'sale', division: 'crusher', ...saleFields }, { products: [product] });
}

function buildCashEntry(kind, amount) {
  return buildEntry({ kind, division: 'enterprise', customerId: customer.id, accountId, amount });
}

describe('buildStatement', () => {
  const buildFromEntries = (...entries) => buildStatement({ customer, earlierTotal: 0, entries });

  it('opens with the opening debt and every earlier entry', () => {
    const statement = buildStatement({ customer, earlierTotal: 250_50, entries: [] });

    expect(statement).toMatchObject({ openingDebt: 1_250.5, closingDebt: 1_250.5 });
  });

  it('carries the debt from row to row', () => {
    const { rows } = buildFromEntries(buildSale(), buildCashEntry('payment_in', 1_700));

    expect(rows.map(({ debt }) => debt)).toEqual([1_500, -200]);
  });

  it('lists a paid sale as both sold and paid', () => {
    const { rows } = buildFromEntries(buildSale({ accountId }));

    expect(rows).toMatchObject([{ soldAmount: 500, paidAmount: 500, debt: 1_000 }]);
  });

  it('lists a refund as a negative payment', () => {
    const { rows } = buildFromEntries(buildCashEntry('refund', 300));

    expect(rows).toMatchObject([{ soldAmount: 0, paidAmount: -300, debt: 1_300 }]);
  });

  it('totals decimal amounts exactly', () => {
    const statement = buildFromEntries(buildCashEntry('payment_in', 0.1), buildCashEntry('payment_in', 0.2));

    expect(statement).toMatchObject({ paidAmount: 0.3, closingDebt: 999.7 });
  });
});

function buildMarchPayslip(worker, input) {
  const defaults = { earlierEarnedTotal: 0, earlierPaidTotal: 0, workEntries: [], payments: [] };
  return buildPayslip({ worker, month: '2026-03', currency: 'UZS', ...defaults, ...input });
}

describe('buildPayslip', () => {
  const worker = buildWorker({ payBasis: 'daily', rate: 150, openingUnpaid: 100 });

  it('brings forward the opening figure and the earlier months', () => {
    const payslip = buildMarchPayslip(worker, { earlierEarnedTotal: 900_00, earlierPaidTotal: 400_00 });

    expect(payslip.broughtForwardAmount).toBe(600);
  });

  it('adds the month’s earnings and subtracts its payments', () => {
    const workEntries = [buildSale({ workerIds: [worker.id] })];

    const payslip = buildMarchPayslip(worker, { workEntries, payments: [{ amount: 200 }, { amount: 80 }] });

    expect(payslip).toMatchObject({ earnedAmount: 150, paidAmount: 280, unpaidAmount: -30 });
  });

  it.each([
    [30, 70],
    [130, 0],
  ])('after a payment of %d leaves arrears of %d', (amount, expected) => {
    expect(calculateWageArrears(buildMarchPayslip(worker, { payments: [{ amount }] }))).toBe(expected);
  });
});

describe('calculateAdvancePart', () => {
  it.each([
    [100, 100, 0],
    [130, 100, 30],
    [130, -50, 130],
  ])('of a payment of %d with %d unpaid is %d', (paymentAmount, unpaidAmount, expected) => {
    expect(calculateAdvancePart(paymentAmount, unpaidAmount)).toBe(expected);
  });
});

describe('getWorkShare', () => {
  it('divides the tonnes by everyone listed', () => {
    const worker = buildWorker({ payBasis: 'tonne' });
    const sale = buildSale({ workerIds: [worker.id, createTestId(), createTestId()] });
    const { lines } = buildMarchPayslip(worker, { workEntries: [sale] });

    expect(getWorkShare(sale, lines)).toEqual({
      payBasis: 'tonne',
      quantity: 3.333,
      entryQuantity: 10,
      workerCount: 3,
    });
  });

  it('gives a day to its first entry only', () => {
    const worker = buildWorker({ payBasis: 'daily' });
    const workEntries = [buildSale({ workerIds: [worker.id] }), buildSale({ workerIds: [worker.id] })];
    const { lines } = buildMarchPayslip(worker, { workEntries });

    expect(workEntries.map((entry) => getWorkShare(entry, lines))).toMatchObject([{ quantity: 1 }, null]);
  });
});

describe('buildDeliveryNote', () => {
  const names = { [customer.id]: customer.name, [product.id]: product.name };

  it('has the reference, names and figures of the sale', () => {
    const sale = buildSale({ id: '3f9a12c4-0000-4000-8000-000000000000', unit: 'm3' });

    expect(buildDeliveryNote(sale, names)).toMatchObject({
      reference: '3F9A-12C4',
      customerName: 'Nur Beton',
      productName: 'Sand',
      qty: 10,
      tonnes: 16,
      amount: 500,
      isPaid: false,
    });
  });

  it('is null for a deleted sale', () => {
    expect(buildDeliveryNote({ ...buildSale(), deleted: true }, names)).toBeNull();
  });
});
