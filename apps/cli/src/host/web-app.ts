import type { Settings } from '@bookstore/api/settings';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { compress } from 'hono/compress';

export function webApp(settings: Settings, folder: string | undefined): Hono {
  const app = new Hono();
  app.get('/config.json', (c) =>
    c.json({ supabaseUrl: settings.SUPABASE_URL, publishableKey: settings.SUPABASE_PUBLISHABLE_KEY }),
  );
  if (folder)
    app.get(
      '*',
      compress(),
      serveStatic({ root: folder }),
      serveStatic({ root: folder, path: 'index.html' }),
    );
  return app;
}
