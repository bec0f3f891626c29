import { z } from 'zod';

import { type Account, keys, type KlevuRecord } from './records';

const filterSchema = z.object({ key: z.string(), values: z.array(z.union([z.string(), z.number()])) });

const querySchema = z.object({
  id: z.string(),
  typeOfRequest: z.literal('SEARCH'),
  settings: z.object({
    query: z.object({ term: z.string() }),
    sort: z.enum(['RELEVANCE', 'PRICE_ASC', 'PRICE_DESC']),
    offset: z.int(),
    limit: z.int(),
    searchPrefs: z.array(z.string()),
  }),
  filters: z.object({ applyFilters: z.object({ filters: z.array(filterSchema) }) }),
});

const requestSchema = z.object({
  context: z.object({ apiKeys: z.tuple([z.literal(keys.api)]) }),
  recordQueries: z.array(querySchema),
  suggestions: z.array(
    z.object({
      id: z.string(),
      typeOfRequest: z.literal('AUTO_SUGGESTIONS'),
      query: z.string(),
      limit: z.int(),
    }),
  ),
});

const priceOf = (record: KlevuRecord) => record.attributes.price.EUR.salePrice;
const nameOf = (record: KlevuRecord) => record.attributes.name.default;

const orders = {
  RELEVANCE: (a: KlevuRecord, b: KlevuRecord) => nameOf(a).length - nameOf(b).length,
  PRICE_ASC: (a: KlevuRecord, b: KlevuRecord) => priceOf(a) - priceOf(b),
  PRICE_DESC: (a: KlevuRecord, b: KlevuRecord) => priceOf(b) - priceOf(a),
};

/** Plain word matching. The stand-in has Klevu's contract, not its ranking. */
function matching({ records, attributes }: Account, term: string): KlevuRecord[] {
  const searchable = [...attributes.values()].filter((attribute) => attribute.searchable);
  const words = term.toLowerCase().split(/\s+/);
  return [...records.values()].filter((record) => {
    const text = [nameOf(record), ...searchable.map(({ attributeName }) => record.attributes[attributeName])];
    return words.every((word) => JSON.stringify(text).toLowerCase().includes(word));
  });
}

function passes(record: KlevuRecord, { key, values }: z.infer<typeof filterSchema>): boolean {
  if (key === 'klevu_price')
    return priceOf(record) >= Number(values[0]) && priceOf(record) <= Number(values[1]);
  return values.some((value) => [record.attributes[key]].flat().includes(value));
}

function queryResult(account: Account, { id, settings, filters }: z.infer<typeof querySchema>) {
  const { query, sort, offset, limit, searchPrefs } = settings;
  const found = matching(account, query.term)
    .filter((record) => record.attributes.inStock || !searchPrefs.includes('hideOutOfStockProducts'))
    .filter((record) => filters.applyFilters.filters.every((filter) => passes(record, filter)))
    .sort(orders[sort]);
  const records = found.slice(offset, offset + limit).map((record) => ({ id: record.id }));
  return { id, meta: { totalResultsFound: found.length, offset }, records };
}

export function searchReply(account: Account, body: unknown): object {
  const request = requestSchema.safeParse(body);
  if (!request.success) return { meta: { responseCode: 500 }, error: { message: 'Invalid request' } };
  return {
    meta: { responseCode: 200 },
    queryResults: request.data.recordQueries.map((query) => queryResult(account, query)),
    suggestionResults: request.data.suggestions.map(({ id, query, limit }) => {
      const names = new Set(matching(account, query).map((record) => nameOf(record).toLowerCase()));
      const highlighted = (name: string) => name.replace(query.toLowerCase(), '<b>$&</b>');
      return { id, suggestions: [...names].slice(0, limit).map((name) => ({ suggest: highlighted(name) })) };
    }),
  };
}
