import { z } from 'zod';

import { ageBands, formats } from '../books';
import { genres } from '../genres';
import { endpoint } from './endpoint';
import { cents, id, idParams, instant, staffText } from './fields';
import { ebookOfferSchema } from './library';
import { ratingSchema, reviewSchema } from './reviews';
import { storePlaceSchema } from './stores';

/** One edition in one format, as every list shows it. */
export const bookSchema = z
  .object({
    id,
    workId: id,
    isbn: z.string(),
    title: z.string(),
    authors: z.array(z.string()),
    format: z.enum(formats),
    language: z.string().nullable(),
    coverUrl: z.string().nullable(),
    priceCents: cents.describe('The price as sold now, VAT included.'),
    oldPriceCents: cents.nullable(),
    discountPercent: z.int().nullable(),
    stockQty: z.int().nullable().describe('The copies that can be bought now; null for an e-book.'),
  })
  .meta({ id: 'Book' });

export type Book = z.infer<typeof bookSchema>;

export const articleLinkSchema = z.object({
  id,
  kind: z.enum(['news', 'review']),
  title: staffText,
  publishedAt: instant,
});

export const bookDetailsSchema = bookSchema
  .extend({
    description: z.string().nullable(),
    quotes: z.array(z.string()),
    genres: z.array(z.enum(genres)),
    year: z.int().nullable(),
    publisher: z.string().nullable(),
    pages: z.int().nullable(),
    series: z.string().nullable(),
    seriesNumber: z.number().nullable(),
    ageBand: z.enum(ageBands).nullable(),
    ...ratingSchema.shape,
    offer: z.object({ id, endsAt: instant, appOnly: z.boolean() }).nullable(),
    ebook: ebookOfferSchema.nullable().describe('Null unless this is an e-book with a file.'),
    editions: z.array(bookSchema).describe('The other formats and editions of the same work.'),
    shelves: z.array(storePlaceSchema).describe('The stores that have it on the shelf.'),
    articles: z.array(articleLinkSchema).describe('What the editors have written about the work.'),
    reviews: z.array(reviewSchema).describe('The newest three.'),
    alsoBought: z.array(bookSchema),
  })
  .meta({ id: 'BookDetails' });

export type BookDetails = z.infer<typeof bookDetailsSchema>;

export const getBook = endpoint({
  method: 'GET',
  path: '/books/{id}',
  summary: 'A book with its details',
  access: 'public',
  params: idParams,
  reply: bookDetailsSchema,
  problems: ['book_not_found'],
});
