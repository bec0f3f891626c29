import { MAX_MARKS_A_SYNC, MAX_POSITIONS_A_SYNC, syncReading } from '@bookstore/domain/api/reading';
import { z } from 'zod';

import { api } from '@/api/client';
import { isOnline } from '@/api/connection';
import { ApiError } from '@/api/error';
import { currentAccount } from '@/session/account';
import { stored } from '@/storage/stored';

import { receiveMarks, unsentMarks } from './marks';
import { receivePositions, unsentPositions } from './positions';

const lastRevision = stored({ scope: 'account', key: 'reading.revision', schema: z.int(), initial: 0 });

export function hasUnsentReading(): boolean {
  return unsentPositions().length + unsentMarks().length > 0;
}

async function exchange(): Promise<void> {
  const accountId = currentAccount()?.id;
  if (!accountId || !isOnline()) return;
  const since = lastRevision.get();
  const positions = unsentPositions().slice(0, MAX_POSITIONS_A_SYNC);
  const marks = unsentMarks().slice(0, MAX_MARKS_A_SYNC);

  const reply = await api(syncReading, { body: { since, positions, marks } });
  if (currentAccount()?.id !== accountId) return;
  receivePositions(positions, reply.positions);
  receiveMarks(marks, reply.marks);
  lastRevision.set(reply.revision);
  if (reply.more || (reply.revision > since && hasUnsentReading())) await exchange();
}

let running = Promise.resolve();

/** Sends what changed here and fetches what changed elsewhere. What cannot be sent stays for the next time. */
export function sync(): Promise<void> {
  running = running.then(exchange).catch((error: unknown) => {
    if (!(error instanceof ApiError)) console.error(error);
  });
  return running;
}
