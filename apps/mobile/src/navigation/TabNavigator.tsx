import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { hasAnyGrant, hasGrant, type Division } from '@toshdaftar/domain';
import type { ReactElement } from 'react';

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

export function TabNavigator(): ReactElement {
  const { member, business } = useSession();
  const hasTab = (division: Division): boolean =>
    business.divisions.includes(division) && hasGrant(member, division, 'view');

  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Home" component={hasAnyGrant(member) ? HomeScreen : NoAccessScreen} />
      {hasTab('quarry') && <Tabs.Screen name="Quarry" component={QuarryScreen} />}
      {hasTab('crusher') && <Tabs.Screen name="Crusher" component={CrusherScreen} />}
      {hasTab('enterprise') && <Tabs.Screen name="Enterprise" component={EnterpriseScreen} />}
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
