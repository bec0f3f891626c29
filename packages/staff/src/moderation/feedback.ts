import type { Database } from '@bookstore/api/database/database';
import type { FeedbackTopic } from '@bookstore/domain/api/feedback';
import { sql } from 'kysely';

export interface ListedFeedback {
  createdAt: Date;
  topic: FeedbackTopic;
  text: string;
  /** Null unless the sender asked for a reply. */
  replyTo: string | null;
}

export function listFeedback(
  db: Database,
  { topic, limit }: { topic?: FeedbackTopic; limit: number },
): Promise<ListedFeedback[]> {
  const replyTo = sql<string | null>`case when wants_reply then coalesce(guest_email, customers.email) end`;
  const all = db
    .selectFrom('feedback')
    .leftJoin('customers', 'customers.id', 'feedback.customerId')
    .select(['feedback.createdAt', 'topic', 'text', replyTo.as('replyTo')])
    .orderBy('feedback.createdAt', 'desc')
    .limit(limit);
  return (topic ? all.where('topic', '=', topic) : all).execute();
}
