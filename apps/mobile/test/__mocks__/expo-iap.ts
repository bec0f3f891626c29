import type * as Iap from 'expo-iap';
import { Platform } from 'react-native';

export const { ErrorCode } = jest.requireActual<typeof Iap>('expo-iap/build/types');

export interface Paid {
  purchaseToken: string;
  productId: string;
  intentId: string;
  purchaseState: 'purchased' | 'pending';
  isFinished: boolean;
}

type Step = 'sheet' | 'paid' | 'finishing' | 'finished';

/** The phone's store account. It outlives the app, and its listeners do not. */
export const store = {
  purchases: [] as Paid[],
  prices: {} as Record<string, string>,
  /** What the customer does on the sheet. */
  choice: 'pay' as 'pay' | 'defer' | 'cancel' | 'fail',
  /** Awaited at each step, so that a test can stop the app there. */
  reach: (_step: Step): unknown => undefined,
  onUpdate: new Set<(purchase: Paid) => void>(),
  onError: new Set<(error: Error) => void>(),
  approve() {
    for (const purchase of store.purchases.filter(({ purchaseState }) => purchaseState === 'pending')) {
      purchase.purchaseState = 'purchased';
      store.onUpdate.forEach((listener) => listener(purchase));
    }
  },
  reset() {
    Object.assign(store, { purchases: [], prices: {}, choice: 'pay', reach: () => undefined });
    store.onUpdate.clear();
    store.onError.clear();
  },
};

const unfinished = () => store.purchases.filter(({ isFinished }) => !isFinished);
const failure = (code: string) => Object.assign(new Error(code), { code });

function listening<Listener>(listeners: Set<Listener>) {
  return (listener: Listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
}

/** iOS also rejects the call; Android only sends the event. */
function refuse(code: string) {
  store.onError.forEach((listener) => listener(failure(code)));
  if (Platform.OS === 'ios') throw failure(code);
  return [];
}

export const initConnection = async () => true;
export const purchaseUpdatedListener = listening(store.onUpdate);
export const purchaseErrorListener = listening(store.onError);

export const fetchProducts = async ({ skus }: { skus: string[] }) =>
  skus.filter((id) => id in store.prices).map((id) => ({ id, displayPrice: store.prices[id] }));

export const getAvailablePurchases = async () => (Platform.OS === 'android' ? unfinished() : []);

export async function getPendingTransactionsIOS() {
  if (Platform.OS !== 'ios') throw new Error('getPendingTransactionsIOS is only available on iOS');
  return unfinished().filter(({ purchaseState }) => purchaseState === 'purchased');
}

export async function requestPurchase({ request }: { request: Iap.RequestPurchasePropsByPlatforms }) {
  const { apple, google } = request;
  const [productId, intentId] =
    Platform.OS === 'ios'
      ? [apple!.sku, apple!.appAccountToken!]
      : [google!.skus[0]!, google!.obfuscatedProfileId!];
  await store.reach('sheet');
  if (Platform.OS === 'android' && unfinished().some((purchase) => purchase.productId === productId)) {
    return refuse(ErrorCode.AlreadyOwned);
  }
  if (store.choice === 'cancel') return refuse(ErrorCode.UserCancelled);
  if (store.choice === 'fail') return refuse(ErrorCode.ServiceError);

  const purchaseState = store.choice === 'defer' ? 'pending' : 'purchased';
  const purchase: Paid = {
    purchaseToken: `receipt-${Math.random()}`,
    productId,
    intentId,
    purchaseState,
    isFinished: false,
  };
  store.purchases.push(purchase);
  if (purchaseState === 'pending' && Platform.OS === 'ios') return refuse(ErrorCode.DeferredPayment);
  await store.reach('paid');
  store.onUpdate.forEach((listener) => listener(purchase));
  return null;
}

export async function finishTransaction({
  purchase,
  isConsumable,
}: {
  purchase: Paid;
  isConsumable: boolean;
}) {
  await store.reach('finishing');
  if (purchase.isFinished && Platform.OS === 'android') throw failure(ErrorCode.ItemNotOwned);
  purchase.isFinished = isConsumable;
  await store.reach('finished');
}
