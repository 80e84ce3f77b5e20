import { getDateInTimeZone, MASTER_ENTITIES } from '@toshdaftar/domain';
import { buildBusiness } from '@toshdaftar/domain/test/builders';

const ENTITIES = ['business', 'member', 'period', ...MASTER_ENTITIES, 'entry'];

function getAction(before, after) {
  if (!before) return 'create';
  return after.deleted ? 'delete' : 'update';
}

/** The data of the fake server's one business. */
export function createFakeState(clock, businessFields) {
  const state = {
    clock,
    /** A Map by id (by uid for members) per entity. */
    records: Object.fromEntries(ENTITIES.map((entity) => [entity, new Map()])),
    /** Oldest first, in the shape of the API's LogItem. */
    logItems: [],
    /** `{ password, tokenStamp }` by uid. A new `tokenStamp` invalidates the member's tokens. */
    credentials: new Map(),
    idempotencyKeys: new Set(),
    pendingPeriodIdsByUid: new Map(),
    lastVersion: 0,
    syncEpoch: 'first-epoch',
    syncPageSize: 2000,

    get business() {
      return state.listRecords('business')[0];
    },
    listRecords: (entity) => [...state.records[entity].values()],

    /** Stores `record` with the next version, and logs the change. */
    saveRecord(entity, record, { member, baseVersion, ...logFields } = {}) {
      const entityId = record.uid ?? record.id;
      const before = state.records[entity].get(entityId) ?? null;
      const after = { ...record, version: ++state.lastVersion };
      state.records[entity].set(entityId, after);
      state.logItems.push({
        id: String(after.version),
        uid: member?.uid ?? state.business.ownerUid,
        at: clock.now().toISOString(),
        entity,
        entityId,
        action: getAction(before, after),
        before,
        after,
        hasConflict: baseVersion !== undefined && baseVersion !== before?.version,
        hasPasswordChange: false,
        reason: null,
        ...logFields,
      });
      return after;
    },

    /** Returns what the domain's write rules need. */
    getWriteContext(member) {
      const closedPeriods = state.listRecords('period').filter(({ status }) => status === 'closed');
      // As on the real server, timestamps sort in creation order even if the clock stands still.
      const microseconds = String(state.lastVersion).padStart(6, '0');
      return {
        business: state.business,
        member,
        today: getDateInTimeZone(clock.now(), state.business.timeZone),
        now: `${clock.now().toISOString().slice(0, 19)}.${microseconds}Z`,
        products: state.listRecords('product'),
        closedPeriodIds: new Set(closedPeriods.map(({ id }) => id)),
      };
    },
  };
  state.saveRecord('business', buildBusiness(businessFields));
  return state;
}
