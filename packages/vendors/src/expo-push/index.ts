import { baseUrl } from '@bookstore/domain/base-url';
import { z } from 'zod';

import { call, jsonOf } from '../call';
import { jsonText } from '../json-text';
import { defineVendor, VendorError } from '../vendor';

const NAME = 'Expo Push';

const settings = z.object({
  EXPO_PUSH_URL: baseUrl.default('https://exp.host'),
  /** Needed once "enhanced push security" is on for the Expo project, as it should be. */
  EXPO_ACCESS_TOKEN: z.string().min(1),
});

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: object;
  /** Android shows nothing unless the app has created this channel. */
  channelId: string;
  sound: 'default';
  /** Seconds for which Apple or Google may hold it for a phone that is off. */
  ttl?: number;
}

const failureSchema = z.object({
  status: z.literal('error'),
  message: z.string(),
  details: z.object({ error: z.string().optional() }).nullish(),
});
const ticketSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('ok'), id: z.string() }),
  failureSchema,
]);
const receiptSchema = z.discriminatedUnion('status', [z.object({ status: z.literal('ok') }), failureSchema]);

/** Expo refuses a whole request whose tokens belong to several projects, and lists each project's tokens. */
const mixedProjectsSchema = z.object({
  errors: z.tuple([
    z.object({
      code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
      details: z.record(z.string(), z.array(z.string())),
    }),
  ]),
});

function tokensByProject(cause: unknown): string[][] | undefined {
  if (!(cause instanceof VendorError)) return undefined;
  const details = jsonText.pipe(mixedProjectsSchema).safeParse(cause.body).data?.errors[0].details;
  return details && Object.values(details);
}

export type PushFailure = z.infer<typeof failureSchema>;
export type Ticket = z.infer<typeof ticketSchema>;
export type Receipt = z.infer<typeof receiptSchema>;

export interface ExpoPush {
  /** Takes up to 100 messages, and gives a ticket for each, in order. */
  send(messages: PushMessage[]): Promise<Ticket[]>;
  /** Takes up to 1,000 ticket ids. Receipts that are not ready, or are over a day old, are left out. */
  receipts(ticketIds: string[]): Promise<Record<string, Receipt>>;
}

export const expoPush = defineVendor({
  name: NAME,
  settings,
  connect({ EXPO_PUSH_URL, EXPO_ACCESS_TOKEN }): ExpoPush {
    async function post<Data>(path: string, json: unknown, data: z.ZodType<Data>): Promise<Data> {
      const reply = await call(NAME, `${EXPO_PUSH_URL}/--/api/v2/push/${path}`, jsonOf(z.object({ data })), {
        method: 'post',
        headers: { authorization: `Bearer ${EXPO_ACCESS_TOKEN}` },
        json,
      });
      return reply.data;
    }

    const sendTogether = (messages: PushMessage[]): Promise<Ticket[]> =>
      post('send', messages, z.array(ticketSchema).length(messages.length));

    /** Any phone can register a token of another project, and it must not stop the other customers' pushes. */
    async function sendApart(messages: PushMessage[], projects: string[][]): Promise<Ticket[]> {
      const tickets = new Map<PushMessage, Ticket | undefined>();
      await Promise.allSettled(
        projects.map(async (tokens) => {
          const group = messages.filter(({ to }) => tokens.includes(to));
          const sent = await sendTogether(group);
          group.forEach((message, index) => tickets.set(message, sent[index]));
        }),
      );
      const refused: Ticket = {
        status: 'error',
        message: 'Its project’s request failed',
        details: { error: 'ProjectRefused' },
      };
      return messages.map((message) => tickets.get(message) ?? refused);
    }

    return {
      send: (messages) =>
        sendTogether(messages).catch((cause: unknown) => {
          const projects = tokensByProject(cause);
          if (!projects) throw cause;
          return sendApart(messages, projects);
        }),
      receipts: (ids) => post('getReceipts', { ids }, z.record(z.string(), receiptSchema)),
    };
  },
  async probe(client) {
    await client.receipts([crypto.randomUUID()]);
  },
});
