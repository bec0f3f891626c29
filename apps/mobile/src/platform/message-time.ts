import { AccessibilityInfo } from 'react-native';

/**
 * How long a passing message stays, or null for until it is closed. These are the rules of Android's snackbar:
 * the phone's "Time to take action" applies, and a screen reader gets as long as it needs to reach a button.
 */
export async function messageTime(usualMs: number, hasButton: boolean): Promise<number | null> {
  if (hasButton && (await AccessibilityInfo.isScreenReaderEnabled())) return null;
  return AccessibilityInfo.getRecommendedTimeoutMillis(usualMs);
}
