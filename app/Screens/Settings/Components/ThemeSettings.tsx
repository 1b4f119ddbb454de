import { SegmentedControl } from '@Components/SegmentedControl';
import { ThemeSwatches } from '@Components/ThemeSwatches';
import { useStores } from '@Contexts/StoresContext';
import { isPremiumTheme, type ThemeId } from '@Domain/themeId';
import { useProGate } from '@Hooks/useProGate';
import { getText } from '@Locales/getText';
import { APPEARANCES } from '@Stores/settingsStore';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

export function ThemeSettings(): ReactElement {
  const { settings } = useStores();
  const { isPro, requirePro } = useProGate();
  const selectedAppearance = useStore(settings, (state) => state.appearance);
  const selectedThemeId = useStore(settings, (state) => state.themeId);

  function selectTheme(themeId: ThemeId): void {
    const applyTheme = (): void => settings.updateSettings({ themeId });
    if (isPremiumTheme(themeId)) requirePro('premiumThemes', applyTheme);
    else applyTheme();
  }

  return (
    <View style={styles.controls}>
      <SegmentedControl
        label={getText('settings.appearance.label')}
        segments={APPEARANCES.map((value) => ({
          value,
          label: getText(`settings.appearance.${value}`),
        }))}
        selectedValue={selectedAppearance}
        onSelect={(appearance) => settings.updateSettings({ appearance })}
      />
      <ThemeSwatches
        label={getText('settings.theme')}
        selectedId={selectedThemeId}
        hasProBadges={!isPro}
        onSelect={selectTheme}
      />
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: 4 } });
