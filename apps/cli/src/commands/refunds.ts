import { MAX_LINE_QTY } from '@bookstore/domain/api/cart';
import { toDecimal } from '@bookstore/domain/money';
import { readIsbn } from '@bookstore/feeds/values/isbn';
import {
  dismissPaymentProblem,
  listPaymentProblems,
  type PaymentProblem,
} from '@bookstore/staff/orders/problems';
import { refundOrder, retryRefunds, settleRefunds } from '@bookstore/staff/orders/refund';
import type { Command } from '@commander-js/extra-typings';

import { staffCommand } from '../staff-command';
import { withShop } from '../target-shop';
import { eachOf, wholeNumber } from '../terminal/arguments';
import { print, table } from '../terminal/output';
import { readAs } from '../terminal/reading';

export function problemsTable(problems: PaymentProblem[]): string {
  return table(problems, {
    Since: ({ since }) => since,
    Problem: ({ kind }) => kind.replaceAll('_', ' '),
    Order: ({ order }) => order,
    Reference: ({ pspReference }) => pspReference,
    Amount: ({ amountCents, currency }) => `${toDecimal(amountCents)} ${currency}`,
    Detail: ({ detail }) => detail,
  });
}

function parseLine(text: string): { isbn: string; qty?: number } {
  const [isbn = '', qty] = text.split('=');
  return {
    isbn: readAs(readIsbn)(isbn),
    qty: qty === undefined ? undefined : wholeNumber(1, MAX_LINE_QTY)(qty),
  };
}

export function addRefundCommands(orders: Command): void {
  staffCommand(orders, 'refund', 'refund a whole order, or some of its copies, or its delivery fee')
    .argument('<order>', 'its number')
    .option('--line <books...>', 'only these books, each as ISBN or ISBN=QTY', eachOf(parseLine))
    .option('--delivery', 'the delivery fee, alone or with --line')
    .option('--restock', 'put the copies back on sale')
    .option('--no-restock', 'write the copies off')
    .action(async (name, options) => {
      const isWhole = !options.line && !options.delivery;
      if (options.restock === undefined && (isWhole || options.line)) {
        throw new Error('Say what becomes of the copies: --restock or --no-restock.');
      }
      const request = {
        lines: isWhole ? null : (options.line ?? []),
        restock: options.restock ?? false,
        withDelivery: options.delivery ?? isWhole,
      };
      const refund = await withShop(options, ({ db }) => refundOrder(db, name, request));
      print(
        options,
        refund,
        () =>
          `Credit note ${refund.creditNoteNumber}: ${toDecimal(refund.amountCents)} goes back through Adyen.`,
      );
    });

  staffCommand(
    orders,
    'problems',
    'list failed refunds, chargebacks and payments that we do not know',
  ).action(async (options) =>
    print(options, await withShop(options, ({ db }) => listPaymentProblems(db)), problemsTable),
  );

  staffCommand(orders, 'retry', 'send an order’s failed refunds again')
    .argument('<order>', 'its number')
    .action(async (name, options) => {
      const retried = await withShop(options, ({ db }) => retryRefunds(db, name));
      print(options, { retried }, () => `Refunds to be sent again: ${retried}.`);
    });

  staffCommand(orders, 'settle', 'close an order’s failed refunds, once they are paid outside Adyen')
    .argument('<order>', 'its number')
    .requiredOption('--note <text>', 'how and when they were paid, for the accounts')
    .action(async (name, options) => {
      const settled = await withShop(options, ({ db }) => settleRefunds(db, name, options.note));
      print(
        options,
        { settled },
        () => `Refunds settled: ${settled}. The customer is told that it was paid.`,
      );
    });

  staffCommand(orders, 'dismiss', 'take a problem that has been dealt with off the list')
    .argument('<reference>', 'Adyen’s reference, as the list shows it')
    .action(async (reference, options) => {
      await withShop(options, ({ db }) => dismissPaymentProblem(db, reference));
      print(options, { dismissed: reference }, () => `Dismissed ${reference}.`);
    });
}
