import { hash } from 'node:crypto';

import { locales } from '@bookstore/domain/locales';

import { buckets } from '../stand-ins/storage/objects';
import { daysFromNow, type Demo, insertRows } from './demo';
import { bindEpub, openingOf } from './stories/bind';
import { englishStory } from './stories/english';
import { estonianStory } from './stories/estonian';
import { russianStory } from './stories/russian';

/** Gives the object's name, size and hash. */
function store({ objects }: Demo, name: string, bytes: Uint8Array): [string, number, string] {
  objects.put({ bucket: buckets.private, name, contentType: 'application/epub+zip' }, bytes);
  return [name, bytes.length, hash('md5', bytes)];
}

/** All e-books of one language share a file, and the demo account owns one in each language. */
export async function seedEbooks(demo: Demo): Promise<void> {
  for (const story of [estonianStory, englishStory, russianStory]) {
    const { opening, share } = openingOf(story);
    const book = store(demo, `ebooks/demo-${story.language}.epub`, bindEpub(story));
    const sample = store(demo, `samples/demo-${story.language}.epub`, bindEpub(opening));
    await demo.db.query(
      `insert into shop.ebook_files
         (book_id, object_name, size_bytes, md5, sample_object_name, sample_size_bytes, sample_md5, sample_share)
       select id, $1, $2, $3, $4, $5, $6, $7 from shop.books where format = 'ebook' and language = $8`,
      [...book, ...sample, share, story.language],
    );
  }

  // The best-known e-books are left for the demo account to buy.
  const owned = locales.flatMap((locale) =>
    demo.knownBooks.filter(({ format, language }) => format === 'ebook' && language === locale).slice(3, 4),
  );
  await insertRows(
    demo.db,
    'shop.entitlements',
    owned.map(({ id }, index) => ({
      customer_id: demo.accountId,
      book_id: id,
      granted_at: daysFromNow(-3 - 9 * index),
    })),
  );
}
