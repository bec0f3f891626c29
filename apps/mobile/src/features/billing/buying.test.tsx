import { getTiers, intendPurchase, sendReceipt } from '@bookstore/domain/api/billing';
import { getBook } from '@bookstore/domain/api/catalogue';
import { aBookDetails } from '@test/books';
import {
  anEbook,
  disk,
  type Ebook,
  filesOnDisk,
  never,
  relaunch,
  serveLibrary,
  store,
} from '@test/ebook-shop';
import { refuse, serve, setOffline } from '@test/fake-api';
import { renderApp } from '@test/render-app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { checkConnection } from '@/api/connection';
import { open } from '@/navigation/navigate';

// A killed app's requests must stay dead, and not wake up at their deadline.
jest.mock('@/api/deadline', () => ({
  withDeadline: (work: (signal: AbortSignal) => unknown) => work(new AbortController().signal),
}));

const TIER = 'ebook_0599';
const [kevade, suvi] = [anEbook(1, 'Kevade'), anEbook(2, 'Suvi')];
const KEVADE = `/books/${kevade.id}`;

let owned: Ebook[];
/** The receipts that the server has on record. */
let recorded: Set<string>;

/** The server's side, in which an intent's id is simply its book's. `reach` is awaited at each step. */
function serveShop(reach: (step: string) => unknown = () => undefined) {
  const find = (id: string) => [kevade, suvi].find((book) => book.id === id)!;
  owned = [];
  recorded = new Set();
  serveLibrary(owned);
  const { answer } = disk;
  disk.answer = async (...download) => (await reach('downloading'), answer(...download));
  store.reach = reach;

  serve(getBook, ({ params: { id } }) =>
    aBookDetails({
      id,
      title: find(id).title,
      format: 'ebook',
      stockQty: null,
      priceCents: 599,
      ebook: { productId: TIER, hasSample: true },
    }),
  );
  serve(intendPurchase, async ({ body }) => {
    if (owned.includes(find(body.bookId))) return refuse('already_owned');
    await reach('intent recorded');
    return { id: body.bookId, productId: body.productId, accountTag: 'tag' };
  });
  return serve(sendReceipt, async ({ body }) => {
    await reach('receipt on its way');
    const purchase = store.purchases.find(({ purchaseToken }) => purchaseToken === body.receipt)!;
    if (purchase.purchaseState === 'pending') return { status: 'pending', bookId: null };
    if (!recorded.has(body.receipt)) owned.push(find(purchase.intentId));
    recorded.add(body.receipt);
    await reach('receipt recorded');
    return { status: 'granted', bookId: purchase.intentId };
  });
}

async function pressBuy() {
  fireEvent.press(await screen.findByRole('button', { name: /^Buy e-book/, disabled: false }));
}

const isOwnedOnScreen = () => screen.findByRole('button', { name: 'Read' });
const finished = () => store.purchases.map(({ isFinished }) => isFinished);

test.each([
  ['intent recorded', false],
  ['sheet', false],
  ['paid', true],
  ['receipt on its way', true],
  ['receipt recorded', true],
  ['finishing', true],
  ['finished', true],
  ['downloading', true],
])('killed at "%s", the book comes once and its tier can be bought again', async (fatalStep, hasPaid) => {
  let isDead = false;
  let finishedEarly = false;
  serveShop((step) => {
    finishedEarly ||= store.purchases.some((paid) => paid.isFinished && !recorded.has(paid.purchaseToken));
    if (step !== fatalStep || isDead) return;
    isDead = true;
    return never();
  });
  await renderApp({ path: KEVADE, signedIn: true });
  await pressBuy();
  await waitFor(() => expect(isDead).toBe(true));

  await relaunch(KEVADE);
  if (!hasPaid) await pressBuy();
  await isOwnedOnScreen();
  await waitFor(() => expect(finished()).toEqual([true]));
  expect(owned).toEqual([kevade]);

  act(() => open('Book', { id: suvi.id }));
  await pressBuy();
  await waitFor(() => expect(filesOnDisk().sort()).toEqual(['The text of Kevade', 'The text of Suvi']));
  expect([owned, finished(), finishedEarly]).toEqual([[kevade, suvi], [true, true], false]);
});

test('shows the store’s own price, and sends one receipt to that store’s verifier', async () => {
  const receipts = serveShop();
  store.prices = { [TIER]: '69,00 kr' };
  serve(getTiers, () => ({ items: [{ priceCents: 599, productId: TIER }] }));
  await renderApp({ path: KEVADE, signedIn: true });

  const button = await screen.findByRole('button', { name: 'Buy e-book · 69,00 kr', disabled: false });
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText('The book is in your Library');
  expect(store.purchases).toHaveLength(1);
  expect(receipts.map(({ body }) => body.store)).toEqual([
    Platform.OS === 'ios' ? 'app_store' : 'google_play',
  ]);
});

test('cancelling costs nothing, a failure is explained, and a pending payment arrives by itself', async () => {
  let sheets = 0;
  serveShop((step) => (sheets += Number(step === 'sheet')));
  await renderApp({ path: KEVADE, signedIn: true });

  store.choice = 'cancel';
  await pressBuy();
  await waitFor(() => expect(sheets).toBe(1));
  await screen.findByRole('button', { name: /^Buy e-book/, disabled: false });
  expect(screen.queryByText(/app store/)).toBeNull();

  store.choice = 'fail';
  await pressBuy();
  await screen.findByText(/Something went wrong in the app store/);

  store.choice = 'defer';
  await pressBuy();
  await screen.findByText(/waiting for approval/);
  expect([owned, finished()]).toEqual([[], [false]]);

  act(store.approve);
  await isOwnedOnScreen();
  await waitFor(() => expect([filesOnDisk(), finished()]).toEqual([['The text of Kevade'], [true]]));
});

test('a pending payment that only the server sees through downloads, though a second try came to nothing', async () => {
  let sheets = 0;
  serveShop((step) => (sheets += Number(step === 'sheet')));
  await renderApp({ path: KEVADE, signedIn: true });
  store.choice = 'defer';
  await pressBuy();
  await screen.findByText(/waiting for approval/);
  store.choice = 'cancel';
  await pressBuy();
  await waitFor(() => expect(sheets).toBe(2));
  await screen.findByRole('button', { name: /^Buy e-book/, disabled: false });

  store.purchases.length = 0;
  owned.push(kevade);
  await relaunch(KEVADE);
  await waitFor(() => expect(filesOnDisk()).toEqual(['The text of Kevade']));
});

test('paid just as the network goes: Buy does not charge again, and the book comes with the network', async () => {
  serveShop((step) => step === 'paid' && setOffline());
  await renderApp({ path: KEVADE, signedIn: true });
  await pressBuy();
  await screen.findByText(/You’ve paid/);
  await pressBuy();
  await screen.findByText('Needs connection');
  expect(finished()).toEqual([false]);

  setOffline(false);
  await act(checkConnection);
  await isOwnedOnScreen();
  await waitFor(() => expect(finished()).toEqual([true]));
});

test.each([
  [
    'another account’s purchase is finished',
    () => refuse('receipt_mismatch', { reason: 'other_account' }),
    /another account/,
    true,
  ],
  ['a receipt that fails verification is not', () => refuse('invalid_receipt'), /couldn’t confirm/, false],
])('%s', async (_, refusal, message, isFinished) => {
  serveShop();
  serve(sendReceipt, refusal);
  await renderApp({ path: KEVADE, signedIn: true });
  await pressBuy();
  await screen.findByText(message);
  await waitFor(() => expect(finished()).toEqual([isFinished]));
});

test('Restore purchases brings what the shop knows of and what the store still holds', async () => {
  serveShop();
  await renderApp({ path: '/library', signedIn: true });
  await screen.findByText('No e-books yet');

  owned.push(kevade);
  store.purchases.push({
    purchaseToken: 'left',
    productId: TIER,
    intentId: suvi.id,
    purchaseState: 'purchased',
    isFinished: false,
  });
  fireEvent.press(screen.getByRole('button', { name: 'Restore purchases' }));
  await screen.findByText('Your Library is up to date: 2 e-books');
  await screen.findByRole('button', { name: 'Download Kevade' });
  await screen.findByRole('button', { name: 'More about Suvi' });
});
