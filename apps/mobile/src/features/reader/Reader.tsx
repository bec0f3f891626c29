import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { OpenBook } from '@/features/library/open-book';
import { useI18n } from '@/i18n/use-i18n';
import type { BookFrameHandle } from '@/platform/book-frame-props';
import { BookFrame } from '@/platform/BookFrame';
import { readingThemes } from '@/theme/reading';
import { ThemeContext } from '@/theme/theme';
import { Column } from '@/ui/layout';
import { ToastHost } from '@/ui/ToastHost';

import { BottomBar } from './controls/BottomBar';
import { Prompts } from './controls/Prompts';
import { TopBar } from './controls/TopBar';
import { Panels } from './panels/Panels';
import { useReadingSettings } from './preferences';
import { createSession, SessionContext } from './session';
import { useMarks } from './sync/marks';
import { sync } from './sync/sync';
import { Unreadable } from './Unreadable';

export function Reader({ book }: { book: OpenBook }): ReactNode {
  const { t } = useI18n();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const settings = useReadingSettings();
  const marks = useMarks(book.id);
  const highlights = useMemo(
    () =>
      marks.flatMap(({ id, cfi, endCfi, colour, note }) =>
        endCfi ? [{ id, cfi, endCfi, colour, hasNote: note !== '' }] : [],
      ),
    [marks],
  );

  const frame = useRef<BookFrameHandle>(null);
  const look = useRef({ settings, highlights, labels: { book: book.title, close: t('common.close') } });
  const [session] = useState(() =>
    createSession(
      book,
      (message) => frame.current?.post(message),
      () => look.current,
    ),
  );
  const failure = useStore(session.store, (state) => state.failure);
  const isShown = useStore(session.store, (state) => state.location !== null);

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => {
    look.current.settings = settings;
    session.send({ type: 'settings', settings });
  }, [session, settings]);
  useEffect(() => {
    look.current.highlights = highlights;
    session.send({ type: 'highlights', highlights });
  }, [session, highlights]);
  // After the first page, so that neither delays it.
  useEffect(() => {
    if (!isShown) return;
    navigation.setOptions({ title: book.title });
    void sync();
  }, [isShown, navigation, book.title]);

  if (failure) return <Unreadable failure={failure} />;

  const theme = readingThemes[settings.theme];
  const paper = {
    backgroundColor: theme.colors.background,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <SessionContext value={session}>
      <ThemeContext value={theme}>
        {isFocused && <StatusBar style={theme.isDark ? 'light' : 'dark'} />}
        <Column role="main" grow style={paper}>
          <TopBar marks={marks} />
          <Column grow>
            <BookFrame
              ref={frame}
              title={book.title}
              onMessage={session.receive}
              onKey={(key) => session.send({ type: 'key', key })}
            />
            {!isShown && (
              <View style={styles.waiting}>
                <ActivityIndicator aria-label={t('common.loading')} color={theme.colors.muted} />
              </View>
            )}
            {isShown && <Prompts scrolls={settings.flow === 'scroll'} />}
            {isFocused && <ToastHost />}
          </Column>
          <BottomBar />
        </Column>
        <Panels settings={settings} marks={marks} />
      </ThemeContext>
    </SessionContext>
  );
}

const styles = StyleSheet.create({
  waiting: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
