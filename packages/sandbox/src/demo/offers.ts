import type { Localised } from '@bookstore/domain/locales';
import type pg from 'pg';

import { daysFromNow, type Demo, type DemoBook, insertRows, linkBooks } from './demo';

interface DemoOffer {
  slug: string;
  title: Localised;
  percentOff: number;
  days: [from: number, to: number];
  includes(book: DemoBook): boolean;
}

const OFFERS: DemoOffer[] = [
  {
    slug: 'demo-estonian-classics',
    title: { et: 'Eesti klassika', en: 'Estonian classics', ru: 'Эстонская классика' },
    percentOff: 30,
    days: [-2, 6],
    includes: (book) =>
      book.language === 'et' &&
      /Tammsaare|Luts|Kitzberg|Kross|Gailit|Vilde|Kivikas|Ristikivi/.test(book.author),
  },
  {
    slug: 'demo-crime',
    title: {
      et: 'Põnevust pikkadeks õhtuteks',
      en: 'Crime for long evenings',
      ru: 'Детективы для долгих вечеров',
    },
    percentOff: 25,
    days: [-1, 13],
    includes: (book) => book.genres.includes('crime'),
  },
  {
    slug: 'demo-children',
    title: { et: 'Unejutunädal', en: 'Bedtime story week', ru: 'Неделя сказок на ночь' },
    percentOff: 20,
    days: [7, 21],
    includes: (book) => book.genres.includes('children'),
  },
];

function datesOf({ days: [from, to] }: DemoOffer): [Date, Date] {
  const start = daysFromNow(from);
  return [start, new Date(start.getTime() + (to - from) * 86_400_000)];
}

export async function seedOffers({ db, random, knownBooks }: Demo): Promise<void> {
  for (const offer of OFFERS) {
    const id = random.uuid4();
    const [starts_at, ends_at] = datesOf(offer);
    await insertRows(db, 'shop.offers', [
      { id, slug: offer.slug, title: offer.title, percent_off: offer.percentOff, starts_at, ends_at },
    ]);
    const books = knownBooks.filter((book) => book.format === 'print' && offer.includes(book));
    await linkBooks(db, 'offer', id, books);
  }
}

/** Runs again each offer that is in its last day or past it. One that staff have ended or moved is theirs. */
export async function renewOffers(db: pg.Client): Promise<void> {
  for (const offer of OFFERS) {
    const dates = datesOf(offer);
    const { rows } = await db.query<{ id: string }>(
      `select id from shop.offers
       where slug = $1 and ends_at < now() + '1 day' and ends_at - starts_at = $3::timestamptz - $2::timestamptz`,
      [offer.slug, ...dates],
    );
    for (const { id } of rows) {
      // The last run leaves the history, or the 30-day rule would let this one strike nothing out.
      await db.query(
        'update shop.price_periods set price_cents = plain_cents, old_price_cents = null, offer_id = null where offer_id = $1',
        [id],
      );
      await db.query('update shop.offers set starts_at = $2, ends_at = $3 where id = $1', [id, ...dates]);
    }
  }
}
