import type { AdyenEvent } from '@bookstore/vendors/adyen/webhook';
import { sql } from 'kysely';

import { valueOf } from '../../database/database';
import { jsonBody } from '../../http/input';
import { Refusal } from '../../http/refusal';
import { signedRoute } from '../../http/route';

const MOST_REASON_LENGTH = 500;

function toRow(event: AdyenEvent): object {
  // For a payment that went through, Adyen puts the card's last digits and expiry date here.
  const reason = event.eventCode === 'AUTHORISATION' && event.success === 'true' ? null : event.reason;
  return {
    psp_reference: event.pspReference,
    event_code: event.eventCode,
    success: event.success === 'true',
    original_reference: event.originalReference,
    merchant_account: event.merchantAccountCode,
    merchant_reference: event.merchantReference ?? '',
    amount_cents: event.amount.value,
    currency: event.amount.currency,
    reason: reason?.slice(0, MOST_REASON_LENGTH).replace(/\p{C}/gu, ' '),
  };
}

/** Answers only after the commit, so Adyen sends again whatever a crash lost. */
export const adyenWebhook = signedRoute(
  {
    method: 'POST',
    path: '/webhooks/adyen',
    summary: 'Adyen’s standard webhook, signed with its HMAC key',
    problems: ['bad_signature'],
  },
  async (context, { db, vendors: { adyen } }) => {
    const events = await adyen.readWebhook(await jsonBody(context.req));
    if (!events) throw new Refusal('bad_signature');
    for (const event of events) {
      await valueOf(
        db,
        sql`shop.record_payment_event(${JSON.stringify(toRow(event))}, ${adyen.merchantAccount})`,
      );
    }
    return context.text('[accepted]');
  },
);
