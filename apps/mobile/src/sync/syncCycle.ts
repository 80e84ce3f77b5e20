import { isSessionError, UnreachableError } from '../api/errors';
import { getInstallationId } from './installationId';
import { pullPages } from './pull';
import { pushQueue } from './push';
import { getChangePeriodIds } from './queue/queuedChange';
import type { SyncContext } from './syncContext';

const TOKEN_REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;

async function reportSyncStatus({ api, localData, storage }: SyncContext): Promise<void> {
  const periodIds = await localData.run(async ({ queue }) => queue.getItems().flatMap(getChangePeriodIds));
  await api.reportSyncStatus({
    installationId: await getInstallationId(storage),
    pendingPeriodIds: [...new Set(periodIds)],
  });
}

async function refreshTokenIfDue({ api, session, clock }: SyncContext): Promise<void> {
  const { token: oldToken, tokenReceivedAt } = session.get();
  const tokenAgeMs = Math.abs(clock.now().getTime() - Date.parse(tokenReceivedAt));
  if (tokenAgeMs < TOKEN_REFRESH_INTERVAL_MS) return;

  const { token } = await api.refreshToken();
  // A password change in the meantime has issued a newer token and invalidated this one.
  if (session.get().token !== oldToken) return;
  await session.update({ token, tokenReceivedAt: clock.now().toISOString() });
}

/** Pushes, pulls, reports what is still unsent, and renews the token. Throws if any of these fails. */
export async function runSyncCycle(context: SyncContext): Promise<void> {
  let pushError: unknown = null;
  try {
    await pushQueue(context);
  } catch (error) {
    if (error instanceof UnreachableError || isSessionError(error)) throw error;
    // One change that the server keeps failing on must not cut the phone off from everyone else's entries.
    pushError = error;
  }
  await pullPages(context);
  await reportSyncStatus(context);
  await refreshTokenIfDue(context);
  if (pushError) throw pushError;
}
