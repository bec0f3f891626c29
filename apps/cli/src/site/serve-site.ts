import type { Gateway } from '@bookstore/sandbox/gateway';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { CACHE_FOR_EVER, IMMUTABLE_FOLDERS, siteFiles, siteHeaders, type SiteSettings } from './site';

const isImmutable = (path: string): boolean => IMMUTABLE_FOLDERS.some((folder) => path.startsWith(folder));

export function serveSiteFiles(gateway: Gateway, settings: SiteSettings): void {
  for (const [path, content] of Object.entries(siteFiles(settings))) {
    gateway.mount(path, () => Response.json(content, { headers: { 'cache-control': 'no-cache' } }));
  }
}

/** Serves the built web app. Any other address gets its page, so that links into the app work. */
export function serveWebApp(gateway: Gateway, settings: SiteSettings, root: string): void {
  const headers = Object.entries(siteHeaders(settings, root));
  const page = serveStatic({ root, path: 'index.html' });

  const app = new Hono()
    .use(async (c, next) => {
      // To a browser `localhost` is another site than the address that a sandbox gives out.
      const { hostname, pathname, search } = new URL(c.req.url);
      if (settings.SANDBOX && hostname === 'localhost')
        return c.redirect(settings.PUBLIC_URL + pathname + search);
      return next();
    })
    .use(async (c, next) => {
      await next();
      for (const [name, value] of headers) c.header(name, value);
      c.header('Cache-Control', c.res.ok && isImmutable(c.req.path) ? CACHE_FOR_EVER : 'no-cache');
    })
    .get('*', serveStatic({ root, precompressed: true }), async (c, next) =>
      isImmutable(c.req.path) ? next() : page(c, next),
    );
  gateway.mount('', app.fetch);
}
