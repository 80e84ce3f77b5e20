import {
  assertClosedWagesUnchanged,
  assertLoanNotOverpaid,
  calculateBalance,
  calculateWageBalance,
  canViewEntity,
  canViewFinances,
  deleteMasterRecord,
  fromThousandths,
  getEntryReferences,
  isDateClosed,
  MASTER_ENTITIES,
  MASTER_RECORD_RULES,
  redactAccount,
  redactWorker,
  sumIntegers,
} from '@toshdaftar/domain';

import { listWageTotals, sumLedger } from './ledgers';
import { FakeApiError } from './responses';
import { createWriteRoutes, ENTITY_PATHS } from './writeRoutes';

function getContextWithUsage(record, { state, member }) {
  const context = state.getWriteContext(member);
  const entries = state
    .listRecords('entry')
    .filter((entry) => !entry.deleted && getEntryReferences(entry).some(({ id }) => id === record.id));
  const usage = {
    hasEntries: entries.length > 0,
    hasClosedEntries: entries.some(({ division, date }) =>
      isDateClosed(context.closedPeriodIds, division, date),
    ),
  };
  return { ...context, usage };
}

function updateRecord(entity, before, request) {
  const { state, body } = request;
  const context = getContextWithUsage(before, request);
  const after = MASTER_RECORD_RULES[entity].updateRecord(before, body, context);
  if (entity === 'loan')
    assertLoanNotOverpaid(after.principal, sumLedger(state, 'loan', after.id), 'principal');
  if (entity === 'worker') {
    assertClosedWagesUnchanged(
      context.closedPeriodIds,
      listWageTotals(state, before),
      listWageTotals(state, after),
    );
  }
  return after;
}

/** Each returns a record as its list shows it to the member. */
const LIST_ITEM_BUILDERS = {
  customer: (customer, { state }) => ({
    ...customer,
    debt: calculateBalance(customer.openingDebt, sumLedger(state, 'customer', customer.id)),
  }),
  product: (product, { state }) => ({
    ...product,
    stock: fromThousandths(sumLedger(state, 'stock', product.id)),
  }),
  loan: (loan, { state }) => ({
    ...loan,
    outstandingPrincipal: calculateBalance(loan.principal, sumLedger(state, 'loan', loan.id)),
  }),
  account(account, { state, member }) {
    if (!canViewFinances(member)) return redactAccount(account, member);
    return {
      ...account,
      balance: calculateBalance(account.openingBalance, sumLedger(state, 'account', account.id)),
    };
  },
  worker(worker, { state, member }) {
    if (!canViewFinances(member)) return redactWorker(worker, member);
    const earnedTotal = sumIntegers(listWageTotals(state, worker).map(({ total }) => total));
    const paidTotal = sumLedger(state, 'wage_paid', worker.id);
    return { ...worker, ...calculateWageBalance(worker.openingUnpaid, earnedTotal, paidTotal) };
  },
};

function listRecords(entity, request) {
  if (!canViewEntity(request.member, entity)) throw new FakeApiError('permission_denied');
  return request.state
    .listRecords(entity)
    .filter(({ deleted }) => !deleted)
    .map((record) => LIST_ITEM_BUILDERS[entity](record, request));
}

function createRoutes(entity) {
  return {
    [`GET ${ENTITY_PATHS[entity]}`]: (request) => listRecords(entity, request),
    ...createWriteRoutes(entity, {
      createRecord: ({ state, member, body }) =>
        MASTER_RECORD_RULES[entity].createRecord(body, state.getWriteContext(member)),
      updateRecord: (record, request) => updateRecord(entity, record, request),
      deleteRecord: (record, request) =>
        deleteMasterRecord(entity, record, getContextWithUsage(record, request)),
    }),
  };
}

export const masterRecordRoutes = Object.assign({}, ...MASTER_ENTITIES.map(createRoutes));
