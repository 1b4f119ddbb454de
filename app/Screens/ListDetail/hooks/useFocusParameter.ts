import { useNavigation, useRoute } from '@react-navigation/native';
import type { StackScreenProps } from '@Routes/routeParams';
import { type RefObject, useEffect } from 'react';
import type { TextInput } from 'react-native';

/** Outlasts the screen transition: Android ignores focus on an input that is not yet in a window. */
const FOCUS_DELAY_MS = 350;

type ScreenProps = StackScreenProps<'ListDetail'>;

/** Focuses the input for `focusQuickAdd`, then clears the parameter so that a link can set it again. */
export function useFocusParameter(inputRef: RefObject<TextInput | null>): void {
  const navigation = useNavigation<ScreenProps['navigation']>();
  const { focusQuickAdd } = useRoute<ScreenProps['route']>().params;

  useEffect(() => {
    if (!focusQuickAdd) return;
    const timeout = setTimeout(() => {
      if (navigation.isFocused()) inputRef.current?.focus();
      navigation.setParams({ focusQuickAdd: false });
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [focusQuickAdd, inputRef, navigation]);
}
