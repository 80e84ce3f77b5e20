import { findLastSale, listCustomerPlates } from '../../src/database/queries/customerSales';
import { listDayWorkerIds } from '../../src/database/queries/dayWorkers';
import { createFakeApi } from '../fakes/api/fakeApi';
import { startSignedInPhone } from '../fakes/testPhone';
import { addWorkRecords } from '../support/workBusiness';

function createBusiness() {
  const api = createFakeApi();
  const records = addWorkRecords(api);
  const readReplica = async (query, ...parameters) =>
    (await startSignedInPhone(api)).read(query, ...parameters);
  const gravelFilter = { customerId: records.customer.id, productId: records.gravel.id, excludedEntryId: '' };
  return { api, ...records, readReplica, gravelFilter };
}

describe('findLastSale', () => {
  it('finds a sale behind hundreds of newer sales of other customers and products', async () => {
    const { api, addSale, saleFields, sand, readReplica, gravelFilter } = createBusiness();
    addSale({ date: '2026-01-05', price: 47_000 });
    api.addEntries(150, { ...saleFields, productId: sand.id });
    api.addEntries(150, { ...saleFields, customerId: api.addRecord('customer').id });

    expect(await readReplica(findLastSale, gravelFilter)).toMatchObject({ price: 47_000 });
  });

  it('prefers the later date to the later input', async () => {
    const { addSale, readReplica, gravelFilter } = createBusiness();
    addSale({ date: '2026-04-10', price: 55_000 });
    addSale({ date: '2026-04-01', price: 47_000 });

    expect(await readReplica(findLastSale, gravelFilter)).toMatchObject({ price: 55_000 });
  });

  it('includes a sale that was paid at once', async () => {
    const { addSale, cash, readReplica, gravelFilter } = createBusiness();
    addSale({ accountId: cash.id, price: 46_000 });

    expect(await readReplica(findLastSale, gravelFilter)).toMatchObject({ price: 46_000 });
  });

  it('skips a deleted sale and the excluded one', async () => {
    const { api, addSale, readReplica, gravelFilter } = createBusiness();
    api.deleteRecord('entry', addSale().id);

    expect(await readReplica(findLastSale, { ...gravelFilter, excludedEntryId: addSale().id })).toBeNull();
  });
});

describe('listCustomerPlates', () => {
  it("lists each of the customer's own plates once, the last used first", async () => {
    const { api, addSale, customer, readReplica } = createBusiness();
    addSale({ date: '2026-04-01', vehiclePlate: 'B' });
    addSale({ date: '2026-04-02', vehiclePlate: 'A' });
    addSale({ date: '2026-04-03', vehiclePlate: 'B' });
    addSale({ date: '2026-04-04' });
    addSale({ vehiclePlate: 'C', customerId: api.addRecord('customer').id });

    expect(await readReplica(listCustomerPlates, customer.id)).toEqual(['B', 'A']);
  });

  it('lists a plate once however it was spaced', async () => {
    const { addSale, customer, readReplica } = createBusiness();
    addSale({ date: '2026-04-01', vehiclePlate: '01A247KB' });
    addSale({ date: '2026-04-02', vehiclePlate: '01 A 247 KB' });

    expect(await readReplica(listCustomerPlates, customer.id)).toEqual(['01 A 247 KB']);
  });
});

describe('listDayWorkerIds', () => {
  it("lists the workers of the date's other work entries", async () => {
    const { addExtraction, addProduction, driver, guard, readReplica } = createBusiness();
    addExtraction();
    addExtraction({ date: '2026-04-14', workerIds: [guard.id] });
    const editedEntry = addProduction();

    expect(await readReplica(listDayWorkerIds, '2026-04-15', editedEntry.id)).toEqual([driver.id]);
  });
});

it.each([
  ['findLastSale', findLastSale, [{ customerId: '', productId: '', excludedEntryId: '' }]],
  ['listCustomerPlates', listCustomerPlates, ['']],
  ['listDayWorkerIds', listDayWorkerIds, ['2026-04-15', '']],
])('%s reads entries and postings through indexes', async (_name, query, parameters) => {
  let plan = '';
  const explainQuery = (database) => {
    const getAllAsync = async (sql, values) => {
      const steps = await database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, values);
      plan = steps.map(({ detail }) => detail).join('\n');
      return [];
    };
    return query({ getAllAsync }, ...parameters);
  };

  await createBusiness().readReplica(explainQuery);

  expect(plan).toMatch(/SEARCH postings/);
  expect(plan).not.toMatch(/SCAN (entries|postings)/);
});
