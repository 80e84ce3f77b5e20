import { getMonthRange, MASTER_ENTITIES, RuleError, sumMoney } from '@toshdaftar/domain';

import {
  findDeliveryNote,
  findPayslip,
  findStatement,
  findStatementSummary,
} from '../../src/database/queries/documents';
import { listCustomers, listWorkers } from '../../src/database/queries/masterRecords';
import { createFakeApi } from '../fakes/api/fakeApi';
import { createPicker, listChoosableRecords, pickCreate, pickWrite } from '../fakes/randomWrites';
import { startSignedInPhone } from '../fakes/testPhone';
import { createQuarry } from '../sync/fixtures';

const TODAY = '2026-04-15';
const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];
const SYNCED_WRITE_COUNT = 90;
const PENDING_WRITE_COUNT = 40;

/** Returns a phone after random creates, edits, deletes and rate changes, the last of which are pending. */
async function startPhoneWithRandomHistory(seed) {
  const api = createFakeApi();
  const phone = await startSignedInPhone(api);
  const pick = createPicker(seed);
  let markerCount = 0;

  async function saveRandomWrite(buildWrite) {
    const write = buildWrite(await phone.read(listChoosableRecords), `Record ${markerCount++}`);
    await phone.save(write).catch((error) => expect(error).toBeInstanceOf(RuleError));
  }
  async function saveRandomWrites(writeCount) {
    for (let index = 0; index < writeCount; index += 1) {
      await saveRandomWrite((records, marker) => pickWrite(pick, records, marker, api.owner));
    }
  }

  phone.goOffline();
  await phone.createRecord('worker', {
    name: 'Guard',
    payBasis: 'monthly',
    rate: 3_000_001,
    openingUnpaid: 70.5,
  });
  for (const entity of [...MASTER_ENTITIES, 'customer']) {
    await saveRandomWrite((records, marker) => pickCreate(pick, records, entity, marker, api.owner));
  }
  await saveRandomWrites(SYNCED_WRITE_COUNT);
  await phone.reconnect();
  phone.goOffline();
  await saveRandomWrites(PENDING_WRITE_COUNT);
  return phone;
}

describe.each(SEEDS)('after the random writes of seed %d', (seed) => {
  it('a statement up to today closes on the customer’s debt', async () => {
    const phone = await startPhoneWithRandomHistory(seed);
    let rowCount = 0;

    for (const customer of await phone.read(listCustomers)) {
      for (const fromDate of ['2026-01-01', '2026-03-01', '2026-03-15', '2026-03-16', TODAY]) {
        const statement = await phone.read(findStatement, customer.id, { fromDate, toDate: TODAY });
        expect(statement.closingDebt).toBe(customer.debt);
        expect(sumMoney([statement.openingDebt, statement.soldAmount, -statement.paidAmount])).toBe(
          customer.debt,
        );
        rowCount += statement.rows.length;
      }
    }

    expect(rowCount).toBeGreaterThan(0);
  });

  it('a statement’s summary has the totals of its rows', async () => {
    const phone = await startPhoneWithRandomHistory(seed);
    const range = { fromDate: '2026-03-02', toDate: '2026-04-10' };
    const customers = await phone.read(listCustomers);

    for (const { id } of customers) {
      const { rows, openingDebt, closingDebt } = await phone.read(findStatement, id, range);
      expect(await phone.read(findStatementSummary, id, range)).toMatchObject({
        openingDebt,
        closingDebt,
        entryCount: rows.length,
        soldAmount: sumMoney(rows.map(({ soldAmount }) => soldAmount)),
        paidAmount: sumMoney(rows.map(({ paidAmount }) => paidAmount)),
      });
    }

    expect(customers).not.toHaveLength(0);
  });

  it('each payslip starts from the previous one, and the last closes on the unpaid amount', async () => {
    const phone = await startPhoneWithRandomHistory(seed);
    let lineCount = 0;

    for (const worker of await phone.read(listWorkers)) {
      let unpaidAmount = worker.openingUnpaid;
      for (const month of ['2026-02', '2026-03', '2026-04']) {
        const payslip = await phone.read(findPayslip, worker.id, month, 'UZS');
        expect(payslip.broughtForwardAmount).toBe(unpaidAmount);
        unpaidAmount = payslip.unpaidAmount;
        lineCount += payslip.lines.length;
      }
      expect(unpaidAmount).toBe(worker.wages.unpaidAmount);
    }

    expect(lineCount).toBeGreaterThan(0);
  });
});

describe('a statement’s summary', () => {
  it.each([
    ['2026-01-10', '2026-04-10', { entryCount: 6, soldAmount: 1_110, paidAmount: 75 }],
    ['2026-01-11', '2026-04-09', { entryCount: 4, soldAmount: 100, paidAmount: 75 }],
    ['2026-02-01', '2026-02-28', { entryCount: 2, soldAmount: 100, paidAmount: 60 }],
    ['2026-02-06', '2026-03-01', { entryCount: 2, soldAmount: 60, paidAmount: 80 }],
    ['2026-04-10', '2026-01-10', { entryCount: 0, soldAmount: 0, paidAmount: 0 }],
  ])('sums the entries from %s to %s', async (fromDate, toDate, expectedSummary) => {
    const { api, cash, customer, buildSale } = createQuarry();
    const cashFields = { division: 'enterprise', accountId: cash.id, customerId: customer.id };
    api.addRecord('entry', buildSale({ date: '2026-01-10', qty: 1, price: 1_000 }));
    api.addRecord('entry', buildSale({ date: '2026-02-05', qty: 1, price: 40 }));
    api.addRecord('entry', buildSale({ date: '2026-02-28', qty: 1, price: 60, accountId: cash.id }));
    api.addRecord('entry', { ...cashFields, kind: 'payment_in', date: '2026-03-01', amount: 20 });
    api.addRecord('entry', { ...cashFields, kind: 'refund', date: '2026-03-31', amount: 5 });
    api.addRecord('entry', buildSale({ date: '2026-04-10', qty: 1, price: 10 }));
    const phone = await startSignedInPhone(api);

    const summary = await phone.read(findStatementSummary, customer.id, { fromDate, toDate });

    expect(summary).toMatchObject(expectedSummary);
  });
});

describe('the pending flag of a document', () => {
  async function startOfflineWithSale() {
    const api = createFakeApi();
    const [customer, otherCustomer] = [api.addRecord('customer'), api.addRecord('customer')];
    const worker = api.addRecord('worker');
    const saleFields = {
      kind: 'sale',
      division: 'quarry',
      date: '2026-03-10',
      productId: api.addRecord('product').id,
      customerId: customer.id,
      workerIds: [worker.id],
      qty: 1,
      price: 100,
    };
    const sale = api.addRecord('entry', saleFields);
    const phone = await startSignedInPhone(api);
    phone.goOffline();
    const addSale = (fields) => phone.createRecord('entry', { ...saleFields, ...fields });
    return { phone, customer, otherCustomer, worker, sale, addSale };
  }

  it.each([
    [true, 'a sale within the range', ({ addSale }) => addSale()],
    [true, 'a sale before the range', ({ addSale }) => addSale({ date: '2026-02-10' })],
    [true, 'a deletion', ({ phone, sale }) => phone.deleteRecord('entry', sale.id)],
    [
      true,
      'a move to another customer',
      ({ phone, sale, otherCustomer }) =>
        phone.updateRecord('entry', sale.id, { customerId: otherCustomer.id }),
    ],
    [
      true,
      'a new opening debt',
      ({ phone, customer }) => phone.updateRecord('customer', customer.id, { openingDebt: 5 }),
    ],
    [false, 'a sale after the range', ({ addSale }) => addSale({ date: '2026-04-01' })],
    [
      false,
      'another customer’s sale',
      ({ addSale, otherCustomer }) => addSale({ customerId: otherCustomer.id }),
    ],
  ])('is %s on a statement while %s is pending', async (expected, _title, saveChange) => {
    const fixture = await startOfflineWithSale();
    await saveChange(fixture);

    const statement = await fixture.phone.read(findStatement, fixture.customer.id, getMonthRange('2026-03'));

    expect(statement.hasPendingChanges).toBe(expected);
  });

  it('is true on a payslip while the worker’s work is pending', async () => {
    const { phone, worker, addSale } = await startOfflineWithSale();
    await addSale();

    const payslip = await phone.read(findPayslip, worker.id, '2026-03', 'UZS');

    expect(payslip.hasPendingChanges).toBe(true);
  });

  it('clears on a delivery note once its sale is sent', async () => {
    const { phone, addSale } = await startOfflineWithSale();
    const saleId = await addSale();
    expect((await phone.read(findDeliveryNote, saleId)).hasPendingChanges).toBe(true);

    await phone.reconnect();

    expect((await phone.read(findDeliveryNote, saleId)).hasPendingChanges).toBe(false);
  });
});
