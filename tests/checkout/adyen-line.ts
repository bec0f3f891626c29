import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { listen, LOOPBACK } from '@bookstore/sandbox/net/listen';

/** The connection between the API and Adyen's stand-in. It can break after Adyen has done what was asked. */
export async function openAdyenLine() {
  let adyenUrl = '';
  let onBreak: (() => unknown) | null = null;

  const server = createServer(async (request, response) => {
    const headers = ['content-type', 'x-api-key', 'idempotency-key'].map((name) => [
      name,
      request.headers[name],
    ]);
    const reply = await fetch(adyenUrl + request.url, { method: 'POST', headers, body: await text(request) });
    const body = await reply.text();
    await onBreak?.();
    response.writeHead(reply.status).end(onBreak ? body.slice(0, 1) : body);
  });
  const port = await listen(server);

  return {
    /** Gives the address for the API to call instead. */
    leadTo(url: string) {
      adyenUrl = url;
      return `http://${LOOPBACK}:${port}`;
    },
    /** No answer arrives whole during `work`. `meanwhile` happens when Adyen has acted and the API does not know. */
    async broken<Result>(work: () => Promise<Result>, meanwhile: () => unknown = () => undefined) {
      onBreak = meanwhile;
      return work().finally(() => (onBreak = null));
    },
    close: () => server.close(),
  };
}
