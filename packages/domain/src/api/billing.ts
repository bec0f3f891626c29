import { z } from 'zod';

import { appStores } from '../ebooks';
import { endpoint } from './endpoint';
import { cents, id, text } from './fields';

const intentSchema = z.object({
  id: id.describe('Apple’s `appAccountToken`, Google’s `obfuscatedProfileId`.'),
  productId: z.string(),
  accountTag: z.string().describe('Google’s `obfuscatedAccountId`: a hash of the customer’s id.'),
});

export type PurchaseIntent = z.infer<typeof intentSchema>;

export const getTiers = endpoint({
  method: 'GET',
  path: '/tiers',
  summary: 'The store product of each e-book price',
  access: 'public',
  reply: z.object({ items: z.array(z.object({ priceCents: cents, productId: z.string() })) }),
});

export const intendPurchase = endpoint({
  method: 'POST',
  path: '/purchase-intents',
  summary: 'Record which e-book the next store purchase is for',
  access: 'customer',
  body: z.object({ bookId: id, productId: text(150).describe('The product whose price the customer saw.') }),
  reply: intentSchema,
  problems: ['already_owned', 'not_for_sale', 'price_changed'],
});

export const sendReceipt = endpoint({
  method: 'POST',
  path: '/receipts',
  summary: 'Verify a store purchase and grant its e-book',
  access: 'customer',
  body: z.object({
    store: z.enum(appStores),
    receipt: text(16_000).min(1).describe('Apple’s signed transaction, or Google’s purchase token.'),
  }),
  reply: z.object({
    status: z.enum(['granted', 'pending', 'cancelled']).describe('Finish the purchase unless it is pending.'),
    bookId: id.nullable(),
  }),
  // After `receipt_mismatch` the purchase is on record too, and should be finished.
  problems: ['invalid_receipt', 'receipt_mismatch', 'try_later'],
});
