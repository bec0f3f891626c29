type Fields = Record<string, string | number | boolean | null | undefined>;

/** Takes an event's name and plain fields. Nothing personal or secret goes in either. */
export interface Log {
  info(event: string, fields?: Fields): void;
  error(event: string, cause: unknown, fields?: Fields): void;
}

export function messageOf(cause: unknown): string {
  return cause instanceof Error ? cause.message : String(cause);
}

export const consoleLog: Log = {
  info: (event, fields) => console.log(JSON.stringify({ level: 'info', event, ...fields })),
  error: (event, cause, fields) =>
    console.error(JSON.stringify({ level: 'error', event, error: messageOf(cause), ...fields })),
};
