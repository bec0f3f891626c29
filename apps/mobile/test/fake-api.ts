import type { Endpoint, InputOf, ReplyOf } from '@bookstore/domain/api/endpoint';
import { problemStatus, type ProblemCode } from '@bookstore/domain/api/problems';

export const SHOP_URL = 'http://127.0.0.1:9';

export interface Call {
  url: URL;
  headers: Record<string, string>;
  body: unknown;
}

type Handler = (call: Call, params: object) => Response | Promise<Response>;

let routes: { method: string; pattern: RegExp; handler: Handler }[] = [];
let isOffline = false;

export const json = (body: unknown, status = 200) =>
  new Response(JSON.stringify(body), { status, headers: { 'content-type': 'application/json' } });

/** Return or throw this from a handler to answer with a problem document. */
export function refuse(code: ProblemCode, members: object = {}) {
  const status = problemStatus[code];
  return json({ type: 'about:blank', title: code, status, code, ...members }, status);
}

/** Answers any path, such as Auth's `/auth/v1/token`. The latest handler for a path wins. */
export function serveRaw(method: string, path: string, handler: Handler) {
  routes.unshift({ method, pattern: new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`), handler });
}

/** Answers an endpoint, holding both the request and the reply to its contract. Returns the calls so far. */
export function serve<E extends Endpoint>(
  endpoint: E,
  answer: (input: InputOf<E>) => ReplyOf<E> | Response | Promise<ReplyOf<E> | Response> = () =>
    undefined as never,
) {
  const calls: (InputOf<E> & Pick<Call, 'headers'>)[] = [];
  serveRaw(endpoint.method, `/functions/v1/api${endpoint.path}`, async ({ url, headers, body }, params) => {
    const query = Object.fromEntries(
      [...url.searchParams.keys()].map((name) => {
        const values = url.searchParams.getAll(name);
        return [name, values.length > 1 ? values : values[0]];
      }),
    );
    const input = {
      params: endpoint.params?.parse(params),
      query: endpoint.query?.parse(query),
      body: endpoint.body?.parse(body),
    } as unknown as InputOf<E>;
    calls.push({ ...input, headers });

    const reply = await answer(input);
    if (reply instanceof Response) return reply;
    return endpoint.reply ? json(endpoint.reply.parse(reply)) : new Response(null, { status: 204 });
  });
  return calls;
}

/** Cuts or restores the network. The app notices at its next request, or within a few seconds. */
export function setOffline(offline = true) {
  isOffline = offline;
}

async function fakeFetch(address: string, { method = 'GET', headers = {}, body }: RequestInit = {}) {
  if (isOffline) throw new TypeError('Network request failed');
  const url = new URL(address);
  const route = routes.find((known) => known.method === method && known.pattern.test(url.pathname));
  if (!route) return refuse('not_found');

  const params = Object.entries(route.pattern.exec(url.pathname)?.groups ?? {});
  const call = {
    url,
    headers: headers as Call['headers'],
    body: body ? JSON.parse(body as string) : undefined,
  };
  try {
    return await route.handler(
      call,
      Object.fromEntries(params.map(([name, value]) => [name, decodeURIComponent(value)])),
    );
  } catch (error) {
    if (error instanceof Response) return error;
    console.error(`${method} ${url.pathname} broke its contract`, error);
    return refuse('internal_error');
  }
}

export function resetFakeApi() {
  routes = [];
  isOffline = false;
  globalThis.fetch = fakeFetch as typeof fetch;
  serveRaw('GET', '/functions/v1/api/health', () => json({ status: 'ok' }));
}
