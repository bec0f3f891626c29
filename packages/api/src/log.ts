type Fields = Record<string, string | number | boolean | null | undefined>;

/** Takes an event's name and plain fields. Nothing personal or secret goes in either. */
export interface Log {
  info: (event: string, fields?: Fields) => void;
  error: (event: string, cause: unknown, fields?: Fields) => void;
}

export function messageOf(cause: unknown): string {
  return cause instanceof Error ? cause.message : String(cause);
}

const MOST_MESSAGE_LENGTH = 500;

/** Libraries' and vendors' messages repeat what they were given. */
const REDACTIONS: [RegExp, string][] = [
  [/(:\/\/)[^\s/]*@/g, '$1'],
  [/(https?:\/\/[^\s/?]+)\S*/g, '$1'],
  [/[^\s<>"'@]+@[^\s<>"']+/g, '[address]'],
  [/\beyJ[\w.-]+/g, '[token]'],
  // Postgres quotes a name after its kind, as in `constraint "x"`, and a value after a colon or "value".
  [/(: |value |Token )".*"?/gs, '$1"…"'],
];

export function redact(message: string): string {
  return REDACTIONS.reduce(
    (text, [pattern, mask]) => text.replace(pattern, mask),
    message.slice(0, MOST_MESSAGE_LENGTH),
  );
}

const line = (level: string, event: string, fields?: Fields): string =>
  JSON.stringify({ time: new Date().toISOString(), level, event, ...fields });

/** One JSON object a line. */
export const consoleLog: Log = {
  info: (event, fields) => console.log(line('info', event, fields)),
  error(event, cause, fields) {
    const { code, stack } = cause instanceof Error ? (cause as Error & { code?: string }) : {};
    const at = /^\s+at (.+)$/m.exec(stack?.slice(messageOf(cause).length) ?? '')?.[1];
    console.error(line('error', event, { error: redact(messageOf(cause)), code, at, ...fields }));
  },
};

/** For a terminal, where a line for each request would bury everything else. */
export const errorsOnly: Log = { ...consoleLog, info: () => undefined };
