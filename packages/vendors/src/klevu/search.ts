import { MAX_PRICE_CENTS, type SearchFilters } from '@bookstore/domain/api/search';
import { BrokenCircuitError, circuitBreaker, ConsecutiveBreaker, handleAll } from 'cockatiel';
import { z } from 'zod';

import { call, jsonOf } from '../call';
import { euros, type KlevuSettings, NAME } from './settings';

const DEADLINE_MS = 3000;
const FAILURES_BEFORE_REST = 3;
const REST_MS = 30_000;
const MOST_SUGGESTIONS = 5;

export const klevuSorts = { relevance: 'RELEVANCE', price: 'PRICE_ASC', price_desc: 'PRICE_DESC' };

export interface KlevuQuery {
  query: string;
  filters: SearchFilters;
  sort: keyof typeof klevuSorts;
  offset: number;
  limit: number;
}

export interface KlevuResults {
  ids: string[];
  total: number;
  suggestions: string[];
}

const replySchema = z.object({
  // Klevu reports some failures here, under HTTP 200.
  meta: z.object({ responseCode: z.literal(200) }),
  queryResults: z.tuple([
    z.object({
      meta: z.object({ totalResultsFound: z.int() }),
      records: z.array(z.object({ id: z.string() })),
    }),
  ]),
  suggestionResults: z
    .array(z.object({ suggestions: z.array(z.object({ suggest: z.string() })) }))
    .default([]),
});

function filtersOf({ format, language, genre, minPriceCents, maxPriceCents }: SearchFilters) {
  const chosen = Object.entries({ bookFormat: format, bookLanguage: language, genres: genre });
  const price = [minPriceCents ?? 0, maxPriceCents ?? MAX_PRICE_CENTS].map(euros);
  return [
    ...chosen.flatMap(([key, value]) => (value ? { key, values: [value] } : [])),
    ...((minPriceCents ?? maxPriceCents) === undefined ? [] : [{ key: 'klevu_price', values: price }]),
  ];
}

async function ask(
  config: KlevuSettings,
  { query, filters, sort, offset, limit }: KlevuQuery,
): Promise<KlevuResults> {
  const settings = {
    query: { term: query },
    typeOfRecords: ['KLEVU_PRODUCT'],
    fields: ['id'],
    sort: klevuSorts[sort],
    offset,
    limit,
    searchPrefs: [filters.inStock === 'true' ? 'hideOutOfStockProducts' : 'showOutOfStockProducts'],
  };
  const { queryResults, suggestionResults } = await call(NAME, config.KLEVU_SEARCH_URL, jsonOf(replySchema), {
    method: 'POST',
    deadlineMs: DEADLINE_MS,
    json: {
      context: { apiKeys: [config.KLEVU_API_KEY] },
      recordQueries: [
        {
          id: 'books',
          typeOfRequest: 'SEARCH',
          settings,
          filters: { applyFilters: { filters: filtersOf(filters) } },
        },
      ],
      suggestions:
        offset > 0
          ? []
          : [{ id: 'phrases', typeOfRequest: 'AUTO_SUGGESTIONS', query, limit: MOST_SUGGESTIONS }],
    },
  });
  const [{ meta, records }] = queryResults;
  return {
    ids: records.map(({ id }) => id),
    total: meta.totalResultsFound,
    suggestions: (suggestionResults[0]?.suggestions ?? []).map(({ suggest }) =>
      suggest.replace(/<\/?b>/g, ''),
    ),
  };
}

/** After several failures in a row it answers null at once for a while, so that no one waits in vain. */
export function klevuSearch(config: KlevuSettings): (query: KlevuQuery) => Promise<KlevuResults | null> {
  const breaker = circuitBreaker(handleAll, {
    breaker: new ConsecutiveBreaker(FAILURES_BEFORE_REST),
    halfOpenAfter: REST_MS,
  });
  return async (query) => {
    try {
      return await breaker.execute(() => ask(config, query));
    } catch (error) {
      if (error instanceof BrokenCircuitError) return null;
      throw error;
    }
  };
}
