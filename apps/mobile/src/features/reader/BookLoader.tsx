import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';

import type { OpenBook } from '@/features/library/open-book';

import { useReader, useSession } from './session-context';
import { useMarks } from './sync/marks';
import { sync } from './sync/sync';

/** Gives the page its book, and keeps the book's highlights in it current. */
export function BookLoader({ book }: { book: OpenBook }): ReactNode {
  const navigation = useNavigation();
  const { open, paint } = useSession();
  const marks = useMarks(book.id);
  const isSettled = useReader((state) => state.isSettled);

  useLayoutEffect(() => paint(marks), [paint, marks]);
  useLayoutEffect(() => open(book), [open, book]);
  useEffect(() => {
    if (!isSettled) return;
    navigation.setOptions({ title: book.title });
    void sync();
  }, [isSettled, navigation, book.title]);

  return null;
}
