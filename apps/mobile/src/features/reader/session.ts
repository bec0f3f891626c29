import type { Mark } from '@bookstore/domain/api/reading';
import type { Failure } from '@bookstore/reader/failure';
import { connect, type Host } from '@bookstore/reader/host/connection';
import type {
  Cause,
  Command,
  ContentsEntry,
  Location,
  PaintedHighlight,
  ReaderEvent,
  SearchHit,
  Selected,
  Target,
} from '@bookstore/reader/messages';
import type { Settings } from '@bookstore/reader/settings';
import { createStore, type StoreApi } from 'zustand';

import type { OpenBook } from '@/features/library/open-book';
import { currentI18n } from '@/i18n/use-i18n';
import { confirm } from '@/platform/confirm';
import { openExternally } from '@/platform/external-link';
import { toast } from '@/ui/toast';

import { recordPace } from './pace';
import { inWholeBook } from './progress';
import { placeToOpen, stampPosition } from './sync/positions';

/** How many page turns after a jump the way back is still shown. */
const TURNS_TO_SETTLE = 5;

type Panel =
  | { name: 'contents' | 'search' | 'appearance' }
  | { name: 'footnote'; text: string; href: string }
  | { name: 'highlight'; id: string };

export interface ReaderState {
  /** Null while the page waits for one. */
  book: OpenBook | null;
  location: Location | null;
  contents: ContentsEntry[];
  /** The first page is on the screen and the contents are read, so other work delays neither. */
  isSettled: boolean;
  rightToLeft: boolean;
  failure: Failure | null;
  showsControls: boolean;
  panel: Panel | null;
  selection: Selected | null;
  /** The pages that jumps have left, the latest last. */
  trail: { cfi: string; progress: number }[];
  search: { query: string; hits: SearchHit[]; state: 'searching' | 'complete' | 'capped' };
  /** A sample's offer waits for this, since it covers the last lines of the page. */
  isPastEnd: boolean;
}

/** One page and the one book that it shows: what the page has reported, and what the controls can ask of it. */
export interface Session {
  store: StoreApi<ReaderState>;
  open: (book: OpenBook) => void;
  restyle: (settings: Settings) => void;
  paint: (marks: Mark[]) => void;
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

export function createSession(firstSettings: Settings, post: Host['post']): Session {
  const store = createStore<ReaderState>(() => ({
    book: null,
    location: null,
    contents: [],
    isSettled: false,
    rightToLeft: false,
    failure: null,
    showsControls: true,
    panel: null,
    selection: null,
    trail: [],
    search: { query: '', hits: [], state: 'complete' },
    isPastEnd: false,
  }));
  const { getState, setState } = store;
  let settings = firstSettings;
  let highlights: PaintedHighlight[] = [];
  let cfi: string | null = null;
  let movedAt = Date.now();
  let turnsSinceJump = 0;
  let isGoingBack = false;

  function arrive(location: Location, cause: Cause): void {
    const { book, location: last, trail, showsControls } = getState();
    if (!book || cause === 'layout') return setState({ location });

    cfi = location.cfi;
    stampPosition(book.id, cfi, inWholeBook(book, location));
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
        return setState({ contents: event.entries, rightToLeft: event.rightToLeft, isSettled: true });
      case 'tap':
        return setState(({ showsControls }) => ({ showsControls: !showsControls }));
      case 'past-end':
        if (getState().book?.sampleShare === null) toast(currentI18n().t('reader.theEnd'));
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

  const { open, receive, send } = connect({ post, onEvent });

  function go(target: Target): void {
    setState({ panel: null });
    send({ type: 'go', target });
  }

  return {
    store,
    open(book) {
      const { at, left } = placeToOpen(book.id);
      cfi = at?.cfi ?? null;
      movedAt = Date.now();
      setState({ book, trail: left ? [left] : [] });
      const labels = { book: book.title, close: currentI18n().t('common.close') };
      open(book.file, () => ({ settings, highlights, labels, cfi }));
    },
    restyle(chosen) {
      settings = chosen;
      send({ type: 'settings', settings });
    },
    paint(marks) {
      highlights = marks.flatMap(({ id, cfi, endCfi, colour, note }) =>
        endCfi ? [{ id, cfi, endCfi, colour, hasNote: note !== '' }] : [],
      );
      send({ type: 'highlights', highlights });
    },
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
