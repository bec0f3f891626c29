import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { compress } from 'hono/compress';

export function webApp(folder: string): Hono {
  return new Hono().get('*', compress(), serveStatic({ root: folder }), serveStatic({ root: folder, path: 'index.html' }));
}
