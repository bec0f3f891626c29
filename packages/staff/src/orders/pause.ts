import type { Database } from '@bookstore/api/database/database';
import type { StaffText } from '@bookstore/domain/locales';

/** No new order is taken, while payment pages that are already open still work. */
export async function pauseCheckout(db: Database, notice: StaffText | null): Promise<void> {
  const pauseNotice = notice && JSON.stringify(notice);
  await db.updateTable('checkoutSettings').set({ isPaused: true, pauseNotice }).execute();
}

export async function resumeCheckout(db: Database): Promise<void> {
  await db.updateTable('checkoutSettings').set({ isPaused: false, pauseNotice: null }).execute();
}
