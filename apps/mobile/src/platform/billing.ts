import * as iap from 'expo-iap';
import { Platform } from 'react-native';

import type { Billing, SheetResult, StoreReceipt } from './billing-contract';

const RESULT_OF_ERROR: Partial<Record<string, SheetResult>> = {
  [iap.ErrorCode.UserCancelled]: 'cancelled',
  [iap.ErrorCode.DeferredPayment]: 'pending',
  [iap.ErrorCode.Pending]: 'pending',
  [iap.ErrorCode.AlreadyOwned]: 'tier_busy',
};

function receiptOf(purchase: iap.Purchase): StoreReceipt {
  return {
    store: Platform.OS === 'ios' ? 'app_store' : 'google_play',
    receipt: purchase.purchaseToken ?? '',
    finish: () => iap.finishTransaction({ purchase, isConsumable: true }),
  };
}

// Every call connects first: Google's service drops idle connections, and connecting twice costs nothing.
export const billing: Billing = {
  isAvailable: () => true,

  async fetchPrices(skus) {
    await iap.initConnection();
    const products = (await iap.fetchProducts({ skus, type: 'in-app' })) ?? [];
    return Object.fromEntries(products.map(({ id, displayPrice }) => [id, displayPrice]));
  },

  async purchase({ id, productId, accountTag }) {
    await iap.initConnection();
    const subscriptions: { remove: () => void }[] = [];
    // The outcome may come as an event, as the call's own result, or as both.
    return new Promise<SheetResult>((resolve, reject) => {
      const succeed = (purchase: iap.Purchase): void => {
        if (purchase.productId === productId) resolve(receiptOf(purchase));
      };
      const fail = (error: Error & { code?: string }): void => {
        const result = RESULT_OF_ERROR[error.code ?? ''];
        if (result) resolve(result);
        else reject(error);
      };
      subscriptions.push(iap.purchaseUpdatedListener(succeed), iap.purchaseErrorListener(fail));
      const request = {
        apple: { sku: productId, appAccountToken: id },
        google: { skus: [productId], obfuscatedAccountId: accountTag, obfuscatedProfileId: id },
      };
      iap
        .requestPurchase({ type: 'in-app', request })
        .then((result) => [result ?? []].flat().forEach(succeed), fail);
    }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
  },

  async unfinished() {
    await iap.initConnection();
    const purchases = await (Platform.OS === 'ios'
      ? iap.getPendingTransactionsIOS()
      : iap.getAvailablePurchases());
    return purchases.map(receiptOf);
  },

  listen(listener) {
    const subscription = iap.purchaseUpdatedListener((purchase) => listener(receiptOf(purchase)));
    return () => subscription.remove();
  },
};
