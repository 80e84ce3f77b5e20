import { redactBusiness, updateBusinessRecord } from '@toshdaftar/domain';

function updateBusiness({ state, member, body }) {
  const hasEntries = state.listRecords('entry').some(({ deleted }) => !deleted);
  return state.saveRecord('business', updateBusinessRecord(state.business, body, { member, hasEntries }), {
    member,
  });
}

export const businessRoutes = {
  'GET /business': ({ state, member }) => redactBusiness(state.business, member),
  'PATCH /business': updateBusiness,
};
