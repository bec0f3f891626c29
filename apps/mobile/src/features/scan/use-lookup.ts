import { lookUpIsbn } from '@bookstore/domain/api/scan';
import { parseIsbn } from '@bookstore/domain/isbn';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { ApiError, hasCode } from '@/api/error';
import { apiQuery } from '@/api/queries';
import { queryClient } from '@/api/query-client';
import { openBook } from '@/features/book/open-book';
import { open } from '@/navigation/navigate';
import { hapticTick } from '@/platform/haptics';

import { seenBook } from './seen-books';
import { Sightings } from './sightings';

/** Returns how to show what the code stands for. */
async function identify(code: string): Promise<() => void> {
  const isbn = parseIsbn(code);
  if (!isbn) throw new ApiError('not_a_book_barcode');
  try {
    const found = await queryClient.fetchQuery({
      ...apiQuery(lookUpIsbn, { params: { code: isbn } }),
      retry: false,
    });
    return () => ('book' in found ? openBook(found.book) : open('Isbn', { isbn }));
  } catch (error) {
    const book = hasCode(error, 'offline') && seenBook(isbn);
    if (!book) throw error;
    return () => openBook(book);
  }
}

export interface Lookup {
  /** The code that is being looked up, or that last failed. */
  code: string | undefined;
  isBusy: boolean;
  error: Error | null;
  lookUp: (code: string) => void;
  onSighting: (code: string) => void;
  onCameraReady: () => void;
}

export function useLookup(): Lookup {
  const navigation = useNavigation();
  // Refs, because the camera calls again before React has drawn the last answer.
  const isBusy = useRef(false);
  const sightings = useRef(new Sightings());

  const { mutate, variables, isPending, error } = useMutation({
    mutationFn: identify,
    onSuccess: (show) => navigation.isFocused() && show(),
    onSettled: () => (isBusy.current = false),
  });

  function lookUp(code: string): void {
    if (isBusy.current) return;
    isBusy.current = true;
    mutate(code);
  }

  return {
    code: variables,
    isBusy: isPending,
    error,
    lookUp,
    onSighting(code) {
      // A code may come with its price add-on on one frame and without it on the next.
      const key = parseIsbn(code) ?? code;
      // A second code that is met during a look-up gets its turn after it.
      if (isBusy.current && !sightings.current.knows(key)) return;
      if (!sightings.current.isNew(key, Date.now()) || isBusy.current || !navigation.isFocused()) return;
      hapticTick();
      lookUp(code);
    },
    onCameraReady: () => sightings.current.resume(Date.now()),
  };
}
