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

import { listCommand, staffCommand, withShop } from '../staff-command';
import { limitOption, parseNumber } from '../terminal/arguments';
import { print, shopTime } from '../terminal/output';

/** Long texts read badly in a table. Indenting them keeps a customer's line from passing for a heading. */
function letters(entries: { heading: (string | null)[]; text: string }[]): string {
  const letter = ({ heading, text }: (typeof entries)[number]): string =>
    `${heading.filter(Boolean).join(' · ').replace(/\s+/g, ' ')}\n${text.replace(/^/gm, '    ')}`;
  return entries.map(letter).join('\n\n') || 'None.';
}

function headingOf({ number, stars, title, authorName, createdAt }: ListedReview): (string | null)[] {
  return [`#${number}`, `${stars}/5`, title, authorName, shopTime(createdAt)];
}

function addReviewCommands(group: Command): void {
  listCommand(group, 'list the reviews that wait for a decision')
    .addOption(
      new Option('--status <status>', 'list other reviews')
        .choices(reviewStatuses)
        .default('pending' as const),
    )
    .addOption(limitOption(50))
    .action(async (options) => {
      const reviews = await withShop(options, ({ db }) => listReviews(db, options.status, options.limit));
      print(options, reviews, () =>
        letters(reviews.map((review) => ({ ...review, heading: headingOf(review) }))),
      );
    });

  staffCommand(group, 'reported', 'list reported reviews; publish one to keep it, or reject it')
    .addOption(limitOption(50))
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
      .argument('<numbers...>', 'as "reviews list" shows them')
      .action(async (given, options) => {
        const numbers = given.map(parseNumber);
        await withShop(options, ({ db }) => decideReviews(db, numbers, status));
        print(options, { numbers, status }, () =>
          numbers.map((number) => `Review ${number} is ${status}.`).join('\n'),
        );
      });
  }
}

export function addModerationCommands(program: Command): void {
  addReviewCommands(program.command('reviews').description('moderate customers’ reviews'));

  staffCommand(program, 'feedback', 'list what customers and guests have written, newest first')
    .addOption(new Option('--topic <topic>', 'only this topic').choices(feedbackTopics))
    .addOption(limitOption(50))
    .action(async (options) => {
      const messages = await withShop(options, ({ db }) => listFeedback(db, options));
      print(options, messages, () =>
        letters(
          messages.map(({ createdAt, topic, replyTo, text }) => ({
            heading: [shopTime(createdAt), topic, replyTo && `reply to ${replyTo}`],
            text,
          })),
        ),
      );
    });
}
