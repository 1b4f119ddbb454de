import { RADIUS } from '@Constants/layout';
import { useStores } from '@Contexts/StoresContext';
import { useTheme } from '@Contexts/ThemeContext';
import { getLocationName } from '@Hooks/useLocationName';
import { getText } from '@Locales/getText';
import type { StorageLocation } from '@Services/Storage/storage';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from './AppText';
import { Button } from './Button';
import { LocationTile } from './LocationChoices';

interface LocationMoveOfferProps {
  target: StorageLocation;
  listCount: number;
  isPending: boolean;
  onConfirm: (options: { shouldMoveLists: boolean }) => void;
}

export function LocationMoveOffer({
  target,
  listCount,
  isPending,
  onConfirm,
}: LocationMoveOfferProps): ReactElement {
  const { colors } = useTheme();
  const source = useStore(useStores().settings);
  return (
    <>
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        <LocationSummary label={getText('files.location.from')} location={source} />
        <ArrowRight size={20} color={colors.textSecondary} style={styles.arrow} />
        <LocationSummary label={getText('files.location.to')} location={target} />
      </View>
      <AppText isSecondary>{getText('files.location.moveDescription')}</AppText>
      <Button
        label={getText('files.location.move', { count: listCount })}
        disabled={isPending}
        onPress={() => onConfirm({ shouldMoveLists: true })}
      />
      <Button
        variant="secondary"
        label={getText('files.location.switchOnly')}
        disabled={isPending}
        onPress={() => onConfirm({ shouldMoveLists: false })}
      />
    </>
  );
}

interface LocationSummaryProps {
  label: string;
  location: StorageLocation;
}

function LocationSummary({ label, location }: LocationSummaryProps): ReactElement {
  return (
    <View accessible style={styles.summary}>
      <LocationTile location={location} />
      <AppText variant="caption" isSecondary style={styles.label}>
        {label}
      </AppText>
      <AppText weight="semiBold" isCentered numberOfLines={3}>
        {getLocationName(location)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    paddingHorizontal: 8,
    paddingVertical: 16,
    borderRadius: RADIUS.card,
  },
  arrow: { marginTop: 12 },
  summary: { flex: 1, alignItems: 'center' },
  label: { marginTop: 8 },
});
