import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/database';

/** How long a claimed step may take before another host takes the job over. */
const LEASE_SECONDS = 300;

function inSeconds(seconds: number): RawBuilder<Date> {
  return sql<Date>`now() + make_interval(secs => ${seconds})`;
}

/** The periodic jobs that are not due, so that an idle wake costs one read. */
export async function restingJobs(db: Database): Promise<Set<string>> {
  const rows = await db.selectFrom('jobSchedule').select('name').where('dueAt', '>', inSeconds(0)).execute();
  return new Set(rows.map((row) => row.name));
}

export async function claimJob(db: Database, name: string): Promise<boolean> {
  const lease = { dueAt: inSeconds(LEASE_SECONDS) };
  const claimed = await db
    .insertInto('jobSchedule')
    .values({ name, ...lease })
    .onConflict((conflict) =>
      conflict.column('name').doUpdateSet(lease).where('jobSchedule.dueAt', '<=', inSeconds(0)),
    )
    .returning('name')
    .executeTakeFirst();
  return claimed !== undefined;
}

export async function releaseJob(
  db: Database,
  name: string,
  restSeconds: number,
  error: string | null,
): Promise<void> {
  await db
    .updateTable('jobSchedule')
    .set({
      dueAt: inSeconds(restSeconds),
      lastError: error,
      ...(error === null && { finishedAt: inSeconds(0) }),
    })
    .where('name', '=', name)
    .execute();
}
