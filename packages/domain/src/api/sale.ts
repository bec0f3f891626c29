import { z } from 'zod';

import { formats } from '../books';
import { bookSchema } from './catalogue';
import { endpoint } from './endpoint';
import { languagesQuery, pageOf, pageQuery, text } from './fields';

export const saleSorts = ['discount', 'price'] as const;
export type SaleSort = (typeof saleSorts)[number];

export const listSale = endpoint({
  method: 'GET',
  path: '/sale',
  summary: 'Discounted books: the deepest discount or the lowest price first',
  access: 'public',
  query: pageQuery.extend({
    ...languagesQuery.shape,
    sort: z.enum(saleSorts).default('discount'),
    format: z.enum(formats).optional(),
  }),
  reply: pageOf(bookSchema),
});

export const shakeDeals = endpoint({
  method: 'GET',
  path: '/shake',
  summary: 'Ten random discounted books that are in stock',
  access: 'public',
  query: languagesQuery.extend({ seed: text(64).describe('A new one for each shake.') }),
  reply: z.object({ items: z.array(bookSchema) }),
});
