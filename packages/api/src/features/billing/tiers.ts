import type { Database } from '../../database/database';

export function listTiers(db: Database): Promise<{ priceCents: number; productId: string }[]> {
  return db.selectFrom('priceTiers').select(['priceCents', 'productId']).orderBy('priceCents').execute();
}
