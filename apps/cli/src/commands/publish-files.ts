import type { Database } from '@bookstore/api/database/database';
import { messageOf } from '@bookstore/api/log';

/** Publishes all of the files or none, and names the file at fault. Returns their slugs. */
export function publishFiles<Document extends { slug: string }>(
  db: Database,
  files: string[],
  read: (file: string) => Promise<Document>,
  publish: (db: Database, document: Document) => Promise<void>,
): Promise<string[]> {
  return db.transaction().execute(async (transaction) => {
    const slugs: string[] = [];
    for (const file of files) {
      try {
        const document = await read(file);
        await publish(transaction, document);
        slugs.push(document.slug);
      } catch (cause) {
        throw new Error(`${file}: ${messageOf(cause)}`, { cause });
      }
    }
    return slugs;
  });
}
