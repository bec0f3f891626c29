import { features } from '../features';
import { messageOf, redact } from '../log';
import type { Shop } from '../shop';
import { type Job, priorities } from './job';
import { claimJob, releaseJob, restingJobs } from './schedule';

const RETRY_SECONDS = 60;

const jobs = features
  .flatMap((feature) => feature.jobs ?? [])
  .sort((a, b) => priorities.indexOf(a.priority) - priorities.indexOf(b.priority));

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
      await releaseJob(shop.db, name, Math.min(everySeconds, RETRY_SECONDS), redact(messageOf(cause)));
    }
    return false;
  }
}

/** The names of the jobs that may have work, money first. */
export async function dueJobs(shop: Shop): Promise<string[]> {
  const resting = await restingJobs(shop.db);
  return jobs.map(({ name }) => name).filter((name) => !resting.has(name));
}

/** Steps the named jobs in turn while `mayGoOn` allows; one that has more goes to the back. Gives those left. */
export async function takeTurns(
  shop: Shop,
  names: string[],
  mayGoOn: (steps: number) => boolean,
): Promise<string[]> {
  const waiting = names.flatMap((name) => jobs.filter((job) => job.name === name));
  for (let steps = 0; mayGoOn(steps); steps++) {
    const job = waiting.shift();
    if (!job) break;
    if (await takeStep(shop, job)) waiting.push(job);
  }
  return waiting.map(({ name }) => name);
}

/** Gives each due job a step, and more while the budget lasts, unless stopped. Returns whether work is left. */
export async function runDueJobs(shop: Shop, budgetMs = 10_000, stop?: AbortSignal): Promise<boolean> {
  const deadline = Date.now() + budgetMs;
  const due = await dueJobs(shop);
  const left = await takeTurns(
    shop,
    due,
    (steps) => !stop?.aborted && (steps < due.length || Date.now() < deadline),
  );
  return left.length > 0;
}
