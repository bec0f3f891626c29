import type { Location } from '@bookstore/reader/messages';
import { createContext, use, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { OpenBook } from '@/features/library/open-book';

import type { ReaderState, Session } from './session';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('Used outside the reader');
  return session;
}

export function useReader<Part>(select: (state: ReaderState) => Part): Part {
  return useStore(useSession().store, select);
}

/** Holds back what needs a page of the book until there is one. */
export function WithPage({ children }: { children: ReactNode }): ReactNode {
  return useReader((state) => state.location !== null) && children;
}

export function useShownPage(): { book: OpenBook; location: Location } {
  const book = useReader((state) => state.book);
  const location = useReader((state) => state.location);
  if (!book || !location) throw new Error('No page is shown');
  return { book, location };
}
