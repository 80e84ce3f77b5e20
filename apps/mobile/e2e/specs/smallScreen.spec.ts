import { expect, test } from '../support/fixtures';

/** A 360×640 phone, less a keyboard of 280 points. A browser has no keyboard, so the window shrinks instead. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 360, height: 360 };

test.describe('a form with the keyboard open', () => {
  test.beforeEach(async ({ phone, owner }) => {
    await phone.signIn(owner);
    await phone.openNewEntry('sale');
    await phone.page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
  });

  test('the focused last field and Save both stay above the keyboard', async ({ phone }) => {
    await phone.tap('Add a note');

    await expect(phone.getByRole('textbox', 'Note')).toBeFocused();
    await expect(phone.getByRole('textbox', 'Note')).toBeInViewport({ ratio: 1 });
    await expect(phone.getByRole('button', 'Save sale')).toBeInViewport({ ratio: 1 });
  });

  test('the first error scrolls into view', async ({ phone }) => {
    await phone.tap('Add a note');
    await phone.tap('Save sale');

    await expect(phone.getByText('A credit sale needs a customer')).toBeInViewport();
  });
});

test('the All chip shares its line with the last option', async ({ phone, owner }) => {
  const name = 'Washed and graded gravel of the highest quality';
  await owner.addRecord('product', { name, unit: 't' });
  await phone.page.setViewportSize({ width: 360, height: 640 });
  await phone.signIn(owner);
  await phone.openNewEntry('sale');
  await expect(phone.getByRole('radio', name)).toBeVisible();

  const optionBox = await phone.getByRole('radio', name).boundingBox();
  const allBox = await phone.getByRole('button', 'Product: show all').boundingBox();

  expect(allBox.y).toBe(optionBox.y);
});
