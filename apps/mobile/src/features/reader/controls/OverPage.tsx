import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useI18n } from '@/i18n/use-i18n';
import { useTheme } from '@/theme/theme';
import { ToastHost } from '@/ui/ToastHost';

import { useReader } from '../session-context';
import { Prompts } from './Prompts';

/** Most books open sooner, and a spinner would only flash. */
const SPINNER_AFTER_MS = 400;

function Waiting(): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const [isLate, setLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), SPINNER_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isLate && (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.muted}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}

function InFront({ scrolls }: { scrolls: boolean }): ReactNode {
  const isShown = useReader((state) => state.location !== null);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />
      {isShown ? <Prompts scrolls={scrolls} /> : <Waiting />}
      <ToastHost />
    </>
  );
}

/** What lies over the page. A reader that is out of sight has none of it, and lets the screen sleep. */
export const OverPage = memo(function OverPage({ scrolls }: { scrolls: boolean }): ReactNode {
  return useIsFocused() && <InFront scrolls={scrolls} />;
});
