import { CREATE_BUTTON_SIZE } from '@Constants/layout';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TabParams } from '../routeParams';
import { CreateButton } from './CreateButton';
import { TabBarShape } from './TabBarShape';
import { TabButton } from './TabButton';

export function CurvedTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const tabButtons = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      tabName={route.name as keyof TabParams}
      isSelected={index === state.index}
      onPress={() => navigation.navigate(route.name)}
    />
  ));

  return (
    <View style={styles.container}>
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <TabBarShape />
        <View role="tablist" style={styles.tabs}>
          <View style={styles.half}>{tabButtons.slice(0, 2)}</View>
          <View style={styles.half}>{tabButtons.slice(2)}</View>
        </View>
      </View>
      <CreateButton />
    </View>
  );
}

const styles = StyleSheet.create({
  // The container includes the raised half of the button, so that all of it receives touches.
  container: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'box-none' },
  bar: { marginTop: CREATE_BUTTON_SIZE / 2 },
  tabs: { flexDirection: 'row', gap: CREATE_BUTTON_SIZE + 4, paddingHorizontal: 4 },
  half: { flex: 1, flexDirection: 'row' },
});
