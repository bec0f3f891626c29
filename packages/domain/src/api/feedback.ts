import { z } from 'zod';

import type { Length } from '../characters';
import { emailAddress } from './account';
import { endpoint } from './endpoint';
import { prose } from './prose';

export const FEEDBACK_LENGTH: Length = { least: 5, most: 2000 };

export const feedbackTopics = ['app', 'shop', 'other'] as const;
export type FeedbackTopic = (typeof feedbackTopics)[number];

export const feedbackSchema = z.object({
  topic: z.enum(feedbackTopics),
  text: prose(FEEDBACK_LENGTH),
  wantsReply: z.boolean().default(false),
  email: emailAddress
    .optional()
    .describe('Where to answer a guest. A customer is answered at their own address.'),
});

export const sendFeedback = endpoint({
  method: 'POST',
  path: '/feedback',
  summary: 'Tell the shop something',
  access: 'guest',
  body: feedbackSchema,
});
