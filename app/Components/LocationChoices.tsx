import { CARD_GAP } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import { getLocationName } from '@Hooks/useLocationName';
import { getText } from '@Locales/getText';
import { APP_STORAGE_ROOT, type StorageLocation } from '@Services/Storage/storage';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Cloud from 'lucide-react-native/icons/cloud';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Spinner } from './Spinner';
import { TileCard } from './TileCard';

const APP_LOCATION: StorageLocation = { storageRoot: APP_STORAGE_ROOT, storageName: null };

function isAppLocation(location: StorageLocation): boolean {
  return location.storageRoot === APP_STORAGE_ROOT;
}

export function LocationTile({ location }: { location: StorageLocation }): ReactElement {
  return isAppLocation(location) ? (
    <IconTile icon={Smartphone} hueId="teal" />
  ) : (
    <IconTile icon={Cloud} hueId="blue" />
  );
}

interface LocationChoicesProps {
  isPending: boolean;
  onChoose: (location: StorageLocation) => void;
  onPick: () => void;
}

export function LocationChoices({
  isPending,
  onChoose,
  onPick,
}: LocationChoicesProps): ReactElement {
  const { colors } = useTheme();
  const current = useStore(useStores().settings);
  const locations = isAppLocation(current) ? [current] : [APP_LOCATION, current];

  return (
    <>
      <View style={styles.cards}>
        {locations.map((location) => (
          <TileCard
            key={location.storageRoot}
            role="radio"
            aria-checked={location === current}
            tile={<LocationTile location={location} />}
            title={getLocationName(location)}
            subtitle={getText(
              isAppLocation(location)
                ? 'files.location.appDescription'
                : 'files.location.pickedDescription',
            )}
            indicator={location === current && <Check size={20} color={colors.accent} />}
            disabled={isPending}
            onPress={() => onChoose(location)}
          />
        ))}
        <TileCard
          tile={<IconTile icon={FolderOpen} hueId="amber" />}
          title={getText(
            isAppLocation(current) ? 'files.location.pick' : 'files.location.pickAnother',
          )}
          subtitle={getText('files.location.pickDescription')}
          indicator={
            isPending ? <Spinner /> : <ChevronRight size={18} color={colors.textSecondary} />
          }
          disabled={isPending}
          onPress={() => onPick()}
        />
      </View>
      <AppText variant="caption" isSecondary>
        {getText('files.location.hint')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ cards: { gap: CARD_GAP } });
