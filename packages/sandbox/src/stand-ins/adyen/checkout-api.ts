import { join } from 'node:path';

import { type Context, Hono } from 'hono';
import { z } from 'zod';

import { Journal } from '../journal';
import type { StandInContext } from '../stand-in';
import { type Ledger, newReference } from './ledger';
import { MERCHANT_ACCOUNT } from './webhooks';

export const API_KEY = 'sandbox-adyen-api-key';
export const THEME_ID = 'sandbox-theme';

const amount = z.object({ value: z.int().min(0), currency: z.string().length(3) });
const reference = z.string().min(1).max(80);

const sessionRequest = z.object({
  amount,
  reference,
  returnUrl: z
    .string()
    .max(1024)
    .regex(/^[\w+.-]+:\/\//),
  mode: z.literal('hosted'),
  themeId: z.literal(THEME_ID),
  shopperLocale: z.string().optional(),
  shopperReference: z.string().min(3).optional(),
  expiresAt: z.iso
    .datetime({ offset: true })
    .refine((time) => Date.parse(time) <= Date.now() + 24 * 3_600_000)
    .default(() => new Date(Date.now() + 3_600_000).toISOString()),
});

function refuse(c: Context, status: 401 | 403 | 422, errorCode: string, message: string): Response {
  return c.json(
    { status, errorCode, message, errorType: status === 422 ? 'validation' : 'security' },
    status,
  );
}

/** The part of Checkout API v72 that the shop calls. */
export function checkoutApi(context: StandInContext, ledger: Ledger): Hono {
  const replies = new Journal<object>(join(context.folder, 'replies.jsonl'));

  /** Does the work once for each idempotency key, and repeats the first reply after that. */
  async function create<Request>(
    c: Context,
    schema: z.ZodType<Request>,
    work: (request: Request) => object,
  ): Promise<Response> {
    const request = schema.safeParse(await c.req.json());
    if (!request.success) return refuse(c, 422, '14_018', z.prettifyError(request.error));
    const key = c.req.header('idempotency-key') ?? newReference();
    if (key.length > 64) return refuse(c, 422, '702', 'The idempotency key is too long');
    if (!replies.get(key)) replies.set(key, { merchantAccount: MERCHANT_ACCOUNT, ...work(request.data) });
    return c.json(replies.get(key), 201);
  }

  return new Hono()
    .use(async (c, next) => {
      if (c.req.header('x-api-key') !== API_KEY)
        return refuse(c, 401, '000', 'HTTP Status Response - Unauthorized');
      const { merchantAccount } = await c.req.json<{ merchantAccount?: unknown }>();
      return merchantAccount === MERCHANT_ACCOUNT
        ? next()
        : refuse(c, 403, '901', 'Invalid Merchant Account');
    })
    .post('/paymentMethods', (c) => c.json({ paymentMethods: [{ type: 'scheme', name: 'Cards' }] }))
    .post('/sessions', (c) =>
      create(c, sessionRequest, (request) => {
        const id = `CS${newReference()}`;
        ledger.sessions.set(id, { ...request, id, refusals: 0, isPaid: false });
        return { ...request, id, url: `${context.url}/pay/${id}` };
      }),
    )
    .post('/payments/:psp/:action{refunds|reversals}', (c) => {
      const { psp, action } = c.req.param();
      if (!ledger.payments.get(psp))
        return refuse(c, 422, '167', 'Original pspReference required for this operation');
      const schema = z.object({
        reference,
        amount: action === 'refunds' ? amount : z.undefined().optional(),
      });
      return create(c, schema, (request) => ({
        ...request,
        pspReference: ledger.refund(psp, request.reference, request.amount?.value),
        paymentPspReference: psp,
        status: 'received',
      }));
    });
}
