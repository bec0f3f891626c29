import { z } from 'zod';

import { endpoint } from './endpoint';
import { id } from './fields';

const clockTime = z.string().describe('HH:MM, Estonian time.');

export const storePlaceSchema = z.object({
  id,
  name: z.string(),
  town: z.string(),
  lat: z.number(),
  lng: z.number(),
});

const storeSchema = storePlaceSchema
  .extend({
    addressLine: z.string(),
    phone: z.string().nullable(),
    hours: z
      .array(z.object({ day: z.int(), open: clockTime, close: clockTime }))
      .describe('Day 1 is Monday. A day that is not listed is closed.'),
    holidays: z
      .array(z.object({ date: z.iso.date(), open: clockTime.nullable(), close: clockTime.nullable() }))
      .describe('Dates in the next 60 days with other hours. With no hours, closed.'),
  })
  .meta({ id: 'Store' });

export type Store = z.infer<typeof storeSchema>;

export const listStores = endpoint({
  method: 'GET',
  path: '/stores',
  summary: 'The chain’s stores. The phone sorts them, so its position is never sent',
  access: 'public',
  reply: z.object({ items: z.array(storeSchema) }),
});
