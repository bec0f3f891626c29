import { html } from 'hono/html';
import { z } from 'zod';

import { appLink, button, copyable, type Html, type Panel, type PanelContext, rows } from '../panel';

const decision = z.object({ number: z.coerce.number().int(), status: z.enum(['published', 'rejected']) });

async function pendingReviews({ db }: PanelContext): Promise<Html> {
  const { rows: reviews } = await db.query<{ number: number; title: string; stars: number; text: string }>(`
    select number, title, stars, left(text, 120) as text from shop.reviews join shop.books on books.id = book_id
    where status = 'pending' order by reviews.created_at desc limit 3`);
  const lines = reviews.map(
    ({ number, title, stars, text }) =>
      html`<span class="grow"><strong>${title}</strong>, ${stars}/5<br />${text}</span>
        ${button('decide-review', 'Publish', { number, status: 'published' })}
        ${button('decide-review', 'Reject', { number, status: 'rejected' })}`,
  );
  return rows(lines, 'No review is pending.');
}

async function latestFeedback({ db }: PanelContext): Promise<Html> {
  const { rows: messages } = await db.query<{ text: string; customer_id: string | null }>(
    'select left(text, 120) as text, customer_id from shop.feedback order by created_at desc limit 3',
  );
  const lines = messages.map(
    ({ text, customer_id }) =>
      html`<span class="grow">${text}</span><span class="muted">user: ${customer_id ?? 'null'}</span>`,
  );
  return rows(lines, 'No feedback yet.');
}

export const reviewsPanel: Panel = {
  cards: [
    {
      check: 7,
      title: 'Review moderation',
      steps: [
        html`Sign in, ${appLink('/search', 'open a book')} and choose “Write review”.`,
        html`Give four stars and write ${copyable('A fine, warm story!!')}. It shows as “Pending”, to you
        only.`,
        'Publish it here and open the book again. It counts in the average.',
      ],
      render: pendingReviews,
    },
    {
      check: 8,
      title: 'Review validation',
      steps: [
        html`In “Write review” or “Edit review”, submit ${copyable('Great')}.`,
        'It says how long a review must be.',
      ],
    },
    {
      check: 12,
      title: 'Feedback',
      steps: [
        html`If you are signed in, sign out at the end of ${appLink('/account', 'Account')}. Open
        ${appLink('/feedback', 'Feedback')}.`,
        html`Send ${copyable('The Tartu store has the kindest staff I have met!!')}.`,
        'A thank-you shows, and the record appears here with a null user.',
      ],
      render: latestFeedback,
    },
  ],
  actions: {
    async 'decide-review'({ db }, form) {
      const { number, status } = decision.parse(form);
      const { rowCount } = await db.query('update shop.reviews set status = $2 where number = $1', [
        number,
        status,
      ]);
      return rowCount ? `The review is ${status}.` : 'Its author has since edited or deleted it.';
    },
  },
};
