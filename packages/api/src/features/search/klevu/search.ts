import { id } from '@bookstore/domain/api/fields';
import { VendorError } from '@bookstore/vendors/vendor';

import type { Shop } from '../../../shop';
import { type Found, NOTHING, type Search } from '../engine/engine';
import { isFed } from './jobs';

/** Null when Postgres should answer instead: Klevu is not set up, cannot sort this way, or has failed. */
export async function searchKlevu(shop: Shop, { sort, ...search }: Search): Promise<Found | null> {
  const { klevu } = shop.vendors;
  if (!klevu || search.query === '' || sort === 'popular' || sort === 'newest') return null;
  if (!(await isFed(shop.catalogue))) return null;

  try {
    const results = await klevu.search({ ...search, sort });
    return (
      results && {
        ...NOTHING,
        // The account may hold records that are not our books.
        bookIds: results.ids.filter((recordId) => id.safeParse(recordId).success),
        hasMore: search.offset + search.limit < results.total,
        suggestions: results.suggestions.map((text) => ({ kind: 'title', text })),
      }
    );
  } catch (cause) {
    if (!(cause instanceof VendorError)) throw cause;
    shop.log.error('klevu_search_failed', cause);
    return null;
  }
}
