import type { Failure } from '@bookstore/reader/failure';
import { connect, type Host } from '@bookstore/reader/host/connection';
import type {
  Cause,
  Command,
  ContentsEntry,
  Location,
  Opening,
  Passage,
  ReaderEvent,
  SearchHit,
  Target,
} from '@bookstore/reader/messages';
import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { OpenBook } from '@/features/library/open-book';
import { currentI18n } from '@/i18n/use-i18n';
import { confirm } from '@/platform/confirm';
import { openExternally } from '@/platform/external-link';
import { toast } from '@/ui/toast';

import { recordPace } from './pace';
import { placeToOpen, stampPosition } from './sync/positions';

/** How many page turns after a jump the way back is still shown. */
const TURNS_TO_SETTLE = 5;

type Panel =
  | { name: 'contents' | 'search' | 'appearance' }
  | { name: 'footnote'; text: string; href: string }
  | { name: 'highlight'; id: string };

interface ReaderState {
  location: Location | null;
  contents: ContentsEntry[];
  rightToLeft: boolean;
  failure: Failure | null;
  showsControls: boolean;
  panel: Panel | null;
  selection: (Passage & { text: string }) | null;
  /** The pages that jumps have left, the latest last. */
  trail: { cfi: string; progress: number }[];
  search: { query: string; hits: SearchHit[]; state: 'searching' | 'complete' | 'capped' };
  /** A sample's offer waits for this, since it covers the last lines of the page. */
  isPastEnd: boolean;
}

/** One open book: what the page has reported, and what the controls can ask of it. */
export interface Session {
  book: OpenBook;
  store: StoreApi<ReaderState>;
  receive: (message: string) => void;
  send: (command: Command) => void;
  showPanel: (panel: Panel | null) => void;
  go: (target: Target) => void;
  goBack: () => void;
  search: (query: string) => void;
}

async function offerLink(url: string): Promise<void> {
  const { t } = currentI18n();
  if (await confirm({ title: t('reader.link.title'), message: url, confirmLabel: t('reader.link.open') })) {
    openExternally(url);
  }
}

export function createSession(book: OpenBook, post: Host['post'], look: () => Omit<Opening, 'cfi'>): Session {
  const { at, left } = placeToOpen(book.id);
  const store = createStore<ReaderState>(() => ({
    location: null,
    contents: [],
    rightToLeft: false,
    failure: null,
    showsControls: true,
    panel: null,
    selection: null,
    trail: left ? [left] : [],
    search: { query: '', hits: [], state: 'complete' },
    isPastEnd: false,
  }));
  const { getState, setState } = store;
  let cfi = at?.cfi ?? null;
  let movedAt = Date.now();
  let turnsSinceJump = 0;
  let isGoingBack = false;

  function arrive(location: Location, cause: Cause): void {
    const { location: last, trail, showsControls } = getState();
    if (cause === 'layout') return setState({ location });

    cfi = location.cfi;
    stampPosition(book.id, cfi, location.progress * (book.sampleShare ?? 1));
    if (cause === 'turn' && last?.chapter === location.chapter) {
      recordPace(last.charactersLeftInChapter - location.charactersLeftInChapter, Date.now() - movedAt);
    }
    movedAt = Date.now();
    turnsSinceJump = cause === 'jump' ? 0 : turnsSinceJump + 1;

    const leavesPage = cause === 'jump' && !isGoingBack && last && last.cfi !== cfi;
    isGoingBack = false;
    setState({
      location,
      selection: null,
      isPastEnd: false,
      showsControls: showsControls && cause === 'jump',
      trail: leavesPage ? [...trail, last] : turnsSinceJump > TURNS_TO_SETTLE ? [] : trail,
    });
  }

  function onEvent(event: ReaderEvent): void {
    switch (event.type) {
      case 'location':
        return arrive(event.location, event.cause);
      case 'contents':
        return setState({ contents: event.entries, rightToLeft: event.rightToLeft });
      case 'tap':
        return setState(({ showsControls }) => ({ showsControls: !showsControls }));
      case 'past-end':
        if (book.sampleShare === null) toast(currentI18n().t('reader.theEnd'));
        return setState({ showsControls: true, isPastEnd: true });
      case 'footnote':
        return setState({ panel: { name: 'footnote', text: event.text, href: event.href } });
      case 'highlight':
        return setState({ panel: { name: 'highlight', id: event.id } });
      case 'selection':
        return setState({ selection: event.selection });
      case 'link':
        return void offerLink(event.url);
      case 'hits':
        return setState(({ search }) =>
          search.query === event.query
            ? { search: { ...search, hits: [...search.hits, ...event.hits], state: event.state } }
            : {},
        );
      case 'failed':
        return setState({ failure: event.failure });
    }
  }

  const { receive, send } = connect({ file: book.file, opening: () => ({ ...look(), cfi }), post, onEvent });

  function go(target: Target): void {
    setState({ panel: null });
    send({ type: 'go', target });
  }

  return {
    book,
    store,
    receive,
    send,
    go,
    showPanel: (panel) => setState({ panel }),
    goBack() {
      const { trail } = getState();
      const last = trail.at(-1);
      if (!last) return;
      isGoingBack = true;
      setState({ trail: trail.slice(0, -1) });
      go({ cfi: last.cfi });
    },
    search(query) {
      if (query === getState().search.query) return;
      setState({ search: { query, hits: [], state: 'searching' } });
      send({ type: 'search', query });
    },
  };
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('No book is open');
  return session;
}

export function useReader<Part>(select: (state: ReaderState) => Part): Part {
  return useStore(useSession().store, select);
}
