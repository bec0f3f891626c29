import { features } from '../features';
import { messageOf } from '../log';
import type { Shop } from '../shop';
import { type Job, priorities } from './job';
import { claimJob, releaseJob, restingJobs } from './schedule';

const RETRY_SECONDS = 60;

/** Takes one step, and says whether the job has more to do. A job that fails never stops the others. */
async function takeStep(shop: Shop, job: Job): Promise<boolean> {
  const { name, everySeconds } = job;
  if (everySeconds !== undefined && !(await claimJob(shop.db, name))) return false;
  try {
    const hasMore = (await job.step(shop)) === 'more';
    if (everySeconds !== undefined) await releaseJob(shop.db, name, hasMore ? 0 : everySeconds, null);
    return hasMore;
  } catch (cause) {
    shop.log.error('job_failed', cause, { job: name });
    if (everySeconds !== undefined) {
      await releaseJob(shop.db, name, Math.min(everySeconds, RETRY_SECONDS), messageOf(cause));
    }
    return false;
  }
}

/**
 * Gives each due job a step, money first, and goes round again while any has more and the budget lasts.
 * Returns whether work is left.
 */
export async function runDueJobs(shop: Shop, budgetMs = 10_000): Promise<boolean> {
  const deadline = Date.now() + budgetMs;
  const resting = await restingJobs(shop.db);
  let waiting = features
    .flatMap((feature) => feature.jobs ?? [])
    .filter((job) => !resting.has(job.name))
    .sort((a, b) => priorities.indexOf(a.priority) - priorities.indexOf(b.priority));

  do {
    const unfinished: Job[] = [];
    for (const job of waiting) {
      if (await takeStep(shop, job)) unfinished.push(job);
    }
    waiting = unfinished;
  } while (waiting.length > 0 && Date.now() < deadline);
  return waiting.length > 0;
}
