import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform } from 'react-native';

/** A light tap under the finger, for a swipe, a drop or a tick. */
export function lightHaptic(): void {
  if (Platform.OS === 'web') return;
  // A phone without a vibrator may refuse, and nothing is lost by that.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
