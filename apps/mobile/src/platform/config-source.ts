/** Expo writes these build settings into the bundle. */
export function readConfig(): Promise<unknown> {
  const settings: Record<string, unknown> = {
    supabaseUrl: process.env.EXPO_PUBLIC_SUPABASE_URL,
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    publishableKey: process.env.EXPO_PUBLIC_PUBLISHABLE_KEY,
    webUrl: process.env.EXPO_PUBLIC_WEB_URL,
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
    sandbox: process.env.EXPO_PUBLIC_SANDBOX === 'true',
  };
  return Promise.resolve(settings);
}
