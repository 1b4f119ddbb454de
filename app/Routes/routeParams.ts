import type { ListKey } from '@Domain/list';
import type { ProFeature } from '@Domain/proFeature';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Lists: undefined;
  Countdowns: { countdownId: string } | undefined;
  Habits: undefined;
  Settings: { isWidgetPickerOpen: boolean } | undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ListDetail: { listKey: ListKey; focusQuickAdd?: boolean };
  TaskDetail: { listKey: ListKey; taskId: string };
  Notes: { listKey: ListKey; taskId: string };
  /** Without parameters, shows the active timer. */
  Timer: { listKey: ListKey; taskId: string; subtaskId: string | null } | undefined;
  Today: undefined;
  Search: undefined;
  CountdownArchive: undefined;
  HabitDetail: { habitId: string };
  Paywall: { feature: ProFeature } | undefined;
  ReceivedFile: undefined;
  Import: undefined;
  EarlierVersions: { listKey: ListKey };
  RecentlyDeleted: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<keyof StackParams>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
