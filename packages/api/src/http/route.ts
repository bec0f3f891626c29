import type { Endpoint, InputOf, ReplyOf } from '@bookstore/domain/api/endpoint';
import type { Context } from 'hono';

import { asCaller } from '../database/as-caller';
import type { Database } from '../database/database';
import type { Shop } from '../shop';
import { type Allowance, spendAllowance } from './allowance';
import { addressOf, customerOf } from './caller';
import { readInput } from './input';
import { Refusal } from './refusal';
import { privateReply, publicReply } from './reply';

export interface Route {
  endpoint: Endpoint;
  respond: (context: Context, shop: Shop) => Promise<Response>;
}

/** A reply before it is JSON, when a time may still be a Date. */
type Sendable<T> = string extends T
  ? T | Date
  : T extends object
    ? { [Key in keyof T]: Sendable<T[Key]> }
    : T;
type Answer<E extends Endpoint> = Promise<E extends { reply: object } ? Sendable<ReplyOf<E>> : unknown>;

type Request<E extends Endpoint> = InputOf<E> & {
  shop: Shop;
  customerId: E['access'] extends 'customer' ? string : string | null;
  address: string;
};

type Transact = <Result>(work: (db: Database) => Promise<Result>) => Promise<Result>;

interface RouteOptions {
  /** Counted for each customer, or for a guest's address. Null for a read that is sent as POST. */
  allowance?: Allowance | null;
}

const DEFAULT_WRITE_ALLOWANCE: Allowance = { most: 600, perSeconds: 60 };

async function admit<E extends Endpoint>(
  endpoint: E,
  context: Context,
  shop: Shop,
  { allowance = endpoint.method === 'GET' ? undefined : DEFAULT_WRITE_ALLOWANCE }: RouteOptions,
): Promise<Request<E>> {
  const customerId = endpoint.access === 'public' ? null : await customerOf(context, shop);
  if (endpoint.access === 'customer' && customerId === null) throw new Refusal('not_signed_in');

  const input = await readInput(endpoint, context.req);
  const address = addressOf(context, shop);
  if (allowance && endpoint.access !== 'public') {
    await spendAllowance(shop.db, `${endpoint.method} ${endpoint.path} ${customerId ?? address}`, allowance);
  }
  return { ...input, shop, customerId, address } as Request<E>;
}

/**
 * Serves an endpoint. A public handler's `db` is the catalogue pool. Any other's is one transaction under
 * the caller's row security, so it must not wait on a vendor or on `shop.db`: see `routeInSteps`.
 */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (request: Request<E> & { db: Database }) => Answer<E>,
  options: RouteOptions = {},
): Route {
  return {
    endpoint,
    async respond(context, shop) {
      const request = await admit(endpoint, context, shop, options);
      if (endpoint.access === 'public') {
        const value = await handle({ ...request, db: shop.catalogue });
        return endpoint.method === 'GET' ? publicReply(value, context.req) : privateReply(value);
      }
      const value = await asCaller(shop.db, request.customerId, (db) => handle({ ...request, db }));
      return privateReply(endpoint.reply && value);
    },
  };
}

/** Serves an endpoint that calls a vendor between transactions. Its first step must be `transact`. */
export function routeInSteps<E extends Endpoint & { access: 'guest' | 'customer' }>(
  endpoint: E,
  handle: (request: Request<E> & { transact: Transact }) => Answer<E>,
  options: RouteOptions = {},
): Route {
  return {
    endpoint,
    async respond(context, shop) {
      const request = await admit(endpoint, context, shop, options);
      const value = await handle({
        ...request,
        transact: (work) => asCaller(shop.db, request.customerId, work),
      });
      return privateReply(endpoint.reply && value);
    },
  };
}

/** Serves a webhook or an operator's endpoint. The handler reads the request and checks who sent it. */
export function signedRoute(endpoint: Omit<Endpoint, 'access'>, respond: Route['respond']): Route {
  return { endpoint: { ...endpoint, access: 'signed' }, respond };
}
