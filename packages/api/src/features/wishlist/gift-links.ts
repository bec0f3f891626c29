import type { Database } from '../../database/database';

export async function liveGiftToken(db: Database, customerId: string): Promise<string | null> {
  const link = await db
    .selectFrom('giftLinks')
    .select('token')
    .where('customerId', '=', customerId)
    .where('isRevoked', '=', false)
    .executeTakeFirst();
  return link?.token ?? null;
}

/** Gives the live link's token, making one if there is none. */
export async function openGiftLink(db: Database, customerId: string): Promise<string> {
  const { token } = await db
    .insertInto('giftLinks')
    .values({ customerId })
    .onConflict((live) =>
      live.column('customerId').where('isRevoked', '=', false).doUpdateSet({ isRevoked: false }),
    )
    .returning('token')
    .executeTakeFirstOrThrow();
  return token;
}
