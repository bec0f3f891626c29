import { z } from 'zod';

import { endpoint } from './endpoint';
import { bookIdParams, id, instant } from './fields';

const fileSchema = z.object({
  sizeBytes: z.int(),
  md5: z.string().describe('In hexadecimal. A download counts only when it matches.'),
});

const linkSchema = fileSchema.extend({ url: z.url().describe('Good for 15 minutes.') });

export type FileLink = z.infer<typeof linkSchema>;

export const titleSchema = z.object({
  title: z.string(),
  authors: z.array(z.string()),
  language: z.string().nullable(),
});

const ownedBookSchema = titleSchema
  .extend({
    id,
    workId: id,
    coverUrl: z.string().nullable(),
    grantedAt: instant,
    file: fileSchema.nullable(),
  })
  .meta({ id: 'OwnedBook' });

export type OwnedBook = z.infer<typeof ownedBookSchema>;

export const ebookOfferSchema = z
  .object({
    productId: z.string().nullable().describe('The store product to buy it with; null when it has no tier.'),
    hasSample: z.boolean(),
  })
  .meta({ id: 'EbookOffer' });

export const getLibrary = endpoint({
  method: 'GET',
  path: '/library',
  summary: 'Every e-book that the customer owns, newest first',
  access: 'customer',
  reply: z.object({ items: z.array(ownedBookSchema) }),
});

export const downloadBook = endpoint({
  method: 'POST',
  path: '/library/{bookId}/download',
  summary: 'A link to an owned e-book’s EPUB',
  access: 'customer',
  params: bookIdParams,
  reply: linkSchema.extend(titleSchema.shape),
  problems: ['not_owned', 'not_found'],
});

export const downloadSample = endpoint({
  method: 'POST',
  path: '/samples/{bookId}/download',
  summary: 'A link to an e-book’s free sample',
  access: 'guest',
  params: bookIdParams,
  reply: linkSchema.extend(titleSchema.shape).extend({
    sampleShare: z.number().describe('How much of the book it holds, from 0 to 1.'),
  }),
  problems: ['not_found'],
});
