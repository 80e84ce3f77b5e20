import { waitFor } from '@testing-library/react-native';

import { createPhone, fill, findInput, listServerRecords, tap } from './renderApp';
import { addWorkRecords } from './workBusiness';

/** Returns a signed-out `phone` together with the records and builders of `addWorkRecords`. */
export function createWorkPhone() {
  const phone = createPhone();
  return { phone, ...addWorkRecords(phone.api) };
}

/** Like `createWorkPhone`, with 1 000 t of gravel in stock since January. */
export function createStockedPhone() {
  const fixture = createWorkPhone();
  fixture.addExtraction({ date: '2026-01-01' });
  return fixture;
}

export async function fillGravelSale({ qty = '10', price = '50000' } = {}) {
  await tap('Choose a customer');
  await tap('Nurafshon Beton');
  await tap('Gravel');
  await fill('Quantity', qty);
  await fill('Price', price);
  await tap('Akmal');
}

export async function addNote(note) {
  await tap('Add a note');
  await fill('Note', note);
}

/** Waits until the fake server's entries of `kind` match `expectedEntries`, oldest first. */
export function waitForServerEntries(phone, kind, expectedEntries) {
  return waitFor(() =>
    expect(listServerRecords(phone, 'entry').filter((entry) => entry.kind === kind)).toMatchObject(
      expectedEntries,
    ),
  );
}

export async function waitForInputValue(label, expectedValue) {
  const input = await findInput(label);
  await waitFor(() => expect(input).toHaveDisplayValue(expectedValue));
}
