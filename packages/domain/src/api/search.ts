import { z } from 'zod';

import { formats } from '../books';
import { genres } from '../genres';
import { bookSchema } from './catalogue';
import { endpoint } from './endpoint';
import { pageOf, pageQuery, text } from './fields';

export const MAX_QUERY_LENGTH = 200;
export const MAX_PRICE_CENTS = 10_000_000;

export const searchSorts = ['relevance', 'popular', 'price', 'price_desc', 'newest'] as const;
export type SearchSort = (typeof searchSorts)[number];

const priceBound = z.coerce.number<number>().int().min(0).max(MAX_PRICE_CENTS).optional();

const searchFilters = z.object({
  format: z.enum(formats).optional(),
  language: z
    .string()
    .regex(/^[a-z]{2,3}$/)
    .optional(),
  genre: z.enum(genres).optional(),
  minPriceCents: priceBound,
  maxPriceCents: priceBound,
  inStock: z.enum(['true', 'false']).optional().describe('`true` leaves out sold-out printed books.'),
});

export type SearchFilters = z.infer<typeof searchFilters>;

/** One work, shown by the edition that fits the search best. */
const searchHitSchema = bookSchema
  .extend({ inBothFormats: z.boolean().describe('Whether the work is sold in the other format too.') })
  .meta({ id: 'SearchHit' });

export type SearchHit = z.infer<typeof searchHitSchema>;

const suggestionSchema = z.object({ kind: z.enum(['title', 'author', 'series']), text: z.string() });
export type Suggestion = z.infer<typeof suggestionSchema>;

const searchReply = pageOf(searchHitSchema).extend({
  suggestions: z.array(suggestionSchema).describe('Titles, authors and series that complete the query.'),
  correction: z
    .string()
    .nullable()
    .describe('With results, the spelling that found them. With none, a spelling that would find some.'),
  isFilteredOut: z.boolean().describe('Whether books match the query, but none passes the filters.'),
  isSortedInPart: z
    .boolean()
    .optional()
    .describe('True when too many books match, so that `sort` orders only some hundreds.'),
});

export type SearchReply = z.infer<typeof searchReply>;

export const searchBooks = endpoint({
  method: 'GET',
  path: '/search',
  summary: 'Books by title, author, series or ISBN; with no query, the most popular',
  access: 'public',
  query: z.object({
    q: z.string().default('').describe(`At most ${MAX_QUERY_LENGTH} characters.`),
    sort: z.enum(searchSorts).default('relevance'),
    ...searchFilters.shape,
    ...pageQuery.shape,
  }),
  reply: searchReply,
  problems: ['query_too_long'],
});

const namedQuery = pageQuery.extend({ name: text(1000).min(1) });

export const listAuthorBooks = endpoint({
  method: 'GET',
  path: '/author',
  summary: 'An author’s works, the most popular first',
  access: 'public',
  query: namedQuery,
  reply: pageOf(searchHitSchema),
});

export const listSeriesBooks = endpoint({
  method: 'GET',
  path: '/series',
  summary: 'A series in reading order',
  access: 'public',
  query: namedQuery,
  reply: pageOf(searchHitSchema.extend({ seriesNumber: z.number().nullable() })),
});
