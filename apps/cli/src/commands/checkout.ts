import { pauseCheckout, resumeCheckout } from '@bookstore/staff/orders/pause';
import type { Command } from '@commander-js/extra-typings';

import { staffCommand } from '../staff-command';
import { withShop } from '../target-shop';
import { givenText } from '../terminal/arguments';
import { print } from '../terminal/output';

export function addCheckoutCommands(program: Command): void {
  const group = program.command('checkout').description('pause and resume ordering');

  staffCommand(group, 'pause', 'take no new orders, with a notice in the cart')
    .option('--et <notice>', 'the notice in Estonian')
    .option('--en <notice>', 'the notice in English')
    .option('--ru <notice>', 'the notice in Russian')
    .action(async (options) => {
      await withShop(options, ({ db }) => pauseCheckout(db, givenText(options)));
      print(options, { isPaused: true }, () => 'Checkout is paused. Payment pages that are open still work.');
    });

  staffCommand(group, 'resume', 'take orders again').action(async (options) => {
    await withShop(options, ({ db }) => resumeCheckout(db));
    print(options, { isPaused: false }, () => 'Checkout is open.');
  });
}
