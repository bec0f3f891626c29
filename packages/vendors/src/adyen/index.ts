import { baseUrl } from '@bookstore/domain/base-url';
import { z } from 'zod';

import { call, jsonOf } from '../call';
import { jsonText } from '../json-text';
import { defineVendor, VendorError } from '../vendor';
import { type AdyenEvent, webhookReader } from './webhook';

const settingsSchema = z.object({
  /** Checkout API v72: `https://checkout-test.adyen.com/v72`, or the live address with the account's prefix. */
  ADYEN_URL: baseUrl,
  ADYEN_API_KEY: z.string(),
  ADYEN_MERCHANT_ACCOUNT: z.string(),
  /** While a key is being replaced, both, with a comma between. */
  ADYEN_HMAC_KEY: z.string().regex(/^[0-9a-f]{64}(,[0-9a-f]{64})?$/i, 'must be 64 hexadecimal digits'),
  ADYEN_THEME_ID: z.string(),
  ADYEN_DEADLINE_MS: z.coerce.number().int().positive().default(8000),
});

interface SessionRequest {
  /** Also the idempotency key, so asking twice gives one session. */
  reference: string;
  cents: number;
  returnUrl: string;
  expiresAt: string;
  shopper: { reference: string; email: string | null; locale: string };
}

interface RefundRequest {
  /** Also the idempotency key. The webhook with the result names it. */
  reference: string;
  paymentReference: string;
  /** Null reverses the whole payment, which works whether or not it has been captured. */
  amount: { value: number; currency: string } | null;
}

interface Adyen {
  merchantAccount: string;
  /** Gives the address of the hosted payment page. */
  createSession(request: SessionRequest): Promise<string>;
  /** Gives Adyen's reference for the refund, which is only received so far. */
  refund(request: RefundRequest): Promise<string>;
  listPaymentMethods(): Promise<string[]>;
  readWebhook(body: unknown): Promise<AdyenEvent[] | null>;
}

const errorSchema = jsonText.pipe(z.object({ errorCode: z.string().regex(/^\w{1,20}$/) }));

/** Adds Adyen's error code, which staff can look up. Its message may repeat what was sent. */
function withErrorCode(cause: VendorError): VendorError {
  const code = errorSchema.safeParse(cause.body).data?.errorCode;
  if (!code) return cause;
  // 704 comes as a 409 or a 422, yet refuses nothing: the same request is still being worked on.
  return new VendorError(`${cause.message}, error ${code}`, code === '704' ? null : cause.status, cause.body);
}

function connect(settings: z.infer<typeof settingsSchema>): Adyen {
  const merchantAccount = settings.ADYEN_MERCHANT_ACCOUNT;

  async function post<Reply>(
    path: string,
    key: string,
    body: object,
    reply: z.ZodType<Reply>,
  ): Promise<Reply> {
    try {
      return await call('Adyen', settings.ADYEN_URL + path, jsonOf(reply), {
        method: 'post',
        headers: { 'x-api-key': settings.ADYEN_API_KEY, 'idempotency-key': key },
        json: { merchantAccount, ...body },
        deadlineMs: settings.ADYEN_DEADLINE_MS,
        retries: 1,
      });
    } catch (cause) {
      throw cause instanceof VendorError ? withErrorCode(cause) : cause;
    }
  }

  return {
    merchantAccount,
    readWebhook: webhookReader(settings.ADYEN_HMAC_KEY.split(',')),

    async createSession({ reference, cents, returnUrl, expiresAt, shopper }) {
      const request = {
        mode: 'hosted',
        themeId: settings.ADYEN_THEME_ID,
        countryCode: 'EE',
        amount: { value: cents, currency: 'EUR' },
        reference,
        returnUrl,
        expiresAt: new Date(expiresAt).toISOString().replace(/\.\d+/, ''),
        shopperReference: shopper.reference,
        shopperEmail: shopper.email ?? undefined,
        shopperLocale: shopper.locale,
      };
      return (await post('/sessions', reference, request, z.object({ url: z.url({ protocol: /^https?$/ }) })))
        .url;
    },

    async refund({ reference, paymentReference, amount }) {
      const path = `/payments/${encodeURIComponent(paymentReference)}/${amount ? 'refunds' : 'reversals'}`;
      const request = { reference, amount: amount ?? undefined };
      return (await post(path, reference, request, z.object({ pspReference: z.string() }))).pspReference;
    },

    async listPaymentMethods() {
      const reply = z.object({ paymentMethods: z.array(z.object({ type: z.string() })).default([]) });
      const { paymentMethods } = await post(
        '/paymentMethods',
        crypto.randomUUID(),
        { countryCode: 'EE' },
        reply,
      );
      return paymentMethods.map((method) => method.type);
    },
  };
}

export const adyen = defineVendor({
  name: 'Adyen',
  settings: settingsSchema,
  connect,
  async probe(client) {
    if ((await client.listPaymentMethods()).length === 0) {
      throw new Error('The Adyen account has no payment method for Estonia.');
    }
  },
});
