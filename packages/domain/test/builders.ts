// Records for tests of the domain, the server and the app. Each is made by the real rules.
import {
  createAccountRecord,
  createCustomerRecord,
  createEntryRecord,
  createLoanRecord,
  createProductRecord,
  createWorkerRecord,
  normalizePermissions,
  OWNER_PERMISSIONS,
} from '../src';

let idCount = 0;

/** Returns a UUID that sorts after every earlier one. */
export function createTestId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

const BUSINESS_ID = createTestId();
const OWNER_UID = createTestId();

export function buildBusiness(overrides = {}) {
  return {
    id: BUSINESS_ID,
    name: 'Test Quarry',
    currency: 'UZS',
    divisions: ['quarry', 'crusher', 'enterprise'],
    timeZone: 'Asia/Tashkent',
    telegramChatId: null,
    defaultRates: {},
    onboardingDismissed: false,
    ownerUid: OWNER_UID,
    createdAt: '2026-01-01T00:00:00.000Z',
    version: 1,
    ...overrides,
  };
}

export function buildOwner(overrides = {}) {
  return {
    uid: OWNER_UID,
    businessId: BUSINESS_ID,
    name: 'Owner',
    login: 'owner',
    role: 'owner',
    permissions: OWNER_PERMISSIONS,
    divisionId: null,
    active: true,
    hasTemporaryPassword: false,
    lastSyncedAt: null,
    version: 1,
    ...overrides,
  };
}

export function buildStaff(permissions, overrides = {}) {
  return buildOwner({
    uid: createTestId(),
    name: 'Staff',
    login: 'staff',
    role: 'staff',
    permissions: normalizePermissions(permissions),
    ...overrides,
  });
}

export function buildWriteContext(overrides = {}) {
  return {
    business: buildBusiness(),
    member: buildOwner(),
    today: '2026-04-15',
    now: '2026-04-15T07:00:00.000Z',
    products: [],
    closedPeriodIds: new Set(),
    usage: { hasEntries: false, hasClosedEntries: false },
    ...overrides,
  };
}

export function buildCustomer(fields = {}) {
  return createCustomerRecord({ id: createTestId(), name: 'Customer', ...fields }, buildWriteContext());
}

export function buildWorker(fields = {}) {
  const input = { id: createTestId(), name: 'Worker', payBasis: 'daily', rate: 100_000, ...fields };
  return createWorkerRecord(input, buildWriteContext());
}

export function buildProduct(fields = {}) {
  return createProductRecord(
    { id: createTestId(), name: 'Gravel', unit: 't', ...fields },
    buildWriteContext(),
  );
}

export function buildAccount(fields = {}) {
  return createAccountRecord(
    { id: createTestId(), name: 'Cash', type: 'cash', ...fields },
    buildWriteContext(),
  );
}

export function buildLoan(fields = {}) {
  const input = {
    id: createTestId(),
    lender: 'Bank',
    principal: 10_000_000,
    startDate: '2026-03-01',
    ...fields,
  };
  return createLoanRecord(input, buildWriteContext());
}

export function buildEntry(fields, contextOverrides = {}) {
  return createEntryRecord(
    { id: createTestId(), date: '2026-03-10', ...fields },
    buildWriteContext(contextOverrides),
  );
}

export const RECORD_BUILDERS = {
  customer: buildCustomer,
  worker: buildWorker,
  product: buildProduct,
  account: buildAccount,
  loan: buildLoan,
};
