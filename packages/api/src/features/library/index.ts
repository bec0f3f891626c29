import { downloadBook, downloadSample, getLibrary } from '@bookstore/domain/api/library';

import type { Feature } from '../../feature';
import { Refusal } from '../../http/refusal';
import { route } from '../../http/route';
import { ownedBooks, sampleOf } from './queries';

const LINK_SECONDS = 15 * 60;
/** Enough to fill a new phone with a large library, or for a carrier's guests behind one address. */
const allowance = { most: 1000, perSeconds: 3600 };

export const library: Feature = {
  routes: [
    route(getLibrary, async ({ db, customerId }) => {
      const books = await ownedBooks(db, customerId).orderBy('grantedAt', 'desc').orderBy('title').execute();
      return {
        items: books.map(({ objectName, sizeBytes, md5, ...book }) => ({
          ...book,
          file: sizeBytes && md5 ? { sizeBytes, md5 } : null,
        })),
      };
    }),

    route(
      downloadBook,
      async ({ db, customerId, params, shop }) => {
        const book = await ownedBooks(db, customerId)
          .where('books.id', '=', params.bookId)
          .executeTakeFirst();
        if (!book) throw new Refusal('not_owned');
        const { title, authors, language, objectName, sizeBytes, md5 } = book;
        if (!objectName || !sizeBytes || !md5)
          throw new Refusal('not_found', { detail: 'The book has no file.' });
        const url = await shop.vendors.storage.private.signedUrl(objectName, LINK_SECONDS);
        return { url, sizeBytes, md5, title, authors, language };
      },
      { allowance },
    ),

    route(
      downloadSample,
      async ({ db, params, shop }) => {
        const found = await sampleOf(db, params.bookId);
        if (!found) throw new Refusal('not_found', { detail: 'The book has no sample.' });
        const { objectName, ...sample } = found;
        return { ...sample, url: await shop.vendors.storage.private.signedUrl(objectName, LINK_SECONDS) };
      },
      { allowance },
    ),
  ],
};
