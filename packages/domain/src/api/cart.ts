import { z } from 'zod';

import { bookSchema } from './catalogue';
import { arrivalSchema, deliveryMethods } from './delivery';
import { endpoint } from './endpoint';
import { cents, id, staffText } from './fields';

export const MAX_LINE_QTY = 10;
export const MAX_CART_LINES = 100;

export const cartLineSchema = z.object({
  bookId: id.toLowerCase(),
  qty: z.int().min(1).max(MAX_LINE_QTY),
  giftToken: id.optional().describe('The shared wish list that the book is bought from.'),
});

export type CartLine = z.infer<typeof cartLineSchema>;

export const cartLinesSchema = z
  .array(cartLineSchema)
  .min(1)
  .max(MAX_CART_LINES)
  .refine((lines) => new Set(lines.map((line) => line.bookId)).size === lines.length, 'Names a book twice');

const quotedLineSchema = z.object({
  bookId: id,
  book: bookSchema.nullable().describe('Null for what is not sold in print.'),
  qty: z.int().describe('The copies asked for, or as many of them as can be had.'),
  availableQty: z.int(),
  totalCents: cents,
});

const deliveryOptionSchema = z.object({
  method: z.enum(deliveryMethods),
  feeCents: cents,
  freeFromCents: cents.nullable(),
  toFreeCents: cents.nullable().describe('How much more in books earns free delivery.'),
  arrival: arrivalSchema,
});

export type DeliveryOption = z.infer<typeof deliveryOptionSchema>;

export const quoteSchema = z
  .object({
    lines: z.array(quotedLineSchema),
    booksCents: cents,
    deliveryCents: cents.nullable().describe('Null until a method that the shop offers is chosen.'),
    totalCents: cents,
    vatCents: cents.describe('The VAT included in the total.'),
    options: z.array(deliveryOptionSchema),
    pause: z
      .object({ notice: staffText.nullable() })
      .nullable()
      .describe('Set while staff have paused checkout.'),
  })
  .meta({ id: 'Quote' });

export type Quote = z.infer<typeof quoteSchema>;

export const quoteCart = endpoint({
  method: 'POST',
  path: '/cart/quote',
  summary: 'What a cart costs now. It holds nothing',
  access: 'guest',
  body: z.object({
    lines: cartLinesSchema,
    delivery: z.object({ method: z.enum(deliveryMethods) }).nullish(),
  }),
  reply: quoteSchema,
});
