import type { z } from 'zod';

import type { ProblemCode } from './problems';

/**
 * Who may call an endpoint. It also picks the database role that its handler gets.
 * - `public`: anyone. Read-only catalogue role; the reply may be cached.
 * - `guest`: anyone, and a signed-in customer is recognised. May write.
 * - `customer`: needs a token, and runs under that customer's row security.
 * - `signed`: a vendor or an operator, whose signature or secret the handler checks. Runs as the owner.
 */
export type Access = 'public' | 'guest' | 'customer' | 'signed';

/** One route's contract. The server's validation, the OpenAPI document and the app's client all read it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** OpenAPI style: `/books/{id}`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Without one, success is 204. */
  reply?: z.ZodType;
  /** The refusals particular to this endpoint. */
  problems?: readonly ProblemCode[];
}

export function endpoint<const E extends Endpoint>(contract: E): E {
  return contract;
}

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type RequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };

/** What a handler receives, after validation. */
export type InputOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType } ? z.output<E['reply']> : void;
