const LARGEST_AMOUNT = 999_999_999_999;

const NAME_SUFFIXES = {
  customer: 'Самарқанд вилояти Нуробод тумани филиали',
  worker: 'Абдурахмонбекович-Шарафиддинов',
  product: 'мытый, фракционированный, высший сорт',
  account: 'Узпромстройбанк, Нурабадский филиал',
};

/** Gives the demo business long names and 12-digit figures, to show where a layout breaks. */
export async function addExtremeData(owner) {
  await owner.callApi('PATCH', '/business', { name: 'СП ООО «Самарқанд Оқтош Мармар Карьер Инвест»' });
  const firstRecords = {};
  for (const [entity, suffix] of Object.entries(NAME_SUFFIXES)) {
    const records = await owner.callApi('GET', `/${entity}s`);
    for (const { id, name } of records) await owner.updateRecord(entity, id, { name: `${name} ${suffix}` });
    firstRecords[entity] = records.find((record) => record.active && record.tracksStock !== false);
  }

  const { customer, worker, product, account } = firstRecords;
  const cashFields = { division: 'enterprise', accountId: account.id };
  const saleFields = { productId: product.id, customerId: customer.id, workerIds: [worker.id] };
  const entries = [
    {
      kind: 'extraction',
      division: 'quarry',
      productId: product.id,
      unit: 't',
      qty: 9_999_999.999,
      workerIds: [worker.id],
    },
    { kind: 'sale', division: 'quarry', ...saleFields, qty: 1, price: LARGEST_AMOUNT, priceOverride: true },
    { kind: 'payment_in', ...cashFields, customerId: customer.id, amount: 555_555_555_555 },
    { kind: 'expense', ...cashFields, expenseCategory: 'electricity', amount: 222_222_222_222.22 },
    { kind: 'wage_paid', ...cashFields, workerIds: [worker.id], amount: 111_111_111_111 },
  ];
  for (const entry of entries) await owner.addRecord('entry', entry);
  await owner.addRecord('worker', {
    name: `Юсуф ${NAME_SUFFIXES.worker}`,
    payBasis: 'monthly',
    rate: LARGEST_AMOUNT,
    openingUnpaid: 888_888_888_888,
  });
  await owner.addRecord('loan', {
    lender: NAME_SUFFIXES.account,
    principal: 888_888_888_888,
    ratePct: 24.75,
    startDate: '2026-01-15',
  });
}
