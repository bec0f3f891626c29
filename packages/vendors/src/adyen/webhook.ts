import { z } from 'zod';

const reference = z
  .string()
  .max(200)
  .regex(/^\P{Cc}*$/u);

const eventSchema = z.object({
  eventCode: reference,
  success: z.enum(['true', 'false']),
  pspReference: reference,
  originalReference: reference.nullish(),
  merchantAccountCode: reference,
  merchantReference: reference.nullish(),
  amount: z.object({ value: z.int(), currency: reference }),
  reason: z.string().nullish(),
  additionalData: z.object({ hmacSignature: z.base64() }),
});

const notificationSchema = z.object({
  notificationItems: z
    .array(z.object({ NotificationRequestItem: eventSchema }))
    .min(1)
    .max(100),
});

/** Only `reason` is outside the signature. */
export type AdyenEvent = z.infer<typeof eventSchema>;

function signedText(event: AdyenEvent): string {
  const { pspReference, originalReference, merchantAccountCode, merchantReference, amount } = event;
  return [
    pspReference,
    originalReference,
    merchantAccountCode,
    merchantReference,
    amount.value,
    amount.currency,
    event.eventCode,
    event.success,
  ].join(':');
}

function importKey(hex: string) {
  const bytes = Uint8Array.from(hex.match(/../g) ?? [], (pair) => parseInt(pair, 16));
  return crypto.subtle.importKey('raw', bytes, { name: 'HMAC', hash: 'SHA-256' }, false, ['verify']);
}

/** Makes a reader that gives a webhook's events, or null unless each is signed with one of the keys. */
export function webhookReader(hexKeys: string[]): (body: unknown) => Promise<AdyenEvent[] | null> {
  const keys = Promise.all(hexKeys.map(importKey));

  async function isSigned(event: AdyenEvent): Promise<boolean> {
    const signature = Uint8Array.from(atob(event.additionalData.hmacSignature), (char) => char.charCodeAt(0));
    const text = new TextEncoder().encode(signedText(event));
    const matches = (await keys).map((key) => crypto.subtle.verify('HMAC', key, signature, text));
    return (await Promise.all(matches)).includes(true);
  }

  return async (body) => {
    const events = notificationSchema
      .safeParse(body)
      .data?.notificationItems.map((item) => item.NotificationRequestItem);
    return events && !(await Promise.all(events.map(isSigned))).includes(false) ? events : null;
  };
}
