import { forgetDevice, listAlerts, markAlertsRead, registerDevice } from '@bookstore/domain/api/alerts';
import { sql } from 'kysely';

import { valueOf } from '../../database/database';
import type { Feature } from '../../feature';
import { route } from '../../http/route';
import { inboxPage } from './inbox';
import { alertJobs } from './jobs';

export const alerts: Feature = {
  routes: [
    route(listAlerts, ({ db, customerId, query }) => inboxPage(db, customerId, query)),

    route(markAlertsRead, ({ db, customerId, body }) =>
      db
        .updateTable('alerts')
        .set({ isRead: true })
        .where('customerId', '=', customerId)
        .where('id', '<=', body.upToId)
        .where('isRead', '=', false)
        .execute(),
    ),

    route(registerDevice, ({ db, body }) => valueOf(db, sql`shop.register_device(${body.token})`)),

    route(forgetDevice, ({ db, body }) => valueOf(db, sql`shop.forget_device(${body.token})`)),
  ],
  jobs: alertJobs,
};
