import { getProfile } from '@bookstore/domain/api/account';
import { getBook } from '@bookstore/domain/api/catalogue';
import {
  addWish,
  getGiftList,
  getWishlist,
  listPurchases,
  removeWish,
  updateWish,
  type Wish,
} from '@bookstore/domain/api/wishlist';
import { answerAlert } from '@test/alerts';
import { aBook, aBookDetails, anId } from '@test/books';
import { refuse, serve, setOffline } from '@test/fake-api';
import { aProfile } from '@test/profile';
import { renderApp } from '@test/render-app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { checkConnection } from '@/api/connection';
import { cart } from '@/features/cart/cart';
import { currentAccount } from '@/session/account';

const book = aBook();
const BOOK_PATH = `/books/${book.id}`;
const [ADD, REMOVE] = ['Add to wish list: Kevade', 'Remove from wish list: Kevade'];
const wish: Wish = {
  book,
  addedAt: '2026-05-01T10:00:00Z',
  addedPriceCents: 1595,
  alertBelowCents: 900,
  wantsRestock: false,
};

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', { name }));

function serveWishes(items: Wish[]) {
  serve(getBook, () => aBookDetails());
  serve(getWishlist, () => ({ items, giftToken: null }));
  serve(removeWish, () => void (items = []));
  return { added: serve(addWish, () => void (items = [wish])), updated: serve(updateWish) };
}

test('a heart made offline shows at once, and is sent when the phone is back online', async () => {
  const { added, updated } = serveWishes([]);
  await renderApp({ path: BOOK_PATH, signedIn: true });
  await screen.findByRole('button', { name: ADD });

  setOffline();
  await act(checkConnection);
  await press(ADD);
  expect(screen.getByRole('button', { name: REMOVE })).toBeTruthy();

  setOffline(false);
  await act(checkConnection);
  await waitFor(() => expect(updated).toMatchObject([{ body: { addedPriceCents: 1295 } }]));
  expect(added).toHaveLength(1);
});

test('a heart that the shop refuses is taken back, with the reason', async () => {
  serveWishes([]);
  serve(addWish, () => refuse('limit_reached'));
  await renderApp({ path: BOOK_PATH, signedIn: true });
  await press(ADD);

  await screen.findByText(/“Kevade” wasn’t saved\. You’ve reached the limit/);
  await screen.findByRole('button', { name: ADD });
});

test('Undo brings a wish back with its first price and its limit', async () => {
  const { updated } = serveWishes([wish]);
  await renderApp({ path: '/wishlist', signedIn: true });
  await screen.findByText('€3.00 less than when you added it');
  await press(REMOVE);
  await screen.findByText('Tap the heart on any book');

  await press('Undo');
  await waitFor(() =>
    expect(updated.at(-1)?.body).toMatchObject({ addedPriceCents: 1595, alertBelowCents: 900 }),
  );
});

test('"Notify me" hearts the book, and says so when alerts are off', async () => {
  const { updated } = serveWishes([]);
  serve(getBook, () => aBookDetails({ stockQty: 0 }));
  const asked = serve(getProfile, () => aProfile({ notifyWishlist: false }));
  await renderApp({ path: BOOK_PATH, signedIn: true });
  await waitFor(() => expect(asked).not.toHaveLength(0));
  await screen.findByText('A year in a parish school.');

  await press('Notify me');
  await screen.findByText('Wish list alerts are off');
  await waitFor(() => expect(updated).toMatchObject([{ body: { wantsRestock: true } }]));
});

test('another edition of a bought work says "You bought this"', async () => {
  serve(getBook, () => aBookDetails({ id: anId(2) }));
  serve(listPurchases, () => ({ items: [{ workId: book.workId, boughtAt: '2024-05-12T10:00:00Z' }] }));
  await renderApp({ path: `/books/${anId(2)}`, signedIn: true });
  await screen.findByText('You bought this · 12 May 2024');
});

test('signing out warns of a heart that is not synced', async () => {
  serveWishes([wish]);
  await renderApp({ path: '/wishlist', signedIn: true });
  await screen.findByRole('button', { name: REMOVE });
  setOffline();
  await press(REMOVE);
  fireEvent.press(screen.getByRole('tab', { name: 'Account' }));

  await press('Sign out');
  expect(await answerAlert('Cancel')).toMatchObject({ title: 'Some changes aren’t synced' });
  expect(currentAccount()).not.toBeNull();
});

test('a friend sees what is taken, and a gift stays a gift when it is added from its own page', async () => {
  const token = anId(77);
  const taken = aBook({ id: anId(2), title: 'Suvi' });
  serve(getBook, () => aBookDetails());
  serve(getGiftList, () => ({ displayName: 'Mari', books: [book, taken], takenIds: [taken.id] }));
  await renderApp({ path: `/gifts/${token}` });
  await screen.findByText('Taken');
  expect(screen.getAllByRole('button', { name: /^Add to cart/ })).toHaveLength(1);

  fireEvent.press(screen.getByRole('link', { name: /Kevade/ }));
  await press('Add to cart · €12.95');
  expect(cart.get()).toMatchObject([{ book: { id: book.id }, giftToken: token }]);
});
