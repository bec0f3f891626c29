import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A short tap. A phone that cannot give one stays still. */
export function hapticTick(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
}
