import type { FolderReport } from '@bookstore/staff/uploads/folder';

import { print, table } from './output';

/** Prints what came of a folder's files, and fails the command if any was refused. */
export function printFolderReport(options: { json?: boolean }, report: FolderReport): void {
  const { uploaded, unchanged, refused } = report;
  if (refused.length > 0) process.exitCode = 1;
  print(options, report, () => {
    const totals = `${uploaded} uploaded, ${unchanged} already there, ${refused.length} refused.`;
    if (refused.length === 0) return totals;
    return `${table(refused, { Refused: ({ file }) => file, Because: ({ reason }) => reason })}\n${totals}`;
  });
}
