import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';
import { createInstance } from 'i18next';

const LOCALES_DIRECTORY = path.resolve(__dirname, '../../src/i18n/locales');
// A sheet is modal at once, but gets its dialog role only when it has faded in.
const FRONT_LAYER = 'body:not(:has([aria-modal=true]:not([role=alertdialog]))), [role=dialog]';

export function createTranslator(language) {
  const directory = path.join(LOCALES_DIRECTORY, language);
  const areas = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      path.parse(fileName).name,
      JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
    ]);
  const i18n = createInstance();
  const resources = { [language]: { translation: Object.fromEntries(areas) } };
  i18n.init({ lng: language, initAsync: false, resources, interpolation: { escapeValue: false } });
  return i18n.t;
}

/** Runs in the page. Playwright's own offline mode would also stop the app itself from reloading. */
function installAirplaneMode() {
  Object.defineProperty(navigator, 'onLine', {
    get() {
      return sessionStorage.getItem('airplaneMode') !== 'true';
    },
  });
}

/** Opens the app in a browser context of its own, which has its own storage as a phone has. */
export async function openPhone(context, apiUrl, t) {
  const page = await context.newPage();
  const isApiUrl = (url) => url.origin === apiUrl;
  await context.addInitScript(installAirplaneMode);
  await page.goto(`/?apiUrl=${apiUrl}`);

  /** Matches only on the front screen, or in the open sheet if there is one. */
  const locate = (query) =>
    query(page.locator(FRONT_LAYER)).and(page.locator(':not([aria-hidden=true] *):visible'));
  const getByRole = (role, name?) => locate((root) => root.getByRole(role, { name, exact: true }));

  const phone = {
    page,
    getByRole,
    getByText: (text) => locate((root) => root.getByText(text, { exact: true })),
    /** A list row, card or other button whose text contains `text`. */
    getRow: (text) => getByRole('button').filter({ hasText: text }),
    /** A summary card or a form's total. */
    getFigure: (label) => getByRole('group', label),

    /** Taps the first control whose label, or one whole line of whose text, is `name`. */
    tap(name) {
      const controls = '[role=button], [role=radio], [role=checkbox]';
      const ownLabel = page.getByLabel(name, { exact: true });
      const ownText = page.locator(controls).filter({ has: page.getByText(name, { exact: true }) });
      return locate((root) => root.locator(controls).and(ownLabel.or(ownText)))
        .first()
        .click();
    },
    fill: (label, text) => getByRole('textbox', label).fill(text),
    /** Chooses in the phone's own picker. */
    select: (label, optionLabel) => getByRole('combobox', label).selectOption({ label: optionLabel }),
    openTab: (name) => getByRole('tab', name).click(),
    goBack: () => phone.tap(t('common.back')),

    async openFromMore(title) {
      await phone.openTab(t('more.title'));
      await phone.tap(title);
    },
    async openNewEntry(kind) {
      await phone.tap(t('home.newEntry'));
      await expect(page.getByRole('dialog')).toBeVisible();
      await phone.tap(t(`terms.kinds.${kind}`));
    },
    async submitCredentials({ login, password }) {
      await phone.fill(t('auth.login'), login);
      await phone.fill(t('auth.password'), password);
      await phone.tap(t('auth.signIn'));
    },
    async signIn(credentials) {
      await phone.submitCredentials(credentials);
      await expect(getByRole('tab', t('home.tab'))).toBeVisible({ timeout: 90_000 });
    },
    async setAirplaneMode(isEnabled) {
      if (isEnabled) await context.route(isApiUrl, (route) => route.abort('internetdisconnected'));
      else await context.unroute(isApiUrl);
      await page.evaluate((value) => {
        sessionStorage.setItem('airplaneMode', String(value));
        dispatchEvent(new Event(value ? 'offline' : 'online'));
      }, isEnabled);
    },
    /** Makes every read of the local database fail, or succeed again. */
    setReadFault: (isEnabled) =>
      page.evaluate((value) => sessionStorage.setItem('hasReadFault', String(value)), isEnabled),
    restartApp: () => page.reload(),
    /** Runs `action` and returns what it handed to the share sheet. */
    async captureSharedFile(action) {
      const [download] = await Promise.all([page.waitForEvent('download'), action()]);
      return { fileName: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
    },
  };
  return phone;
}
