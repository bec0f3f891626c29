import { baseUrl } from '@bookstore/domain/base-url';
import { z } from 'zod';

export const NAME = 'Klevu';

export const settings = z.object({
  /** The account's own host, ending in `/cs/v2/search`. */
  KLEVU_SEARCH_URL: z.url(),
  KLEVU_INDEXING_URL: baseUrl.default('https://indexing.ksearchnet.com/v2'),
  /** The public "JS API key". */
  KLEVU_API_KEY: z.string(),
  KLEVU_REST_KEY: z.string(),
});

export type KlevuSettings = z.infer<typeof settings>;

export function euros(cents: number): number {
  return cents / 100;
}
