export const formats = ['print', 'ebook'] as const;
export type Format = (typeof formats)[number];

export const ageBands = ['0-5', '6-9', '10-13', '14-17', 'adult'] as const;
export type AgeBand = (typeof ageBands)[number];

/** At this many copies or fewer, a book is about to sell out. */
export const LOW_STOCK_QTY = 3;

export type StockState = 'digital' | 'in_stock' | 'low' | 'sold_out';

export function stockState(stockQty: number | null): StockState {
  if (stockQty === null) return 'digital';
  if (stockQty <= 0) return 'sold_out';
  return stockQty <= LOW_STOCK_QTY ? 'low' : 'in_stock';
}
