import { Buffer } from 'node:buffer';

import { normalizeLogin, parsePasswordChange } from '@toshdaftar/domain';
import { jwtDecode } from 'jwt-decode';

import { FakeApiError } from './responses';

const TOKEN_LIFETIME_SECONDS = 30 * 24 * 60 * 60;

function getEpochSeconds(state) {
  return Math.floor(state.clock.now().getTime() / 1000);
}

/** Also invalidates the member's tokens. */
export function setPassword(state, uid, password) {
  state.credentials.set(uid, { password, tokenStamp: (state.credentials.get(uid)?.tokenStamp ?? 0) + 1 });
}

function createSession(state, member) {
  const { uid, role } = member;
  const { tokenStamp } = state.credentials.get(uid);
  const iat = getEpochSeconds(state);
  const claims = { uid, role, tokenStamp, iat, exp: iat + TOKEN_LIFETIME_SECONDS };
  return { token: `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`, member };
}

/** Returns the member whose token is in the `Authorization` header. */
export function authenticate(state, authorization) {
  if (!authorization) throw new FakeApiError('invalid_token');
  const { uid, tokenStamp, exp } = jwtDecode(authorization.replace('Bearer ', ''));
  const member = state.records.member.get(uid);
  if (!member || exp <= getEpochSeconds(state)) throw new FakeApiError('invalid_token');
  if (!member.active) throw new FakeApiError('disabled');
  if (tokenStamp !== state.credentials.get(uid).tokenStamp) throw new FakeApiError('invalid_token');
  return member;
}

function signIn({ state, body }) {
  const member = state.listRecords('member').find(({ login }) => login === normalizeLogin(body.login));
  if (!member || state.credentials.get(member.uid).password !== body.password) {
    throw new FakeApiError('invalid_credentials');
  }
  if (!member.active) throw new FakeApiError('disabled');
  return createSession(state, member);
}

function changePassword({ state, member, body }) {
  const { currentPassword, newPassword } = parsePasswordChange(body);
  if (state.credentials.get(member.uid).password !== currentPassword) {
    throw new FakeApiError('validation_failed', 'currentPassword');
  }
  setPassword(state, member.uid, newPassword);
  const record = { ...member, hasTemporaryPassword: false };
  return createSession(state, state.saveRecord('member', record, { member, hasPasswordChange: true }));
}

export const authRoutes = {
  'POST /auth/login': signIn,
  'POST /auth/refresh': ({ state, member }) => createSession(state, member),
  'POST /auth/change-password': changePassword,
};
