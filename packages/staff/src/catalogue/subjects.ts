import { valueOf, type Database } from '@bookstore/api/database/database';
import { genreNames, genres, type Genre } from '@bookstore/domain/genres';
import type { Localised } from '@bookstore/domain/locales';
import { FeedError } from '@bookstore/feeds/problems';
import { sql } from 'kysely';

export async function listGenres(db: Database): Promise<({ genre: Genre; books: number } & Localised)[]> {
  const { rows } = await sql<{ genre: Genre; books: number }>`
    select genre, count(*)::integer as books from shop.books, unnest(genres) genre where not hidden group by genre
  `.execute(db);
  return genres.map((genre) => ({
    genre,
    ...genreNames[genre],
    books: rows.find((row) => row.genre === genre)?.books ?? 0,
  }));
}

/** The subjects that lead to no genre, those of the most books first. */
export async function unmappedSubjects(
  db: Database,
  limit: number,
): Promise<{ subject: string; books: number }[]> {
  const { rows } = await sql<{ subject: string; books: number }>`
    with used as materialized (
      select subject, count(*)::integer as books from shop.books, unnest(subjects) subject
      where not hidden group by subject
    )
    select * from used where shop.genres_of_subject(subject) = '{}' order by books desc, subject limit ${limit}
  `.execute(db);
  return rows;
}

/** Sets the genres that a subject leads to. With none, it falls back on the heading or code above it. */
export async function mapSubject(db: Database, subject: string, chosen: Genre[]): Promise<Genre[]> {
  if (!/[\p{L}\p{N}]/u.test(subject)) throw new FeedError('A subject needs at least one letter or digit.');
  await db.transaction().execute(async (transaction) => {
    await sql`select shop.lock_catalogue()`.execute(transaction);
    await sql`
      with removed as (
        delete from shop.subject_genres where subject = shop.fold(${subject}) and genre <> all (${chosen})
      )
      insert into shop.subject_genres select ${subject}, unnest(${chosen}::text[]) on conflict do nothing
    `.execute(transaction);
  });
  return valueOf(db, sql<Genre[]>`shop.genres_of_subject(${subject})`);
}
