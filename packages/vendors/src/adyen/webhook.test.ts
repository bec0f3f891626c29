import { expect, test } from 'vitest';

import { webhookReader } from './webhook';

const KEY = 'ab'.repeat(32);
const event = {
  pspReference: 'TESTPSP000000001',
  merchantAccountCode: 'Shop',
  merchantReference: 'a:b',
  amount: { value: 1999, currency: 'EUR' },
  eventCode: 'AUTHORISATION',
  success: 'true',
  additionalData: { hmacSignature: 'r8cR59TQCtAfutZvRDHq4RG82iCB45vh7rgzba9C+RA=' },
};
const bodyOf = (...events: object[]) => ({
  live: 'false',
  notificationItems: events.map((item) => ({ NotificationRequestItem: item })),
});

test('a known signature is accepted, with a colon unescaped and during a change of keys', async () => {
  expect(await webhookReader([KEY])(bodyOf(event))).toEqual([event]);
  expect(await webhookReader(['cd'.repeat(32), KEY])(bodyOf(event))).toEqual([event]);
});

test.each([
  { pspReference: 'TESTPSP000000002' },
  { originalReference: 'X' },
  { merchantAccountCode: 'Other' },
  { merchantReference: 'a' },
  { amount: { value: 1, currency: 'EUR' } },
  { amount: { value: 1999, currency: 'SEK' } },
  { eventCode: 'REFUND' },
  { success: 'false' },
  { additionalData: { hmacSignature: 'not base64!' } },
])('one event changed to %o spoils the whole webhook', async (change) => {
  expect(await webhookReader([KEY])(bodyOf(event, { ...event, ...change }))).toBeNull();
});
