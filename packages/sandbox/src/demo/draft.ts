import type { AgeBand } from '@bookstore/domain/books';
import type { Genre } from '@bookstore/domain/genres';
import type { Locale } from '@bookstore/domain/locales';

/** A work, before it has editions, prices or stock. */
export interface Draft {
  title: string;
  authors: string[];
  language: Locale;
  genres: Genre[];
  ageBand: AgeBand;
  description: string;
  series: string | null;
  seriesNumber: number | null;
}
