import { test as baseTest, expect } from '@playwright/test';

import { createApiSession, generateCredentials } from './apiSession';
import { startFakeTelegramServer } from './fakeTelegramServer';
import { createTranslator, openPhone } from './phone';
import { startServer } from './server';

export { expect };

export const test = baseTest.extend({
  language: ['en', { option: true }],
  theme: ['dark', { option: true }],

  telegram: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here
    async ({}, provide) => {
      const telegram = await startFakeTelegramServer();
      await provide(telegram);
      telegram.stop();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ telegram }, provide, { project }) => {
      const server = await startServer('src/main.ts', {
        CORS_ORIGINS: project.use.baseURL,
        TELEGRAM_API_URL: telegram.url,
        TELEGRAM_BOT_TOKEN: '1:test',
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  t: ({ language }, provide) => provide(createTranslator(language)),

  /** The API session of an owner made by the `create-owner` command, whose business is not set up. */
  newOwner: async ({ server }, provide) => {
    const credentials = generateCredentials();
    const commandArguments = ['--login', credentials.login, '--name', 'Dilshod'];
    await server.runCommand('src/cli/createOwner.ts', commandArguments, {
      OWNER_PASSWORD: credentials.password,
    });
    await provide(await createApiSession(server.url, credentials));
  },

  /** The API session of an owner whose business is set up and empty. */
  owner: async ({ newOwner }, provide) => {
    const divisions = ['quarry', 'crusher', 'enterprise'];
    await newOwner.callApi('PATCH', '/business', {
      name: 'Test Quarry',
      divisions,
      onboardingDismissed: true,
    });
    await provide(newOwner);
  },

  /** Opens another signed-out phone. An uncaught error on any phone fails the test. */
  openPhone: async ({ browser, baseURL, server, language, theme, t }, provide) => {
    const contexts = [];
    const uncaughtErrors = [];
    await provide(async () => {
      const origins = [{ origin: baseURL, localStorage: [{ name: 'preference:theme', value: theme }] }];
      const context = await browser.newContext({ locale: language, storageState: { cookies: [], origins } });
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      contexts.push(context);
      return openPhone(context, server.url, t);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  /** A signed-out phone. */
  phone: async ({ openPhone }, provide) => provide(await openPhone()),
});
