import { z } from 'zod';

import { orderNewsKinds } from '../order-news';
import { cartLinesSchema } from './cart';
import { arrivalSchema, deliveryMethods, deliverySchema } from './delivery';
import { endpoint } from './endpoint';
import { cents, id, idParams, instant, pageOf, pageQuery } from './fields';

export const orderStatuses = [
  'created',
  'failed',
  'paid',
  'shipped',
  'ready',
  'delivered',
  'cancelled',
  'refunded',
] as const;

export type OrderStatus = (typeof orderStatuses)[number];

const paymentUrl = z
  .string()
  .nullable()
  .describe('The hosted payment page, for as long as the order can be paid.');

const orderLineSchema = z.object({
  bookId: id,
  workId: id,
  isbn: z.string(),
  title: z.string(),
  authors: z.array(z.string()),
  coverUrl: z.string().nullable(),
  qty: z.int(),
  refundedQty: z.int(),
  unitCents: cents,
});

const refundSchema = z.object({
  id,
  amountCents: cents,
  reason: z.enum(['cancelled', 'by_staff', 'sold_out', 'order_closed', 'paid_twice', 'wrong_amount']),
  status: z.enum(['pending', 'sent', 'succeeded', 'failed']),
  creditNoteNumber: z.int().nullable(),
  vatCents: cents,
});

const orderSchema = z
  .object({
    id,
    number: z.int(),
    status: z.enum(orderStatuses),
    isGift: z.boolean(),
    createdAt: instant,
    paidAt: instant.nullable(),
    receiptNumber: z.int().nullable(),
    paymentUrl,
    expiresAt: instant,
    lines: z.array(orderLineSchema),
    booksCents: cents,
    deliveryCents: cents,
    totalCents: cents,
    vat: z.array(z.object({ percent: z.int(), cents })).describe('The VAT included in the total, by rate.'),
    delivery: z.object({
      method: z.enum(deliveryMethods),
      placeName: z.string().nullable(),
      addressLine: z.string().nullable(),
      postcode: z.string().nullable(),
      town: z.string().nullable(),
      recipientName: z.string().nullable(),
      recipientPhone: z.string().nullable(),
      trackingCode: z.string().nullable(),
    }),
    arrival: arrivalSchema.nullable().describe('While the order is on its way.'),
    canCancel: z.boolean(),
    canWithdraw: z.boolean(),
    withdrawUntil: z.iso.date().nullable().describe('The last day to withdraw, once the order is delivered.'),
    refunds: z.array(refundSchema),
    timeline: z.array(
      z.object({ kind: z.enum(['created', ...orderNewsKinds]), at: instant, refundId: id.nullable() }),
    ),
  })
  .meta({ id: 'Order' });

export type Order = z.infer<typeof orderSchema>;

export const vatOf = (order: Order): number => order.vat.reduce((sum, rate) => sum + rate.cents, 0);

export const placeOrder = endpoint({
  method: 'POST',
  path: '/orders',
  summary: 'Hold the books and open a payment page. Repeating a key gives the same order',
  access: 'customer',
  body: z.object({
    key: id,
    lines: cartLinesSchema,
    delivery: deliverySchema,
    expectedTotalCents: cents,
    returnTo: z.enum(['web', 'app']).default('web'),
  }),
  reply: z.object({ id, number: z.int(), status: z.enum(orderStatuses), totalCents: cents, paymentUrl }),
  problems: [
    'out_of_stock',
    'price_changed',
    'not_for_sale',
    'too_many_holds',
    'limit_reached',
    'key_reused',
    'delivery_unavailable',
    'checkout_paused',
    'payment_unavailable',
  ],
});

export const listOrders = endpoint({
  method: 'GET',
  path: '/orders',
  summary: 'The customer’s orders, newest first, less the ones abandoned unpaid',
  access: 'customer',
  query: pageQuery,
  reply: pageOf(orderSchema),
});

export const getOrder = endpoint({
  method: 'GET',
  path: '/orders/{id}',
  summary: 'One of the customer’s orders',
  access: 'customer',
  params: idParams,
  reply: orderSchema,
  problems: ['not_found'],
});

export const cancelOrder = endpoint({
  method: 'POST',
  path: '/orders/{id}/cancel',
  summary: 'Cancel an order that has not been shipped, and refund what was paid',
  access: 'customer',
  params: idParams,
  reply: orderSchema,
  problems: ['not_found', 'too_late'],
});

export const withdrawFromOrder = endpoint({
  method: 'POST',
  path: '/orders/{id}/withdraw',
  summary: 'Withdraw from a shipped order, up to 14 days after its delivery',
  access: 'customer',
  params: idParams,
  reply: orderSchema,
  problems: ['not_found', 'too_late'],
});
