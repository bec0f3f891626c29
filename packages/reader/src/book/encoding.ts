import { getEncoding } from 'encoding-sniffer/sniffer';

/** Room for an XML declaration. A `meta` further in means nothing in XML, and is often left over. */
const DECLARATION_BYTES = 80;

/** As XML has it: by the byte-order mark, then the declaration, and otherwise UTF-8. */
export function decodeText(bytes: Uint8Array): string {
  const encoding = getEncoding(bytes, { defaultEncoding: 'utf-8', maxBytes: DECLARATION_BYTES });
  return new TextDecoder(encoding).decode(bytes);
}
