import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { hasAnyGrant, hasGrant, type Division } from '@toshdaftar/domain';
import type { PropsWithChildren, ReactElement } from 'react';

import { IsTabSelectedContext } from '../hooks/data/IsTabSelectedContext';
import { useSession } from '../hooks/data/useSession';
import { CrusherScreen } from '../screens/crusher/CrusherScreen';
import { EnterpriseScreen } from '../screens/enterprise/EnterpriseScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { NoAccessScreen } from '../screens/home/NoAccessScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { QuarryScreen } from '../screens/quarry/QuarryScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

/** The selected tab stays selected beneath a form, so it has the new figures when the form closes. */
function TabLayout({ routeKey, children }: PropsWithChildren<{ routeKey: string }>): ReactElement {
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  return <IsTabSelectedContext value={isSelected}>{children}</IsTabSelectedContext>;
}

export function TabNavigator(): ReactElement {
  const { member, business } = useSession();
  const hasTab = (division: Division): boolean =>
    business.divisions.includes(division) && hasGrant(member, division, 'view');

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <TabLayout routeKey={route.key}>{children}</TabLayout>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={hasAnyGrant(member) ? HomeScreen : NoAccessScreen} />
      {hasTab('quarry') && <Tabs.Screen name="Quarry" component={QuarryScreen} />}
      {hasTab('crusher') && <Tabs.Screen name="Crusher" component={CrusherScreen} />}
      {hasTab('enterprise') && <Tabs.Screen name="Enterprise" component={EnterpriseScreen} />}
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
