import { getBook, type Book } from '@bookstore/domain/api/catalogue';
import { getLastDelivery } from '@bookstore/domain/api/delivery';
import { getOrder, placeOrder, withdrawFromOrder, type Order } from '@bookstore/domain/api/orders';
import { answerAlert } from '@test/alerts';
import { aBook, aBookDetails, anId } from '@test/books';
import { refuse, serve, setOffline } from '@test/fake-api';
import { anOrder, aPaidOrder, serveQuotes } from '@test/orders';
import { currentScreen, renderApp } from '@test/render-app';
import { ACCOUNT, signInEarlier } from '@test/session';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { AccessibilityInfo, Linking } from 'react-native';

import { cart } from '@/features/cart/cart';
import { storedAccount } from '@/storage/stored';

import { choose } from './delivery-choice';
import { attempt } from './payment';

const kevade = aBook();
const suvi = aBook({ id: anId(2), title: 'Suvi', priceCents: 1000 });
const returnUrl = `bookstore://checkout/${anOrder().id}`;
const lastDelivery = {
  method: 'pickup',
  storeId: anId(7),
  lockerId: null,
  name: null,
  phone: null,
  street: null,
  postcode: null,
  town: null,
} as const;

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
const titlesInCart = () => cart.get().map(({ book, qty }) => `${qty} ${book.title}`);

async function goToInPage(url: string) {
  const page = await screen.findByTestId('webview');
  return act(async () => page.props.onShouldStartLoadWithRequest({ url }) as boolean);
}

function serveShop(shelf: Book[] = [kevade, suvi]) {
  const shop = { shelf, order: anOrder(), placed: serve(placeOrder, (): Order => shop.order) };
  serveQuotes(shelf);
  serve(getLastDelivery, () => ({ delivery: lastDelivery }));
  serve(getOrder, () => shop.order);
  return shop;
}

async function openCart(...books: Book[]) {
  cart.set(books.map((book) => ({ book, qty: 1 })));
  await renderApp({ path: '/cart', signedIn: true });
}

test('a returning customer reaches the payment page in three taps, and paying removes only what was bought', async () => {
  const shop = serveShop();
  serve(getBook, () => aBookDetails());
  await renderApp({ path: `/books/${kevade.id}`, signedIn: true });

  await press('Add to cart · €12.95');
  await press('Go to cart');
  await press('Pay €12.95');
  expect(await screen.findByTestId('webview')).toHaveProp('source', { uri: shop.order.paymentUrl });
  expect(shop.placed[0]?.body).toMatchObject({
    returnTo: 'app',
    expectedTotalCents: 1295,
    delivery: { storeId: anId(7) },
  });

  act(() =>
    cart.set([
      { book: kevade, qty: 3 },
      { book: suvi, qty: 1 },
    ]),
  );
  shop.order = aPaidOrder();
  expect(await goToInPage(`${returnUrl}?sessionId=CS1&sessionResult=X`)).toBe(false);
  expect(await screen.findByText('Thank you!')).toBeVisible();
  await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Thank you!'));
  expect(titlesInCart()).toEqual(['2 Kevade', '1 Suvi']);
});

test('the payment page hands bank apps to the system, and a refusal in the browser keeps the cart', async () => {
  const shop = serveShop();
  const openURL = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(true);
  await openCart(kevade);
  await press('Pay €12.95');

  expect(await goToInPage('https://bank.example/3ds')).toBe(true);
  expect(await goToInPage('smartid://sign?id=1')).toBe(false);
  expect(await goToInPage('intent://pay?id=2#Intent;package=ee.bank;scheme=bank;end')).toBe(false);
  expect(openURL.mock.calls).toEqual([['smartid://sign?id=1'], ['bank://pay?id=2']]);

  shop.order = anOrder({ status: 'failed' });
  jest.mocked(openAuthSessionAsync).mockResolvedValueOnce({ type: 'success', url: returnUrl });
  await press('Open in browser');
  expect(await screen.findByText('The payment didn’t go through')).toBeVisible();
  await press('Back to cart');
  expect([currentScreen(), titlesInCart()]).toEqual(['Cart', ['1 Kevade']]);
});

test('a payment page that fails to load or dies can be tried again, and a missing bank app is explained', async () => {
  serveShop();
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity found'));
  await openCart(kevade);
  await press('Pay €12.95');

  for (const failure of ['error', 'contentProcessDidTerminate', 'renderProcessGone']) {
    fireEvent(await screen.findByTestId('webview'), failure);
    await press('Try again');
  }
  await goToInPage('bank://pay');
  expect(await screen.findByText(/That app isn’t on this phone/)).toBeVisible();
});

test('a price that changes at the last moment is spelled out, and is paid only by another tap', async () => {
  const shop = serveShop();
  const placed = serve(placeOrder, () => refuse('price_changed'));
  await openCart(kevade, suvi);
  await screen.findByRole('button', { name: 'Pay €22.95' });

  shop.shelf.splice(0, 2, { ...kevade, priceCents: 1495 }, { ...suvi, stockQty: 0 });
  await press('Pay €22.95');
  expect(
    await screen.findByText(
      /“Kevade” has gone up from €12.95 to €14.95\.\s“Suvi” has sold out.*\sThe new total is €14.95/,
    ),
  ).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Your cart has changed');
  expect(placed).toHaveLength(1);

  await press('Pay €14.95');
  await waitFor(() =>
    expect(placed[1]?.body).toMatchObject({ lines: [{ bookId: kevade.id }], expectedTotalCents: 1495 }),
  );
});

test('a lost reply is retried with the same key, and a lapsed order with a new one', async () => {
  serveShop();
  const replies = [refuse('payment_unavailable'), anOrder({ status: 'failed', paymentUrl: null }), anOrder()];
  const placed = serve(placeOrder, () => replies.shift()!);
  await openCart(kevade);

  await press('Pay €12.95');
  await screen.findByText(/You haven’t been charged/);
  await press('Pay €12.95');
  await screen.findByTestId('webview');
  const [first, second, third] = placed.map(({ body }) => body.key);
  expect([second === first, third === first]).toEqual([true, false]);
});

describe('after the app was killed during a payment', () => {
  async function relaunch(order: Order) {
    serveShop().order = order;
    cart.set([{ book: kevade, qty: 1 }]);
    await signInEarlier();
    attempt.set({ key: anId(5), purchase: '', orderId: order.id });
    await renderApp();
  }

  test('an unpaid order can be continued', async () => {
    await relaunch(anOrder());
    await press('Continue payment');
    expect(await screen.findByTestId('webview')).toBeVisible();
  });

  test('a paid one empties the cart', async () => {
    await relaunch(aPaidOrder());
    expect(await screen.findByText('Order 100001 is paid')).toBeVisible();
    expect([titlesInCart(), attempt.get()]).toEqual([[], null]);
  });
});

test('a gift asks for its own recipient, checks the form, and leaves the customer’s own choice alone', async () => {
  const shop = serveShop();
  await openCart(kevade);
  fireEvent.press(await screen.findByRole('switch', { name: /This is a gift/ }));
  fireEvent.press(screen.getByRole('radio', { name: /Courier/ }));
  await press('Add the address');

  const typed = {
    'Full name': 'Jaan Tamm',
    Phone: '5555 1234',
    'Street, house and flat': 'Pikk 1',
    Postcode: '101',
    'Town or parish': 'Tallinn',
  };
  for (const [label, text] of Object.entries(typed)) fireEvent.changeText(screen.getByLabelText(label), text);
  await press('Save');
  expect(await screen.findByText(/A postcode has five digits/)).toBeVisible();
  fireEvent.changeText(screen.getByLabelText('Postcode'), '10123');
  await press('Save');
  await screen.findByRole('button', { name: 'Pay €17.94' });

  fireEvent.press(screen.getByRole('switch', { name: /This is a gift/ }));
  await screen.findByRole('button', { name: 'Pay €12.95' });
  fireEvent.press(screen.getByRole('switch', { name: /This is a gift/ }));
  await press('Pay €17.94');
  await screen.findByTestId('webview');
  expect(shop.placed[0]?.body.delivery).toMatchObject({ isGift: true, recipient: { phone: '+37255551234' } });
});

test('a guest’s address follows them into their account, and no further when its session ends', async () => {
  serveShop();
  cart.set([{ book: kevade, qty: 1 }]);
  choose({ method: 'courier', name: 'Mari Maasikas' });
  await renderApp({ path: '/cart', signedIn: true });
  expect(await screen.findByText('Mari Maasikas')).toBeVisible();

  for (const nextUser of [null, { id: anId(8), email: 'jaan@example.com' }]) {
    act(() => storedAccount.set(nextUser));
    await screen.findByRole('radio', { name: /Courier/, checked: false });
    expect(screen.queryByText('Mari Maasikas')).toBeNull();
  }
  act(() => storedAccount.set(ACCOUNT));
  expect(await screen.findByText('Mari Maasikas')).toBeVisible();
});

test('nothing can be paid during a pause', async () => {
  serveShop();
  serveQuotes([kevade], { notice: { en: 'Counting stock until noon.' } });
  await openCart(kevade);
  expect(await screen.findByText('Counting stock until noon.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Pay' })).toBeDisabled();
});

test('offline, the cart can be changed but not paid', async () => {
  setOffline();
  await openCart(kevade, suvi);
  expect(await screen.findByRole('button', { name: 'Needs connection' })).toBeDisabled();
  await press('Remove Kevade');
  expect(titlesInCart()).toEqual(['1 Suvi']);
  await press('Undo');
  expect(titlesInCart()).toEqual(['1 Kevade', '1 Suvi']);
  await press('More: Suvi');
  expect(titlesInCart()).toEqual(['1 Kevade', '2 Suvi']);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('2');
});

test('withdrawing takes a confirmation', async () => {
  const shop = serveShop();
  shop.order = aPaidOrder({
    status: 'delivered',
    canCancel: false,
    canWithdraw: true,
    withdrawUntil: '2027-01-20',
  });
  const withdrawals = serve(withdrawFromOrder, () => {
    const timeline = [{ kind: 'withdrawn' as const, at: shop.order.createdAt, refundId: null }];
    return (shop.order = { ...shop.order, canWithdraw: false, timeline });
  });
  await renderApp({ path: `/orders/${shop.order.id}`, signedIn: true });

  await press('Withdraw from the purchase');
  await answerAlert('Keep order');
  expect(withdrawals).toHaveLength(0);
  await press('Withdraw from the purchase');
  await answerAlert('Confirm withdrawal');
  expect(await screen.findByText(/bring the books to any of our stores/)).toBeVisible();
});
