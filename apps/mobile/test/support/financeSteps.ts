import { screen, waitFor } from '@testing-library/react-native';

import { createPhone, listServerRecords, startSignedIn, tap } from './renderApp';

/** Opens the Enterprise tab with the worked month. `arrangeServer` may return the member to sign in as. */
export async function openEnterprise(arrangeServer = () => {}) {
  const phone = createPhone();
  phone.api.addWorkedMonth();
  await startSignedIn(phone, arrangeServer(phone.api));
  await tap('Enterprise');
  await screen.findByText('Monthly report');
  return phone;
}

/** Waits until the tile or row named `title` contains `text`. */
export function waitForRow(title, text) {
  return waitFor(() =>
    expect(screen.getByRole('button', { name: title })).toHaveTextContent(text, { exact: false }),
  );
}

/** Waits until the newest entries on the server match `expected`, oldest first. */
export function waitForNewestEntries(phone, expected) {
  return waitFor(() =>
    expect(listServerRecords(phone, 'entry').slice(-expected.length)).toMatchObject(expected),
  );
}

/** Waits until the server's entries of `kind` match `expected`. */
export function waitForEntriesOfKind(phone, kind, expected) {
  return waitFor(() =>
    expect(listServerRecords(phone, 'entry').filter((entry) => entry.kind === kind)).toMatchObject(expected),
  );
}
