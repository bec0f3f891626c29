import { CommonActions, useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Platform } from 'react-native';

import { navigationRef } from '@/navigation/navigate';

import { loadReaderScreen } from './LazyReaderScreen';

/** Long enough for a screen to be drawn, and on a phone to slide in, which starting a WebView would make stutter. */
const ARRIVAL_MS = Platform.select({ web: 50, default: 500 });

/**
 * Starts the reader out of sight, with no book in it, while the screen shows a book to open.
 * Starting its page takes longer than opening a book there.
 */
export function useWarmReader(showsBook: boolean, delayMs = ARRIVAL_MS): void {
  useFocusEffect(
    useCallback(() => {
      if (!showsBook) return;
      let isWanted = true;
      const preload = (): void => void (isWanted && navigationRef.dispatch(CommonActions.preload('Reader')));
      // If the code does not load, opening a book tries again and reports it.
      const timer = setTimeout(() => void loadReaderScreen().then(preload, () => undefined), delayMs);
      return () => {
        isWanted = false;
        clearTimeout(timer);
      };
    }, [showsBook, delayMs]),
  );
}
