import { type RawBuilder, sql } from 'kysely';

import { valueOf } from '../../database/database';
import type { Job } from '../../jobs/job';
import { pushRulesFor } from './push-rules';
import { readReceipts } from './read-receipts';
import { sendPushes } from './send-pushes';

const CUSTOMERS_A_STEP = 2000;
const ROWS_A_STEP = 10_000;

/** One job, so that an alert goes from its event to the phone within one wake. */
const alertCustomers: Job = {
  name: 'alert-customers',
  priority: 'marketing',
  async step(shop) {
    const rules = pushRulesFor(shop.settings);
    const isRaising =
      (await valueOf(shop.db, sql<boolean>`shop.fan_out_alerts(${CUSTOMERS_A_STEP})`)) ||
      (await valueOf(shop.db, sql<boolean>`shop.gather_pushes(${rules.settleSeconds})`));
    const hasSent = await sendPushes(shop, rules);
    return isRaising || hasSent ? 'more' : 'done';
  },
};

const readPushReceipts: Job = {
  name: 'read-push-receipts',
  priority: 'upkeep',
  step: async (shop) => ((await readReceipts(shop)) ? 'more' : 'done'),
};

function forgetOld(table: 'alerts' | 'pushes', isOld: RawBuilder<boolean>): Job {
  const rows = sql.id('shop', table);
  return {
    name: `forget-old-${table}`,
    priority: 'upkeep',
    everySeconds: 3600,
    async step({ db }) {
      const { numAffectedRows } = await sql`
        delete from ${rows} where id = any (array(select id from ${rows} where ${isOld} limit ${ROWS_A_STEP}))
      `.execute(db);
      return numAffectedRows ? 'more' : 'done';
    },
  };
}

export const alertJobs = [
  alertCustomers,
  readPushReceipts,
  forgetOld('alerts', sql`created_at < now() - interval '90 days'`),
  forgetOld('pushes', sql`tried_at < now() - interval '7 days'`),
];
