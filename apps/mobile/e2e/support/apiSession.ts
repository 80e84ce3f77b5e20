import { randomUUID } from 'node:crypto';

const ENTITY_PATHS = {
  customer: '/customers',
  worker: '/workers',
  product: '/products',
  account: '/accounts',
  loan: '/loans',
  entry: '/entries',
};

export function getToday() {
  return new Intl.DateTimeFormat('sv-SE', { timeZone: 'Asia/Tashkent' }).format(new Date());
}

export function generateCredentials() {
  return { login: `user-${randomUUID().slice(0, 8)}`, password: randomUUID() };
}

/** Signs in over HTTP, to arrange and inspect data without the app. The result also serves as credentials. */
export async function createApiSession(serverUrl, { login, password }) {
  const headers = { 'Content-Type': 'application/json' };

  async function sendRequest(method, path, body) {
    const response = await fetch(serverUrl + path, { method, headers, body: JSON.stringify(body) });
    return { status: response.status, body: response.status === 204 ? null : await response.json() };
  }

  /** Returns the body, and throws unless the request succeeds. */
  async function callApi(method, path, requestBody) {
    const { status, body } = await sendRequest(method, path, requestBody);
    if (status >= 400) throw new Error(`${method} ${path} answered ${status}: ${body.message}`);
    return body;
  }

  const { token, member } = await callApi('POST', '/auth/login', { login, password });
  headers.Authorization = `Bearer ${token}`;

  return {
    login,
    password,
    member,
    sendRequest,
    callApi,
    addRecord(entity, fields) {
      const defaults = entity === 'entry' ? { date: getToday() } : {};
      return callApi('POST', ENTITY_PATHS[entity], { id: randomUUID(), ...defaults, ...fields });
    },
    updateRecord: (entity, id, changes) => callApi('PATCH', `${ENTITY_PATHS[entity]}/${id}`, changes),
    /** Returns the new member's own session. */
    async addStaff(permissions, fields = {}) {
      const credentials = generateCredentials();
      await callApi('POST', '/staff', { name: 'Staff', permissions, ...credentials, ...fields });
      return createApiSession(serverUrl, credentials);
    },
  };
}
