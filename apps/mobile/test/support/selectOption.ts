import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { tap } from './renderApp';

function getPicker(label) {
  const picker = screen.UNSAFE_queryAllByType(Picker).find(({ props }) => props.accessibilityLabel === label);
  if (!picker) throw new Error(`no picker has the label ${label}`);
  return picker;
}

/** Chooses in the phone's own picker, which iOS shows in a sheet. */
export async function selectOption(label, optionLabel) {
  if (Platform.OS === 'ios') await tap(new RegExp(`^${label}, `));
  const picker = await waitFor(() => getPicker(label));
  const index = picker.props.children.findIndex(({ props }) => props.label === optionLabel);
  await act(async () => fireEvent(picker, 'valueChange', index, index));
  if (Platform.OS === 'ios') await tap('Done');
}
