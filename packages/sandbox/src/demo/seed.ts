import type pg from 'pg';
import { MersenneTwister19937, Random } from 'random-js';

import { withClient } from '../database/client';
import { seedInventedBooks, seedKnownBooks, seedTiers } from './catalogue';
import { seedReaders, signUpDemoAccount } from './customers';
import type { Demo, DemoSize } from './demo';
import { seedEbooks } from './ebooks';
import { seedLists } from './lists';
import { seedNews } from './news';
import { seedOffers } from './offers';
import { seedOrders } from './orders';
import { Press } from './press';
import { seedReviews } from './reviews';
import { seedShelves, seedStores } from './stores';

const SEED = 1535;
const COUNTS = { full: { works: 201_000, readers: 600 }, small: { works: 500, readers: 90 } };

export interface SeedOptions {
  databaseUrl: string;
  size: DemoSize;
  settings: Demo['settings'];
  objects: Demo['objects'];
  onProgress?: (label: string, fraction: number) => void;
}

async function fillShop(db: pg.Client, { size, settings, objects, onProgress }: SeedOptions): Promise<void> {
  await seedStores(db);
  await seedTiers(db);
  if (size === 'empty') return;

  const random = new Random(MersenneTwister19937.seed(SEED));
  const press = new Press(random);
  const knownBooks = await seedKnownBooks(db, press);
  await seedInventedBooks(db, press, COUNTS[size].works, (fraction) =>
    onProgress?.('Shelving books', 0.85 * fraction),
  );
  await db.query('analyze shop.books, shop.price_periods');
  await seedShelves(db);

  const accountId = await signUpDemoAccount(settings);
  const readers = await seedReaders(db, random, knownBooks, COUNTS[size].readers);
  const demo: Demo = { db, random, settings, objects, knownBooks, readers, accountId };
  const steps = {
    'Starting offers': seedOffers,
    'Curating lists': seedLists,
    'Writing the news': seedNews,
    'Binding e-books': seedEbooks,
    'Taking orders': seedOrders,
    'Collecting reviews': seedReviews,
  };
  for (const [index, [label, step]] of Object.entries(steps).entries()) {
    onProgress?.(label, 0.86 + 0.02 * index);
    await step(demo);
  }

  onProgress?.('Tidying up', 0.98);
  await db.query('vacuum analyze');
}

/** Fills a newly migrated database with the demo shop. It is the same every time, with dates around today. */
export function seedShop(options: SeedOptions): Promise<void> {
  return withClient(options.databaseUrl, (db) => fillShop(db, options));
}
