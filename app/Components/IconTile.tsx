import { RADIUS } from '@Constants/layout';
import { applyOpacity } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import type { ThemeId } from '@Domain/themeId';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface IconTileProps {
  icon: LucideIcon;
  /** Defaults to the current theme. */
  hueId?: ThemeId;
  size?: number;
}

export function IconTile({ icon: Icon, hueId, size = 44 }: IconTileProps): ReactElement {
  const theme = useTheme();
  const { foreground } = theme.hues[hueId ?? theme.id];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: applyOpacity(foreground, 0.16) },
      ]}
    >
      <Icon size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tile },
});
