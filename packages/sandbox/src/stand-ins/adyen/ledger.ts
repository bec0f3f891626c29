import { randomBytes } from 'node:crypto';
import { join } from 'node:path';

import { Journal } from '../journal';
import type { Webhooks } from './webhooks';

const MOST_REFUSALS = 5;

export interface Session {
  id: string;
  reference: string;
  amount: { value: number; currency: string };
  returnUrl: string;
  expiresAt: string;
  shopperLocale?: string;
  refusals: number;
  isPaid: boolean;
}

export interface Payment {
  pspReference: string;
  reference: string;
  amount: Session['amount'];
  refundedValue: number;
}

/** `refused` fails at once; `bounced` succeeds, and then the bank sends the money back. */
export type RefundFailure = 'refused' | 'bounced';

export const newReference = (): string => randomBytes(8).toString('hex').toUpperCase();

export function isOpen(session: Session): boolean {
  return !session.isPaid && session.refusals < MOST_REFUSALS && Date.parse(session.expiresAt) > Date.now();
}

/** The money as Adyen sees it. Each movement is reported by a webhook. */
export class Ledger {
  readonly sessions: Journal<Session>;
  readonly payments: Journal<Payment>;
  /** The next refunds fail in these ways, one each. */
  readonly refundFailures: RefundFailure[] = [];

  constructor(
    folder: string,
    private readonly webhooks: Webhooks,
  ) {
    this.sessions = new Journal(join(folder, 'sessions.jsonl'));
    this.payments = new Journal(join(folder, 'payments.jsonl'));
  }

  /** One attempt to pay. Gives its reference. */
  charge(session: Session, success: boolean, webhookDelayMs = 0): string {
    const { reference, amount } = session;
    const pspReference = newReference();
    const outcome = success ? { isPaid: true } : { refusals: session.refusals + 1 };
    this.sessions.set(session.id, { ...session, ...outcome });
    if (success) this.payments.set(pspReference, { pspReference, reference, amount, refundedValue: 0 });
    this.webhooks.queue(
      {
        eventCode: 'AUTHORISATION',
        success,
        pspReference,
        merchantReference: reference,
        amount,
        reason: success ? '' : 'Refused',
      },
      webhookDelayMs,
    );
    return pspReference;
  }

  /** With no value it is a reversal of the whole payment. Gives the refund's reference. */
  refund(paymentReference: string, merchantReference: string, value?: number): string {
    const payment = this.#payment(paymentReference);
    const amount = { ...payment.amount, value: value ?? payment.amount.value };
    const failure = this.refundFailures.shift();
    const refundedValue = payment.refundedValue + amount.value;
    const success = failure !== 'refused' && refundedValue <= payment.amount.value;
    const event = {
      pspReference: newReference(),
      originalReference: payment.pspReference,
      merchantReference,
      amount,
    };

    if (success && !failure) this.payments.set(payment.pspReference, { ...payment, refundedValue });
    const eventCode = value === undefined ? 'CANCEL_OR_REFUND' : 'REFUND';
    this.webhooks.queue({
      ...event,
      eventCode,
      success,
      reason: success ? '' : 'Insufficient balance on payment',
    });
    if (success && failure) {
      this.webhooks.queue({
        ...event,
        eventCode: 'REFUND_FAILED',
        success,
        reason: 'Rejected by the card scheme',
      });
    }
    return event.pspReference;
  }

  chargeBack(pspReference: string): void {
    const { reference, amount } = this.#payment(pspReference);
    this.webhooks.queue({
      eventCode: 'CHARGEBACK',
      success: true,
      pspReference: newReference(),
      originalReference: pspReference,
      merchantReference: reference,
      amount,
      reason: 'Merchandise not received',
    });
  }

  #payment(pspReference: string): Payment {
    const payment = this.payments.get(pspReference);
    if (!payment) throw new Error(`There is no payment ${pspReference}.`);
    return payment;
  }
}
