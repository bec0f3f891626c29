import type { AgeBand, Format } from '@bookstore/domain/books';

import type { Problem } from '../problems';

/** What a file says about a book. A field that it leaves out stays as it is. */
export interface BookFields {
  title?: string;
  authors?: string[];
  language?: string;
  year?: number;
  subjects?: string[];
  format?: Format;
  priceCents?: number;
  /** Null ends the discount. */
  oldPriceCents?: number | null;
  stockQty?: number;
  popularity?: number;
  publisher?: string;
  pages?: number;
  series?: string;
  seriesNumber?: number;
  ageBand?: AgeBand;
  work?: string;
  description?: string;
  quotes?: string[];
  coverUrl?: string;
  hidden?: boolean;
}

export interface BookRecord {
  line: number;
  isbn: string;
  fields: BookFields;
  /** The store, by code or name, whose shelf `stockQty` counts. Without it, the warehouse. */
  store?: string;
}

/** A sound record of something that the shop cannot sell. */
export interface PassedOver {
  line: number;
  isbn: string | null;
  passedOver: string;
}

export type FeedRecord = BookRecord | PassedOver | { problems: Problem[] };

export interface BookFeed {
  /** A table describes each book once; ONIX is a run of messages, where a later one amends an earlier. */
  kind: 'table' | 'onix';
  /** Complete once the records have been read. */
  notes: string[];
  records: AsyncIterable<FeedRecord>;
}
