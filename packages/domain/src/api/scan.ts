import { z } from 'zod';

import { bookSchema } from './catalogue';
import { endpoint } from './endpoint';

const outsideBookSchema = z.object({
  isbn: z.string(),
  title: z.string(),
  authors: z.array(z.string()),
  year: z.int().nullable(),
  coverUrl: z.string().nullable(),
});

/** A book that we do not sell. */
export type OutsideBook = z.infer<typeof outsideBookSchema>;

export const lookUpIsbn = endpoint({
  method: 'GET',
  path: '/isbn/{code}',
  summary: 'The book with this barcode or ISBN: ours, or one that we do not sell',
  access: 'guest',
  params: z.object({ code: z.string() }),
  reply: z.union([
    z.object({ book: bookSchema }),
    z.object({
      outside: outsideBookSchema,
      editions: z.array(bookSchema).describe('Our own editions of the same title.'),
    }),
  ]),
  problems: ['not_a_book_barcode', 'book_not_found', 'try_later'],
});
