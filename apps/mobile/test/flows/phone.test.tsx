import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  DeviceEventEmitter,
  Keyboard,
  Modal,
  Platform,
  StyleSheet,
  TextInput,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createDelayedResponse } from '../fakes/api/failures';
import {
  createPhone,
  fill,
  findInput,
  openFromMore,
  openNewEntry,
  startSignedIn,
  tap,
} from '../support/renderApp';
import { selectOption } from '../support/selectOption';

const LEAVE_QUESTION = 'Leave without saving?';

/** Declares tests under one platform's preset only. */
function describeOnPlatform(platform, name, declareTests) {
  if (Platform.OS === platform) describe(name, declareTests);
}

async function openExpenseForm(phone = createPhone()) {
  phone.api.addRecord('account');
  await startSignedIn(phone);
  await openNewEntry('Expense');
  await findInput('Amount');
}

async function openChangedExpenseForm() {
  await openExpenseForm();
  await fill('Amount', '500');
}

async function openProductForm() {
  await startSignedIn(createPhone());
  await openFromMore('Products and stock');
  await tap('New product');
  await findInput('Name');
}

/** Android sends the press to an open modal, and otherwise to the app. */
function pressBackButton() {
  const modal = screen.UNSAFE_queryAllByType(Modal).findLast(({ props }) => props.visible);
  return act(async () =>
    modal ? fireEvent(modal, 'requestClose') : DeviceEventEmitter.emit('hardwareBackPress'),
  );
}

/** Returns the value of a style property on the nearest of `element` and its ancestors that has it. */
function getNearestStyleValue(element, property) {
  return (
    StyleSheet.flatten(element.props.style)?.[property] ?? getNearestStyleValue(element.parent, property)
  );
}

describeOnPlatform('android', 'the back button', () => {
  it('leaves an unchanged form', async () => {
    await openExpenseForm();

    await pressBackButton();

    await waitFor(() => expect(screen.queryByLabelText('Amount')).not.toBeOnTheScreen());
  });

  it('closes a sheet and not the form under it', async () => {
    await openExpenseForm();
    await tap('Date');
    await screen.findByText('Yesterday');

    await pressBackButton();

    expect(screen.queryByText('Yesterday')).not.toBeOnTheScreen();
    expect(await findInput('Amount')).toBeOnTheScreen();
  });

  it('asks before it leaves a changed form', async () => {
    await openChangedExpenseForm();

    await pressBackButton();

    expect(screen.getByText(LEAVE_QUESTION)).toBeOnTheScreen();
  });

  it('cancels a dialog and keeps the input', async () => {
    await openChangedExpenseForm();
    await tap('Back');

    await pressBackButton();

    expect(screen.queryByText(LEAVE_QUESTION)).not.toBeOnTheScreen();
    expect(await findInput('Amount')).toHaveDisplayValue('500');
  });
});

describeOnPlatform('android', 'the keyboard on Android', () => {
  it("opens for a form that a sheet opened, once the app's window has the focus", async () => {
    await openExpenseForm();
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(await findInput('Amount'));
    const [, onWindowFocus] = AppState.addEventListener.mock.calls.findLast(([type]) => type === 'focus');

    onWindowFocus();

    expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('current');
  });
});

describeOnPlatform('ios', 'the wheel picker', () => {
  it("draws its options in the theme's text colour", async () => {
    await openProductForm();

    await tap(/^Unit, /);

    expect(screen.UNSAFE_getByType('RNCPicker')).toHaveStyle({ color: '#F2F5FA' });
  });

  it('shows the choice in the field after Done', async () => {
    await openProductForm();

    await selectOption('Unit', 'Bags');

    expect(screen.getByLabelText('Unit, Bags')).toBeOnTheScreen();
  });
});

describeOnPlatform('ios', 'the keyboard on iOS', () => {
  it('stays closed when a prevented swipe back restores the focus under the dialog', async () => {
    await openChangedExpenseForm();
    await tap('Back');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await act(async () => DeviceEventEmitter.emit('keyboardWillShow', {}));

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  it("labels the number pad's button with the app's own text", async () => {
    await openExpenseForm();

    expect(await findInput('Amount')).toHaveProp('inputAccessoryViewButtonLabel', 'Done');
  });
});

describe('typing', () => {
  it('deletes the digit before a group space on backspace', async () => {
    await openExpenseForm();
    await fill('Amount', '1250000');

    fireEvent(await findInput('Amount'), 'keyPress', { nativeEvent: { key: 'Backspace' } });
    await fill('Amount', '1 250000');

    expect(await findInput('Amount')).toHaveDisplayValue('125 000');
  });

  it('keeps every digit of the same number pasted without its space', async () => {
    await openExpenseForm();
    await fill('Amount', '1250');

    await fill('Amount', '1250');

    expect(await findInput('Amount')).toHaveDisplayValue('1 250');
  });

  it("hides a list's summary while its search field has the focus", async () => {
    const phone = createPhone();
    phone.api.addRecord('customer');
    await startSignedIn(phone);
    await openFromMore('Customers');
    const searchInput = await findInput('Search customers');
    await screen.findByText('Customers owe');

    await act(async () => fireEvent(searchInput, 'focus'));

    expect(screen.queryByText('Customers owe')).not.toBeOnTheScreen();
  });
});

describe('a form that waits for the server', () => {
  it('does not offer to discard what it has sent', async () => {
    const phone = createPhone();
    const response = createDelayedResponse();
    phone.api.failOnce(/^PATCH \/business/, response.failure);
    await startSignedIn(phone);
    await openFromMore('Settings');
    await tap('Wage tariffs');
    await fill('Per tonne', '5000');
    await tap('Save');

    await tap('Back');
    await act(async () => response.release());

    expect(screen.queryByText(LEAVE_QUESTION)).not.toBeOnTheScreen();
    expect(await screen.findByText('Per tonne: 5 000')).toBeOnTheScreen();
  });
});

describe('a screen reader', () => {
  beforeEach(() => AccessibilityInfo.announceForAccessibility.mockClear());

  it("hears a field's error", async () => {
    await openExpenseForm();

    await tap('Save');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Amount: This is required');
  });

  it("hears a dialog's question", async () => {
    await openChangedExpenseForm();

    await tap('Back');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(LEAVE_QUESTION);
  });
});

describe('a status bar of 47 points and a home bar of 34', () => {
  beforeAll(() => useSafeAreaInsets.mockReturnValue({ top: 47, right: 0, bottom: 34, left: 0 }));

  it('move the header down', async () => {
    await openExpenseForm();

    expect(getNearestStyleValue(screen.getByLabelText('Back'), 'paddingTop')).toBe(55);
  });

  it("move a form's Save up", async () => {
    await openExpenseForm();

    expect(getNearestStyleValue(screen.getByLabelText('Save'), 'paddingBottom')).toBe(46);
  });

  it("move a sheet's content up", async () => {
    await openExpenseForm();

    await tap('Date');

    expect(getNearestStyleValue(screen.getByLabelText('Close'), 'paddingBottom')).toBe(34);
  });

  it('move the floating button of a pushed screen up', async () => {
    await startSignedIn(createPhone());

    await openFromMore('Customers');

    expect(await screen.findByLabelText('New customer')).toHaveStyle({ bottom: 50 });
  });

  it('leave the floating button above the tab bar in place', async () => {
    await startSignedIn(createPhone());

    expect(await screen.findByLabelText('New entry')).toHaveStyle({ bottom: 16 });
  });
});
