const BAR_WIDTH = 24;
const CLEAR_LINE = '\r\x1b[2K';

/** Shows the step in hand and, when it is known, how much of the whole is done, from 0 to 1. */
export type Progress = (label: string, fraction?: number) => void;

function bar(fraction: number): string {
  const done = Math.min(Math.max(fraction, 0), 1);
  const filled = '█'.repeat(Math.round(done * BAR_WIDTH)).padEnd(BAR_WIDTH, '░');
  return `${filled} ${String(Math.round(done * 100)).padStart(3)}% `;
}

/** Shows progress on standard error while `work` runs: one moving line at a terminal, a few lines in a log. */
export async function withProgress<Result>(work: (progress: Progress) => Promise<Result>): Promise<Result> {
  const { stderr } = process;
  let lastStep: string | undefined;
  try {
    return await work((label, fraction) => {
      const line = (fraction === undefined ? '' : bar(fraction)) + label;
      // A label that differs only in its counts is the same step.
      const step = label.replace(/[\d,]+/g, '');
      if (stderr.isTTY) stderr.write(CLEAR_LINE + line.slice(0, (stderr.columns || 80) - 1));
      else if (step !== lastStep) stderr.write(`${label}\n`);
      lastStep = step;
    });
  } finally {
    if (stderr.isTTY && lastStep !== undefined) stderr.write(CLEAR_LINE);
  }
}
