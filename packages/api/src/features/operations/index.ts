import { endpoint } from '@bookstore/domain/api/endpoint';
import { sql } from 'kysely';
import { z } from 'zod';

import type { Feature } from '../../feature';
import { requireSecret } from '../../http/operator';
import { Refusal } from '../../http/refusal';
import { privateReply } from '../../http/reply';
import { type Route, signedRoute } from '../../http/route';
import type { Job } from '../../jobs/job';
import { readMetrics } from './metrics';

const health: Route = {
  endpoint: endpoint({
    method: 'GET',
    path: '/health',
    summary: 'Whether the database answers',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
    problems: ['try_later'],
  }),
  async respond(_context, { db, catalogue }) {
    await Promise.all([db, catalogue].map((pool) => sql`select 1`.execute(pool))).catch(() => {
      throw new Refusal('try_later');
    });
    return privateReply({ status: 'ok' });
  },
};

const metrics = signedRoute(
  {
    method: 'GET',
    path: '/metrics',
    summary: 'Metrics in the Prometheus text format',
    problems: ['bad_signature'],
  },
  async (context, shop) => {
    await requireSecret(context, shop.settings.METRICS_TOKEN);
    const headers = { 'content-type': shop.metrics.contentType, 'cache-control': 'no-store' };
    return new Response(await readMetrics(shop), { headers });
  },
);

const forgetRateWindows: Job = {
  name: 'forget-rate-windows',
  priority: 'upkeep',
  everySeconds: 600,
  async step({ db }) {
    await db
      .deleteFrom('rateWindows')
      .where('endsAt', '<', sql<Date>`now()`)
      .execute();
    return 'done';
  },
};

export const operations: Feature = {
  isEssential: true,
  routes: [health, metrics],
  jobs: [forgetRateWindows],
};
