import type { SearchFilters } from '@bookstore/domain/api/search';
import { sql } from 'kysely';

import { type Database, valueOf } from '../../../database/database';
import { ALL_FORMATS, allOf, conditionOf, facetCondition, facetsOf, type Plan, probeOf } from './plan';
import type { Candidate } from './rank';
import type { Reach, WordEntry } from './terms';

export interface Vocabulary {
  words: WordEntry[];
  facets: Record<string, number>;
}

export function lookUpWords(
  db: Database,
  query: string,
  filters: SearchFilters,
  reach: Reach,
  looksFar = reach !== 'close',
): Promise<Vocabulary> {
  const facets = [...facetsOf(filters).flat(), ...ALL_FORMATS];
  return valueOf(db, sql`shop.look_up_words(${query}, ${facets}, ${reach !== 'close'}, ${looksFar})`);
}

/** How many rows each source of candidates may read, and how many it may give. */
export interface Depth {
  scan: number;
  keep: number;
}

interface Gathered {
  candidates: Candidate[];
  /** Whether more books match. */
  isCut: boolean;
}

export async function gatherCandidates(
  db: Database,
  { headings, beginning, readings }: Plan,
  filters: SearchFilters,
  facetCounts: Vocabulary['facets'],
  depth: Depth,
): Promise<Gathered> {
  if (readings.length + headings.length === 0) return { candidates: [], isCut: false };

  const facets = facetsOf(filters).map((either) => facetCondition(either, facetCounts));
  const allBooks = facetCondition(ALL_FORMATS, facetCounts).books;
  const conditions = readings.map((terms) => [
    ...terms.map((term) => conditionOf(term, filters, allBooks)),
    ...facets,
  ]);
  const probes = conditions.map((reading) => probeOf(reading, allBooks));
  // The readings share one budget.
  const [scan, keep] = [depth.scan, depth.keep].map((most) =>
    Math.ceil(most / Math.sqrt(readings.length || 1)),
  );

  return valueOf(
    db,
    sql<Gathered>`shop.search_candidates(
      ${headings}, ${beginning}, ${conditions.map(allOf)},
      ${probes.map(({ query }) => query)}, ${probes.map(({ books }) => books)},
      ${probes.map(({ likelyBooks }) => likelyBooks)}, ${allOf(facets)},
      ${filters.language ?? null}, ${saleFilter(filters)}, ${scan}, ${keep}
    )`,
  );
}

/** A `shop.sale_filter`, as Postgres reads one from text. */
function saleFilter({ minPriceCents, maxPriceCents, inStock }: SearchFilters): string {
  return `(${[minPriceCents, maxPriceCents, inStock === 'true' || undefined].join()})`;
}
