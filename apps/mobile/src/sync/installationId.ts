import { v4 as createUuid } from 'uuid';

import type { KeyValueStorage } from './services';

const INSTALLATION_ID_KEY = 'installation-id';

/** Tells this phone's reports from those of the member's other phones. It lasts as long as the queue does. */
export async function getInstallationId(storage: KeyValueStorage): Promise<string> {
  const storedId = await storage.getItem(INSTALLATION_ID_KEY);
  if (storedId !== null) return storedId;
  const id = createUuid();
  await storage.setItem(INSTALLATION_ID_KEY, id);
  return id;
}
