import { replaceEqualDeep } from '@tanstack/react-query';
import { getVisibleDivisions, type Member, type VisibleBusiness } from '@toshdaftar/domain';
import { jwtDecode } from 'jwt-decode';

import { isObject } from '../api/responseBodies';
import { parseStoredJson } from './keyValueStorage';
import type { KeyValueStorage } from './services';

const SESSION_KEY = 'session';

export interface Profile {
  member: Member;
  business: VisibleBusiness;
}

export interface StoredSession extends Profile {
  token: string;
  /** By the phone's clock, so that a wrong clock does not change how often the token is refreshed. */
  tokenReceivedAt: string;
}

export interface Session {
  get(): StoredSession;
  /** Takes effect at once. If storing fails, the next call stores it. */
  update(changes: Partial<StoredSession>): Promise<void>;
}

function isStoredSession(value: unknown): value is StoredSession {
  return (
    isObject(value) && typeof value.token === 'string' && isObject(value.member) && isObject(value.business)
  );
}

export async function loadSession(storage: KeyValueStorage): Promise<StoredSession | null> {
  const value = parseStoredJson(await storage.getItem(SESSION_KEY));
  return isStoredSession(value) ? value : null;
}

export function storeSession(storage: KeyValueStorage, session: StoredSession): Promise<void> {
  return storage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function removeSession(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(SESSION_KEY);
}

/**
 * The phone's clock may be wrong now, or may have been wrong at `tokenReceivedAt`. So the token counts as
 * expired only if both `exp` and its age say so; the server refuses it in any case.
 */
export function isSessionExpired({ token, tokenReceivedAt }: StoredSession, now: Date): boolean {
  const { iat = 0, exp = 0 } = jwtDecode(token);
  const tokenAgeMs = now.getTime() - Date.parse(tokenReceivedAt);
  return now.getTime() >= exp * 1000 && tokenAgeMs >= (exp - iat) * 1000;
}

/** Identifies what the server sends to `member`. A replica of another scope has to be rebuilt. */
export function getReplicaScope(member: Member): string {
  return [member.uid, ...getVisibleDivisions(member)].join();
}

export function createSession(
  initialSession: StoredSession,
  storage: KeyValueStorage,
  signal: AbortSignal,
  onProfileChange: (profile: Profile) => void,
): Session {
  let currentSession = initialSession;
  let storedSession = initialSession;

  return {
    get: () => currentSession,
    async update(changes) {
      // A response that arrives after sign-out must not store the session again.
      if (signal.aborted) return;
      const session = replaceEqualDeep(currentSession, { ...currentSession, ...changes });
      currentSession = session;
      if (session === storedSession) return;
      onProfileChange({ member: session.member, business: session.business });
      await storeSession(storage, session);
      storedSession = session;
    },
  };
}
