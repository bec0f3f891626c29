import type { Format } from '@bookstore/domain/books';
import { withCheckDigit } from '@bookstore/domain/isbn';
import type { Random } from 'random-js';

import type { Draft } from './draft';
import { vocabularies } from './invented/vocabularies';

/** No agency has been given this range, so a real book never scans as an invented one. */
const ISBN_PREFIX = '9795';
/** Invented books stay below this popularity and real ones above it. */
export const FAME = 10_000;

interface Shares {
  ebook: number;
  discounted: number;
}

/** Turns drafts into rows of `shop.books`, numbering their ISBNs as it goes. */
export class Press {
  #serial = 0;
  readonly #thisYear = new Date().getFullYear();

  constructor(readonly random: Random) {}

  editions(draft: Draft, popularity: number, shares: Shares): object[] {
    const { random } = this;
    const isKnown = popularity > FAME;
    const { publishers, quotes } = vocabularies[draft.language];
    const isNew = random.bool(isKnown ? 0.12 : 0.02);
    // Early in the year, an invented book of this year would push the real ones off "New releases".
    const newest = isKnown ? this.#thisYear : this.#thisYear - 1;
    const euros = random.integer(8, 32);
    const shared = {
      title: draft.title,
      authors: draft.authors,
      language: draft.language,
      subjects: draft.genres,
      genres: draft.genres,
      age_band: draft.ageBand,
      description: draft.description,
      series: draft.series,
      series_number: draft.seriesNumber,
      year: isNew ? newest : this.#thisYear - random.integer(2, isKnown ? 9 : 35),
      publisher: random.pick(publishers),
      pages: draft.ageBand === '0-5' ? random.integer(24, 64) : random.integer(128, 640),
      quotes: isKnown ? random.sample(quotes, random.integer(1, 2)) : [],
    };

    const edition = (format: Format, listCents: number, stock: number | null): object => {
      const percentOff = random.bool(shares.discounted)
        ? random.integer(isKnown ? 7 : 2, isKnown ? 12 : 9) * 5
        : 0;
      return {
        ...shared,
        id: random.uuid4(),
        isbn: withCheckDigit(ISBN_PREFIX + String(++this.#serial).padStart(8, '0')),
        format,
        popularity: format === 'print' ? popularity : Math.floor(popularity * 0.9),
        price_cents: percentOff ? Math.round((listCents * (100 - percentOff)) / 1000) * 10 - 1 : listCents,
        old_price_cents: percentOff ? listCents : null,
        stock_qty: stock,
      };
    };

    const print = edition('print', euros * 100 + random.pick([50, 90, 95]), this.#stock(isKnown));
    return random.bool(shares.ebook)
      ? [print, edition('ebook', Math.floor(euros * 0.55) * 100 + 99, null)]
      : [print];
  }

  #stock(isKnown: boolean): number {
    const { random } = this;
    return isKnown
      ? random.integer(12, 80)
      : random.pick([0, random.integer(1, 3), 5, random.integer(4, 12), random.integer(4, 40)]);
  }
}
