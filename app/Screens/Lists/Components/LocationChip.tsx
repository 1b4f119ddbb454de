import { Chip } from '@Components/Chip';
import { Touchable } from '@Components/Touchable';
import { MIN_HIT_SIZE } from '@Constants/layout';
import { useTheme } from '@Contexts/ThemeContext';
import { useIsAppLocation } from '@Hooks/useIsAppLocation';
import { useLocationName } from '@Hooks/useLocationName';
import { getText } from '@Locales/getText';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { OpenSheetProps } from './ListsSheet';

export function LocationChip({ onOpenSheet }: OpenSheetProps): ReactElement {
  const { id: themeId, colors, hues } = useTheme();
  const name = useLocationName();
  const isAppLocation = useIsAppLocation();
  return (
    <Touchable
      aria-label={getText('lists.location', { name })}
      onPress={() => onOpenSheet({ kind: 'location' })}
      style={styles.hitArea}
    >
      <Chip
        icon={isAppLocation ? Smartphone : Cloud}
        label={name}
        hue={hues[themeId]}
        size="large"
        trailing={<ChevronDown size={14} color={colors.accent} />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hitArea: {
    minHeight: MIN_HIT_SIZE,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
