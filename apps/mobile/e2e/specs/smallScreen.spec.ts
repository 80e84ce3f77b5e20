import { expect, test } from '../support/fixtures';

/** A 360×640 phone, less a keyboard of 280 points. A browser has no keyboard, so the window shrinks instead. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 360, height: 360 };

test.beforeEach(async ({ phone, owner }) => {
  await phone.signIn(owner);
  await phone.openNewEntry('sale');
  await phone.page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
  await phone.tap('Add a note');
});

test('the last field and Save both fit above the keyboard', async ({ phone }) => {
  await phone.getByRole('textbox', 'Note').scrollIntoViewIfNeeded();

  await expect(phone.getByRole('textbox', 'Note')).toBeInViewport({ ratio: 1 });
  await expect(phone.getByRole('button', 'Save sale')).toBeInViewport({ ratio: 1 });
});

test('the first error scrolls into view', async ({ phone }) => {
  await phone.tap('Save sale');

  await expect(phone.getByText('A credit sale needs a customer')).toBeInViewport();
});
