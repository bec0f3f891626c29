import type { Database } from '@bookstore/api/database/database';
import { MOST_BOOKS_IN_LIST } from '@bookstore/domain/api/lists';
import type { StaffText } from '@bookstore/domain/locales';
import type { ListDocument } from '@bookstore/feeds/content/document';
import { sql } from 'kysely';

import { bookIdsOf, linkBooks } from './book-links';

/** Adds a curated list, or one more language of it. What the file leaves out stays as it was. */
export async function publishList(db: Database, document: ListDocument): Promise<void> {
  const { slug, language, title, body, image, sort, books } = document;
  if (books && books.length > MOST_BOOKS_IN_LIST)
    throw new Error(`A list holds ${MOST_BOOKS_IN_LIST} books at most.`);

  const given = { coverUrl: image, sort };
  const { id } = await db
    .insertInto('lists')
    .values({ slug, title: { [language]: title }, description: body ? { [language]: body } : null, ...given })
    .onConflict((conflict) =>
      conflict.column('slug').doUpdateSet({
        title: sql`lists.title || excluded.title`,
        description: sql`coalesce(lists.description || excluded.description, excluded.description, lists.description)`,
        ...given,
      }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  if (books) await linkBooks(db, 'list', id, await bookIdsOf(db, books));
}

export interface ListSummary {
  id: string;
  slug: string;
  title: StaffText;
  sort: number;
  books: number;
}

export function listLists(db: Database): Promise<ListSummary[]> {
  return db
    .selectFrom('lists')
    .select(['id', 'slug', sql<StaffText>`title`.as('title'), 'sort'])
    .select(sql<number>`(select count(*)::integer from shop.list_books where list_id = lists.id)`.as('books'))
    .orderBy('sort')
    .orderBy('slug')
    .execute();
}

export async function removeList(db: Database, slug: string): Promise<void> {
  const removed = await db.deleteFrom('lists').where('slug', '=', slug).returning('id').executeTakeFirst();
  if (!removed) throw new Error(`There is no list named "${slug}". See "bookstore lists list".`);
}
