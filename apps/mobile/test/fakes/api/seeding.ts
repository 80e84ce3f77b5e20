import { randomUUID } from 'node:crypto';

import { createEntryRecord, normalizePermissions, parsePeriodId } from '@toshdaftar/domain';
import { buildOwner, buildStaff } from '@toshdaftar/domain/test/builders';
import * as workedMonth from '@toshdaftar/domain/test/workedMonth';

import { setPassword } from './authRoutes';
import { callRoute } from './routes';
import { ENTITY_PATHS } from './writeRoutes';

const DEFAULT_INPUTS = {
  customer: { name: 'Customer' },
  worker: { name: 'Worker', payBasis: 'daily', rate: 100_000 },
  product: { name: 'Gravel', unit: 't' },
  account: { name: 'Cash', type: 'cash' },
  loan: { lender: 'Bank', principal: 10_000_000, startDate: '2026-03-01' },
};

/** Returns functions that change the fake server's data directly, as if the owner had used another phone. */
export function createSeedingMethods(state) {
  /** Returns the member with a generated `password`, so the result also serves as credentials. */
  function addMember(member) {
    const password = randomUUID();
    setPassword(state, member.uid, password);
    return { ...state.saveRecord('member', member), password };
  }

  const owner = addMember(buildOwner());

  function callAsOwner(requestLine, body = {}) {
    return callRoute(requestLine, { state, member: state.records.member.get(owner.uid), body });
  }

  function addRecord(entity, fields = {}) {
    const defaults = DEFAULT_INPUTS[entity] ?? { date: state.getWriteContext(owner).today };
    return callAsOwner(`POST ${ENTITY_PATHS[entity]}`, { id: randomUUID(), ...defaults, ...fields });
  }

  const updateRecord = (entity, id, changes) => callAsOwner(`PATCH ${ENTITY_PATHS[entity]}/${id}`, changes);
  const deleteRecord = (entity, id) => callAsOwner(`DELETE ${ENTITY_PATHS[entity]}/${id}`);

  function setPeriodStatus(id, status) {
    const isClosed = status === 'closed';
    return state.saveRecord('period', {
      id,
      businessId: state.business.id,
      ...parsePeriodId(id),
      status,
      closedBy: isClosed ? owner.uid : null,
      closedAt: isClosed ? state.clock.now().toISOString() : null,
    });
  }

  return {
    owner,
    callAsOwner,
    addRecord,
    updateRecord,
    deleteRecord,
    closePeriod: (periodId) => setPeriodStatus(periodId, 'closed'),
    reopenPeriod: (periodId) => setPeriodStatus(periodId, 'open'),

    /** No rule is checked, so `{ divisions: [] }` gives a business that is not set up. */
    updateBusiness: (changes) => state.saveRecord('business', { ...state.business, ...changes }),

    /** @param permissions For example `{ quarry: { create: true } }`. */
    addStaff(permissions, fields = {}) {
      return addMember(buildStaff(permissions, { login: `staff${state.records.member.size}`, ...fields }));
    },

    updateMember(uid, { permissions, password, ...changes }) {
      const member = { ...state.records.member.get(uid), ...changes };
      if (permissions) member.permissions = normalizePermissions(permissions);
      if (password) setPassword(state, uid, password);
      return state.saveRecord('member', member);
    },

    /** Adds `count` equal entries, validating only one. */
    addEntries(count, fields) {
      const context = state.getWriteContext(owner);
      const entry = createEntryRecord({ id: randomUUID(), date: context.today, ...fields }, context);
      return Array.from({ length: count }, () => state.saveRecord('entry', { ...entry, id: randomUUID() }));
    },

    /** Adds the records of `@toshdaftar/domain/test/workedMonth`, with their ids. */
    addWorkedMonth() {
      const { accounts, customers, products, workers, loan, entries, rateChange, deletedEntryId } =
        workedMonth;
      const inputs = {
        account: accounts,
        customer: customers,
        product: products,
        worker: workers,
        loan: [loan],
        entry: entries,
      };
      for (const [entity, entityInputs] of Object.entries(inputs)) {
        Object.values(entityInputs).forEach((input) => addRecord(entity, input));
      }
      updateRecord('worker', rateChange.workerId, rateChange.changes);
      deleteRecord('entry', deletedEntryId);
    },
  };
}
