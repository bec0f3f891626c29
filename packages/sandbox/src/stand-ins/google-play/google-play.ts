import { randomBytes, randomInt } from 'node:crypto';

import { Hono } from 'hono';

import { startServiceAccount } from '../google/service-account';
import type { StandIn, StandInContext } from '../stand-in';

const PACKAGE = 'ee.bookstore.sandbox';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const PURCHASES = `/androidpublisher/v3/applications/${PACKAGE}/purchases`;
const VOIDED_KEPT_MS = 30 * 24 * 3_600_000;

interface Order {
  productId: string;
  profileId?: string;
  isTest?: boolean;
  state?: 'PURCHASED' | 'PENDING' | 'CANCELLED';
}

interface Purchase extends Order {
  orderId: string;
  purchasedAt: number;
  isConsumed: boolean;
  voidedAt?: number;
}

interface GooglePlayStandIn extends StandIn {
  purchases: Map<string, Purchase>;
  /** Gives the purchase token. */
  buy(order: Order): string;
  /** Ends a pending payment. */
  settle(token: string, state: 'PURCHASED' | 'CANCELLED'): void;
  refund(token: string): void;
}

function refuse(code: 400 | 401, message: string): Response {
  return Response.json({ error: { code, message } }, { status: code });
}

function describe(purchase: Purchase): object {
  const { productId, state = 'PURCHASED', isConsumed } = purchase;
  const consumptionState = `CONSUMPTION_STATE_${isConsumed ? 'CONSUMED' : 'YET_TO_BE_CONSUMED'}`;
  return {
    kind: 'androidpublisher#productPurchaseV2',
    productLineItem: [{ productId, productOfferDetails: { quantity: 1, consumptionState } }],
    purchaseStateContext: { purchaseState: state },
    orderId: state === 'PENDING' ? undefined : purchase.orderId,
    obfuscatedExternalProfileId: purchase.profileId,
    testPurchaseContext: purchase.isTest ? { fopType: 'TEST' } : undefined,
    purchaseCompletionTime: state === 'PURCHASED' ? new Date(purchase.purchasedAt) : undefined,
    regionCode: 'EE',
  };
}

export async function startGooglePlay(context: StandInContext): Promise<GooglePlayStandIn> {
  const account = await startServiceAccount(context);
  const saved = await context.saved('purchases', (): [string, Purchase][] => []);
  const purchases = new Map(saved.value);

  function store(token: string, purchase: Purchase): void {
    saved.value = [...purchases.set(token, purchase)];
    saved.save();
  }

  function change(token: string, changes: Partial<Purchase>): void {
    const purchase = purchases.get(token);
    if (!purchase) throw new Error('The Google Play stand-in has no such purchase.');
    store(token, { ...purchase, ...changes });
  }

  const routes = new Hono()
    .route('/', account.routes)
    .use(`${PURCHASES}/*`, async (c, next) =>
      (await account.allows(c.req.header('authorization'), SCOPE))
        ? next()
        : refuse(401, 'Invalid Credentials'),
    )
    .get(`${PURCHASES}/productsv2/tokens/:token`, (c) => {
      const purchase = purchases.get(c.req.param('token'));
      return purchase ? c.json(describe(purchase)) : refuse(400, 'Invalid Value');
    })
    .post(`${PURCHASES}/products/:productId/tokens/:action`, (c) => {
      const [token = '', verb] = c.req.param('action').split(':');
      const { productId, state = 'PURCHASED', isConsumed } = purchases.get(token) ?? {};
      if (
        verb !== 'consume' ||
        productId !== c.req.param('productId') ||
        state !== 'PURCHASED' ||
        isConsumed
      ) {
        return refuse(400, 'The purchase is not in a state to be consumed.');
      }
      change(token, { isConsumed: true });
      return c.body(null, 204);
    })
    .get(`${PURCHASES}/voidedpurchases`, (c) => {
      const query = c.req.query();
      const [from = 0, to = 0, offset = 0] = (
        query.token?.split('-') ?? [query.startTime, query.endTime ?? Date.now()]
      ).map(Number);
      if (!(from >= Date.now() - VOIDED_KEPT_MS && to <= Date.now()))
        return refuse(400, 'Invalid time range');
      const voided = [...purchases].filter(([, { voidedAt = 0 }]) => voidedAt >= from && voidedAt <= to);
      const end = offset + Number(query.maxResults ?? 1000);
      const page = voided.slice(offset, end).map(([purchaseToken, { orderId, purchasedAt, voidedAt }]) => ({
        purchaseToken,
        orderId,
        purchaseTimeMillis: String(purchasedAt),
        voidedTimeMillis: String(voidedAt),
      }));
      return c.json({
        voidedPurchases: page.length > 0 ? page : undefined,
        tokenPagination: end < voided.length ? { nextPageToken: `${from}-${to}-${end}` } : undefined,
      });
    });

  return {
    routes,
    purchases,
    settings: {
      GOOGLE_PLAY_URL: context.url,
      GOOGLE_PLAY_PACKAGE: PACKAGE,
      GOOGLE_PLAY_SERVICE_ACCOUNT: account.keyFile,
    },
    buy(order) {
      const token = `${randomBytes(12).toString('hex')}.AO-${randomBytes(48).toString('base64url')}`;
      store(token, {
        ...order,
        orderId: `GPA.${randomInt(1e12)}`,
        purchasedAt: Date.now(),
        isConsumed: false,
      });
      return token;
    },
    settle: (token, state) => change(token, { state, purchasedAt: Date.now() }),
    refund: (token) => change(token, { state: 'CANCELLED', voidedAt: Date.now() }),
  };
}
