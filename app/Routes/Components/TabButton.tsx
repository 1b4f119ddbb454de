import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Touchable';
import { MIN_HIT_SIZE, TAB_BAR_HEIGHT } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { getText } from '@Locales/getText';
import Flame from 'lucide-react-native/icons/flame';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TabParams } from '../routeParams';

const TAB_ICONS = { Lists: FolderOpen, Countdowns: Hourglass, Habits: Flame, Settings };

interface TabButtonProps {
  tabName: keyof TabParams;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ tabName, isSelected, onPress }: TabButtonProps): ReactElement {
  const { colors } = useTheme();
  const Icon = TAB_ICONS[tabName];
  const label = getText(`common.tabs.${tabName}`);
  const color = isSelected ? colors.onTabBar : colors.onTabBarSecondary;
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      {isSelected && (
        <View style={[styles.indicator, { backgroundColor: colors.onTabBarAccent }]} />
      )}
      <Icon size={23} color={color} />
      <AppText variant="micro" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    minWidth: MIN_HIT_SIZE,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    gap: 3,
    paddingTop: 12,
  },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 28,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
});
