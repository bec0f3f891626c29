import { baseUrl } from '@bookstore/domain/base-url';
import { z } from 'zod';

import { type Call, call, jsonOf } from '../call';
import { serviceAccount, serviceAccountSetting } from '../google/service-account';
import {
  type Changes,
  type ChangesQuery,
  InvalidReceipt,
  probeChanges,
  type StorePurchase,
} from '../store-purchase';
import { defineVendor, VendorError } from '../vendor';

const NAME = 'Google Play';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
/** Leaves out `/`, and `.` or `..` alone, which would change the request's path. */
const TOKEN = /^[\w-][\w.-]*$/;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
const VOIDED_PAGE_SIZE = 200;

const settings = z.object({
  GOOGLE_PLAY_URL: baseUrl.default('https://androidpublisher.googleapis.com'),
  GOOGLE_PLAY_PACKAGE: z.string(),
  GOOGLE_PLAY_SERVICE_ACCOUNT: serviceAccountSetting,
});

const lineSchema = z.object({
  productId: z.string(),
  productOfferDetails: z.object({ consumptionState: z.string().optional() }).optional(),
});

const purchaseSchema = z.object({
  purchaseStateContext: z.object({ purchaseState: z.enum(['PURCHASED', 'PENDING', 'CANCELLED']) }),
  productLineItem: z.tuple([lineSchema], lineSchema),
  orderId: z.string().optional(),
  obfuscatedExternalProfileId: z.string().optional(),
  testPurchaseContext: z.object({}).optional(),
  purchaseCompletionTime: z.coerce.date().optional(),
});

const milliseconds = z.string().transform((digits) => new Date(Number(digits)));

const voidedSchema = z.object({
  voidedPurchases: z
    .array(
      z.object({
        purchaseToken: z.string(),
        orderId: z.string().optional(),
        purchaseTimeMillis: milliseconds,
        voidedTimeMillis: milliseconds,
      }),
    )
    .default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

type PlayPurchase =
  | { state: 'pending' | 'cancelled' }
  | { state: 'paid'; purchase: StorePurchase; productId: string; isConsumed: boolean };

interface GooglePlayClient {
  /** Throws `InvalidReceipt` for a token that Google did not issue for our app. */
  lookUp(token: string): Promise<PlayPurchase>;
  /** Acknowledges the purchase, and lets its product be bought again. */
  consume(productId: string, token: string): Promise<void>;
  /** One page of refunds and chargebacks. Google keeps them for 30 days. */
  changes(query: ChangesQuery): Promise<Changes>;
}

function readPurchase(token: string, reply: z.infer<typeof purchaseSchema>): PlayPurchase {
  const { purchaseState } = reply.purchaseStateContext;
  if (purchaseState !== 'PURCHASED') return { state: purchaseState === 'PENDING' ? 'pending' : 'cancelled' };

  const [{ productId, productOfferDetails }] = reply.productLineItem;
  const purchasedAt = reply.purchaseCompletionTime ?? new Date();
  return {
    state: 'paid',
    productId,
    isConsumed: productOfferDetails?.consumptionState === 'CONSUMPTION_STATE_CONSUMED',
    purchase: {
      store: 'google_play',
      key: token,
      orderId: reply.orderId ?? null,
      productId,
      intentId: reply.obfuscatedExternalProfileId ?? null,
      isTest: reply.testPurchaseContext !== undefined,
      purchasedAt,
      refundedAt: null,
      // Google never takes a refund back, so this must lose to one whenever it is read.
      statedAt: new Date(0),
    },
  };
}

function connect(config: z.infer<typeof settings>): GooglePlayClient {
  const account = serviceAccount(NAME, config.GOOGLE_PLAY_SERVICE_ACCOUNT, SCOPE);
  const base = `${config.GOOGLE_PLAY_URL}/androidpublisher/v3/applications/${config.GOOGLE_PLAY_PACKAGE}/purchases`;
  const signed = async (): Promise<Call> => ({
    headers: { authorization: await account.authorization() },
    retries: 2,
  });

  return {
    async lookUp(token) {
      if (!TOKEN.test(token)) throw new InvalidReceipt('This is not a purchase token');
      // Outside the try: a refused key also answers 400, and says nothing about the token.
      const options = await signed();
      try {
        return readPurchase(
          token,
          await call(NAME, `${base}/productsv2/tokens/${token}`, jsonOf(purchaseSchema), options),
        );
      } catch (cause) {
        const isUnknown = cause instanceof VendorError && UNKNOWN_TOKEN_STATUSES.includes(cause.status ?? 0);
        throw isUnknown ? new InvalidReceipt('Google Play does not know this purchase', { cause }) : cause;
      }
    },
    async consume(productId, token) {
      const url = `${base}/products/${productId}/tokens/${token}:consume`;
      await call(NAME, url, (response) => response.text(), { ...(await signed()), method: 'POST' });
    },
    async changes({ from, pageToken }) {
      const page = await call(NAME, `${base}/voidedpurchases`, jsonOf(voidedSchema), {
        ...(await signed()),
        searchParams: {
          maxResults: VOIDED_PAGE_SIZE,
          // With no end it reads up to its own clock. An end that is ahead of that clock would be refused.
          ...(pageToken ? { token: pageToken } : { startTime: from.getTime() }),
        },
      });
      return {
        purchases: page.voidedPurchases.map((voided) => ({
          store: 'google_play',
          key: voided.purchaseToken,
          orderId: voided.orderId ?? null,
          productId: null,
          intentId: null,
          isTest: false,
          purchasedAt: voided.purchaseTimeMillis,
          refundedAt: voided.voidedTimeMillis,
          statedAt: voided.voidedTimeMillis,
        })),
        nextPageToken: page.tokenPagination?.nextPageToken ?? null,
      };
    },
  };
}

export const googlePlay = defineVendor({
  name: NAME,
  settings,
  connect,
  probe: (client) => probeChanges(client),
});
