import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playLightHaptic(): void {
  // A phone without a vibration motor rejects, which must not fail the action being confirmed.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
