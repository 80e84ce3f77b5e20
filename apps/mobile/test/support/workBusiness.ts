/** Adds the records that sales and production need to a fake server, and returns them with entry builders. */
export function addWorkRecords(api) {
  const cash = api.addRecord('account', { openingBalance: 1_000_000 });
  const customer = api.addRecord('customer', { name: 'Nurafshon Beton' });
  const driver = api.addRecord('worker', {
    name: 'Akmal',
    divisionId: 'quarry',
    payBasis: 'trip',
    rate: 30_000,
  });
  const operator = api.addRecord('worker', {
    name: 'Farhod',
    divisionId: 'crusher',
    payBasis: 'tonne',
    rate: 5_000,
  });
  const guard = api.addRecord('worker', { name: 'Шерзод', payBasis: 'daily', rate: 150_000 });
  const gravel = api.addRecord('product', {
    density: 1.5,
    minPrice: 45_000,
    maxPrice: 60_000,
    divisionIds: ['quarry'],
  });
  const sand = api.addRecord('product', { name: 'Sand', unit: 'm3', density: 1.6, divisionIds: ['quarry'] });
  const powder = api.addRecord('product', {
    name: 'Microcalcite',
    unit: 'bag',
    bagKg: 25,
    divisionIds: ['crusher'],
  });

  const quarryFields = { division: 'quarry', productId: gravel.id, workerIds: [driver.id] };
  const crusherFields = { division: 'crusher', productId: powder.id, workerIds: [operator.id] };
  const saleFields = { kind: 'sale', ...quarryFields, customerId: customer.id, qty: 10, price: 50_000 };

  return {
    cash,
    customer,
    driver,
    operator,
    guard,
    gravel,
    sand,
    powder,
    saleFields,
    addExtraction: (fields = {}) =>
      api.addRecord('entry', { kind: 'extraction', ...quarryFields, qty: 1_000, ...fields }),
    addProduction: (fields = {}) =>
      api.addRecord('entry', { kind: 'production', ...crusherFields, qty: 400, ...fields }),
    addSale: (fields = {}) => api.addRecord('entry', { ...saleFields, ...fields }),
  };
}
