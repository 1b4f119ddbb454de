import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AboutScreen } from '@Screens/About/AboutScreen';
import { CountdownArchiveScreen } from '@Screens/CountdownArchive/CountdownArchiveScreen';
import { EarlierVersionsScreen } from '@Screens/EarlierVersions/EarlierVersionsScreen';
import { HabitDetailScreen } from '@Screens/HabitDetail/HabitDetailScreen';
import { ImportScreen } from '@Screens/Import/ImportScreen';
import { ListDetailScreen } from '@Screens/ListDetail/ListDetailScreen';
import { NotesScreen } from '@Screens/Notes/NotesScreen';
import { PaywallScreen } from '@Screens/Paywall/PaywallScreen';
import { ReceivedFileScreen } from '@Screens/ReceivedFile/ReceivedFileScreen';
import { RecentlyDeletedScreen } from '@Screens/RecentlyDeleted/RecentlyDeletedScreen';
import { SearchScreen } from '@Screens/Search/SearchScreen';
import { TaskDetailScreen } from '@Screens/TaskDetail/TaskDetailScreen';
import { TimerScreen } from '@Screens/Timer/TimerScreen';
import { TodayScreen } from '@Screens/Today/TodayScreen';
import type { ReactElement } from 'react';
import type { StackParams } from './routeParams';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

// Not a native modal presentation: on iOS that would cover the sheets and the message bar.
const FULL_SCREEN_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 250 } as const;
// From iOS 26 a swipe anywhere goes back, which would compete with swipe to complete.
const EDGE_BACK_OPTIONS = { fullScreenGestureEnabled: false };

/** `getComponent` defers the evaluation of a screen's modules until the screen first opens. */
export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="ListDetail"
        getComponent={() => ListDetailScreen}
        options={EDGE_BACK_OPTIONS}
      />
      <Stack.Screen name="TaskDetail" getComponent={() => TaskDetailScreen} />
      <Stack.Screen name="Notes" getComponent={() => NotesScreen} />
      <Stack.Screen name="Today" getComponent={() => TodayScreen} />
      <Stack.Screen name="Search" getComponent={() => SearchScreen} />
      <Stack.Screen name="CountdownArchive" getComponent={() => CountdownArchiveScreen} />
      <Stack.Screen name="HabitDetail" getComponent={() => HabitDetailScreen} />
      <Stack.Screen name="ReceivedFile" getComponent={() => ReceivedFileScreen} />
      <Stack.Screen name="Import" getComponent={() => ImportScreen} />
      <Stack.Screen name="EarlierVersions" getComponent={() => EarlierVersionsScreen} />
      <Stack.Screen name="RecentlyDeleted" getComponent={() => RecentlyDeletedScreen} />
      <Stack.Screen name="About" getComponent={() => AboutScreen} />
      <Stack.Group screenOptions={FULL_SCREEN_OPTIONS}>
        <Stack.Screen name="Timer" getComponent={() => TimerScreen} />
        <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
