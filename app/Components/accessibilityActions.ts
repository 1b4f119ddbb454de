import type { AccessibilityProps } from 'react-native';

interface NamedAction {
  name: string;
  label: string;
  onActivate: () => void;
}

/** Returns the props that list `actions` in VoiceOver's rotor and TalkBack's actions menu. */
export function getAccessibilityActionProps(
  actions: readonly NamedAction[],
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  return {
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.onActivate(),
  };
}
