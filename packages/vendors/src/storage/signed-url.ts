import type { ServiceAccount } from '../google/service-account';

const ALGORITHM = 'GOOG4-RSA-SHA256';

function hex(bytes: ArrayBuffer): string {
  return Array.from(new Uint8Array(bytes), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Google escapes five characters more than `encodeURIComponent` does. */
function escape(text: string): string {
  return encodeURIComponent(text).replace(
    /[!'()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

export function objectUrl(baseUrl: string, bucket: string, name: string): string {
  return `${baseUrl}/${bucket}/${name.split('/').map(escape).join('/')}`;
}

/** Adds a V4 signature, which lets whoever holds the URL read one object until it expires. */
export async function signUrl(account: ServiceAccount, unsigned: string, seconds: number): Promise<string> {
  const { hostname, pathname } = new URL(unsigned);
  const date = new Date().toISOString().replace(/[-:]|\.\d+/g, '');
  const scope = `${date.slice(0, 8)}/auto/storage/goog4_request`;
  // The signature needs these in alphabetical order.
  const query = [
    `X-Goog-Algorithm=${ALGORITHM}`,
    `X-Goog-Credential=${escape(`${account.email}/${scope}`)}`,
    `X-Goog-Date=${date}`,
    `X-Goog-Expires=${seconds}`,
    'X-Goog-SignedHeaders=host',
  ].join('&');

  const request = ['GET', pathname, query, `host:${hostname}`, '', 'host', 'UNSIGNED-PAYLOAD'].join('\n');
  const digest = hex(await crypto.subtle.digest('SHA-256', new TextEncoder().encode(request)));
  const signature = hex(await account.sign([ALGORITHM, date, scope, digest].join('\n')));
  return `${unsigned}?${query}&X-Goog-Signature=${signature}`;
}
