import { z } from 'zod';

import { genres } from '../genres';
import { bookSchema } from './catalogue';
import { endpoint } from './endpoint';
import { id, idParams, languagesQuery, pageOf, pageQuery, staffText } from './fields';

export const MOST_BOOKS_IN_LIST = 500;

const bookListSchema = z
  .object({
    id,
    title: staffText,
    description: staffText.nullable(),
    coverUrl: z.string().nullable(),
    bookCount: z.int(),
    books: z.array(bookSchema).describe('In the editor’s order. In the grid, the first three.'),
  })
  .meta({ id: 'BookList' });

export type BookList = z.infer<typeof bookListSchema>;

const discoverSchema = z.object({ lists: z.array(bookListSchema), bestsellers: z.array(bookSchema) });
export type Discover = z.infer<typeof discoverSchema>;

const shelfQuery = pageQuery.extend(languagesQuery.shape);

export const getDiscover = endpoint({
  method: 'GET',
  path: '/discover',
  summary: 'The curated lists and the first bestsellers',
  access: 'public',
  query: languagesQuery,
  reply: discoverSchema,
});

export const getList = endpoint({
  method: 'GET',
  path: '/lists/{id}',
  summary: 'A curated list with all its books',
  access: 'public',
  params: idParams,
  reply: bookListSchema,
  problems: ['not_found'],
});

export const listBestsellers = endpoint({
  method: 'GET',
  path: '/bestsellers',
  summary: 'The 50 works that most customers bought in the last 30 days',
  access: 'public',
  query: languagesQuery,
  reply: z.object({ items: z.array(bookSchema) }),
});

export const listNewReleases = endpoint({
  method: 'GET',
  path: '/new-releases',
  summary: 'Books of this year and the last, newest year first',
  access: 'public',
  query: shelfQuery,
  reply: pageOf(bookSchema),
});

export const listGenre = endpoint({
  method: 'GET',
  path: '/genres/{genre}',
  summary: 'A genre’s books, the most popular first',
  access: 'public',
  params: z.object({ genre: z.enum(genres) }),
  query: shelfQuery,
  reply: pageOf(bookSchema),
});
