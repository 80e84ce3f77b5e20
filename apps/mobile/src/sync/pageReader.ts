import type { ApiClient } from '../api/apiClient';
import type { SyncPage } from '../api/types';

/** Returns `getSyncPage` for one pull. It reads one page ahead, which downloads while the caller stores its page. */
export function createPageReader(api: ApiClient): ApiClient['getSyncPage'] {
  let nextRequest: { cursor: number; page: Promise<SyncPage> } | null = null;

  return async (cursor) => {
    const page = await (nextRequest?.cursor === cursor ? nextRequest.page : api.getSyncPage(cursor));
    nextRequest = page.hasMore ? { cursor: page.cursor, page: api.getSyncPage(page.cursor) } : null;
    // The caller receives the failure if it asks for that page.
    nextRequest?.page.catch(() => undefined);
    return page;
  };
}
