import type { Home } from '@bookstore/domain/api/home';
import type { NewsCard } from '@bookstore/domain/api/news';
import type { Store } from '@bookstore/domain/api/stores';

import { aBook, anId } from './books';

export const aDeal = (n: number, title = `Deal ${n}`) =>
  aBook({
    id: anId(n),
    workId: anId(1000 + n),
    title,
    priceCents: 907,
    oldPriceCents: 1295,
    discountPercent: 30,
  });

export const aNewsCard = (n: number): NewsCard => ({
  id: anId(n),
  kind: 'news',
  title: { et: `Uudis ${n}`, en: `Story ${n}` },
  publishedAt: '2020-01-04T10:00:00Z',
  imageUrl: null,
  books: [],
});

export const aHome = (changes: Partial<Home> = {}): Home => ({
  offers: [],
  newReleases: [aDeal(1, 'Kevade')],
  news: { items: [aNewsCard(1)], nextCursor: null },
  ...changes,
});

export const aStore = (n: number, name: string, lat: number, lng: number): Store => ({
  id: anId(n),
  name,
  town: name,
  addressLine: 'Pikk 1',
  phone: '+372 600 0001',
  lat,
  lng,
  hours: [1, 2, 3, 4, 5, 6, 7].map((day) => ({ day, open: '00:00', close: '24:00' })),
  holidays: [],
});
