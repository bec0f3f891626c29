/** A file that cannot be read at all. The message names the cause and the mend. */
export class FeedError extends Error {
  override name = 'FeedError';
}

/** One value that cannot be read. The message follows the value: `"abc" is not a price`. */
export class ValueError extends Error {
  override name = 'ValueError';
}

export interface Problem {
  line: number;
  /** The header as the file writes it, or an ONIX element. Empty when the whole row is at fault. */
  column: string;
  reason: string;
}

const LONGEST_QUOTED = 40;

/** A value from a file, made short and safe to print on a terminal. */
export function quoted(text: string): string {
  const line = text.replace(/\p{Cc}+/gu, ' ');
  return `"${line.length > LONGEST_QUOTED ? `${line.slice(0, LONGEST_QUOTED)}…` : line}"`;
}

export function describeProblem({ line, column, reason }: Problem): string {
  return column ? `Line ${line}, ${column}: ${reason}` : `Line ${line}: ${reason}`;
}
