import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

import { assertResponseMatchesContract } from './openapi';

function getSuccessBody({ status, body }) {
  if (status >= 300) throw new Error(`expected a 2xx status, but got ${status} ${JSON.stringify(body)}`);
  return body;
}

/** Checks every response against openapi.yaml. */
export function createApiClient(serverUrl, session = {}) {
  async function send(method, path, requestBody?, headers = {}) {
    const request = supertest(serverUrl)[method](path).set(headers);
    if (session.token) request.auth(session.token, { type: 'bearer' });
    const { status, body } = await request.send(requestBody);
    assertResponseMatchesContract(method, path, { status, body });
    return { status, body };
  }

  return {
    ...session,
    serverUrl,
    session,
    send,

    // These return the status and the body.
    get: (path) => send('get', path),
    post: (...parameters) => send('post', ...parameters),
    put: (...parameters) => send('put', ...parameters),
    patch: (...parameters) => send('patch', ...parameters),
    delete: (path, headers?) => send('delete', path, undefined, headers),

    // These return the body, and throw unless the request succeeded.
    read: (path) => send('get', path).then(getSuccessBody),
    create: (path, fields) => send('post', path, { id: randomUUID(), ...fields }).then(getSuccessBody),
    update: (path, changes) => send('patch', path, changes).then(getSuccessBody),
    remove: (path) => send('delete', path).then(getSuccessBody),
    execute: (path, body = {}) => send('post', path, body).then(getSuccessBody),
  };
}

export async function signIn(serverUrl, { login, password }) {
  const session = await createApiClient(serverUrl).execute('/auth/login', { login, password });
  return createApiClient(serverUrl, { ...session, credentials: { login, password } });
}

export function generateCredentials() {
  return { login: `member-${randomUUID()}`, password: randomUUID() };
}

/** Creates a staff member and returns their signed-in client. */
export async function addStaff(owner, permissions) {
  const credentials = generateCredentials();
  await owner.execute('/staff', { name: 'Staff', permissions, ...credentials });
  return signIn(owner.serverUrl, credentials);
}

/** Returns one field of every record of a list, by name. */
export async function getFigures(client, path, field) {
  const records = await client.read(path);
  return Object.fromEntries(records.map((record) => [record.name, record[field]]));
}

export async function getLogItems(owner, filter = {}) {
  return (await owner.read(`/log-items?${new URLSearchParams(filter)}`)).items;
}

export async function pullPages(client, since = 0) {
  const page = await client.read(`/sync?since=${since}`);
  return page.hasMore ? [page, ...(await pullPages(client, page.cursor))] : [page];
}

/** Returns the expected form of an error response, for `toMatchObject`. */
export function buildError(status, code, field?) {
  return { status, body: field ? { code, field } : { code } };
}
