import { sha1 } from '@noble/hashes/legacy.js';
import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { BookError } from '../failure';
import type { Archive } from './archive';
import { named, parseXml } from './markup';
import { resolveLink } from './paths';

const ENCRYPTION_FILE = 'META-INF/encryption.xml';

export interface Obfuscation {
  /** How many bytes at the start of the font are masked. */
  length: number;
  key(identifiers: string[]): Uint8Array;
}

/** Adobe's key is the book's UUID, also when its unique identifier is the ISBN. */
function uuidAmong(identifiers: string[]): string {
  const digits = identifiers.map((identifier) => identifier.replace(/urn:uuid:|[-\s]/gi, ''));
  return digits.find((candidate) => /^[\da-f]{32}$/i.test(candidate)) ?? '';
}

// WebCrypto has SHA-1 too, but a WebView showing an HTML string is not a secure context.
const OBFUSCATIONS = new Map<string, Obfuscation>([
  [
    'http://www.idpf.org/2008/embedding',
    { length: 1040, key: ([unique = '']) => sha1(utf8ToBytes(unique.replace(/[ \t\r\n]/g, ''))) },
  ],
  [
    'http://ns.adobe.com/pdf/enc#RC',
    { length: 1024, key: (identifiers) => hexToBytes(uuidAmong(identifiers)) },
  ],
]);

/** The masked fonts by entry name. Any other kind of encryption is DRM. */
export async function readObfuscations(archive: Archive): Promise<Map<string, Obfuscation>> {
  const found = new Map<string, Obfuscation>();
  if (!archive.find(ENCRYPTION_FILE)) return found;
  for (const data of named(parseXml(await archive.text(ENCRYPTION_FILE)), 'EncryptedData')) {
    const obfuscation = OBFUSCATIONS.get(named(data, 'EncryptionMethod')[0]?.getAttribute('Algorithm') ?? '');
    if (!obfuscation) throw new BookError('locked', 'The book is encrypted');
    const uri = named(data, 'CipherReference')[0]?.getAttribute('URI') ?? '';
    found.set(archive.find(resolveLink(uri, '').path) ?? uri, obfuscation);
  }
  return found;
}

export function unmask(font: Uint8Array, obfuscation: Obfuscation, identifiers: string[]): void {
  const key = obfuscation.key(identifiers);
  font.set(font.subarray(0, obfuscation.length).map((byte, at) => byte ^ (key[at % key.length] ?? 0)));
}
