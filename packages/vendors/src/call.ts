import ky, { HTTPError, type Options } from 'ky';
import type { z } from 'zod';

import { VendorError } from './vendor';

export interface Call extends Pick<Options, 'method' | 'headers' | 'json' | 'body' | 'searchParams'> {
  /** Covers every attempt and the reading of the reply. */
  deadlineMs?: number;
  /** Further attempts after a network fault, 429 or 5xx. Only for calls that are safe to repeat. */
  retries?: number;
}

const DEFAULT_DEADLINE_MS = 10_000;
const METHODS = ['get', 'head', 'post', 'put', 'patch', 'delete'];

/** Makes one vendor call, and turns every way it can fail into a `VendorError`. */
export async function call<Reply>(
  vendor: string,
  url: string | URL,
  read: (response: Response) => Promise<Reply>,
  { deadlineMs = DEFAULT_DEADLINE_MS, retries = 0, ...request }: Call = {},
): Promise<Reply> {
  try {
    const retry = { limit: retries, methods: METHODS, maxRetryAfter: deadlineMs };
    const signal = AbortSignal.timeout(deadlineMs);
    return await read(await ky(url, { ...request, retry, signal, timeout: false }));
  } catch (cause) {
    if (!(cause instanceof HTTPError)) {
      throw new VendorError(`${vendor} gave no usable answer`, null, '', { cause });
    }
    const { status } = cause.response;
    throw new VendorError(
      `${vendor} answered ${status}`,
      status,
      await cause.response.text().catch(() => ''),
    );
  }
}

/** The usual `read` for `call`: a JSON reply of a known shape. */
export function jsonOf<Reply>(schema: z.ZodType<Reply>): (response: Response) => Promise<Reply> {
  return async (response) => schema.parse(await response.json());
}
