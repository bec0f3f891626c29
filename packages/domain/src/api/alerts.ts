import { z } from 'zod';

import { orderNewsKinds } from '../order-news';
import { bookSchema } from './catalogue';
import { endpoint } from './endpoint';
import { cents, id, instant, pageOf, pageQuery, staffText } from './fields';

const alertKinds = ['discount', 'lowstock', 'restock', 'offer', 'order'] as const;

export const alertId = z
  .string()
  .regex(/^\d{1,18}$/)
  .describe('Later alerts have higher numbers.');

const alertSchema = z
  .object({
    id: alertId,
    kind: z.enum(alertKinds),
    bookId: id.nullable(),
    bookTitle: z.string().nullable(),
    book: bookSchema.nullable().describe('The book as it is now; null once it is hidden.'),
    priceCents: cents.nullable().describe('The price that was announced.'),
    stockQty: z.int().nullable().describe('The copies that were announced.'),
    offerId: id.nullable(),
    offerTitle: staffText.nullable(),
    percentOff: z.int().nullable(),
    orderId: id.nullable(),
    orderNumber: z.int().nullable(),
    orderEvent: z.enum(orderNewsKinds).nullable(),
    createdAt: instant,
    isRead: z.boolean(),
  })
  .meta({ id: 'Alert' });

export type Alert = z.infer<typeof alertSchema>;

/** What a push carries, so that a tap can open its subject. With no id, it opens the inbox. */
export const pushDataSchema = z.object({
  kind: z.enum([...alertKinds, 'several']),
  bookId: id.optional(),
  offerId: id.optional(),
  orderId: id.optional(),
});

export type PushData = z.infer<typeof pushDataSchema>;

/** Android's notification channels. The app creates them, and the server names one in each push. */
export const pushChannels = ['wishlist', 'offers', 'orders'] as const;
export type PushChannel = (typeof pushChannels)[number];

export const listAlerts = endpoint({
  method: 'GET',
  path: '/alerts',
  summary: 'My inbox, newest first',
  access: 'customer',
  query: pageQuery,
  reply: pageOf(alertSchema).extend({ unreadCount: z.int() }),
});

export const markAlertsRead = endpoint({
  method: 'POST',
  path: '/alerts/read',
  summary: 'Mark my alerts as read, up to and including one',
  access: 'customer',
  body: z.object({ upToId: alertId }),
});

const deviceSchema = z.object({ token: z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,100}\]$/) });

export const registerDevice = endpoint({
  method: 'PUT',
  path: '/devices',
  summary: 'Send my pushes, and no one else’s, to this phone',
  access: 'customer',
  body: deviceSchema,
});

export const forgetDevice = endpoint({
  method: 'POST',
  path: '/devices/forget',
  summary: 'Send no more pushes to this phone. It needs no account, so it works after signing out offline',
  access: 'guest',
  body: deviceSchema,
});
