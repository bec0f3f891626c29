import type { Database } from '@bookstore/api/database/database';
import type { StaffText } from '@bookstore/domain/locales';
import type { ArticleDocument } from '@bookstore/feeds/content/document';
import { sql } from 'kysely';

import { bookIdsOf, linkBooks } from './book-links';
import { asShopTime, atShopTime } from './shop-time';

const MOST_BOOKS_IN_ARTICLE = 100;

/** Adds an article, or one more language of it. What the file leaves out stays as it was. */
export async function publishArticle(db: Database, document: ArticleDocument): Promise<void> {
  const { slug, language, title, body, kind, image, publish, books } = document;
  if (!body) throw new Error(`"${slug}" has no text under its heading.`);
  if (books && books.length > MOST_BOOKS_IN_ARTICLE)
    throw new Error(`An article links ${MOST_BOOKS_IN_ARTICLE} books at most.`);

  const given = { kind, imageUrl: image, publishedAt: publish ? atShopTime(publish) : undefined };
  const { id } = await db
    .insertInto('articles')
    .values({ slug, title: { [language]: title }, bodyMd: { [language]: body }, ...given })
    .onConflict((conflict) =>
      conflict.column('slug').doUpdateSet({
        title: sql`articles.title || excluded.title`,
        bodyMd: sql`articles.body_md || excluded.body_md`,
        ...given,
      }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  if (books) await linkBooks(db, 'article', id, await bookIdsOf(db, books));
}

export interface ArticleSummary {
  id: string;
  slug: string;
  kind: string;
  title: StaffText;
  publishedAt: string;
  isVisible: boolean;
}

export function listArticles(db: Database, slugs?: string[]): Promise<ArticleSummary[]> {
  return db
    .selectFrom('articles')
    .select([
      'id',
      'slug',
      'kind',
      sql<StaffText>`title`.as('title'),
      asShopTime('publishedAt').as('publishedAt'),
    ])
    .select(sql<boolean>`published_at <= now()`.as('isVisible'))
    .$if(slugs !== undefined, (query) => query.where('slug', 'in', slugs ?? []))
    .orderBy('articles.publishedAt', 'desc')
    .limit(100)
    .execute();
}

export async function removeArticle(db: Database, slug: string): Promise<void> {
  const removed = await db.deleteFrom('articles').where('slug', '=', slug).returning('id').executeTakeFirst();
  if (!removed) throw new Error(`There is no article named "${slug}". See "bookstore news list".`);
}
