import { z } from 'zod';

import { articleLinkSchema, bookSchema } from './catalogue';
import { endpoint } from './endpoint';
import { idParams, pageOf, pageQuery, staffText } from './fields';

export const newsCardSchema = articleLinkSchema
  .extend({
    imageUrl: z.string().nullable(),
    books: z
      .array(bookSchema)
      .describe('In a feed, the first three. Their covers stand in for a missing image.'),
  })
  .meta({ id: 'NewsCard' });

export type NewsCard = z.infer<typeof newsCardSchema>;

export const articleSchema = newsCardSchema.extend({ bodyMd: staffText }).meta({ id: 'Article' });
export type Article = z.infer<typeof articleSchema>;

export const listNews = endpoint({
  method: 'GET',
  path: '/news',
  summary: 'The news feed, newest first',
  access: 'public',
  query: pageQuery,
  reply: pageOf(newsCardSchema),
});

export const getArticle = endpoint({
  method: 'GET',
  path: '/news/{id}',
  summary: 'An article and its books',
  access: 'public',
  params: idParams,
  reply: articleSchema,
  problems: ['not_found'],
});
