import type { Endpoint, ReplyOf, RequestOf } from '@bookstore/domain/api/endpoint';
import { problemSchema } from '@bookstore/domain/api/problems';
import { onlineManager } from '@tanstack/react-query';
import { nativeApplicationVersion } from 'expo-application';
import { create } from 'zustand';

import { accessToken, renewedToken } from '@/session/token';

import { apiUrl, getConfig } from './config';
import { checkConnection } from './connection';
import { withDeadline } from './deadline';
import { ApiError, hasCode } from './error';

/** Becomes true when the shop no longer serves this version of the app. */
export const useIsOutdated = create<boolean>(() => false);

type Value = string | number | boolean;

interface Input {
  params?: Record<string, Value>;
  query?: Record<string, Value | Value[] | null | undefined>;
  body?: unknown;
}

/** The input may be left out when an endpoint takes none. */
export type InputArgument<E extends Endpoint> = keyof RequestOf<E> extends never
  ? [input?: Record<string, never>]
  : [input: RequestOf<E>];

function pathOf(endpoint: Endpoint, { params = {}, query = {} }: Input): string {
  const path = endpoint.path.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const search = new URLSearchParams(
    Object.entries(query).flatMap(([name, values]) =>
      [values ?? []].flat().map((value) => [name, String(value)]),
    ),
  ).toString();
  return search ? `${path}?${search}` : path;
}

async function exchange(endpoint: Endpoint, input: Input, token: string | null): Promise<[Response, string]> {
  const hasBody = input.body !== undefined;
  const url = apiUrl(pathOf(endpoint, input));
  const request = {
    method: endpoint.method,
    headers: {
      apikey: getConfig().publishableKey,
      // The web app has none: it updates itself.
      ...(nativeApplicationVersion && { 'X-App-Version': nativeApplicationVersion }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(hasBody && { 'Content-Type': 'application/json' }),
    },
    body: hasBody ? JSON.stringify(input.body) : undefined,
  };
  try {
    return await withDeadline(async (signal) => {
      const response = await fetch(url, { ...request, signal });
      return [response, await response.text()];
    });
  } catch (cause) {
    throw await unanswered(cause);
  }
}

/** One lost request does not mean that the phone is offline. */
async function unanswered(cause: unknown): Promise<ApiError> {
  return new ApiError((await checkConnection()) ? 'try_later' : 'offline', { cause });
}

async function send(endpoint: Endpoint, input: Input, token: string | null): Promise<unknown> {
  if (endpoint.access === 'customer' && !token) throw new ApiError('not_signed_in');
  const [response, text] = await exchange(endpoint, input, token);

  let reply: unknown;
  try {
    reply = response.status === 204 ? undefined : JSON.parse(text);
  } catch (cause) {
    throw await unanswered(cause);
  }
  onlineManager.setOnline(true);
  if (response.ok) return reply;

  const { data: problem } = problemSchema.safeParse(reply);
  if (problem?.code === 'app_too_old') useIsOutdated.setState(true, true);
  throw new ApiError(problem?.code ?? 'try_later', { problem });
}

/** Calls an endpoint by its contract. Every failure is an `ApiError`. */
export async function api<E extends Endpoint>(
  endpoint: E,
  ...[input]: InputArgument<E>
): Promise<ReplyOf<E>> {
  const sendWith = (token: string | null): Promise<ReplyOf<E>> =>
    send(endpoint, (input ?? {}) as Input, token) as Promise<ReplyOf<E>>;

  // Without a token, a public reply can come from a shared cache, and never waits for Auth.
  const token = endpoint.access === 'public' ? null : await accessToken();
  try {
    return await sendWith(token);
  } catch (error) {
    if (!token || !hasCode(error, 'not_signed_in')) throw error;
    return sendWith(await renewedToken());
  }
}
