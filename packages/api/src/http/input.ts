import type { Endpoint, InputOf } from '@bookstore/domain/api/endpoint';
import type { Context } from 'hono';
import type { z } from 'zod';

import { Refusal } from './refusal';

const MOST_FAULTS_LISTED = 10;

export function invalidRequest(...errors: { field: string; message: string }[]): Refusal {
  const detail = errors.map(({ field, message }) => `${field}: ${message}`).join('; ');
  return new Refusal('invalid_request', { detail, errors });
}

export function validated<Value>(part: string, schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const errors = result.error.issues
    .slice(0, MOST_FAULTS_LISTED)
    .map((issue) => ({ field: [part, ...issue.path].join('.'), message: issue.message }));
  throw invalidRequest(...errors);
}

export async function jsonBody(request: Context['req']): Promise<unknown> {
  const body = await request.text();
  try {
    return JSON.parse(body);
  } catch {
    throw new Refusal('malformed_request', { detail: 'The body is not JSON.' });
  }
}

export async function readInput<E extends Endpoint>(
  endpoint: E,
  request: Context['req'],
): Promise<InputOf<E>> {
  return {
    params: endpoint.params && validated('params', endpoint.params, request.param()),
    query: endpoint.query && validated('query', endpoint.query, request.query()),
    body: endpoint.body && validated('body', endpoint.body, await jsonBody(request)),
  } as InputOf<E>;
}
