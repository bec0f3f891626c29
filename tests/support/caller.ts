import type { Endpoint, ReplyOf, RequestOf } from '@bookstore/domain/api/endpoint';
import { problemSchema, type Problem } from '@bookstore/domain/api/problems';
import { withClient } from '@bookstore/sandbox/database/client';

type Input<E extends Endpoint> = object extends RequestOf<E> ? [input?: RequestOf<E>] : [input: RequestOf<E>];

export type Sql = <Row extends object = Record<string, unknown>>(
  text: string,
  values?: unknown[],
) => Promise<Row[]>;

/** A guest or a customer, talking to the API over HTTP. */
export interface Caller {
  /** Gives the reply, checked against the endpoint's schema. Throws if the API refuses. */
  call: <E extends Endpoint>(endpoint: E, ...input: Input<E>) => Promise<ReplyOf<E>>;
  /** Gives the problem document. Throws if the API accepts. */
  refusal: <E extends Endpoint>(endpoint: E, ...input: Input<E>) => Promise<Problem>;
  /** Sends input that the endpoint's types would not allow. */
  send: (endpoint: Endpoint, input?: RawInput) => Promise<Response>;
  /** A raw request; `path` follows the API's prefix. */
  fetch: (path: string, init?: RequestInit) => Promise<Response>;
  /** Runs SQL under this caller's role and row security. */
  sql: Sql;
}

export interface RawInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export function pathOf(endpoint: Endpoint, { params = {}, query = {} }: RawInput): string {
  const path = endpoint.path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(String(params[name])));
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  return given.length
    ? `${path}?${new URLSearchParams(given.map(([name, value]) => [name, String(value)]))}`
    : path;
}

export function createCaller(
  apiUrl: string,
  databaseUrl: string,
  session?: { id: string; token: string },
): Caller {
  const request: Caller['fetch'] = (path, init = {}) => {
    const headers = new Headers(init.headers);
    if (session && !headers.has('authorization')) headers.set('authorization', `Bearer ${session.token}`);
    return fetch(apiUrl + path, { ...init, headers });
  };

  const send: Caller['send'] = (endpoint, input = {}) =>
    request(pathOf(endpoint, input), {
      method: endpoint.method,
      ...(input.body !== undefined && {
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(input.body),
      }),
    });

  async function expecting(ok: boolean, endpoint: Endpoint, input?: object): Promise<unknown> {
    const response = await send(endpoint, input);
    const body = await response.text();
    if (response.ok !== ok)
      throw new Error(`${endpoint.method} ${endpoint.path} answered ${response.status}: ${body}`);
    return (ok ? endpoint.reply : problemSchema)?.parse(JSON.parse(body));
  }

  return {
    fetch: request,
    send,
    call: (endpoint, ...[input]) => expecting(true, endpoint, input) as Promise<never>,
    refusal: (endpoint, ...[input]) => expecting(false, endpoint, input) as Promise<Problem>,
    sql: (text, values) =>
      withClient(databaseUrl, async (client) => {
        const role = session ? 'authenticated' : 'anon';
        await client.query(
          `select set_config('request.jwt.claims', $1, false), set_config('request.jwt.claim.sub', $2, false),
            set_config('role', $3, false)`,
          [JSON.stringify({ sub: session?.id, role }), session?.id ?? '', role],
        );
        return (await client.query(text, values)).rows;
      }),
  };
}
