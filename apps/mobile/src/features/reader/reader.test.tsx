import { syncReading, type Mark, type Position } from '@bookstore/domain/api/reading';
import type { FromPage, Location, ToPage } from '@bookstore/reader/messages';
import Slider from '@react-native-community/slider';
import { anId } from '@test/books';
import { answerAlert } from '@test/alerts';
import { anEbook, disk, relaunch, serveLibrary } from '@test/ebook-shop';
import { serve, setOffline } from '@test/fake-api';
import { renderApp } from '@test/render-app';
import { aSession, signInEarlier } from '@test/session';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Linking } from 'react-native';

import { copies } from '@/features/library/copies';
import { goBack, open } from '@/navigation/navigate';

import type * as KeepAwakeMock from '../../../test/__mocks__/expo-keep-awake';
import type * as WebViewMock from '../../../test/__mocks__/react-native-webview';
import { choose } from './preferences';
import { addMark, editMark, receiveMarks, unsentMarks } from './sync/marks';
import { placeToOpen, receivePositions, stampPosition } from './sync/positions';
import { hasUnsentReading, sync } from './sync/sync';

const { webViewHandle } = require('react-native-webview') as typeof WebViewMock;
const { wakeLocks } = require('expo-keep-awake') as typeof KeepAwakeMock;

// A zip with one stored entry, "a", that holds "tere".
const ZIP = Buffer.from(
  'UEsDBAoAAAAAAFYXJV6/b9SrBAAAAAQAAAABAAAAYXRlcmVQSwECHgMKAAAAAABWFyVev2/UqwQAAAAEAAAAAQAAAAAAAAAAAAAApIEAAAAAYVBLBQYAAAAAAQABAC8AAAAjAAAAAAA=',
  'base64',
);
const book = anEbook(1, 'Kevade', ZIP as unknown as string);
const path = `/read/${book.id}`;

const cfiAt = (percent: number) => `epubcfi(/6/2!/4/${percent * 2 + 2}/1:0)`;
const locationAt = (percent: number): Location => ({
  cfi: cfiAt(percent),
  lastCfi: cfiAt(percent + 1),
  excerpt: 'Kui Arno isaga koolimajja jõudis',
  progress: percent / 100,
  chapter: null,
  charactersLeftInChapter: 9000,
  layout: 'reflowable',
  atSectionEnd: false,
  atBookEnd: false,
});
const tabletAt = (percent: number, updatedAt = new Date().toISOString()): Position => ({
  bookId: book.id,
  deviceId: anId(77),
  cfi: cfiAt(percent),
  progress: percent / 100,
  updatedAt,
});

const serveSync = (positions: Position[] = []) =>
  serve(syncReading, () => ({ positions, marks: [], revision: 0, more: false }));
const sentToPage = (): ToPage[] => webViewHandle.postMessage.mock.calls.map(([text]) => JSON.parse(text));

async function pageSays(message: FromPage) {
  const webView = await screen.findByTestId('webview', { includeHiddenElements: true });
  await act(async () => webView.props.onMessage({ nativeEvent: { data: JSON.stringify(message) } }));
}

async function startPage() {
  webViewHandle.postMessage.mockClear();
  await pageSays({ type: 'ready' });
  await waitFor(() => expect(sentToPage()).not.toEqual([]));
  return sentToPage()[0];
}

async function openBook() {
  await renderApp({ path, signedIn: true });
  return startPage();
}

beforeEach(() => void serveLibrary([book]));

test('the WebView gets entries by name, goes nowhere else, and asks before a link opens', async () => {
  expect(await openBook()).toMatchObject({ type: 'open', sizes: [['a', 4]], cfi: null });
  await pageSays({ type: 'read', id: 1, name: 'a', from: 0 });
  await waitFor(() =>
    expect(sentToPage()).toContainEqual({
      type: 'piece',
      id: 1,
      piece: { base64: btoa('tere'), deflated: false, next: null },
    }),
  );

  const { props } = screen.getByTestId('webview');
  expect(props.textZoom).toBe(100);
  expect(props.onShouldStartLoadWithRequest({ url: props.source.baseUrl })).toBe(true);
  expect(props.onShouldStartLoadWithRequest({ url: 'https://example.org/' })).toBe(false);

  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await pageSays({ type: 'link', url: 'https://example.org/' });
  expect(Linking.openURL).not.toHaveBeenCalled();
  await answerAlert('Open');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/');
});

test('Library starts a page before the tap, and the screen stays awake only while a book is in front', async () => {
  await renderApp({ path: '/library', signedIn: true });
  fireEvent.press(await screen.findByRole('button', { name: 'Download Kevade' }));
  await screen.findByText('Downloaded');
  webViewHandle.postMessage.mockClear();
  await pageSays({ type: 'ready' });
  expect([sentToPage(), wakeLocks.size]).toEqual([[], 0]);

  fireEvent.press(screen.getByRole('link', { name: /Kevade/ }));
  await waitFor(() => expect(sentToPage()).toMatchObject([{ type: 'open', labels: { book: 'Kevade' } }]));
  expect(wakeLocks.size).toBe(1);
  await act(async () => open('Cart'));
  expect(wakeLocks.size).toBe(0);
  await act(async () => goBack());
  expect(wakeLocks.size).toBe(1);
  await act(async () => goBack());
  expect(wakeLocks.size).toBe(0);
});

test('the page survives a killed WebView, and an offline start with an expired token', async () => {
  await openBook();
  await pageSays({ type: 'location', cause: 'turn', location: locationAt(23) });
  await pageSays({ type: 'location', cause: 'layout', location: locationAt(22) });
  expect(screen.getByText('9 min left in chapter')).toBeTruthy();

  await act(async () => screen.getByTestId('webview').props.onRenderProcessGone());
  expect(await startPage()).toMatchObject({ cfi: cfiAt(23) });

  await signInEarlier(aSession({ secondsLeft: -7200 }));
  await relaunch(path, setOffline);
  expect(await startPage()).toMatchObject({ cfi: cfiAt(23) });
});

test('opening a book stamps nothing, and another device’s progress is offered with a way back', async () => {
  await openBook();
  const calls = serveSync([tabletAt(60)]);
  await pageSays({ type: 'location', cause: 'layout', location: locationAt(0) });
  await pageSays({ type: 'contents', entries: [], rightToLeft: false });
  await screen.findByText('Another device is further on, at 60%.');
  expect(calls.flatMap(({ body }) => body.positions)).toEqual([]);

  fireEvent.press(screen.getByRole('button', { name: 'Go there' }));
  expect(sentToPage().at(-1)).toEqual({ type: 'go', target: { cfi: cfiAt(60) } });
  await pageSays({ type: 'location', cause: 'jump', location: locationAt(60) });
  fireEvent.press(screen.getByRole('button', { name: 'Back to 0%' }));
  expect(sentToPage().at(-1)).toEqual({ type: 'go', target: { cfi: cfiAt(0) } });
});

test('a guest’s place in a sample carries on in the account and the bought book', async () => {
  disk.files.set(`${disk.root}/Documents/books/sample.epub`, ZIP);
  copies.sample.set({
    [book.id]: { ...book, fileName: 'sample.epub', md5: book.file.md5, sampleShare: 0.1 },
  });
  await renderApp({ path: `${path}?sample=true` });
  await startPage();
  await pageSays({ type: 'location', cause: 'turn', location: locationAt(50) });
  expect(screen.getByText('50% of sample')).toBeTruthy();

  const calls = serveSync();
  await signInEarlier();
  await relaunch(path);
  expect(await startPage()).toMatchObject({ cfi: cfiAt(50) });
  await waitFor(() =>
    expect(calls.flatMap(({ body }) => body.positions).slice(0, 1)).toMatchObject([
      { cfi: cfiAt(50), progress: 0.05 },
    ]),
  );
});

test('the slider previews while it is dragged, and jumps when it is let go', async () => {
  await openBook();
  await pageSays({ type: 'location', cause: 'layout', location: locationAt(10) });
  const slider = () => screen.UNSAFE_getByType(Slider);
  act(() => slider().props.onSlidingStart(0.1));
  act(() => slider().props.onValueChange(0.45));
  expect(screen.getByText('45%')).toBeTruthy();
  expect(slider().props.value).toBe(0.1);
  expect(sentToPage().map(({ type }) => type)).not.toContain('go');

  act(() => slider().props.onSlidingComplete(0.45));
  expect(sentToPage().at(-1)).toEqual({ type: 'go', target: { progress: 0.45 } });
});

test('the slider jumps at once when a screen reader moves it', async () => {
  await openBook();
  await pageSays({ type: 'location', cause: 'layout', location: locationAt(10) });
  act(() => screen.UNSAFE_getByType(Slider).props.onValueChange(0.15));
  expect(sentToPage().at(-1)).toEqual({ type: 'go', target: { progress: 0.15 } });
});

test('a screen reader says a new text size, and how a search ended', async () => {
  await openBook();
  act(() => choose({ fontSize: 18 }));
  await pageSays({ type: 'location', cause: 'layout', location: locationAt(10) });
  const said = AccessibilityInfo.announceForAccessibility;

  fireEvent.press(await screen.findByRole('button', { name: 'Appearance' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Larger text' }));
  expect(said).toHaveBeenLastCalledWith('19 pt');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Search in the book' }));
  fireEvent.changeText(await screen.findByLabelText('A word or a phrase'), 'Toots');
  await waitFor(() => expect(sentToPage().at(-1)).toEqual({ type: 'search', query: 'Toots' }));
  await pageSays({ type: 'hits', query: 'Toots', hits: [], state: 'complete' });
  expect(said).toHaveBeenLastCalledWith('Not in this book. Try a shorter word.');
});

test('a screen reader gets unbroken, scrolling text', async () => {
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(true);
  expect(await openBook()).toMatchObject({ settings: { flow: 'scroll', hyphenate: false } });
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(false);
});

test('a file that is no EPUB gets a message', async () => {
  serveLibrary([anEbook(1, 'Kevade')]);
  await renderApp({ path, signedIn: true });
  await screen.findByText(/Its file is damaged/);
});

describe('syncing', () => {
  beforeEach(() => signInEarlier());

  test('the later stamp wins, but never skips ahead unasked', () => {
    stampPosition(book.id, cfiAt(40), 0.4);
    const inMinutes = (minutes: number) => new Date(Date.now() + minutes * 60_000).toISOString();
    const opensAt = (other: Position) => {
      receivePositions([], [other]);
      return placeToOpen(book.id).at?.progress;
    };
    expect(opensAt(tabletAt(10, inMinutes(-5)))).toBe(0.4);
    expect(opensAt(tabletAt(10, inMinutes(5)))).toBe(0.1);
    expect(opensAt(tabletAt(90, inMinutes(5)))).toBe(0.4);
  });

  test('a page turned while a request is under way is not overwritten by its reply', async () => {
    stampPosition(book.id, cfiAt(1), 0.01);
    serve(syncReading, ({ body }) => {
      stampPosition(book.id, cfiAt(2), 0.02);
      return { positions: body.positions, marks: [], revision: 0, more: false };
    });
    await sync();
    expect(placeToOpen(book.id).at?.cfi).toBe(cfiAt(2));
    expect(hasUnsentReading()).toBe(true);
  });

  test('a note rewritten while a request is under way replaces the one that was sent', () => {
    addMark({
      bookId: book.id,
      cfi: cfiAt(1),
      endCfi: cfiAt(2),
      excerpt: 'Arno\0',
      progress: 0,
      colour: 'blue',
    });
    editMark(unsentMarks()[0]!, { note: 'First' });
    const [sent] = unsentMarks() as [Mark];
    editMark(sent, { note: 'Second' });
    receiveMarks([sent], [{ ...sent, revision: 7 }]);
    expect(unsentMarks()).toMatchObject([{ note: 'Second', excerpt: 'Arno', revision: 7 }]);
  });
});
