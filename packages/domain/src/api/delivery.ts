import { z } from 'zod';

import { isMobile, toEstonianPhone } from '../phone';
import { endpoint } from './endpoint';
import { id, text } from './fields';

export const deliveryMethods = ['pickup', 'locker', 'courier'] as const;
export type DeliveryMethod = (typeof deliveryMethods)[number];

/** One line of a parcel's label. */
function labelLine(maxLength: number): z.ZodString {
  return text(maxLength)
    .trim()
    .regex(/^[^\p{Cc}\u2028\u2029]*$/u, 'Must be one line')
    .regex(/\p{L}/u, 'Must have a letter');
}

const phone = text(30).transform(toEstonianPhone).pipe(z.string('Must be an Estonian phone number'));

export const recipientSchema = z.object({ name: labelLine(100), phone });
export const lockerRecipientSchema = recipientSchema.extend({
  phone: phone.refine(isMobile, 'Must be an Estonian mobile number'),
});

export const addressSchema = z.object({
  street: labelLine(150).describe('Street, house and flat, or a farm and its village.'),
  postcode: text(10)
    .trim()
    .regex(/^[1-9]\d{4}$/, 'Must be five digits'),
  town: labelLine(100),
});

const isGift = z.boolean().optional().describe('A gift stays out of recommendations and "You bought this".');

export const deliverySchema = z
  .discriminatedUnion('method', [
    z.object({ method: z.literal('pickup'), storeId: id, recipient: recipientSchema.optional(), isGift }),
    z.object({ method: z.literal('locker'), lockerId: text(20), recipient: lockerRecipientSchema, isGift }),
    z.object({ method: z.literal('courier'), address: addressSchema, recipient: recipientSchema, isGift }),
  ])
  .meta({ id: 'Delivery' });

export type Delivery = z.infer<typeof deliverySchema>;

export const arrivalSchema = z.object({ earliest: z.iso.date(), latest: z.iso.date() });
export type Arrival = z.infer<typeof arrivalSchema>;

const lockerSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    addressLine: z.string(),
    town: z.string(),
    county: z.string(),
    lat: z.number(),
    lng: z.number(),
  })
  .meta({ id: 'Locker' });

export type Locker = z.infer<typeof lockerSchema>;

export const listLockers = endpoint({
  method: 'GET',
  path: '/lockers',
  summary: 'Omniva’s parcel lockers. The phone searches and sorts them, so its position is never sent',
  access: 'public',
  reply: z.object({ items: z.array(lockerSchema) }),
});

/** A delivery as a form holds it: flat, and with any part missing. */
export const savedDeliverySchema = z.object({
  method: z.enum(deliveryMethods),
  storeId: id.nullable(),
  lockerId: z.string().nullable(),
  name: z.string().nullable(),
  phone: z.string().nullable(),
  street: z.string().nullable(),
  postcode: z.string().nullable(),
  town: z.string().nullable(),
});

export type SavedDelivery = z.infer<typeof savedDeliverySchema>;

export const getLastDelivery = endpoint({
  method: 'GET',
  path: '/delivery/last',
  summary: 'How the customer last had books sent to themselves',
  access: 'customer',
  reply: z.object({ delivery: savedDeliverySchema.nullable() }),
});
