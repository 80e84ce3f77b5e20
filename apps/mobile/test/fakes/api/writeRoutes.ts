import { FakeApiError } from './responses';

export const ENTITY_PATHS = {
  customer: '/customers',
  worker: '/workers',
  product: '/products',
  account: '/accounts',
  loan: '/loans',
  entry: '/entries',
};

/** Returns the POST, PATCH and DELETE routes of `entity`. They answer a retry before any rule runs. */
export function createWriteRoutes(entity, { createRecord, updateRecord, deleteRecord }) {
  function handleCreate(request) {
    const { state, member, body } = request;
    return state.records[entity].get(body.id) ?? state.saveRecord(entity, createRecord(request), { member });
  }

  function handleChange(request, changeRecord) {
    const { state, member, params, body, idempotencyKey } = request;
    const before = state.records[entity].get(params.id);
    if (!before) throw new FakeApiError('not_found');
    if (state.idempotencyKeys.has(idempotencyKey)) return before;

    const after = changeRecord(before, request);
    if (before.deleted) return before;
    if (idempotencyKey) state.idempotencyKeys.add(idempotencyKey);
    return state.saveRecord(entity, after, { member, baseVersion: body.baseVersion });
  }

  const path = ENTITY_PATHS[entity];
  return {
    [`POST ${path}`]: handleCreate,
    [`PATCH ${path}/:id`]: (request) => handleChange(request, updateRecord),
    [`DELETE ${path}/:id`]: (request) => handleChange(request, deleteRecord),
  };
}
