import { z } from 'zod';

import { bookSchema } from './catalogue';
import { endpoint } from './endpoint';
import { languagesQuery, pageOf } from './fields';
import { newsCardSchema } from './news';
import { offerSchema } from './offers';

const homeSchema = z.object({
  offers: z.array(offerSchema.extend({ books: z.array(bookSchema) })).describe('Current app-only offers.'),
  newReleases: z.array(bookSchema),
  news: pageOf(newsCardSchema).describe('The first page; `/news` continues from its cursor.'),
});

export type Home = z.infer<typeof homeSchema>;

export const getHome = endpoint({
  method: 'GET',
  path: '/home',
  summary: 'All that Home shows',
  access: 'public',
  query: languagesQuery,
  reply: homeSchema,
});
