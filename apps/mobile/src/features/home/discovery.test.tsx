import { getBook } from '@bookstore/domain/api/catalogue';
import { getHome } from '@bookstore/domain/api/home';
import { getArticle, listNews } from '@bookstore/domain/api/news';
import { recommend } from '@bookstore/domain/api/recommendations';
import { listSale, shakeDeals } from '@bookstore/domain/api/sale';
import { listStores } from '@bookstore/domain/api/stores';
import { aBook, aBookDetails, anId } from '@test/books';
import { aDeal, aHome, aNewsCard, aStore } from '@test/discovery';
import { refuse, serve, setOffline } from '@test/fake-api';
import { currentScreen, renderApp } from '@test/render-app';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking, Platform, Share } from 'react-native';

import { checkConnection } from '@/api/connection';
import { invalidate } from '@/api/queries';
import { queryClient } from '@/api/query-client';
import { shakeEnabled } from '@/features/shake/shake';
import { open } from '@/navigation/navigate';

const { motionListeners } = require('expo-sensors');

const press = async (role: string, name: string | RegExp) =>
  fireEvent.press(await screen.findByRole(role, { name }));
const headings = () => screen.getAllByRole('heading').map(({ props }) => props.children);

describe('Home', () => {
  test('shows from the phone after a cold start offline, and refreshes when the network returns', async () => {
    serve(getHome, () => aHome());
    await (await renderApp()).findByText('Story 1');
    screen.unmount();
    queryClient.clear();

    setOffline();
    await renderApp();
    await screen.findByText('Offline');
    expect(screen.getByText('Story 1')).toBeOnTheScreen();

    serve(getHome, () => aHome({ news: { items: [aNewsCard(2)], nextCursor: null } }));
    setOffline(false);
    await act(checkConnection);
    await screen.findByText('Story 2');
    expect(screen.queryByText('Offline')).toBeNull();
  });

  test('leaves out an offer that has ended, and continues the news from its cursor', async () => {
    const offer = (n: number, endsAt: string) => ({
      id: anId(n),
      title: { en: `Offer ${n}` },
      percentOff: 30,
      appOnly: true,
      endsAt,
      books: [aDeal(n)],
    });
    const offers = [offer(1, '2020-01-01T00:00:00Z'), offer(2, '2099-02-28T22:00:00Z')];
    serve(getHome, () => aHome({ offers, news: { items: [aNewsCard(1)], nextCursor: 'after-1' } }));
    const older = serve(listNews, () => ({ items: [aNewsCard(2)], nextCursor: null }));
    await (await renderApp()).findByText('Story 2');

    expect(older.map(({ query }) => query.cursor)).toEqual(['after-1']);
    expect(screen.queryByText('Offer 1')).toBeNull();
    expect(screen.getByText('Only in the app · Ends 28 February 2099')).toBeOnTheScreen();
  });

  test('offers a retry when it cannot load', async () => {
    serve(getHome, () => refuse('internal_error'));
    await (await renderApp()).findByText('That didn’t load');
    serve(getHome, () => aHome());
    await press('button', 'Try again');
    expect(await screen.findByText('Story 1')).toBeOnTheScreen();
  });
});

describe('Book detail', () => {
  test('opens with what its row knew, before the details arrive', async () => {
    serve(getHome, () => aHome());
    let arrive = () => {};
    const arrival = new Promise<void>((resolve) => (arrive = resolve));
    serve(getBook, () => arrival.then(() => aBookDetails()));
    await renderApp();
    await press('link', /Kevade/);
    expect(screen.getByRole('heading', { name: 'Kevade' })).toBeOnTheScreen();

    arrive();
    expect(await screen.findByText('A year in a parish school.')).toBeOnTheScreen();
  });

  test('switches format, and shares a link to the edition shown', async () => {
    const ebook = aBook({ id: anId(2), format: 'ebook', stockQty: null, priceCents: 599 });
    serve(getBook, ({ params }) =>
      params.id === ebook.id
        ? aBookDetails({ ...ebook, editions: [aBook()] })
        : aBookDetails({ editions: [ebook] }),
    );
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await renderApp({ path: `/books/${anId(1)}` });
    await press('radio', /E-book/);
    await press('button', 'Share');

    const url = `http://127.0.0.1:9/books/${ebook.id}`;
    expect(share.mock.lastCall?.[0]).toMatchObject(
      Platform.OS === 'ios' ? { url } : { message: `Kevade – Oskar Luts\n${url}` },
    );
  });

  test('stops offering a saved book once the shop has hidden it', async () => {
    serve(getBook, () => aBookDetails());
    await (await renderApp({ path: `/books/${anId(1)}` })).findByText('A year in a parish school.');
    serve(getBook, () => refuse('book_not_found'));
    await act(() => queryClient.refetchQueries());
    await screen.findByText('Book not found');
    expect(screen.queryByText(/12\.95/)).toBeNull();
  });
});

test('an article’s raw HTML and unsafe links stay text', async () => {
  const body = `<script>alert(1)</script>\n\nTom &amp; <b>Jerry</b> [run](javascript:alert(1)) [away](//evil.example) [site](https://example.com) [sale](/sale)`;
  serve(getArticle, () => ({ ...aNewsCard(1), bodyMd: { en: body } }));
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await (await renderApp({ path: `/news/${anId(1)}` })).findByText('<script>alert(1)</script>');

  expect(screen.getByText('Tom & <b>Jerry</b> run away site sale')).toBeOnTheScreen();
  expect(screen.getAllByRole('link')).toHaveLength(2);
  await press('link', 'site');
  expect(openUrl).toHaveBeenLastCalledWith('https://example.com');
  await press('link', 'sale');
  expect(currentScreen()).toBe('Sale');
});

test('Sale pages by cursor, and keeps to the format and languages chosen', async () => {
  const calls = serve(listSale, ({ query }) =>
    query.cursor
      ? { items: [aDeal(2), aDeal(3)], nextCursor: null }
      : { items: [aDeal(1), aDeal(2)], nextCursor: 'next' },
  );
  await (await renderApp({ path: '/sale' })).findByText('Deal 3');
  expect(screen.getAllByText('Deal 2')).toHaveLength(1);

  await press('radio', 'Lowest price');
  await press('checkbox', 'E-book');
  await press('button', 'All languages');
  await press('checkbox', 'Russian');
  await press('checkbox', 'Estonian');
  await waitFor(() =>
    expect(calls.at(-1)?.query).toMatchObject({ sort: 'price', format: 'ebook', languages: ['et', 'ru'] }),
  );
});

test('reaching the end of a list while it is being refreshed still brings the next page', async () => {
  let refreshed = Promise.resolve();
  let finishRefresh = () => {};
  // Long enough for the end to be out of reach at first.
  const first = Array.from({ length: 80 }, (_, n) => aDeal(n + 1));
  const calls = serve(listSale, async ({ query }) => {
    await refreshed;
    return query.cursor ? { items: [aDeal(81)], nextCursor: null } : { items: first, nextCursor: 'next' };
  });
  await (await renderApp({ path: '/sale' })).findByText('Deal 1');

  refreshed = new Promise((resolve) => (finishRefresh = resolve));
  void invalidate(listSale);
  await waitFor(() => expect(calls).toHaveLength(2));
  fireEvent(screen.getByText('Deal 1'), 'endReached');
  finishRefresh();
  await waitFor(() => expect(calls.map(({ query }) => query.cursor)).toEqual([undefined, undefined, 'next']));
});

test('each recommendation gives its reason, and a friend’s takes genres and an age', async () => {
  const calls = serve(recommend, () => ({
    items: [{ book: aDeal(1), reason: { kind: 'bought' as const, title: 'Suvi' } }],
  }));
  await (await renderApp({ path: '/recommend' })).findByText('Because you bought “Suvi”');
  await press('radio', 'For a friend');
  await press('button', 'Age');
  await press('radio', 'Ages 6–9');
  await press('button', 'Genres');
  await press('checkbox', 'Fantasy');
  await waitFor(() =>
    expect(calls.at(-1)?.query).toMatchObject({ for: 'friend', genres: ['fantasy'], ageBand: '6-9' }),
  );
});

describe('shaking', () => {
  let seconds = 0;
  const shake = () =>
    act(() => {
      seconds += 10;
      for (let step = 0; step < 20; step++) {
        for (const listener of motionListeners)
          listener({ x: 3, y: 0, z: 1, timestamp: seconds + step * 0.02 });
      }
    });

  test('shows deals, and other ones at each shake', async () => {
    const calls = serve(shakeDeals, () => ({ items: [aDeal(calls.length)] }));
    await renderApp({ path: '/discover' });
    shake();
    await screen.findByText('Deal 1');
    shake();
    await screen.findByText('Deal 2');
    await press('button', 'Back');
    expect(currentScreen()).toBe('Discover');
  });

  test('is ignored in the scanner', async () => {
    await renderApp();
    act(() => open('Scan'));
    shake();
    expect(currentScreen()).toBe('Scan');
  });

  test('stops the sensor in the background, and when turned off', async () => {
    await renderApp();
    const sensorsAfter = (change: () => void) => (act(change), motionListeners.size);
    expect(sensorsAfter(() => focusManager.setFocused(false))).toBe(0);
    expect(sensorsAfter(() => focusManager.setFocused(true))).toBe(1);
    expect(sensorsAfter(() => shakeEnabled.set(false))).toBe(0);
  });
});

describe('Stores', () => {
  const stores = [
    aStore(1, 'Võru', 57.85, 27),
    aStore(2, 'Ülemiste', 59.42, 24.8),
    aStore(3, 'Tartu', 58.381, 26.721),
  ];
  const openStores = async (locale?: 'et') => {
    const calls = serve(listStores, () => ({ items: stores }));
    await renderApp({ path: '/stores', locale });
    return calls;
  };

  test('are in Estonian alphabetical order when location is denied', async () => {
    await openStores('et');
    await screen.findByText(/luba juurdepääs asukohale/);
    expect(headings()).toEqual(['Kauplused', 'Tartu', 'Võru', 'Ülemiste']);
  });

  test('are nearest first with it, and hand a call and a route to the system', async () => {
    const granted = { granted: true, status: 'granted' } as never;
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValueOnce(granted);
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValueOnce(granted);
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openStores();
    await screen.findByText('570 m');
    expect(headings()).toEqual(['Stores', 'Tartu', 'Võru', 'Ülemiste']);

    await press('button', /Tartu/);
    await press('button', 'Call');
    expect(openUrl).toHaveBeenLastCalledWith('tel:+3726000001');
    await press('button', 'Route');
    expect(openUrl.mock.lastCall?.[0]).toMatch(
      Platform.OS === 'ios' ? /apple.*=58.381,26.721$/ : /google.*=58.381,26.721$/,
    );
  });

  test('keep their list when the map fails, and their map when only a tile does', async () => {
    await openStores();
    const map = await screen.findByLabelText('Map of the stores');
    fireEvent(map, 'didFinishLoadingMap');
    fireEvent(map, 'mapLoadingError');
    expect(map).toBeOnTheScreen();
    screen.unmount();

    await openStores();
    fireEvent(await screen.findByLabelText('Map of the stores'), 'mapLoadingError');
    expect(screen.queryByLabelText('Map of the stores')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Tartu' })).toBeOnTheScreen();
  });
});
