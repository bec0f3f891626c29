import { describeProblem } from '@bookstore/feeds/problems';
import type { ImportReport } from '@bookstore/staff/catalogue/report';

import { print, table, warn } from './output';

const CHANGES_SHOWN = 20;
const PROBLEMS_SHOWN = 100;
const CELL_WIDTH = 36;

const count = (value: number) => value.toLocaleString('en');

function short(text: string): string {
  const line = text.replace(/\s+/g, ' ');
  return line.length > CELL_WIDTH ? `${line.slice(0, CELL_WIDTH - 1)}…` : line;
}

function describeChanges({ changes, counts, changedColumns }: ImportReport): string[] {
  if (changes.length === 0) return [];
  const shown = changes.slice(0, CHANGES_SHOWN);
  const books = counts.added + counts.changed;
  const columns = Object.entries(changedColumns).map(([column, total]) => `${column} ${count(total)}`);
  return [
    table(shown, {
      ISBN: (change) => change.isbn,
      Title: (change) => short(change.title),
      Change: ({ column, store }) => (store ? `${column} in ${store}` : column),
      From: (change) => short(change.before),
      To: (change) => short(change.after),
    }),
    ...(changes.length > shown.length
      ? [`These are the first changes, in ${count(books)} books in all.`]
      : []),
    ...(books > 1 && columns.length > 0 ? [`Books changed, by column: ${columns.join(', ')}.`] : []),
  ];
}

function describePassedOver({ passedOver }: ImportReport): string[] {
  if (passedOver.length === 0) return [];
  return [
    table(passedOver, {
      'Passed over': (group) => count(group.count),
      Because: (group) => group.reason,
      'Such as': (group) => group.examples.join(' '),
    }),
  ];
}

function describeOutcome({ outcome, id, counts }: ImportReport): string[] {
  const totals = [
    `${count(counts.added)} added`,
    `${count(counts.changed)} changed`,
    `${count(counts.unchanged)} unchanged`,
    ...(counts.passedOver > 0 ? [`${count(counts.passedOver)} passed over`] : []),
    ...(counts.invalid > 0 ? [`${count(counts.invalid)} invalid`] : []),
  ].join(', ');
  if (outcome === 'applied') return [`${totals}. Logged as import ${id}.`];
  return outcome === 'dry_run' ? [`Dry run, nothing was written: ${totals}.`] : [];
}

function describeObstacles({ outcome, problems, counts, hazards }: ImportReport): string[] {
  const lines = problems.slice(0, PROBLEMS_SHOWN).map(describeProblem);
  if (problems.length > lines.length) lines.push('There are more; --json lists the first 10,000.');
  if (outcome === 'invalid_rows') {
    const rows = counts.invalid === 1 ? '1 row is' : `${count(counts.invalid)} rows are`;
    lines.push(
      `Nothing was changed: ${rows} invalid. Mend the file, or add --skip-invalid to take the rest.`,
    );
  }
  if (outcome === 'needs_force')
    lines.push(...hazards, 'Nothing was changed. If this is meant, add --force.');
  return lines;
}

/** Prints what an import did, and fails the command when something stopped it. */
export function printImportReport(options: { json?: boolean; dryRun?: boolean }, report: ImportReport): void {
  const isStopped = report.outcome === 'invalid_rows' || report.outcome === 'needs_force';
  if (isStopped) process.exitCode = 1;

  const lines = [
    ...report.notes,
    ...(isStopped && !options.dryRun ? [] : describeChanges(report)),
    ...describePassedOver(report),
    ...describeOutcome(report),
  ];
  if (options.json || lines.length > 0) print(options, report, () => lines.join('\n'));
  if (!options.json) describeObstacles(report).forEach(warn);
}
