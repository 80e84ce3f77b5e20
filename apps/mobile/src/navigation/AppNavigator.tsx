import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import type { StackNavigationOptions } from '@react-navigation/stack';
import { isBusinessSetUp, isOwner } from '@toshdaftar/domain';
import { useState, type ReactElement } from 'react';

import { useSession } from '../hooks/data/useSession';
import { FirstSyncScreen } from '../screens/auth/FirstSyncScreen';
import { BusinessSetupScreen } from '../screens/setup/BusinessSetupScreen';
import { useColors, useThemeScheme } from '../theme';
import { auditScreens } from './groups/auditScreens';
import { customerScreens } from './groups/customerScreens';
import { documentScreens } from './groups/documentScreens';
import { entryScreens } from './groups/entryScreens';
import { financeScreens } from './groups/financeScreens';
import { productScreens } from './groups/productScreens';
import { reportScreens } from './groups/reportScreens';
import { settingsScreens } from './groups/settingsScreens';
import { staffScreens } from './groups/staffScreens';
import { workScreens } from './groups/workScreens';
import { workerScreens } from './groups/workerScreens';
import { RootStack } from './rootStack';
import { TabNavigator } from './TabNavigator';

// Each screen draws its own header.
const SCREEN_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

const mainScreens = (
  <>
    <RootStack.Screen name="Tabs" component={TabNavigator} />
    {auditScreens}
    {customerScreens}
    {documentScreens}
    {entryScreens}
    {financeScreens}
    {productScreens}
    {reportScreens}
    {settingsScreens}
    {staffScreens}
    {workScreens}
    {workerScreens}
  </>
);

/** The screens of a signed-in member. */
export function AppNavigator({ isReplicaComplete }: { isReplicaComplete: boolean }): ReactElement {
  const { member, business } = useSession();
  const { background } = useColors();
  const theme = {
    ...DarkTheme,
    dark: useThemeScheme() === 'dark',
    colors: { ...DarkTheme.colors, background },
  };

  // A later rebuild of the replica leaves the screens mounted, so that an open form keeps its input.
  const [hasFinishedFirstSync, setHasFinishedFirstSync] = useState(isReplicaComplete);
  if (isReplicaComplete && !hasFinishedFirstSync) setHasFinishedFirstSync(true);

  const chooseScreens = (): ReactElement => {
    if (!hasFinishedFirstSync) return <RootStack.Screen name="FirstSync" component={FirstSyncScreen} />;
    if (isOwner(member) && !isBusinessSetUp(business)) {
      return <RootStack.Screen name="BusinessSetup" component={BusinessSetupScreen} />;
    }
    return mainScreens;
  };

  return (
    <NavigationContainer theme={theme}>
      <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>{chooseScreens()}</RootStack.Navigator>
    </NavigationContainer>
  );
}
