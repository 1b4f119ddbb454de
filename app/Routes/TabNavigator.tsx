import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { CountdownsScreen } from '@Screens/Countdowns/CountdownsScreen';
import { HabitsScreen } from '@Screens/Habits/HabitsScreen';
import { ListsScreen } from '@Screens/Lists/ListsScreen';
import { SettingsScreen } from '@Screens/Settings/SettingsScreen';
import { type ReactNode, useDeferredValue } from 'react';
import { CurvedTabBar } from './Components/CurvedTabBar';
import type { StackScreenProps, TabParams } from './routeParams';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator({ navigation }: StackScreenProps<'Tabs'>): ReactNode {
  // At launch the tabs can be under the restored list, which is then painted first.
  const shouldRender = useDeferredValue(true, navigation.isFocused());
  if (!shouldRender) return null;

  return (
    <Tab.Navigator
      tabBar={(props) => <CurvedTabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Lists" getComponent={() => ListsScreen} />
      <Tab.Screen name="Countdowns" getComponent={() => CountdownsScreen} />
      <Tab.Screen name="Habits" getComponent={() => HabitsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
