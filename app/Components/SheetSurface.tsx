import { DURATION_MS, RADIUS, SCREEN_MARGIN } from '@Constants/layout';
import { useSheetRegistration } from '@Contexts/SheetStackContext';
import { useTheme } from '@Contexts/ThemeContext';
import BottomSheet from '@gorhom/bottom-sheet';
import { useHardwareBack } from '@Hooks/useHardwareBack';
import { getText } from '@Locales/getText';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The index of the open sheet is 0. */
const CLOSED_INDEX = -1;
const ANIMATION_CONFIG = { duration: DURATION_MS.long, easing: Easing.out(Easing.cubic) };
const EXIT_ANIMATION = FadeOut.duration(DURATION_MS.short);

export interface SheetSurfaceProps {
  /** Called when the user dismisses the sheet. The caller must then unmount it. */
  onClose: () => void;
  /** When set, the sheet stays open, and a backdrop press or Back calls this instead. */
  onBlockedDismiss?: () => void;
  /** Set to false when the content has its own vertical gesture, such as a time wheel. */
  isContentDraggable?: boolean;
  children: ReactNode;
}

/** The backdrop, panel and dismissal gestures of a Sheet. */
export function SheetSurface({
  onClose,
  onBlockedDismiss,
  isContentDraggable = true,
  children,
}: SheetSurfaceProps): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const { isCovered } = useSheetRegistration();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(CLOSED_INDEX);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  function dismissSheet(): void {
    Keyboard.dismiss();
    if (onBlockedDismiss) onBlockedDismiss();
    // The library omits onClose when the content resizes during a swipe down, and then ignores forceClose.
    else if (animatedIndex.get() === CLOSED_INDEX) onClose();
    else sheetRef.current?.forceClose();
  }

  useHardwareBack(dismissSheet);

  return (
    <Animated.View
      aria-hidden={isCovered}
      exiting={EXIT_ANIMATION}
      onAccessibilityEscape={dismissSheet}
      style={styles.overlay}
    >
      <Pressable
        role="button"
        aria-label={getText('common.closeSheet')}
        onPress={dismissSheet}
        style={styles.overlay}
      >
        <Animated.View style={[styles.overlay, { backgroundColor: colors.scrim }, backdropStyle]} />
      </Pressable>
      <BottomSheet
        ref={sheetRef}
        // The default, true, merges the whole content into one VoiceOver element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        enablePanDownToClose={!onBlockedDismiss}
        enableContentPanningGesture={isContentDraggable}
        keyboardBlurBehavior="restore"
        topInset={top + SCREEN_MARGIN}
        onClose={onClose}
        backgroundStyle={[styles.panel, { backgroundColor: colors.background }]}
        handleIndicatorStyle={[styles.handle, { backgroundColor: colors.textSecondary }]}
      >
        {children}
      </BottomSheet>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  panel: { borderRadius: 0, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: { width: 36 },
});
