import { WIDGET_NAMES } from '@Constants/appConfig';
import { addCalendarDays, toCalendarDate } from '@Domain/calendarDate';
import { renderWidget } from '@Widgets/renderWidget';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';
import { ScrollView, StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';
import type { FakeServices } from '../createFakeServices';
import { WidgetElement } from './WidgetElement';

const MAX_GRID_WIDTH = 342;
const GRID_GAP = 20;
const WIDGET_HEIGHT = 160;

interface HomeScreenPreviewProps {
  fakes: FakeServices;
  /** Draws the widgets as they are this many days later, with the app closed. */
  dayOffset?: number;
}

/** Each Android widget in both sizes. A tap opens its link in the app, as on a phone. */
export function HomeScreenPreview({ fakes, dayOffset = 0 }: HomeScreenPreviewProps): ReactNode {
  const { widgetPublisher, incomingLinks, lifecycle } = fakes;
  const snapshot = useSyncExternalStore(
    widgetPublisher.subscribeToSnapshot,
    widgetPublisher.readSnapshot,
  );
  const colorMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const gridWidth = Math.min(useWindowDimensions().width - GRID_GAP, MAX_GRID_WIDTH);
  const [date] = useState(() => addCalendarDays(toCalendarDate(new Date()), dayOffset));
  const [isVisible, setIsVisible] = useState(true);

  useEffect(() => {
    if (!isVisible) return;
    lifecycle.setPhase('background');
    return () => lifecycle.setPhase('active');
  }, [isVisible, lifecycle]);

  function openUrl(url: string): void {
    setIsVisible(false);
    incomingLinks.openLink(url);
  }

  if (!isVisible) return null;
  const widths = { medium: gridWidth, small: (gridWidth - GRID_GAP) / 2 };
  return (
    <LinearGradient colors={['#55609E', '#2E7078']} style={styles.wallpaper}>
      <ScrollView contentContainerStyle={[styles.grid, { width: gridWidth }]}>
        {Object.entries(widths).flatMap(([sizeName, width]) =>
          WIDGET_NAMES.map((widgetName) => {
            const size = { width, height: WIDGET_HEIGHT };
            const elements = renderWidget({ widgetName, ...size }, snapshot, date);
            const id = `${widgetName}-${sizeName}`;
            return (
              <View key={id} testID={id} style={size}>
                <WidgetElement element={elements[colorMode]} onOpenUrl={openUrl} />
              </View>
            );
          }),
        )}
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  wallpaper: { flex: 1 },
  grid: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: GRID_GAP,
    rowGap: 8,
    paddingVertical: 6,
  },
});
