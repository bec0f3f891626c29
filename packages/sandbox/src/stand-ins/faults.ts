import { setTimeout as sleep } from 'node:timers/promises';

import type { MiddlewareHandler } from 'hono';

/** The ways in which any vendor can fail. A slow one still does the work, however late. */
export type Fault = { kind: 'slow'; delayMs: number } | { kind: 'down' } | { kind: 'nonsense' };

export function obey(currentFault: () => Fault | null): MiddlewareHandler {
  return async (c, next) => {
    const fault = currentFault();
    if (fault?.kind === 'down') return c.text('Service Unavailable', 503);
    if (fault?.kind === 'nonsense') return c.html('<html><body>Scheduled maintenance</body></html>');
    if (fault?.kind === 'slow') {
      // Read now: by the end of the delay the caller may have hung up.
      if (c.req.raw.body) c.req.raw = new Request(c.req.raw, { body: await c.req.raw.arrayBuffer() });
      await sleep(fault.delayMs, undefined, { ref: false });
    }
    return next();
  };
}
