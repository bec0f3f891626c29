import { sql } from 'kysely';

import type { Job } from '../../jobs/job';

/** Omniva never closes this many lockers in a day, so a list that short was cut off or changed its shape. */
const LEAST_SHARE_KEPT = 0.5;

export const refreshLockers: Job = {
  name: 'refresh-lockers',
  priority: 'upkeep',
  everySeconds: 86_400,
  async step({ db, vendors }) {
    const lockers = await vendors.omniva.listLockers();
    await db.transaction().execute(async (transaction) => {
      const { numDeletedRows } = await transaction.deleteFrom('lockers').executeTakeFirstOrThrow();
      if (lockers.length <= Number(numDeletedRows) * LEAST_SHARE_KEPT) {
        throw new Error(
          `Omniva lists ${lockers.length} lockers where it had ${numDeletedRows}; the old list stays.`,
        );
      }
      await sql`
        insert into shop.lockers (id, name, address_line, town, county, lat, lng)
        select * from json_to_recordset(${JSON.stringify(lockers)})
          as locker (id text, name text, "addressLine" text, town text, county text, lat float8, lng float8)
      `.execute(transaction);
    });
    return 'done';
  },
};
