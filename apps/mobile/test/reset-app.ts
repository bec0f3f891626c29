/** Gives each test a new phone: empty storage, nobody signed in, and a network on which nothing is served. */
export async function resetApp() {
  // Loaded late, so that a test file's own mocks apply to the app's modules.
  const { onlineManager } = require('@tanstack/react-query');
  const { queryClient } = require('@/api/query-client');
  const { diskOf } = require('@/storage/disk');
  const { storedAccount } = require('@/storage/stored');
  const { localeChoice } = require('@/i18n/i18n');
  const { resetFakeApi, SHOP_URL } = require('./fake-api');

  Object.assign(process.env, {
    EXPO_PUBLIC_SUPABASE_URL: SHOP_URL,
    EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.test',
    EXPO_PUBLIC_PUBLISHABLE_KEY: 'sb_publishable_test',
  });
  await require('@/api/config').loadConfig();

  resetFakeApi();
  require('expo-secure-store').keychain.clear();
  storedAccount.set(null);
  diskOf(require('./session').ACCOUNT.id).clearAll();
  diskOf(null).clearAll();
  localeChoice.set(null);
  require('./alerts').watchAlerts();

  queryClient.clear();
  const { queries, mutations } = queryClient.getDefaultOptions();
  // A timer that collects the cache later would keep Jest waiting.
  queryClient.setDefaultOptions({
    queries: { ...queries, retryDelay: 0, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  onlineManager.setOnline(true);
}
