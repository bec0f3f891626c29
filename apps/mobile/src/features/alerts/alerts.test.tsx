import { getProfile } from '@bookstore/domain/api/account';
import { type Alert, forgetDevice, listAlerts, registerDevice } from '@bookstore/domain/api/alerts';
import { getBook } from '@bookstore/domain/api/catalogue';
import { addWish } from '@bookstore/domain/api/wishlist';
import type * as fakeNotifications from '@test/__mocks__/expo-notifications';
import { aBook, aBookDetails, anId } from '@test/books';
import { serve, setOffline } from '@test/fake-api';
import { aProfile } from '@test/profile';
import { currentScreen, renderApp } from '@test/render-app';
import { aSession, signInEarlier } from '@test/session';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { checkConnection } from '@/api/connection';
import { signOut } from '@/session/sign-out';

const { phone, dismissAllNotificationsAsync } = notifications as unknown as typeof fakeNotifications;
const book = aBook();

beforeEach(() => {
  phone.reset();
  // Android 13 reports this before it has ever asked.
  if (Platform.OS === 'android') phone.status = 'denied';
  serve(getBook, () => aBookDetails());
  serve(getProfile, () => aProfile());
  serve(addWish);
});

async function heartABook() {
  await renderApp({ path: `/books/${book.id}`, signedIn: true });
  const heart = await screen.findByRole('button', { name: 'Add to wish list: Kevade' });
  expect(phone.timesAsked).toBe(0);
  fireEvent.press(heart);
  await waitFor(() => expect(phone.timesAsked).toBe(1));
}

test('permission is asked at the first heart, not at launch, and the phone is then registered', async () => {
  const registered = serve(registerDevice);
  await heartABook();
  await waitFor(() => expect(registered).toMatchObject([{ body: { token: phone.token } }]));
  expect(Object.keys(phone.channels)).toEqual(
    Platform.OS === 'android' ? ['wishlist', 'offers', 'orders'] : [],
  );
});

test('when it is refused, the toggles say "Off in system settings"', async () => {
  phone.answer = 'denied';
  await heartABook();
  fireEvent.press(screen.getByRole('tab', { name: 'Account' }));
  expect(await screen.findAllByText('Off in system settings')).toHaveLength(3);
});

test('after signing out offline, the token is given up on reconnecting, and goes to the next customer', async () => {
  phone.status = 'granted';
  const [registered, forgotten] = [serve(registerDevice), serve(forgetDevice)];
  await renderApp({ path: '/account', signedIn: true });
  await waitFor(() => expect(registered).toHaveLength(1));

  setOffline();
  await act(checkConnection);
  await act(() => signOut());
  expect(dismissAllNotificationsAsync).toHaveBeenCalled();
  setOffline(false);
  await act(checkConnection);
  await waitFor(() => expect(forgotten).toMatchObject([{ body: { token: phone.token } }]));

  await act(() =>
    signInEarlier(aSession({ account: { id: anId(9), email: 'jaan@example.com' }, token: 'jaan' })),
  );
  await waitFor(() => expect(registered[1]).toMatchObject({ headers: { Authorization: 'Bearer jaan' } }));
});

test('a tap that starts the app opens the book once; the next launch opens Home', async () => {
  const tap = () => phone.tap('push-1', { kind: 'discount', bookId: book.id });
  tap();
  const firstLaunch = await renderApp();
  await screen.findByText('A year in a parish school.');
  firstLaunch.unmount();

  tap();
  await renderApp();
  await screen.findByRole('tab', { name: 'Home' });
  expect(currentScreen()).toBe('Home');
});

test('a push that arrives while the app is open becomes a banner, and older alerts do not', async () => {
  const anAlert = (id: string, stockQty: number): Alert => ({
    ...{
      offerId: null,
      offerTitle: null,
      percentOff: null,
      orderId: null,
      orderNumber: null,
      orderEvent: null,
    },
    ...{ id, kind: 'lowstock', book, bookId: book.id, bookTitle: book.title, priceCents: null, stockQty },
    ...{ createdAt: '2026-05-01T10:00:00Z', isRead: false },
  });
  const items = [anAlert('1', 3)];
  serve(listAlerts, () => ({ items, nextCursor: null, unreadCount: items.length }));
  await renderApp({ path: '/account', signedIn: true });
  await screen.findByRole('button', { name: 'Alerts, 1 unread' });
  expect(screen.queryByText('Only 3 left')).toBeNull();

  items.unshift(anAlert('2', 2));
  act(phone.receive);
  fireEvent.press(await screen.findByText('Only 2 left'));
  await waitFor(() => expect(currentScreen()).toBe('Book'));
});
