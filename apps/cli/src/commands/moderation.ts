import { feedbackTopics } from '@bookstore/domain/api/feedback';
import { reviewStatuses } from '@bookstore/domain/api/reviews';
import { listFeedback } from '@bookstore/staff/moderation/feedback';
import {
  decideReviews,
  type ListedReview,
  listReportedReviews,
  listReviews,
} from '@bookstore/staff/moderation/reviews';
import { type Command, Option } from '@commander-js/extra-typings';

import { staffCommand, withShop } from '../staff-command';
import { wholeNumber } from '../terminal/arguments';
import { print } from '../terminal/output';

const LIMIT = ['--limit <count>', 'the most to show', wholeNumber(1, 10_000), 50] as const;
const reviewNumber = wholeNumber(1, 2 ** 31 - 1);

/** Long texts read badly in a table. Indenting them keeps a customer's line from passing for a heading. */
function letters(entries: { heading: (string | null)[]; text: string }[]): string {
  const letter = ({ heading, text }: (typeof entries)[number]): string =>
    `${heading.filter(Boolean).join(' · ').replace(/\s+/g, ' ')}\n${text.replace(/^/gm, '    ')}`;
  return entries.map(letter).join('\n\n') || 'None.';
}

const day = (time: Date): string => time.toISOString().slice(0, 10);

function headingOf({ number, stars, title, authorName, createdAt }: ListedReview): (string | null)[] {
  return [`#${number}`, `${stars}/5`, title, authorName, day(createdAt)];
}

function addReviewCommands(group: Command): void {
  staffCommand(group, 'list', 'show reviews, by default those that wait for a decision')
    .addOption(
      new Option('--status <status>', 'which to show').choices(reviewStatuses).default('pending' as const),
    )
    .option(...LIMIT)
    .action(async (options) => {
      const reviews = await withShop(options, ({ db }) => listReviews(db, options.status, options.limit));
      print(options, reviews, () =>
        letters(reviews.map((review) => ({ ...review, heading: headingOf(review) }))),
      );
    });

  staffCommand(group, 'reports', 'show reported reviews; publish one to keep it, or reject it')
    .option(...LIMIT)
    .action(async (options) => {
      const reviews = await withShop(options, ({ db }) => listReportedReviews(db, options.limit));
      print(options, reviews, () =>
        letters(
          reviews.map((review) => ({
            ...review,
            heading: [...headingOf(review), review.reasons.join(', ')],
          })),
        ),
      );
    });

  for (const [name, status] of [
    ['publish', 'published'],
    ['reject', 'rejected'],
  ] as const) {
    staffCommand(group, name, `${name} reviews`)
      .argument('<number...>', 'as "review list" shows them')
      .action(async (given, options) => {
        const numbers = given.map((number) => reviewNumber(number.replace(/^#/, '')));
        await withShop(options, ({ db }) => decideReviews(db, numbers, status));
        print(options, { numbers, status }, () =>
          numbers.map((number) => `Review ${number} is ${status}.`).join('\n'),
        );
      });
  }
}

export function addModerationCommands(program: Command): void {
  addReviewCommands(program.command('review').description('moderate customers’ reviews'));

  staffCommand(program, 'feedback', 'show what customers and guests have written, newest first')
    .addOption(new Option('--topic <topic>', 'only this topic').choices(feedbackTopics))
    .option(...LIMIT)
    .action(async (options) => {
      const messages = await withShop(options, ({ db }) => listFeedback(db, options));
      print(options, messages, () =>
        letters(
          messages.map(({ createdAt, topic, replyTo, text }) => ({
            heading: [day(createdAt), topic, replyTo && `reply to ${replyTo}`],
            text,
          })),
        ),
      );
    });
}
