import { createHttpClient, type HttpClientOptions } from './httpClient';
import { hasFields, isList, isNoContent, isRecordWithId } from './responseBodies';
import type { operations } from './schema';
import type { ApiSchemas as Schemas, LogQuery, SyncPage } from './types';

const TELEGRAM_TIMEOUT_MS = 60_000;

type RecordName = 'Customer' | 'Worker' | 'Product' | 'Account' | 'Loan' | 'Entry';
type CreateRecord<Name extends RecordName> = (input: Schemas[`${Name}Input`]) => Promise<Schemas[Name]>;
type UpdateRecord<Name extends RecordName> = (
  id: string,
  changes: Schemas[`${Name}Changes`],
  idempotencyKey: string,
) => Promise<Schemas[Name]>;
type DeleteRecord<Name extends RecordName> = (id: string, idempotencyKey: string) => Promise<Schemas[Name]>;

/** One function per `operationId` of `backend/openapi.yaml`. Each throws ApiError or UnreachableError. */
export interface ApiClient extends Record<keyof operations, unknown> {
  getHealth: () => Promise<Schemas['Health']>;
  signIn: (credentials: Schemas['Credentials']) => Promise<Schemas['Session']>;
  refreshToken: () => Promise<Schemas['Session']>;
  changePassword: (change: Schemas['PasswordChange']) => Promise<Schemas['Session']>;
  getBusiness: () => Promise<Schemas['Business']>;
  updateBusiness: (changes: Schemas['BusinessChanges']) => Promise<Schemas['Business']>;
  listStaff: () => Promise<Schemas['Member'][]>;
  createStaff: (input: Schemas['StaffInput']) => Promise<Schemas['Member']>;
  updateStaff: (uid: string, changes: Schemas['StaffChanges']) => Promise<Schemas['Member']>;
  listCustomers: () => Promise<Schemas['CustomerWithDebt'][]>;
  createCustomer: CreateRecord<'Customer'>;
  updateCustomer: UpdateRecord<'Customer'>;
  deleteCustomer: DeleteRecord<'Customer'>;
  listWorkers: () => Promise<Schemas['WorkerWithWages'][]>;
  createWorker: CreateRecord<'Worker'>;
  updateWorker: UpdateRecord<'Worker'>;
  deleteWorker: DeleteRecord<'Worker'>;
  listProducts: () => Promise<Schemas['ProductWithStock'][]>;
  createProduct: CreateRecord<'Product'>;
  updateProduct: UpdateRecord<'Product'>;
  deleteProduct: DeleteRecord<'Product'>;
  listAccounts: () => Promise<Schemas['AccountWithBalance'][]>;
  createAccount: CreateRecord<'Account'>;
  updateAccount: UpdateRecord<'Account'>;
  deleteAccount: DeleteRecord<'Account'>;
  listLoans: () => Promise<Schemas['LoanWithOutstandingPrincipal'][]>;
  createLoan: CreateRecord<'Loan'>;
  updateLoan: UpdateRecord<'Loan'>;
  deleteLoan: DeleteRecord<'Loan'>;
  createEntry: CreateRecord<'Entry'>;
  updateEntry: UpdateRecord<'Entry'>;
  deleteEntry: DeleteRecord<'Entry'>;
  getSyncPage: (since: number) => Promise<SyncPage>;
  reportSyncStatus: (status: Schemas['SyncStatus']) => Promise<void>;
  checkPeriod: (id: string, request?: Schemas['PeriodCheckRequest']) => Promise<Schemas['PeriodCheckResult']>;
  closePeriod: (id: string, request?: Schemas['PeriodCheckRequest']) => Promise<Schemas['PeriodClose']>;
  reopenPeriod: (id: string, request?: Schemas['PeriodReopenRequest']) => Promise<Schemas['PeriodClose']>;
  listLogItems: (query?: LogQuery) => Promise<Schemas['LogPage']>;
  getMonthlyReport: (month: string) => Promise<Schemas['MonthlyReport']>;
  sendMonthlyReport: (
    month: string,
    request?: Schemas['TelegramReportRequest'],
  ) => Promise<Schemas['TelegramLineResult'][]>;
  sendTelegramTest: (request?: Schemas['TelegramTestRequest']) => Promise<Schemas['TelegramResult']>;
}

const isSession = hasFields('token', 'member');
const isBusiness = hasFields('id', 'ownerUid', 'version');
const isMember = hasFields('uid', 'permissions');
const isPeriod = hasFields('id', 'division', 'month');
const isSyncPage = hasFields('business', 'member', 'entries', 'cursor', 'hasMore', 'syncEpoch');

export function createApiClient(options: HttpClientOptions): ApiClient {
  const send = createHttpClient(options);

  function bindCreate<Body>(path: string): (input: { id: string }) => Promise<Body> {
    return (data) => send('POST', path, isRecordWithId(data.id), { data });
  }

  function bindUpdate<Body>(path: string): (id: string, changes: object, key: string) => Promise<Body> {
    return (id, data, key) =>
      send('PATCH', `${path}/${id}`, isRecordWithId(id), { data, headers: { 'Idempotency-Key': key } });
  }

  function bindDelete<Body>(path: string): (id: string, key: string) => Promise<Body> {
    return (id, key) =>
      send('DELETE', `${path}/${id}`, isRecordWithId(id), { headers: { 'Idempotency-Key': key } });
  }

  return {
    getHealth: () => send('GET', '/health', hasFields('status')),
    signIn: (data) => send('POST', '/auth/login', isSession, { data }),
    refreshToken: () => send('POST', '/auth/refresh', isSession, { data: {} }),
    changePassword: (data) => send('POST', '/auth/change-password', isSession, { data }),
    getBusiness: () => send('GET', '/business', isBusiness),
    updateBusiness: (data) => send('PATCH', '/business', isBusiness, { data }),
    listStaff: () => send('GET', '/staff', isList),
    createStaff: (data) => send('POST', '/staff', isMember, { data }),
    updateStaff: (uid, data) => send('PATCH', `/staff/${uid}`, isMember, { data }),
    listCustomers: () => send('GET', '/customers', isList),
    createCustomer: bindCreate('/customers'),
    updateCustomer: bindUpdate('/customers'),
    deleteCustomer: bindDelete('/customers'),
    listWorkers: () => send('GET', '/workers', isList),
    createWorker: bindCreate('/workers'),
    updateWorker: bindUpdate('/workers'),
    deleteWorker: bindDelete('/workers'),
    listProducts: () => send('GET', '/products', isList),
    createProduct: bindCreate('/products'),
    updateProduct: bindUpdate('/products'),
    deleteProduct: bindDelete('/products'),
    listAccounts: () => send('GET', '/accounts', isList),
    createAccount: bindCreate('/accounts'),
    updateAccount: bindUpdate('/accounts'),
    deleteAccount: bindDelete('/accounts'),
    listLoans: () => send('GET', '/loans', isList),
    createLoan: bindCreate('/loans'),
    updateLoan: bindUpdate('/loans'),
    deleteLoan: bindDelete('/loans'),
    createEntry: bindCreate('/entries'),
    updateEntry: bindUpdate('/entries'),
    deleteEntry: bindDelete('/entries'),
    getSyncPage: (since) => send('GET', '/sync', isSyncPage, { params: { since } }),
    reportSyncStatus: (data) => send('PUT', '/sync/status', isNoContent, { data }),
    checkPeriod: (id, data = {}) => send('POST', `/periods/${id}/check`, hasFields('problems'), { data }),
    closePeriod: (id, data = {}) => send('POST', `/periods/${id}/close`, isPeriod, { data }),
    reopenPeriod: (id, data = {}) => send('POST', `/periods/${id}/reopen`, isPeriod, { data }),
    listLogItems: (params) => send('GET', '/log-items', hasFields('items', 'nextCursor'), { params }),
    getMonthlyReport: (month) => send('GET', `/reports/${month}`, hasFields('month', 'cashFlow')),
    sendMonthlyReport: (month, data = {}) =>
      send('POST', `/reports/${month}/telegram`, isList, { data, timeout: TELEGRAM_TIMEOUT_MS }),
    sendTelegramTest: (data = {}) =>
      send('POST', '/telegram/test', hasFields('ok'), { data, timeout: TELEGRAM_TIMEOUT_MS }),
  };
}
