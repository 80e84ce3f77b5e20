import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { RootStack } from '../rootStack';

export type SettingsParamList = {
  Settings: undefined;
};

export const settingsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
  </RootStack.Group>
);
