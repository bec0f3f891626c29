import { z } from 'zod';

export const recordSchema = z.object({
  id: z.string(),
  type: z.literal('KLEVU_PRODUCT'),
  attributes: z.looseObject({
    name: z.object({ default: z.string() }),
    sku: z.string(),
    url: z.url(),
    inStock: z.boolean(),
    price: z.object({ EUR: z.object({ defaultPrice: z.number(), salePrice: z.number() }) }),
  }),
});

export type KlevuRecord = z.infer<typeof recordSchema>;

export const attributeSchema = z.object({
  attributeName: z.string(),
  datatype: z.enum(['STRING', 'MULTIVALUE', 'NUMBER']),
  searchable: z.boolean(),
  filterable: z.boolean(),
});

/** What the account holds. It lives in memory, as the next feed restores it. */
export interface Account {
  records: Map<string, KlevuRecord>;
  attributes: Map<string, z.infer<typeof attributeSchema>>;
}

export const keys = { api: 'klevu-sandbox', rest: 'sandbox-klevu-rest-key' };
