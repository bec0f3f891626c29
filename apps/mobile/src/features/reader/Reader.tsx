import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { OpenBook } from '@/features/library/open-book';
import type { BookFrameHandle } from '@/platform/book-frame-props';
import { BookFrame } from '@/platform/BookFrame';
import { readingThemes } from '@/theme/reading';
import { ThemeContext } from '@/theme/theme';
import { Column } from '@/ui/layout';

import { BookLoader } from './BookLoader';
import { BottomBar } from './controls/BottomBar';
import { OverPage } from './controls/OverPage';
import { TopBar } from './controls/TopBar';
import { Panels } from './panels/Panels';
import { useReadingSettings } from './preferences';
import { createSession } from './session';
import { SessionContext, WithPage } from './session-context';
import { Unreadable } from './Unreadable';

/** The page and its controls. They are made before there is a book, and its coming redraws as little as it can. */
export const Reader = memo(function Reader({ book }: { book: OpenBook | undefined }): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const settings = useReadingSettings();
  const frame = useRef<BookFrameHandle>(null);
  const [session] = useState(() => createSession(settings, (message) => frame.current?.post(message)));
  const failure = useStore(session.store, (state) => state.failure);
  useEffect(() => session.restyle(settings), [session, settings]);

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
        <Column role="main" grow style={paper}>
          <TopBar />
          <Column grow>
            <BookFrame
              ref={frame}
              title={book?.title}
              onMessage={session.receive}
              onKey={(key) => navigation.isFocused() && session.send({ type: 'key', key })}
            />
            <OverPage scrolls={settings.flow === 'scroll'} />
          </Column>
          <BottomBar />
        </Column>
        <WithPage>
          <Panels settings={settings} />
        </WithPage>
        {book && <BookLoader book={book} />}
      </ThemeContext>
    </SessionContext>
  );
});
