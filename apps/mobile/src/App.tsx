import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { startTransition, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { Platform, useColorScheme, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { loadConfig } from '@/api/config';
import { watchConnection } from '@/api/connection';
import { PUBLIC, queryClient } from '@/api/query-client';
import { followLocale, localeChoice } from '@/i18n/i18n';
import { useI18n } from '@/i18n/use-i18n';
import { CrashBoundary } from '@/navigation/CrashBoundary';
import { Navigation } from '@/navigation/Navigation';
import { loadFonts } from '@/platform/fonts';
import { forgetSplash, hideSplash, holdSplash } from '@/platform/splash';
import { storedAccount } from '@/storage/stored';
import { darkTheme, lightTheme, ThemeContext } from '@/theme/theme';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { ErrorState } from '@/ui/ErrorState';
import { useIsDrawn } from '@/ui/use-is-drawn';

import { Backgrounds } from './Backgrounds';
import { UpdateNotice } from './UpdateNotice';

holdSplash();
// On the web it shows the last visit's Home, with that account's books and in that language.
storedAccount.subscribe(forgetSplash);
localeChoice.subscribe(forgetSplash);

function Shop(): ReactNode {
  // The first screen is drawn before the work behind it starts.
  const [isDrawn, setDrawn] = useState(false);
  useEffect(() => startTransition(() => setDrawn(true)), []);
  useEffect(watchConnection, []);
  return (
    <>
      <Navigation />
      {isDrawn && <Backgrounds />}
      <ConfirmDialog />
      {isDrawn && <UpdateNotice />}
    </>
  );
}

/** The first frame leaves things out, so the splash stays for the second. */
function SplashEnd(): null {
  const isDrawn = useIsDrawn();
  useLayoutEffect(() => {
    if (isDrawn) hideSplash();
  }, [isDrawn]);
  return null;
}

function Start(): ReactNode {
  const { data, error, isPending, refetch } = useQuery({
    queryKey: [PUBLIC, 'start'],
    queryFn: () => Promise.all([loadConfig(), loadFonts()]),
    staleTime: 'static',
  });
  if (isPending) return null;

  return (
    <>
      <CrashBoundary frame={(message) => message}>
        {data ? <Shop /> : <ErrorState error={error} onRetry={() => void refetch()} />}
      </CrashBoundary>
      <SplashEnd />
    </>
  );
}

export function App(): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const { locale } = useI18n();
  const phoneLanguage = useLocales()[0].languageTag;

  useEffect(followLocale, [phoneLanguage]);
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = locale;
  }, [locale]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeContext value={theme}>
        <QueryClientProvider client={queryClient}>
          <StatusBar style="auto" />
          <View style={{ flex: 1, backgroundColor: theme.colors.background }}>
            <Start />
          </View>
        </QueryClientProvider>
      </ThemeContext>
    </SafeAreaProvider>
  );
}
