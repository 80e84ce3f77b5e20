import {
  listAccounts,
  listCustomers,
  listLoans,
  listProducts,
  listWorkers,
} from '../../src/database/queries/masterRecords';

function indexByName(records, getFigure) {
  return Object.fromEntries(records.map((record) => [record.name ?? record.lender, getFigure(record)]));
}

/** Returns every balance that the phone shows, by the name of its record. */
export async function readFigures(database) {
  const workers = await listWorkers(database);
  return {
    balances: indexByName(await listAccounts(database), ({ balance }) => balance),
    debts: indexByName(await listCustomers(database), ({ debt }) => debt),
    stocks: indexByName(await listProducts(database), ({ stock }) => stock),
    loans: indexByName(await listLoans(database), ({ outstandingPrincipal }) => outstandingPrincipal),
    earnedAmounts: indexByName(workers, ({ wages }) => wages?.earnedAmount ?? null),
    unpaidAmounts: indexByName(workers, ({ wages }) => wages?.unpaidAmount ?? null),
  };
}
