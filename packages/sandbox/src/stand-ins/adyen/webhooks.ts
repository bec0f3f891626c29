import { createHmac, randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { Journal } from '../journal';
import type { StandInContext } from '../stand-in';

export const MERCHANT_ACCOUNT = 'BookstoreSandbox';
const RETRY_MS = 2000;
const ANSWER_DEADLINE_MS = 10_000;

export interface WebhookEvent {
  eventCode: string;
  success: boolean;
  pspReference: string;
  originalReference?: string;
  merchantAccountCode?: string;
  merchantReference: string;
  amount: { value: number; currency: string };
  reason?: string;
}

/** `held` keeps events back until they are taken or released. */
export type WebhookMode = 'prompt' | 'doubled' | 'held';

/** The body that Adyen posts for one event. */
export function notificationOf(event: WebhookEvent, hmacKey: string): object {
  const { merchantAccountCode = MERCHANT_ACCOUNT, originalReference = '', amount } = event;
  const signed = `${event.pspReference}:${originalReference}:${merchantAccountCode}:${event.merchantReference}:${amount.value}:${amount.currency}:${event.eventCode}:${event.success}`;
  const hmacSignature = createHmac('sha256', Buffer.from(hmacKey, 'hex')).update(signed).digest('base64');
  const item = {
    ...event,
    merchantAccountCode,
    success: String(event.success),
    eventDate: new Date().toISOString(),
    additionalData: { hmacSignature },
  };
  return { live: 'false', notificationItems: [{ NotificationRequestItem: item }] };
}

/** Sends each event until the shop answers 2xx, across restarts too. */
export class Webhooks {
  mode: WebhookMode = 'prompt';
  /** The API that gets the events. */
  apiUrl: string;
  readonly #waiting: Journal<{ id: string; event: WebhookEvent; dueAt: number }>;
  readonly #underWay = new Map<string, Promise<void>>();
  readonly #timer = setInterval(() => void this.#sendDue(), RETRY_MS).unref();

  constructor(
    context: StandInContext,
    private readonly hmacKey: string,
  ) {
    this.apiUrl = context.apiUrl;
    this.#waiting = new Journal(join(context.folder, 'webhooks.jsonl'));
  }

  queue(event: WebhookEvent, delayMs = 0): void {
    const id = randomUUID();
    this.#waiting.set(id, { id, event, dueAt: Date.now() + delayMs });
    if (delayMs === 0 && this.mode !== 'held') void this.#send(id, event);
  }

  /** Posts an event once, and gives the answer's status. */
  async post(event: WebhookEvent, hmacKey = this.hmacKey): Promise<number> {
    const response = await fetch(`${this.apiUrl}/webhooks/adyen`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(notificationOf(event, hmacKey)),
      signal: AbortSignal.timeout(ANSWER_DEADLINE_MS),
    });
    await response.arrayBuffer();
    return response.status;
  }

  /** Removes the unsent events and hands them over, for posting in any order or not at all. */
  take(): WebhookEvent[] {
    return this.#waiting.values().map(({ id, event }) => {
      this.#waiting.set(id, null);
      return event;
    });
  }

  /** Sends every unsent event now, the newest first, and gives the number that the shop did not accept. */
  async release(): Promise<number> {
    for (const { id, event } of this.#waiting.values().reverse()) await this.#send(id, event);
    return this.#waiting.values().length;
  }

  async close(): Promise<void> {
    clearInterval(this.#timer);
    this.mode = 'held';
    await Promise.all(this.#underWay.values());
  }

  async #sendDue(): Promise<void> {
    for (const { id, event, dueAt } of this.#waiting.values()) {
      if (this.mode !== 'held' && dueAt <= Date.now()) await this.#send(id, event);
    }
  }

  async #send(id: string, event: WebhookEvent): Promise<void> {
    if (!this.#waiting.get(id)) return;
    const attempt = async (): Promise<void> => {
      const copies = this.mode === 'doubled' ? [event, event] : [event];
      const statuses = await Promise.all(copies.map((copy) => this.post(copy).catch(() => 503)));
      if (statuses.every((status) => status < 300)) this.#waiting.set(id, null);
      this.#underWay.delete(id);
    };
    if (!this.#underWay.has(id)) this.#underWay.set(id, attempt());
    await this.#underWay.get(id);
  }
}
