import { ErrorBoundary } from '@Components/ErrorBoundary';
import { ServicesContext } from '@Contexts/ServicesContext';
import { StoresContext } from '@Contexts/StoresContext';
import { ThemeProvider } from '@Contexts/ThemeProvider';
import { setRegionSettings } from '@Locales/formatDate';
import { AppNavigation } from '@Routes/AppNavigation';
import type { Services } from '@Services/services';
import { createStores, startStores } from '@Stores/createStores';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

export function App({ services }: { services: Services }): ReactElement {
  const [stores] = useState(() => createStores(services));

  // A layout effect runs before the screens' effects, which need started stores.
  useLayoutEffect(() => {
    setRegionSettings(services.localization.getRegionSettings());
    return startStores(stores);
  }, [services, stores]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoresContext value={stores}>
              <ThemeProvider>
                <ErrorBoundary
                  onReset={() => stores.settings.updateSettings({ lastListPath: null })}
                >
                  <AppNavigation />
                </ErrorBoundary>
              </ThemeProvider>
            </StoresContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
