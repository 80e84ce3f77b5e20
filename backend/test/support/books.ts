import { randomUUID } from 'node:crypto';

/** Creates one record of each common kind, and returns them with builders of entry inputs that use them. */
export async function createBooks(owner) {
  const cash = await owner.create('/accounts', { name: 'Cash', type: 'cash', openingBalance: 1_000_000 });
  const customer = await owner.create('/customers', { name: 'Customer' });
  const gravel = await owner.create('/products', {
    name: 'Gravel',
    unit: 't',
    minPrice: 45_000,
    maxPrice: 60_000,
  });
  const worker = await owner.create('/workers', { name: 'Worker', payBasis: 'daily', rate: 100_000 });

  const createBuilder =
    (kind, defaults) =>
    (fields = {}) => ({
      id: randomUUID(),
      kind,
      division: 'quarry',
      date: '2026-03-10',
      ...defaults,
      ...fields,
    });
  const work = { workerIds: [worker.id] };

  return {
    cash,
    customer,
    gravel,
    worker,
    buildExpense: createBuilder('expense', { accountId: cash.id, amount: 200_000 }),
    buildPayment: createBuilder('payment_in', {
      accountId: cash.id,
      customerId: customer.id,
      amount: 300_000,
    }),
    buildSale: createBuilder('sale', {
      ...work,
      customerId: customer.id,
      productId: gravel.id,
      qty: 10,
      price: 50_000,
    }),
    buildExtraction: createBuilder('extraction', { ...work, productId: gravel.id, qty: 100 }),
    buildAttendance: createBuilder('attendance', work),
  };
}
