import { intendPurchase, type PurchaseIntent } from '@bookstore/domain/api/billing';
import { sql } from 'kysely';

import { Refusal } from '../../http/refusal';
import { route } from '../../http/route';
import { ownedBooks } from '../library/queries';

export const intentRoute = route(intendPurchase, async ({ db, customerId, body }) => {
  const owned = await ownedBooks(db, customerId).where('books.id', '=', body.bookId).executeTakeFirst();
  if (owned) throw new Refusal('already_owned');

  const { rows } = await sql<PurchaseIntent>`
    select id, product_id, encode(sha256(uuid_send(customer_id)), 'hex') as account_tag
    from shop.intend_purchase(${body.bookId})
  `.execute(db);
  const [intent] = rows;
  if (!intent) throw new Refusal('not_for_sale');
  if (intent.productId !== body.productId) throw new Refusal('price_changed');
  return intent;
});
