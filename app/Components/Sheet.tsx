import { SCREEN_MARGIN } from '@Constants/layout';
import { ThemeContext, useTheme } from '@Contexts/ThemeContext';
import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useBottomPadding } from '@Hooks/useBottomPadding';
import { useIsScreenFocused } from '@Hooks/useIsScreenFocused';
import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use, useLayoutEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { AppText } from './AppText';
import { SheetSurface, type SheetSurfaceProps } from './SheetSurface';

export interface SheetProps extends SheetSurfaceProps {
  title?: string;
}

/** A bottom sheet with scrolling content. It is open while it is mounted and its screen is focused. */
export function Sheet({ title, children, ...portalProps }: SheetProps): ReactElement {
  return (
    <SheetPortal {...portalProps}>
      <SheetScrollView title={title}>{children}</SheetScrollView>
    </SheetPortal>
  );
}

/** A sheet whose child is one of @gorhom/bottom-sheet's scrollables. */
export function SheetPortal(surfaceProps: SheetSurfaceProps): ReactNode {
  const theme = useTheme();
  const navigation = use(NavigationContext);
  const isScreenFocused = useIsScreenFocused();

  // A keyboard that belongs to the screen would cover the sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  if (!isScreenFocused) return null;
  // The portal renders outside the screen's tree, so the screen's contexts are provided again.
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <ThemeContext value={theme}>
          <SheetSurface {...surfaceProps} />
        </ThemeContext>
      </NavigationContext>
    </Portal>
  );
}

export function SheetTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="section" numberOfLines={3}>
      {title}
    </AppText>
  );
}

function SheetScrollView({
  title,
  children,
}: Pick<SheetProps, 'title' | 'children'>): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {title !== undefined && <SheetTitle title={title} />}
      {children}
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 6 },
});
