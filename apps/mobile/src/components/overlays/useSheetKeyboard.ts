import { useEffect } from 'react';
import { AppState, Keyboard, Platform, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

/**
 * Android ignores a request for the keyboard until the app's window has the focus back from the sheet's. The
 * `autoFocus` field of a form that the sheet opened would have a cursor and no keyboard.
 */
function showKeyboardOnWindowFocus(): void {
  const subscription = AppState.addEventListener('focus', () => {
    subscription.remove();
    if (TextInput.State.currentlyFocusedInput()) KeyboardController.setFocusTo('current');
  });
}

/** Hides the keyboard when a sheet opens, and shows it for a field that takes the focus as the sheet closes. */
export function useSheetKeyboard(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    return Platform.OS === 'android' ? showKeyboardOnWindowFocus : undefined;
  }, [isOpen]);
}
