import { DIVISIONS, GRANTS } from '@toshdaftar/domain';
import { describe, expect } from 'vitest';

import { addStaff, buildError, createApiClient } from '../support/apiClient';
import { createBooks } from '../support/books';
import { it as baseIt } from '../support/fixtures';
import { OPERATIONS } from '../support/openapi';
import { REQUEST_BUILDERS } from '../support/operationRequests';
import { addBusiness } from '../support/testServer';

function buildPermissions(isGranted) {
  return Object.fromEntries(
    DIVISIONS.map((division) => [
      division,
      Object.fromEntries(GRANTS.map((grant) => [grant, isGranted(division, grant)])),
    ]),
  );
}

/** `sufficient` has the grant alone. `insufficient` has every grant that does not imply it. */
function requireGrant(requiredGrant, divisions) {
  return {
    sufficient: { [divisions[0]]: { [requiredGrant]: true } },
    insufficient: buildPermissions(
      (division, grant) =>
        !divisions.includes(division) || (requiredGrant !== 'view' && grant !== requiredGrant),
    ),
  };
}

const PUBLIC = { isPublic: true };
const ANY_MEMBER = { sufficient: {} };
const OWNER_ONLY = { insufficient: buildPermissions(() => true) };
const ENTERPRISE = ['enterprise'];
const ENTRY_DIVISION = ['quarry'];

const ACCESS_RULES = {
  getHealth: PUBLIC,
  signIn: PUBLIC,
  refreshToken: ANY_MEMBER,
  changePassword: ANY_MEMBER,
  getBusiness: ANY_MEMBER,
  updateBusiness: OWNER_ONLY,
  listStaff: OWNER_ONLY,
  createStaff: OWNER_ONLY,
  updateStaff: OWNER_ONLY,
  listCustomers: requireGrant('view', DIVISIONS),
  createCustomer: requireGrant('create', DIVISIONS),
  updateCustomer: requireGrant('edit', DIVISIONS),
  deleteCustomer: requireGrant('delete', DIVISIONS),
  listWorkers: requireGrant('view', DIVISIONS),
  createWorker: requireGrant('create', ENTERPRISE),
  updateWorker: requireGrant('edit', ENTERPRISE),
  deleteWorker: requireGrant('delete', ENTERPRISE),
  listProducts: requireGrant('view', DIVISIONS),
  createProduct: requireGrant('create', DIVISIONS),
  updateProduct: requireGrant('edit', DIVISIONS),
  deleteProduct: requireGrant('delete', DIVISIONS),
  listAccounts: requireGrant('view', DIVISIONS),
  createAccount: requireGrant('create', ENTERPRISE),
  updateAccount: requireGrant('edit', ENTERPRISE),
  deleteAccount: requireGrant('delete', ENTERPRISE),
  listLoans: requireGrant('view', ENTERPRISE),
  createLoan: requireGrant('create', ENTERPRISE),
  updateLoan: requireGrant('edit', ENTERPRISE),
  deleteLoan: requireGrant('delete', ENTERPRISE),
  createEntry: requireGrant('create', ENTRY_DIVISION),
  updateEntry: requireGrant('edit', ENTRY_DIVISION),
  deleteEntry: requireGrant('delete', ENTRY_DIVISION),
  getSyncPage: ANY_MEMBER,
  reportSyncStatus: ANY_MEMBER,
  checkPeriod: OWNER_ONLY,
  closePeriod: OWNER_ONLY,
  reopenPeriod: OWNER_ONLY,
  listLogItems: OWNER_ONLY,
  getMonthlyReport: requireGrant('view', ENTERPRISE),
  sendMonthlyReport: requireGrant('export', ENTERPRISE),
  sendTelegramTest: OWNER_ONLY,
};

const it = baseIt.extend({
  business: [
    async ({ sharedServer }, use) => {
      const owner = await addBusiness(sharedServer);
      const books = await createBooks(owner);
      await owner.create('/entries', books.buildSale());
      const disabledStaff = await addStaff(
        owner,
        buildPermissions(() => true),
      );
      await owner.update(`/staff/${disabledStaff.member.uid}`, { active: false });
      await use({ owner, books, disabledStaff });
    },
    { scope: 'file' },
  ],
});

it('has an access rule for every operation of openapi.yaml', () => {
  expect(Object.keys(ACCESS_RULES).sort()).toEqual(OPERATIONS.map(({ operationId }) => operationId).sort());
});

describe.for(OPERATIONS)('$operationId', ({ operationId, method, path: pathTemplate }) => {
  const { isPublic, sufficient, insufficient } = ACCESS_RULES[operationId];

  /** Returns a function that sends the request, so that a test can look at the state in between. */
  async function prepareRequest(business, caller) {
    const { path, body } = await REQUEST_BUILDERS[operationId]({ ...business, caller });
    return () => caller.send(method, path, body);
  }
  const sendRequest = async (business, caller) => (await prepareRequest(business, caller))();
  const createAnonymousClient = ({ owner }) =>
    createApiClient(owner.serverUrl, { credentials: owner.credentials });

  if (isPublic) {
    it('needs no token', async ({ business }) => {
      expect((await sendRequest(business, createAnonymousClient(business))).status).toBe(200);
    });
    return;
  }

  it('refuses a request without a token', async ({ business }) => {
    expect(await sendRequest(business, createAnonymousClient(business))).toMatchObject(
      buildError(401, 'invalid_token'),
    );
  });

  it('refuses a disabled member', async ({ business }) => {
    expect(await sendRequest(business, business.disabledStaff)).toMatchObject(buildError(403, 'disabled'));
  });

  if (insufficient) {
    it('refuses staff who have every other grant', async ({ business }) => {
      const staff = await addStaff(business.owner, insufficient);

      expect(await sendRequest(business, staff)).toMatchObject(buildError(403, 'permission_denied'));
    });
  }

  it(sufficient ? 'accepts staff who have only what it needs' : 'accepts the owner', async ({ business }) => {
    const caller = sufficient ? await addStaff(business.owner, sufficient) : business.owner;

    expect((await sendRequest(business, caller)).status).toBeLessThan(300);
  });

  it("neither shows nor changes anything for another business's owner", async ({ server, business }) => {
    const otherOwner = await addBusiness(server);
    await otherOwner.update('/business', { telegramChatId: '43' });
    const sendAsOtherOwner = await prepareRequest(business, otherOwner);
    const earlierPage = await business.owner.read('/sync');

    const response = await sendAsOtherOwner();

    const { businessId, uid } = business.owner.member;
    expect(response.status).toBeLessThan(500);
    expect(JSON.stringify(response.body)).not.toMatch(
      new RegExp([businessId, uid, business.books.gravel.id].join('|')),
    );
    expect(await business.owner.read('/sync')).toEqual(earlierPage);
  });

  if (/{u?id}$/.test(pathTemplate)) {
    it("answers 404 for another business's record", async ({ server, business }) => {
      expect(await sendRequest(business, await addBusiness(server))).toMatchObject(
        buildError(404, 'not_found'),
      );
    });
  }
});
