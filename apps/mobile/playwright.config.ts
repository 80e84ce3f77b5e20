import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

const PREVIEW_PORT = 8099;
// Set PREVIEW_URL to use a preview that is already running, instead of building one.
const runningPreviewUrl = process.env.PREVIEW_URL;

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };

function defineScreenshotProject(language, options) {
  return { name: `screenshots-${language}`, testDir: 'e2e/screenshots', use: { language, ...options } };
}

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: LARGE_PHONE,
    timezoneId: 'Asia/Tashkent',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/specs' },
    defineScreenshotProject('en'),
    defineScreenshotProject('ru', { viewport: SMALL_PHONE, hasExtremeData: true }),
    defineScreenshotProject('uz', { theme: 'light' }),
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npm run export && npm run serve -- --port ${PREVIEW_PORT}`,
        cwd: 'dev/preview',
        port: PREVIEW_PORT,
        timeout: 900_000,
      },
});
