import { z } from 'zod';

import type { StorePurchase } from '../store-purchase';
import { verifySignedData } from './signed-data';

export interface AppStoreVerifier {
  /** Throws `InvalidReceipt` unless the App Store signed this transaction for our app. */
  verifyTransaction(jws: string): Promise<StorePurchase>;
  /** Checks both layers of a server notification. Null for one that is about no transaction. */
  verifyNotification(signedPayload: string): Promise<StorePurchase | null>;
}

const time = z.number().transform((milliseconds) => new Date(milliseconds));

export function createVerifier(bundleId: string, trustedRoot: string): AppStoreVerifier {
  // Xcode and LocalTesting receipts are made on a developer's own machine, and never count.
  const ourApp = z.object({ bundleId: z.literal(bundleId), environment: z.enum(['Production', 'Sandbox']) });
  const transactionSchema = ourApp.extend({
    transactionId: z.string(),
    productId: z.string(),
    appAccountToken: z.string().optional(),
    purchaseDate: time,
    revocationDate: time.optional(),
    signedDate: time,
  });
  const notificationSchema = z.object({
    data: ourApp.extend({ signedTransactionInfo: z.string().optional() }).optional(),
  });

  async function verifyTransaction(jws: string): Promise<StorePurchase> {
    const transaction = await verifySignedData(jws, trustedRoot, transactionSchema);
    return {
      store: 'app_store',
      key: transaction.transactionId,
      orderId: transaction.transactionId,
      productId: transaction.productId,
      intentId: transaction.appAccountToken ?? null,
      isTest: transaction.environment === 'Sandbox',
      purchasedAt: transaction.purchaseDate,
      refundedAt: transaction.revocationDate ?? null,
      statedAt: transaction.signedDate,
    };
  }

  return {
    verifyTransaction,
    async verifyNotification(signedPayload) {
      const { data } = await verifySignedData(signedPayload, trustedRoot, notificationSchema);
      return data?.signedTransactionInfo ? verifyTransaction(data.signedTransactionInfo) : null;
    },
  };
}
