import { API_PATH } from '@bookstore/domain/hosting';
import { Hono } from 'hono';
import { cors } from 'hono/cors';

import type { Feature } from './feature';
import { features } from './features';
import type { Connection } from './http/caller';
import { door } from './http/door';
import { describeApi } from './http/openapi';
import { Refusal } from './http/refusal';
import { publicReplies } from './http/reply';
import type { Route } from './http/route';
import type { Importance } from './http/shedding';
import type { Shop } from './shop';

export type App = Hono<{ Bindings: Connection }>;

const essential = new Set(features.flatMap(({ isEssential, routes }) => (isEssential ? routes : [])));

function importanceOf(route: Route): Importance {
  const { access } = route.endpoint;
  if (access === 'signed' || essential.has(route)) return 'essential';
  return access === 'public' ? 'browsing' : 'personal';
}

interface AppOptions {
  /** Where this host's requests arrive. */
  prefix?: string;
  /** Routes that only this host has. */
  extra?: Feature[];
}

/** The whole API, the same on every host. */
export function createApp(shop: Shop, { prefix = API_PATH, extra = [] }: AppOptions = {}): App {
  const app: App = new Hono<{ Bindings: Connection }>().basePath(prefix);
  const routes = [...features, ...extra].flatMap((feature) => feature.routes);

  for (const route of routes) {
    const { method, path } = route.endpoint;
    app.on(
      method,
      path.replace(/\{(\w+)\}/g, ':$1'),
      door(shop, `${method} ${path}`, importanceOf(route), route.respond),
    );
  }

  let describe: ReturnType<typeof publicReplies> | undefined;
  app.get(
    '/openapi.json',
    door(shop, 'GET /openapi.json', 'browsing', (context) => {
      describe ??= publicReplies(describeApi(routes.map((route) => route.endpoint)));
      return Promise.resolve(describe(context.req));
    }),
  );

  app.options('*', cors({ maxAge: 86_400 }));
  app.notFound(door(shop, 'unknown', 'browsing', () => Promise.reject(new Refusal('not_found'))));
  return app;
}
