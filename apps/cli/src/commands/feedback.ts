import { feedbackTopics } from '@bookstore/domain/api/feedback';
import { listFeedback } from '@bookstore/staff/moderation/feedback';
import { type Command, Option } from '@commander-js/extra-typings';

import { staffCommand } from '../staff-command';
import { withShop } from '../target-shop';
import { limitOption } from '../terminal/arguments';
import { letters } from '../terminal/letters';
import { print, shopTime } from '../terminal/output';

export function addFeedbackCommand(program: Command): void {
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
