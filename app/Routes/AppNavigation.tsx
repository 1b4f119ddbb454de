import { ConflictSheet } from '@Components/ConflictSheet';
import { SheetHost } from '@Components/SheetHost';
import { FONT_ASSETS } from '@Constants/fonts';
import { buildNavigationTheme } from '@Contexts/libraryThemes';
import { useServices } from '@Contexts/ServicesContext';
import { useTheme } from '@Contexts/ThemeContext';
import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { type ReactNode, useMemo, useState } from 'react';
import { MessageBar } from './Components/MessageBar';
import { TimerBarLayout } from './Components/TimerBarLayout';
import { StackNavigator } from './StackNavigator';
import { useInitialState } from './useInitialState';
import { useLinkNavigation } from './useLinkNavigation';
import { useReceivedFileNavigation } from './useReceivedFileNavigation';

export function AppNavigation(): ReactNode {
  const { splashScreen } = useServices();
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const initialState = useInitialState();
  const [isReady, setIsReady] = useState(false);

  function handleReady(): void {
    setIsReady(true);
    void splashScreen.hideSplash();
  }

  // After a font error the app starts with the system font.
  if (initialState === null || (!areFontsLoaded && fontError === null)) return null;
  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState} onReady={handleReady}>
      <SheetHost overlay={<MessageBar />}>
        <TimerBarLayout>
          <StackNavigator />
        </TimerBarLayout>
        <ConflictSheet />
      </SheetHost>
      {isReady && <ExternalNavigation />}
    </NavigationContainer>
  );
}

/** Follows links, notification presses and received files. Mounts once the navigator is ready. */
function ExternalNavigation(): null {
  useLinkNavigation();
  useReceivedFileNavigation();
  return null;
}
