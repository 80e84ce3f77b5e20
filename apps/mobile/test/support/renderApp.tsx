import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../src/App';
import { createFakeDevice } from '../fakes/fakeDevice';
import { createFakeSyncServices } from '../fakes/fakeSyncServices';

/** Returns one phone's stand-ins. Its `api` is the fake server, for arranging and inspecting data. */
export function createPhone({ api, clock, ...deviceOptions } = {}) {
  return { ...createFakeSyncServices({ api, clock }), device: createFakeDevice(deviceOptions) };
}

export function startApp(phone) {
  render(<App services={phone} />);
}

export async function restartApp(phone) {
  await screen.unmountAsync();
  startApp(phone);
}

/** Returns the last match, which is the one in an open sheet or dialog if there is one. */
function getControl(name) {
  const isControl = (element) => typeof element.type === 'string' && element.props.onClick !== undefined;
  const findControl = (element) =>
    element === null || isControl(element) ? element : findControl(element.parent);
  const matches = [...screen.queryAllByLabelText(name), ...screen.queryAllByText(name)];
  const control = matches.map(findControl).findLast(Boolean);
  if (!control) throw new Error(`no control has the label or text ${name}`);
  return control;
}

/** Waits for the control whose label, or one whole line of whose text, is `name`, and presses it. */
export async function tap(name) {
  const control = await waitFor(() => getControl(name));
  // The handler's promise is not awaited: it may be waiting for a dialog that a later step answers.
  await act(async () => void fireEvent.press(control));
}

export async function findInput(label) {
  return waitFor(() => {
    const input = screen.getAllByLabelText(label).findLast(({ type }) => type === 'TextInput');
    if (!input) throw new Error(`no input has the label ${label}`);
    return input;
  });
}

export async function fill(label, text) {
  const input = await findInput(label);
  await act(async () => fireEvent.changeText(input, text));
}

/** Waits until the summary card or form total named `label` contains `text`. */
export function waitForFigure(label, text) {
  return waitFor(() =>
    expect(screen.getAllByLabelText(label).find(({ props }) => props.role === 'group')).toHaveTextContent(
      text,
      { exact: false },
    ),
  );
}

export async function submitCredentials({ login, password }) {
  await fill('Login', login);
  await fill('Password', password);
  await tap('Sign in');
}

/** Starts the app and signs in, up to Home. */
export async function startSignedIn(phone, member = phone.api.owner) {
  startApp(phone);
  await submitCredentials(member);
  await screen.findByLabelText('Home');
}

export async function openNewEntry(kindLabel) {
  await tap('New entry');
  await tap(kindLabel);
}

export async function openFromMore(title) {
  await tap('More');
  await tap(title);
}

export function setOnline(phone, isOnline) {
  return act(async () => phone.network.setOnline(isOnline));
}

/** Sends the app to the background and back, which syncs. */
export function returnToForeground(phone) {
  return act(async () => {
    phone.appState.setForeground(false);
    phone.appState.setForeground(true);
  });
}

/** Returns the fake server's records of one entity, oldest first. */
export function listServerRecords(phone, entity) {
  return [...phone.api.state.records[entity].values()];
}
