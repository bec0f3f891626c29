import type { Localised } from '@bookstore/domain/locales';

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
      book.language === 'et' && /Tammsaare|Luts|Kitzberg|Kross|Gailit|Vilde|Kivikas|Ristikivi/.test(book.author),
  },
  {
    slug: 'demo-crime',
    title: { et: 'Põnevust pikkadeks õhtuteks', en: 'Crime for long evenings', ru: 'Детективы для долгих вечеров' },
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

export async function seedOffers({ db, random, knownBooks }: Demo): Promise<void> {
  for (const offer of OFFERS) {
    const id = random.uuid4();
    const [starts_at, ends_at] = offer.days.map(daysFromNow);
    await insertRows(db, 'shop.offers', [
      { id, slug: offer.slug, title: offer.title, percent_off: offer.percentOff, starts_at, ends_at },
    ]);
    const books = knownBooks.filter((book) => book.format === 'print' && offer.includes(book));
    await linkBooks(db, 'offer', id, books);
  }
}
