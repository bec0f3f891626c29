import { z } from 'zod';

import { bookSchema } from './catalogue';
import { endpoint } from './endpoint';
import { id, idParams, instant, pageOf, pageQuery, staffText } from './fields';

export const offerSchema = z
  .object({
    id,
    title: staffText,
    percentOff: z
      .int()
      .describe('Off the plain price. Each book carries the percentage that may be shown for it.'),
    endsAt: instant,
    appOnly: z.boolean(),
  })
  .meta({ id: 'Offer' });

export type Offer = z.infer<typeof offerSchema>;

export const getOffer = endpoint({
  method: 'GET',
  path: '/offers/{id}',
  summary: 'An offer and a page of its books. One that has ended still answers, for links that were shared',
  access: 'public',
  params: idParams,
  query: pageQuery,
  reply: pageOf(bookSchema).extend({ offer: offerSchema, hasEnded: z.boolean() }),
  problems: ['not_found'],
});
