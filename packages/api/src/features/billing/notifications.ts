import { InvalidReceipt } from '@bookstore/vendors/store-purchase';
import { z } from 'zod';

import { Refusal } from '../../http/refusal';
import { privateReply } from '../../http/reply';
import { signedRoute } from '../../http/route';
import { recordPurchase } from './record';

const body = z.object({ signedPayload: z.string() });

/** Whatever its type, a notification carries the transaction as it now stands, and that is what counts. */
export const notificationRoute = signedRoute(
  {
    method: 'POST',
    path: '/webhooks/app-store',
    summary: 'App Store Server Notifications, version 2',
    body,
    problems: ['bad_signature'],
  },
  async (context, { db, vendors }) => {
    const sent = await context.req.json<unknown>().catch(() => null);
    const signedPayload = body.safeParse(sent).data?.signedPayload ?? '';
    const purchase = await vendors.appStore.verifyNotification(signedPayload).catch((cause: unknown) => {
      throw cause instanceof InvalidReceipt ? new Refusal('bad_signature') : cause;
    });
    if (purchase) await recordPurchase(db, purchase);
    return privateReply(undefined);
  },
);
