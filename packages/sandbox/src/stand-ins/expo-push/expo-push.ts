import { randomUUID } from 'node:crypto';

import { type Context, Hono } from 'hono';
import { z } from 'zod';

import type { StandIn, StandInContext } from '../stand-in';

const ACCESS_TOKEN = 'sandbox-expo-access-token';
const MOST_MESSAGES = 100;
const MOST_RECEIPTS = 1000;
const MOST_BYTES = 4096;
const MOST_KEPT = 5000;

const messageSchema = z.looseObject({
  to: z.string(),
  title: z.string().optional(),
  body: z.string().optional(),
  data: z.record(z.string(), z.unknown()).optional(),
});

type Message = z.infer<typeof messageSchema>;
export type SentPush = Message & { sentAt: Date };

/** What goes wrong for one phone, and whether Expo knows at once or only when Apple or Google answers. */
interface PhoneFault {
  error: 'DeviceNotRegistered' | 'MessageRateExceeded' | 'InvalidCredentials';
  in: 'ticket' | 'receipt';
}

export interface ExpoPushStandIn extends StandIn {
  /** The latest pushes that reached a phone, oldest first. */
  sent: SentPush[];
  /** By push token. */
  phoneFaults: Map<string, PhoneFault>;
  /** The push tokens that were issued to another Expo project's app. */
  foreignTokens: Set<string>;
}

function failure(error: string): object {
  return { status: 'error', message: `The push was not delivered: ${error}.`, details: { error } };
}

function refuse(c: Context, status: 400 | 401, code: string, message: string, details?: object): Response {
  return c.json({ errors: [{ code, message, details }] }, status);
}

export function startExpoPush({ url }: StandInContext): ExpoPushStandIn {
  const sent: SentPush[] = [];
  const phoneFaults = new Map<string, PhoneFault>();
  const foreignTokens = new Set<string>();
  const receipts = new Map<string, object>();

  function accept(message: Message): object {
    const fault = phoneFaults.get(message.to);
    if (!/^Expo(nent)?PushToken\[.+\]$/.test(message.to)) return failure('DeviceNotRegistered');
    if (Buffer.byteLength(JSON.stringify(message)) > MOST_BYTES) return failure('MessageTooBig');
    if (fault?.in === 'ticket') return failure(fault.error);

    const id = randomUUID();
    receipts.set(id, fault ? failure(fault.error) : { status: 'ok' });
    if (!fault && sent.push({ ...message, sentAt: new Date() }) > MOST_KEPT) sent.shift();
    return { status: 'ok', id };
  }

  const routes = new Hono()
    .basePath('/--/api/v2/push')
    .use(async (c, next) => {
      if (c.req.header('authorization') === `Bearer ${ACCESS_TOKEN}`) return next();
      return refuse(c, 401, 'UNAUTHORIZED', 'The bearer token is invalid.');
    })
    .post('/send', async (c) => {
      const { data: messages, error } = z.array(messageSchema).safeParse(await c.req.json());
      if (error) return refuse(c, 400, 'VALIDATION_ERROR', error.message);
      if (messages.length > MOST_MESSAGES) {
        return refuse(c, 400, 'PUSH_TOO_MANY_NOTIFICATIONS', `Send at most ${MOST_MESSAGES} at once.`);
      }
      const tokens = messages.map(({ to }) => to);
      const foreign = tokens.filter((token) => foreignTokens.has(token));
      if (foreign.length === 0) return c.json({ data: messages.map(accept) });
      if (foreign.length === tokens.length) return refuse(c, 401, 'UNAUTHORIZED', 'It is not your project.');
      return refuse(c, 400, 'PUSH_TOO_MANY_EXPERIENCE_IDS', 'Send to one project at a time.', {
        '@other/app': foreign,
        '@sandbox/bookstore': tokens.filter((token) => !foreignTokens.has(token)),
      });
    })
    .post('/getReceipts', async (c) => {
      const { data, error } = z.object({ ids: z.array(z.string()) }).safeParse(await c.req.json());
      if (error) return refuse(c, 400, 'VALIDATION_ERROR', error.message);
      if (data.ids.length > MOST_RECEIPTS) {
        return refuse(c, 400, 'PUSH_TOO_MANY_RECEIPTS', `Ask for at most ${MOST_RECEIPTS} at once.`);
      }
      return c.json({ data: Object.fromEntries(data.ids.map((id) => [id, receipts.get(id)])) });
    });

  return {
    settings: { EXPO_PUSH_URL: url, EXPO_ACCESS_TOKEN: ACCESS_TOKEN },
    routes,
    sent,
    phoneFaults,
    foreignTokens,
  };
}
