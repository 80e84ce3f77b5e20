import AxeBuilder from '@axe-core/playwright';

import { expect, test } from '../support/demoFixtures';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
// A browser keeps inactive tabs in the document. A phone detaches them.
const COVERED_SCREENS = '[aria-hidden=true]';

/** Waits until `loadedText` is on the screen, then reports each violation with its element. */
async function checkScreen(phone, loadedText) {
  await expect(phone.getByText(loadedText).first()).toBeVisible();
  await phone.page.evaluate(() =>
    Promise.allSettled(document.getAnimations().map(({ finished }) => finished)),
  );
  const { violations } = await new AxeBuilder({ page: phone.page })
    .withTags(WCAG_TAGS)
    .exclude(COVERED_SCREENS)
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
  expect.soft(findings, `the screen with "${loadedText}"`).toEqual([]);
}

for (const theme of ['dark', 'light']) {
  test.describe(`in the ${theme} theme`, () => {
    test.use({ theme });

    test('the main screens have no WCAG violation', async ({ phone, owner }) => {
      await checkScreen(phone, 'Sign in');
      await phone.signIn(owner);

      const loadedTextsByTab = {
        Quarry: 'Extracted',
        Crusher: 'Produced',
        Enterprise: 'Loans',
        More: 'Management',
        Home: 'Customers owe',
      };
      for (const [tab, loadedText] of Object.entries(loadedTextsByTab)) {
        await phone.openTab(tab);
        await checkScreen(phone, loadedText);
      }

      for (const kind of ['sale', 'expense', 'payment_in', 'production']) {
        await phone.openNewEntry(kind);
        await expect(phone.page.getByRole('dialog')).toBeHidden();
        await checkScreen(phone, 'Add a note');
        await phone.goBack();
      }

      const loadedTextsByTitle = {
        Customers: 'Debtors',
        Workers: 'No division',
        'Products and stock': 'Qum',
        Staff: /foreman/,
        'Close period': 'Check data',
        'Change log': 'Today',
      };
      for (const [title, loadedText] of Object.entries(loadedTextsByTitle)) {
        await phone.openFromMore(title);
        await checkScreen(phone, loadedText);
        await phone.goBack();
      }

      await phone.setAirplaneMode(true);
      await phone.openTab('Enterprise');
      await phone.tap('Monthly report');
      await checkScreen(phone, 'By division');
    });
  });
}
