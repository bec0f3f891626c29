import { API_PATH } from '@bookstore/domain/hosting';
import { call, jsonOf } from '@bookstore/vendors/call';
import { z } from 'zod';

import type { Feature } from '../feature';
import { jsonBody, validated } from '../http/input';
import { requireSecret } from '../http/operator';
import { privateReply } from '../http/reply';
import { signedRoute } from '../http/route';
import { dueJobs, takeTurns } from '../jobs/run';

/** Ends before pg_cron's next wake. */
const RUN_MS = 50_000;
/** No step starts later than this into a request, which leaves it nearly all of the request's 2 s of CPU. */
const TURN_MS = 200;
/** Supabase ends a request that has not answered in 150 s. */
const TURN_DEADLINE_MS = 140_000;

const turn = z.object({ jobs: z.array(z.string().max(100)).max(100) });

const run = signedRoute(
  {
    method: 'POST',
    path: '/jobs/run',
    summary: 'Run the due jobs, for pg_cron',
    reply: z.object({ hasMore: z.boolean() }),
    problems: ['bad_signature'],
  },
  async (context, shop) => {
    const { JOBS_SECRET, SUPABASE_URL } = shop.settings;
    await requireSecret(context, JOBS_SECRET);
    const deadline = Date.now() + RUN_MS;
    let jobs = await dueJobs(shop);
    while (jobs.length > 0 && Date.now() < deadline) {
      ({ jobs } = await call('The jobs function', `${SUPABASE_URL}${API_PATH}/jobs/turn`, jsonOf(turn), {
        method: 'post',
        headers: { authorization: `Bearer ${JOBS_SECRET}` },
        json: { jobs },
        deadlineMs: TURN_DEADLINE_MS,
      }));
    }
    return privateReply({ hasMore: jobs.length > 0 });
  },
);

const takeTurn = signedRoute(
  {
    method: 'POST',
    path: '/jobs/turn',
    summary: 'Take a few steps of these jobs, and name those that have more',
    body: turn,
    reply: turn,
    problems: ['bad_signature'],
  },
  async (context, shop) => {
    await requireSecret(context, shop.settings.JOBS_SECRET);
    const { jobs } = validated('body', turn, await jsonBody(context.req));
    const deadline = Date.now() + TURN_MS;
    return privateReply({ jobs: await takeTurns(shop, jobs, () => Date.now() < deadline) });
  },
);

/** An edge function has no timer and little CPU for each request, so one request hands the work out to others. */
export const edgeJobs: Feature = { routes: [run, takeTurn] };
