import { addEventListener, getLinkingURL } from 'expo-linking';

let latest: string | undefined;

/** On iOS, `getLinkingURL` stays at the first of the site's links that a run receives. Returns the way to stop. */
export function watchLinks(): () => void {
  const subscription = addEventListener('url', ({ url }) => (latest = url));
  return () => subscription.remove();
}

/** The whole address that last led into the app, with the part after `#` that a screen's parameters lack. */
export const lastLink = (): string => latest ?? getLinkingURL() ?? '';
