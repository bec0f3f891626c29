import { sendFeedback } from '@bookstore/domain/api/feedback';

import type { Feature } from '../../feature';
import { invalidRequest } from '../../http/input';
import { route } from '../../http/route';

export const feedback: Feature = {
  routes: [
    route(
      sendFeedback,
      async ({ db, customerId, body: { email, ...message } }) => {
        const guestEmail = customerId === null && message.wantsReply ? email : null;
        if (guestEmail === undefined) {
          throw invalidRequest({ field: 'body.email', message: 'A guest who wants a reply must give one' });
        }
        await db
          .insertInto('feedback')
          .values({ ...message, customerId, guestEmail })
          .execute();
      },
      { allowance: { most: 10, perSeconds: 3600 } },
    ),
  ],
};
