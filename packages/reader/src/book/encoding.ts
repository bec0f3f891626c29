const DECLARED_ENCODING = /(?:<\?xml[^>]+encoding=|@charset |<meta[^>]+charset=)["']?((?!utf)[\w-]+)/i;
const HEAD_BYTES = 1024;

/** Converters often leave a false declaration, and other encodings are hardly ever valid UTF-8, so that is tried first. */
export function decodeText(bytes: Uint8Array): string {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return new TextDecoder('utf-16le').decode(bytes);
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return new TextDecoder('utf-16be').decode(bytes);
  const text = new TextDecoder().decode(bytes);
  const declared = text.includes('\uFFFD') && DECLARED_ENCODING.exec(text.slice(0, HEAD_BYTES))?.[1];
  return declared ? new TextDecoder(declared).decode(bytes) : text;
}
