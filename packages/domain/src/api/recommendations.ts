import { z } from 'zod';

import { ageBands } from '../books';
import { genres } from '../genres';
import { bookSchema } from './catalogue';
import { endpoint } from './endpoint';
import { commaList, languagesQuery } from './fields';

const recommendationSchema = z
  .object({
    book: bookSchema,
    reason: z.discriminatedUnion('kind', [
      z.object({ kind: z.enum(['bought', 'wished']), title: z.string() }),
      z.object({ kind: z.literal('series'), series: z.string() }),
      z.object({ kind: z.literal('author'), author: z.string() }),
      z.object({ kind: z.literal('popular'), genre: z.enum(genres).nullable() }),
    ]),
  })
  .meta({ id: 'Recommendation' });

export type Recommendation = z.infer<typeof recommendationSchema>;

export const recommend = endpoint({
  method: 'GET',
  path: '/recommendations',
  summary: 'Up to 20 books, each with its reason',
  access: 'guest',
  query: languagesQuery.extend({
    for: z.enum(['me', 'friend']).default('me'),
    genres: commaList(z.enum(genres)).optional(),
    ageBand: z.enum(ageBands).optional(),
  }),
  reply: z.object({ items: z.array(recommendationSchema) }),
});
