import { useWindowDimensions } from 'react-native';

/** At this size of the system's text, a row gives up its decoration to make room for its words. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.5;
}
