import { act, screen, waitFor } from '@testing-library/react-native';

import { createPhone, returnToForeground, startSignedIn, tap } from '../support/renderApp';
import { countRequests, createQuarry } from '../sync/fixtures';

/** A component that renders gives new props to the elements that it returns. */
function listElements() {
  return screen.UNSAFE_root.findAll(() => true).map(({ type, props }) => ({ type, props }));
}

/** Also runs the timers of the last transition, whose end renders the tab bar. */
async function visitEveryTab() {
  jest.useFakeTimers();
  for (const tab of ['Quarry', 'Crusher', 'Enterprise', 'More', 'Home']) await tap(tab);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  jest.useRealTimers();
}

async function syncAfterOneMinute(phone) {
  const cycleCount = countRequests(phone.api, 'PUT /sync/status');
  phone.clock.advanceBy(60_000);
  await returnToForeground(phone);
  await waitFor(() => expect(countRequests(phone.api, 'PUT /sync/status')).toBeGreaterThan(cycleCount));
}

it('renders only the time on Home again after a sync with no changes', async () => {
  const { api, buildSale, buildExpense } = createQuarry();
  api.addRecord('entry', buildSale());
  api.addRecord('entry', buildExpense());
  const phone = createPhone({ api });
  await startSignedIn(phone);
  await visitEveryTab();
  await syncAfterOneMinute(phone);
  const oldProps = new Set(listElements().map(({ props }) => props));

  await syncAfterOneMinute(phone);

  expect(screen.getByText(/12:02/)).toBeOnTheScreen();
  expect(listElements().flatMap(({ type, props }) => (oldProps.has(props) ? [] : [type]))).toEqual([]);
});
