import { randomUUID } from 'node:crypto';

import { generateCredentials } from './apiClient';

const RECORD_FIELDS = {
  Customer: { name: 'Customer', phoneNumber: '+998001234567', note: 'Note', openingDebt: 0 },
  Worker: { name: 'Worker', divisionId: 'quarry', payBasis: 'daily', rate: 100_000, openingUnpaid: 0 },
  Product: {
    name: 'Sand',
    unit: 'm3',
    bagKg: 25,
    density: 1.6,
    minPrice: null,
    divisionIds: [],
    tracksStock: true,
  },
  Account: { name: 'Bank', type: 'bank', openingBalance: 0 },
  Loan: { lender: 'Bank', principal: 1_000, ratePct: 24, startDate: '2026-03-01' },
};

function createWriteRequests(entityName, path, buildFields) {
  const createRecordPath = async (context) =>
    `${path}/${(await context.owner.create(path, buildFields(context))).id}`;
  return {
    [`create${entityName}`]: (context) => ({ path, body: { id: randomUUID(), ...buildFields(context) } }),
    [`update${entityName}`]: async (context) => ({
      path: await createRecordPath(context),
      body: { ...buildFields(context), baseVersion: 1 },
    }),
    [`delete${entityName}`]: async (context) => ({ path: await createRecordPath(context) }),
  };
}

async function buildTelegramRequest(owner, path, body) {
  await owner.update('/business', { telegramChatId: '42' });
  return { path, body };
}

/**
 * For each operationId, a function that prepares the owner's business and returns a request that succeeds
 * there, if `caller` has the grant.
 */
export const REQUEST_BUILDERS = {
  getHealth: () => ({ path: '/health' }),
  signIn: ({ caller }) => ({ path: '/auth/login', body: caller.credentials }),
  refreshToken: () => ({ path: '/auth/refresh' }),
  changePassword: ({ caller }) => ({
    path: '/auth/change-password',
    body: { currentPassword: caller.credentials.password, newPassword: 'a new password' },
  }),
  getBusiness: () => ({ path: '/business' }),
  updateBusiness: () => ({
    path: '/business',
    body: {
      name: 'Renamed',
      currency: 'UZS',
      divisions: ['quarry'],
      timeZone: 'UTC',
      telegramChatId: '42',
      defaultRates: { daily: 1 },
    },
  }),
  listStaff: () => ({ path: '/staff' }),
  createStaff: () => ({
    path: '/staff',
    body: { name: 'Staff', permissions: {}, divisionId: null, ...generateCredentials() },
  }),
  updateStaff: async ({ owner }) => {
    const { uid } = await owner.execute('/staff', { name: 'Staff', ...generateCredentials() });
    return {
      path: `/staff/${uid}`,
      body: { name: 'Renamed', password: 'a new password', permissions: {}, active: false },
    };
  },
  ...Object.assign(
    {},
    ...Object.entries(RECORD_FIELDS).map(([entityName, fields]) => {
      const path = `/${entityName.toLowerCase()}s`;
      return {
        [`list${entityName}s`]: () => ({ path }),
        ...createWriteRequests(entityName, path, () => fields),
      };
    }),
  ),
  ...createWriteRequests('Entry', '/entries', ({ books }) =>
    books.buildSale({
      unit: 't',
      bagKg: 25,
      density: 1.5,
      trips: 1,
      priceOverride: false,
      vehiclePlate: '30 A 417 KB',
      note: 'Note',
    }),
  ),
  getSyncPage: () => ({ path: '/sync?since=0' }),
  reportSyncStatus: () => ({ path: '/sync/status', body: { pendingPeriodIds: ['crusher_2026-01'] } }),
  checkPeriod: () => ({ path: '/periods/quarry_2026-01/check', body: { pendingEntryIds: [] } }),
  closePeriod: () => ({ path: '/periods/quarry_2026-01/close', body: { pendingEntryIds: [] } }),
  reopenPeriod: async ({ owner }) => {
    await owner.execute('/periods/quarry_2026-01/close');
    return { path: '/periods/quarry_2026-01/reopen', body: { reason: 'A late invoice' } };
  },
  listLogItems: ({ owner }) => ({
    path: `/log-items?uid=${owner.member.uid}&entity=business&entityId=${owner.member.businessId}&action=update&fromDate=2026-01-01&toDate=2026-12-31&cursor=9000000000000000&limit=5`,
  }),
  getMonthlyReport: () => ({ path: '/reports/2026-03' }),
  sendMonthlyReport: ({ owner }) =>
    buildTelegramRequest(owner, '/reports/2026-03/telegram', { language: 'uz', lineIndexes: [0] }),
  sendTelegramTest: ({ owner }) => buildTelegramRequest(owner, '/telegram/test', { language: 'ru' }),
};
