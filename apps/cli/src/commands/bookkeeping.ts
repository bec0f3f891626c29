import { toDecimal } from '@bookstore/domain/money';
import { checkAccounts, type Findings } from '@bookstore/staff/orders/check';
import { reportAsCsv, reportMonth, type MonthReport } from '@bookstore/staff/orders/report';
import { InvalidArgumentError, type Command } from '@commander-js/extra-typings';

import { staffCommand } from '../staff-command';
import { withShop } from '../target-shop';
import { excelOption } from '../terminal/arguments';
import { print, table } from '../terminal/output';
import { problemsTable } from './refunds';

const MOST_SUBJECTS_SHOWN = 20;

function describeFindings({ rules, shortages, problems, withdrawn }: Findings): string {
  const verdicts = rules.map(({ rule, brokenBy }) =>
    brokenBy.length === 0
      ? `ok      ${rule}`
      : `BROKEN  ${rule} (${brokenBy.length}): ${brokenBy.slice(0, MOST_SUBJECTS_SHOWN).join(', ')}`,
  );
  const short = table(shortages, {
    Order: ({ order }) => order,
    ISBN: ({ isbn }) => isbn,
    Title: ({ title }) => title,
    Missing: ({ missingQty }) => missingQty,
  });
  return [
    ...verdicts,
    '\nPaid orders short of stock:',
    short,
    '\nPayments that need a person:',
    problemsTable(problems),
    `\nWithdrawn orders to refund: ${withdrawn.join(', ') || 'none'}.`,
  ].join('\n');
}

function describeTotals({ month, totals }: MonthReport): string {
  return table(
    totals,
    {
      [month]: ({ item }) => item,
      'VAT %': ({ vatPercent }) => vatPercent,
      Sales: ({ salesCents }) => toDecimal(salesCents),
      Refunds: ({ refundsCents }) => toDecimal(refundsCents),
      Balance: ({ salesCents, refundsCents }) => toDecimal(salesCents + refundsCents),
      'Of which VAT': ({ vatPercent, vatCents }) =>
        vatPercent === null ? 'by the store' : toDecimal(vatCents),
    },
    `Nothing was sold or refunded in ${month}.`,
  );
}

function parseMonth(text: string): string {
  if (/^2\d{3}-(0[1-9]|1[0-2])$/.test(text)) return text;
  throw new InvalidArgumentError('Give a month such as 2027-01.');
}

export function addBookkeepingCommands(program: Command): void {
  staffCommand(program, 'check', 'prove that orders, payments, refunds and stock add up').action(
    async (options) => {
      const findings = await withShop(options, ({ db }) => checkAccounts(db));
      print(options, findings, describeFindings);
      if (!findings.addsUp) throw new Error('The accounts do not add up.');
    },
  );

  staffCommand(program, 'report', 'export a month’s receipts and credit notes as CSV, in Estonian time')
    .requiredOption('--month <month>', 'such as 2027-01', parseMonth)
    .option('--summary', 'show the totals by VAT rate instead')
    .addOption(excelOption())
    .action(async (options) => {
      const report = await withShop(options, ({ db }) => reportMonth(db, options.month));
      const asCsv = () => reportAsCsv(report, options.excel ? 'excel' : 'standard').trimEnd();
      print(options, report, options.summary ? describeTotals : asCsv);
    });
}
