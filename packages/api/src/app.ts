import { Hono } from 'hono';

import { features } from './features';
import { describeApi } from './http/openapi';
import { Refusal } from './http/refusal';
import { publicReply } from './http/reply';
import type { Shop } from './shop';

/** The whole API, with no path prefix. Each host mounts it where its requests arrive. */
export function createApp(shop: Shop): Hono {
  const app = new Hono();
  const routes = features.flatMap((feature) => feature.routes);

  for (const route of routes) {
    const { method, path } = route.endpoint;
    app.on(method, path.replace(/\{(\w+)\}/g, ':$1'), (context) => route.respond(context, shop));
  }

  let description: object | undefined;
  app.get('/openapi.json', (context) => {
    description ??= describeApi(routes.map((route) => route.endpoint));
    return publicReply(description, context.req);
  });

  app.notFound(() => new Refusal('not_found').toResponse());
  app.onError((cause, context) => {
    if (cause instanceof Refusal) return cause.toResponse();
    shop.log.error('request_failed', cause, { method: context.req.method, path: context.req.path });
    return new Refusal('internal_error').toResponse();
  });
  return app;
}
