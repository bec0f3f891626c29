import { type AlertFacts, combinedNews } from '@bookstore/domain/alert-news';
import type { PushChannel, PushData } from '@bookstore/domain/api/alerts';
import type { Locale } from '@bookstore/domain/locales';
import type { PushMessage } from '@bookstore/vendors/expo-push/index';
import { sql } from 'kysely';

import type { Database } from '../../database/database';
import { messageOf } from '../../log';
import type { Shop } from '../../shop';
import { type Attempt, type Outcome, outcomeOfFailure, recordOutcomes, retryOrFail } from './outcomes';
import type { PushRules } from './push-rules';

/** A price or a stock count may well have changed by then. */
const WISH_TTL_SECONDS = 12 * 3600;

const channels: Partial<Record<PushData['kind'], PushChannel>> = { offer: 'offers', order: 'orders' };

interface Push extends Attempt {
  token: string;
  alertIds: string[];
}

type Worded = Push & { message: PushMessage | null };

async function claimPushes(db: Database, { quietHours, mostAMinute }: PushRules): Promise<Push[]> {
  const morning = quietHours && sql`shop.quiet_until(now(), ${quietHours.from}, ${quietHours.until})`;
  const { rows } = await sql<Push>`
    select id, token, alert_ids, attempts from shop.claim_pushes(${morning}, ${mostAMinute})
  `.execute(db);
  return rows;
}

/** Words each push from its alerts that are still true. One with none left gets no message. */
async function wordPushes(db: Database, pushes: Push[]): Promise<Worded[]> {
  const { rows } = await sql<AlertFacts & { id: string; locale: Locale }>`
    select * from shop.true_alerts where id = any (${pushes.flatMap((push) => push.alertIds)}::bigint[])
  `.execute(db);
  const trueAlerts = new Map(rows.map((alert) => [alert.id, alert]));

  return pushes.map((push) => {
    const alerts = push.alertIds
      .flatMap((id) => trueAlerts.get(id) ?? [])
      .sort((a, b) => Number(b.id) - Number(a.id));
    const news = alerts[0] && combinedNews(alerts, alerts[0].locale);
    if (!news) return { ...push, message: null };
    const channelId = channels[news.data.kind] ?? 'wishlist';
    const ttl = channelId === 'orders' ? undefined : WISH_TTL_SECONDS;
    return { ...push, message: { ...news, to: push.token, channelId, ttl, sound: 'default' } };
  });
}

async function deliver({ vendors, log }: Shop, pushes: Worded[], rules: PushRules): Promise<Outcome[]> {
  try {
    const tickets = await vendors.expoPush.send(pushes.flatMap(({ message }) => message ?? []));
    return pushes.map((push, index) => {
      const ticket = tickets[index];
      if (ticket?.status !== 'ok') return outcomeOfFailure(push, ticket);
      return { id: push.id, state: 'sent', ticketId: ticket.id, dueInSeconds: rules.receiptSeconds };
    });
  } catch (cause) {
    log.error('push_send_failed', cause, { pushes: pushes.length });
    return pushes.map((push) => retryOrFail(push, messageOf(cause)));
  }
}

/** Sends one request's worth of due pushes, and says whether there were any. */
export async function sendPushes(shop: Shop, rules: PushRules): Promise<boolean> {
  const claimed = await claimPushes(shop.db, rules);
  if (claimed.length === 0) return false;

  const pushes = await wordPushes(shop.db, claimed);
  const live = pushes.filter(({ message }) => message);
  const dropped = pushes
    .filter(({ message }) => !message)
    .map(({ id }): Outcome => ({ id, state: 'dropped' }));
  await recordOutcomes(shop.db, [...dropped, ...(live.length > 0 ? await deliver(shop, live, rules) : [])]);
  return true;
}
