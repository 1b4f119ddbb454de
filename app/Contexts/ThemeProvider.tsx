import { buildTheme } from '@Constants/theme';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useStore } from 'zustand';
import { buildPaperTheme } from './libraryThemes';
import { useServices } from './ServicesContext';
import { useStores } from './StoresContext';
import { ThemeContext } from './ThemeContext';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { systemAppearance } = useServices();
  const { settings } = useStores();
  const themeId = useStore(settings, (state) => state.themeId);
  const appearance = useStore(settings, (state) => state.appearance);
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const mode = appearance === 'system' ? systemMode : appearance;
  const theme = useMemo(() => buildTheme(themeId, mode), [themeId, mode]);
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);

  useEffect(() => {
    systemAppearance.setColorMode(appearance);
    systemAppearance.setWindowColor(theme.colors.background);
  }, [systemAppearance, appearance, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={mode === 'dark' ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}
