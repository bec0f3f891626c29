import { readStores } from '@bookstore/feeds/content/stores';
import { readDate, readHours } from '@bookstore/feeds/values/time';
import {
  closeStore,
  listStores,
  loadStores,
  setHoliday,
  type StoreSummary,
} from '@bookstore/staff/content/stores';
import type { Command } from '@commander-js/extra-typings';

import { listCommand, staffCommand } from '../staff-command';
import { withShop } from '../target-shop';
import { print, table } from '../terminal/output';
import { encodingOption, readAs, reading } from '../terminal/reading';

const FILE_EXAMPLE = `
Example file (CSV or xlsx; stores that it leaves out stay as they are):
  code,name,town,address,phone,lat,lng,mon,tue,wed,thu,fri,sat,sun
  tartu,Tartu,Tartu,"Rüütli 9, Tartu",+372 000 0104,58.3812,26.7213,10-21,10-21,10-21,10-21,10-21,10-19,closed`;

const HOLIDAY_EXAMPLES = `
Examples:
  bookstore stores holiday 2027-06-24 closed
  bookstore stores holiday 31.12.2027 10:00-16:00 tartu narva
  bookstore stores holiday 2027-06-24 usual`;

function describe(stores: StoreSummary[]): string {
  return table(stores, {
    Code: (store) => store.code,
    Name: (store) => store.name,
    Address: (store) => store.addressLine,
    Phone: (store) => store.phone,
  });
}

export function addStoreCommands(program: Command): void {
  const group = program.command('stores').description('keep the stores and their hours');

  staffCommand(group, 'load', 'add or rewrite stores and their weekly hours from a file')
    .argument('<file>', 'a CSV or xlsx table')
    .addOption(encodingOption())
    .addHelpText('after', FILE_EXAMPLE)
    .action(async (file, options) => {
      const records = await readStores(file, reading(options));
      await withShop(options, async ({ db }) => {
        await loadStores(db, records);
        print(options, await listStores(db), describe);
      });
    });

  listCommand(group, 'list the open stores').action(async (options) => {
    print(options, await withShop(options, ({ db }) => listStores(db)), describe);
  });

  staffCommand(group, 'holiday', 'give one date other hours')
    .argument('<date>', 'such as 2027-06-24', readAs(readDate))
    .argument(
      '<hours>',
      '10:00-16:00, "closed" or "usual"',
      readAs((text) => (text === 'usual' ? text : readHours(text))),
    )
    .argument('[codes...]', 'the stores (default: all)')
    .addHelpText('after', HOLIDAY_EXAMPLES)
    .action(async (date, hours, codes, options) => {
      const count = await withShop(options, ({ db }) => setHoliday(db, date, hours, codes));
      print(options, { date, stores: count }, () => `Set the hours of ${date}. Stores: ${count}.`);
    });

  staffCommand(group, 'close', 'hide a store that has closed for good; loading it again reopens it')
    .argument('<code>', 'as "stores list" shows it')
    .action(async (code, options) => {
      await withShop(options, ({ db }) => closeStore(db, code));
      print(options, { closed: code }, () => `Closed "${code}".`);
    });
}
