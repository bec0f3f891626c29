import { reviewStatuses } from '@bookstore/domain/api/reviews';
import {
  decideReviews,
  type ListedReview,
  listReportedReviews,
  listReviews,
} from '@bookstore/staff/moderation/reviews';
import { type Command, Option } from '@commander-js/extra-typings';

import { listCommand, staffCommand } from '../staff-command';
import { withShop } from '../target-shop';
import { eachOf, limitOption, parseNumber } from '../terminal/arguments';
import { letters } from '../terminal/letters';
import { print, shopTime } from '../terminal/output';

const HELP = `
Examples:
  bookstore reviews
  bookstore reviews publish 12 13
  bookstore reviews reject 14`;

function headingOf({ number, stars, title, authorName, createdAt }: ListedReview): (string | null)[] {
  return [`#${number}`, `${stars}/5`, title, authorName, shopTime(createdAt)];
}

export function addReviewCommands(program: Command): void {
  const group = program
    .command('reviews')
    .description('moderate customers’ reviews')
    .addHelpText('afterAll', HELP);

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
      .argument('<numbers...>', 'as "reviews list" shows them', eachOf(parseNumber))
      .action(async (numbers, options) => {
        await withShop(options, ({ db }) => decideReviews(db, numbers, status));
        print(options, { numbers, status }, () =>
          numbers.map((number) => `Review ${number} is ${status}.`).join('\n'),
        );
      });
  }
}
