import path from 'node:path';

import { createApiSession } from './apiSession';
import { addExtremeData } from './extremeData';
import { expect, test as e2eTest } from './fixtures';
import { startServer } from './server';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
/** Longer than the longest transition of a sheet or screen. */
const ANIMATION_TIMEOUT_MS = 500;

export { expect };

/** Like the end-to-end fixtures, but the server is the dev entry point with its demo business. */
export const test = e2eTest.extend({
  hasExtremeData: [false, { option: true, scope: 'worker' }],

  server: [
    async ({ hasExtremeData }, provide) => {
      const server = await startServer('dev/main.ts');
      const [, password] = await server.waitForOutput(/Password: (\S+)/);
      const signInAs = (login) => createApiSession(server.url, { login, password });
      if (hasExtremeData) await addExtremeData(await signInAs('owner'));
      await provide({ ...server, signInAs });
      await server.stop();
    },
    { scope: 'worker' },
  ],

  owner: async ({ server }, provide) => provide(await server.signInAs('owner')),
  accountant: async ({ server }, provide) => provide(await server.signInAs('accountant')),
  foreman: async ({ server }, provide) => provide(await server.signInAs('foreman')),

  /** The owner of a business that is set up and has no records. */
  emptyOwner: async ({ newOwner }, provide) => {
    await newOwner.callApi('PATCH', '/business', {
      name: 'Yangi Karyer',
      divisions: ['quarry', 'crusher', 'enterprise'],
    });
    await provide(newOwner);
  },

  /** Saves the phone's screen as `screenshots/<language>/<name>.png`, once any toast is gone, unless `showsToast`. */
  capture: async ({ phone, language }, provide) => {
    await provide(async (name, { showsToast = false } = {}) => {
      await expect(phone.page.getByRole('status')).toBeVisible({ visible: showsToast });
      await phone.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await phone.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, language, `${name}.png`) });
    });
  },
});
