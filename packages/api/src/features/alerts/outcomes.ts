import type { PushFailure } from '@bookstore/vendors/expo-push/index';
import { sql } from 'kysely';

import type { Database } from '../../database/database';
import type { PushState } from '../../database/generated/schema';

/** The waits before the three retries. */
const RETRY_SECONDS = [30, 120, 600];
const DEAD_TOKEN = 'DeviceNotRegistered';

export interface Attempt {
  id: string;
  attempts: number;
}

export interface Outcome {
  id: string;
  state: PushState;
  dueInSeconds?: number;
  ticketId?: string;
  error?: string;
}

export function retryOrFail({ id, attempts }: Attempt, error: string): Outcome {
  const dueInSeconds = RETRY_SECONDS[attempts - 1];
  return { id, error, dueInSeconds, state: dueInSeconds === undefined ? 'failed' : 'waiting' };
}

/** Tickets and receipts fail alike. Expo's own message is not kept, since it quotes the token. */
export function outcomeOfFailure(push: Attempt, failure: PushFailure | undefined): Outcome {
  const error = failure?.details?.error ?? 'Unknown';
  const isFinal = [DEAD_TOKEN, 'MessageTooBig', 'InvalidCredentials', 'MismatchSenderId'].includes(error);
  return isFinal ? { id: push.id, state: 'failed', error } : retryOrFail(push, error);
}

export async function recordOutcomes(db: Database, outcomes: Outcome[]): Promise<void> {
  await sql`
    update shop.pushes push set
      state = outcome.state,
      due_at = now() + make_interval(secs => coalesce(outcome."dueInSeconds", 0)),
      ticket_id = coalesce(outcome."ticketId", push.ticket_id),
      error = outcome.error
    from json_to_recordset(${JSON.stringify(outcomes)})
      as outcome (id bigint, state shop.push_state, "dueInSeconds" integer, "ticketId" text, error text)
    where push.id = outcome.id
  `.execute(db);

  const dead = outcomes.filter(({ error }) => error === DEAD_TOKEN).map(({ id }) => id);
  if (dead.length === 0) return;
  // A phone that has registered again since the push has the app once more.
  await sql`
    delete from shop.devices device using shop.pushes push
    where push.id = any (${dead}::bigint[]) and device.token = push.token and device.registered_at <= push.tried_at
  `.execute(db);
}
