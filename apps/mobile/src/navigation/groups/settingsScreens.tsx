import { BusinessFormScreen } from '../../screens/settings/BusinessFormScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { TariffsFormScreen } from '../../screens/settings/TariffsFormScreen';
import { RootStack } from '../rootStack';

export type SettingsParamList = {
  Settings: undefined;
  BusinessForm: undefined;
  TariffsForm: undefined;
};

export const settingsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="BusinessForm" component={BusinessFormScreen} />
    <RootStack.Screen name="TariffsForm" component={TariffsFormScreen} />
  </RootStack.Group>
);
