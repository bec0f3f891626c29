import { withClient } from '../../database/client';
import { buckets } from './objects';

/** A cover's address is stored whole, and the sandbox's port may differ from that of its last start. */
export async function moveCovers(databaseUrl: string, storageUrl: string): Promise<void> {
  const folder = `${new URL(storageUrl).pathname}/${buckets.public}/`;
  await withClient(databaseUrl, (client) =>
    client.query(
      `update shop.books set cover_url = $2 || substr(cover_url, strpos(cover_url, $1))
       where strpos(cover_url, $1) > 0 and not starts_with(cover_url, $2 || $1)`,
      [folder, new URL(storageUrl).origin],
    ),
  );
}
