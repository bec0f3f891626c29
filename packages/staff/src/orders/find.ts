import type { Database } from '@bookstore/api/database/database';
import { id } from '@bookstore/domain/api/fields';

/** Staff know an order by its number, and Adyen by its id. */
export async function findOrder(
  db: Database,
  name: string,
): Promise<{ id: string; number: number; email: string | null }> {
  const orders = db
    .selectFrom('orders')
    .leftJoin('customers', 'customers.id', 'customerId')
    .select(['orders.id', 'number', 'email']);
  const order = /^\d{1,9}$/.test(name)
    ? await orders.where('number', '=', Number(name)).executeTakeFirst()
    : id.safeParse(name).success && (await orders.where('orders.id', '=', name).executeTakeFirst());
  if (!order) throw new Error(`There is no order ${name}.`);
  return order;
}
