import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { Haptics } from './haptics';

export function createDeviceHaptics(): Haptics {
  return { playLightImpact: () => void impactAsync(ImpactFeedbackStyle.Light) };
}
