import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { createServer as createSecureServer } from 'node:https';
import { isIPv4 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';

import { closeNow, type Gateway } from '@bookstore/sandbox/gateway';
import { readJson, writeJson } from '@bookstore/sandbox/json-file';
import { selfSigned, type Certificate } from '@bookstore/sandbox/net/certificate';
import { listen } from '@bookstore/sandbox/net/listen';
import { getRequestListener, type HttpBindings } from '@hono/node-server';

/** The sandbox page, but not the vendors' stand-ins beneath it, which a phone needs to pay and download. */
const STAFF_ONLY = /^\/sandbox(?!\/vendors\/)(\/|$)/;
const HOLDS_ADDRESSES = /json|html|x-www-form-urlencoded/;
const PRIVATE_RANGE = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/;

export interface Lan {
  /** For a development build. */
  url: string;
  /** For a browser, which gives the camera and the motion sensors only to HTTPS. */
  secureUrl: string;
  close: () => Promise<unknown>;
}

export function lanAddress(choice: string | true): string {
  const addresses = Object.values(networkInterfaces()).flatMap((list = []) =>
    list.map(({ address }) => address),
  );
  const address = choice === true ? addresses.find((own) => PRIVATE_RANGE.test(own)) : choice;
  if (!address || !isIPv4(address) || address === '0.0.0.0') {
    throw new Error("Give this machine's IPv4 address on the phones' network, as in --lan 192.168.1.20.");
  }
  return address;
}

/** Kept, so that a phone is asked to accept it only once. */
async function certificateFor(address: string, folder: string): Promise<Certificate> {
  const path = join(folder, `certificate-${address}.json`);
  const certificate = readJson<Certificate>(path) ?? (await selfSigned(address));
  writeJson(path, certificate);
  return certificate;
}

/** The shop knows itself by its loopback address, so that is swapped for the phone's, both ways. */
async function forward(
  gateway: Gateway,
  origin: string,
  request: Request,
  connection: HttpBindings,
): Promise<Response> {
  const { pathname, search } = new URL(request.url);
  if (STAFF_ONLY.test(pathname))
    return new Response('Open this page on the computer that runs the shop.', { status: 403 });

  const inward = (text: string): string =>
    text
      .replaceAll(origin, gateway.url)
      .replaceAll(encodeURIComponent(origin), encodeURIComponent(gateway.url));
  const outward = (text: string): string => text.replaceAll(gateway.url, origin);
  async function rewritten(
    message: Request | Response,
    swap: typeof inward,
  ): Promise<{ headers: Headers; body: BodyInit | null }> {
    const headers = new Headers(
      [...message.headers].map(([name, value]): [string, string] => [name, swap(value)]),
    );
    const isText =
      HOLDS_ADDRESSES.test(headers.get('content-type') ?? '') && !headers.has('content-encoding');
    if (!message.body || !isText) return { headers, body: message.body };
    headers.delete('content-length');
    return { headers, body: swap(await message.text()) };
  }

  const asked = { ...(await rewritten(request, inward)), method: request.method, duplex: 'half' };
  asked.headers.set('host', new URL(gateway.url).host);
  const response = await gateway.fetch(
    new Request(gateway.url + pathname + inward(search), asked),
    connection,
  );
  const { headers, body } = await rewritten(response, outward);
  return new Response(body, { status: response.status, headers });
}

/** Opens the shop to phones at `address`: plainly on the shop's own port, and with TLS on the next. */
export async function openToLan(
  gateway: Gateway,
  address: string,
  folder: string,
  port: number,
): Promise<Lan> {
  const servers: Server[] = [];
  const close = (): Promise<unknown> => Promise.all(servers.map(closeNow));

  async function open(scheme: string, server: Server, wantedPort: number): Promise<string> {
    const origin = `${scheme}://${address}:${await listen(server, wantedPort, address)}`;
    servers.push(server);
    const answer = getRequestListener((request, connection) =>
      forward(gateway, origin, request, connection as HttpBindings),
    );
    server.on(
      'request',
      (incoming: IncomingMessage, outgoing: ServerResponse) => void answer(incoming, outgoing),
    );
    return origin;
  }

  try {
    const url = await open('http', createServer(), port);
    const secureUrl = await open(
      'https',
      createSecureServer(await certificateFor(address, folder)),
      port && port + 1,
    );
    return { url, secureUrl, close };
  } catch (error) {
    await close();
    throw error;
  }
}
