import { listTiers } from '@bookstore/api/features/billing/tiers';
import { toDecimal } from '@bookstore/domain/money';
import { readTiers } from '@bookstore/feeds/tiers';
import { NO_TIERS, replaceTiers, writeProductLists } from '@bookstore/staff/ebooks/tiers';
import type { Command } from '@commander-js/extra-typings';

import { staffCommand } from '../staff-command';
import { withShop } from '../target-shop';
import { print, table } from '../terminal/output';
import { encodingOption, reading } from '../terminal/reading';

const HELP = `
The app stores sell only at prices that were entered there, so each e-book costs the dearest tier not above its price.

Example file (without product_id, 4.99 is called ebook_0499):
  price,product_id
  4.99,ebook_0499
  9.99,ebook_0999`;

export function addTiersCommand(program: Command): void {
  staffCommand(program, 'tiers', 'show or load the e-book price tiers, and write the stores’ product lists')
    .argument('[file]', 'a CSV or xlsx file with a price column; it replaces all tiers')
    .option('--out <dir>', 'where to write the product lists (after loading a file: this folder)')
    .addOption(encodingOption())
    .addHelpText('after', HELP)
    .action(async (file, options) => {
      const loaded = file === undefined ? null : await readTiers(file, reading(options));
      const tiers = await withShop(options, async ({ db }) => {
        if (loaded) await replaceTiers(db, loaded);
        return listTiers(db);
      });
      const files = loaded || options.out ? await writeProductLists(tiers, options.out ?? '.') : [];
      print(options, { tiers, files }, () =>
        [
          table(
            tiers,
            { Price: (tier) => toDecimal(tier.priceCents), Product: (tier) => tier.productId },
            NO_TIERS,
          ),
          ...files.map((path) => `Wrote ${path}`),
        ].join('\n'),
      );
    });
}
