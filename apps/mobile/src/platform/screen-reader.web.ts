/** Browsers do not tell, and react-native-web always answers yes. */
export function useScreenReader(): boolean {
  return false;
}
