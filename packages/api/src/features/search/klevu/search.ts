import { id } from '@bookstore/domain/api/fields';
import type { SearchFilters, SearchHit } from '@bookstore/domain/api/search';
import { VendorError } from '@bookstore/vendors/vendor';

import type { Shop } from '../../../shop';
import { type Found, NOTHING, type Search } from '../engine/engine';
import { hitsOf } from '../hits';
import { isFed } from './jobs';

/** Klevu's prices and stock lag behind ours, and it knows nothing of works. */
function stillPassing(
  hits: SearchHit[],
  { minPriceCents = 0, maxPriceCents = Infinity, inStock }: SearchFilters,
) {
  return hits
    .filter(({ priceCents }) => priceCents >= minPriceCents && priceCents <= maxPriceCents)
    .filter(({ stockQty }) => inStock !== 'true' || stockQty !== 0)
    .filter((hit, _, all) => all.find(({ workId }) => workId === hit.workId) === hit);
}

/** Null when Postgres should answer instead: Klevu is not set up, cannot sort this way, or has failed. */
export async function searchKlevu(shop: Shop, { sort, ...search }: Search): Promise<Found | null> {
  const { klevu } = shop.vendors;
  if (!klevu || search.query === '' || sort === 'popular' || sort === 'newest') return null;
  if (!(await isFed(shop.catalogue))) return null;

  try {
    const results = await klevu.search({ ...search, sort });
    if (!results) return null;
    // The account may hold records that are not our books.
    const bookIds = results.ids.filter((recordId) => id.safeParse(recordId).success);
    return {
      ...NOTHING,
      items: stillPassing(await hitsOf(shop.catalogue, bookIds), search.filters),
      hasMore: search.offset + search.limit < results.total,
      suggestions: results.suggestions.map((text) => ({ kind: 'title', text })),
    };
  } catch (cause) {
    if (!(cause instanceof VendorError)) throw cause;
    shop.log.error('klevu_search_failed', cause);
    return null;
  }
}
