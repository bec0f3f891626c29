import { resolve } from 'node:path';

import { Option, type Command } from '@commander-js/extra-typings';

import { defaultDataFolder, isCheckout } from '../installation';
import { runningSandbox } from '../target-shop';
import { parsePort } from '../terminal/arguments';

export function addSandboxCommands(program: Command): void {
  program
    .command('start')
    .description('run the whole shop on this machine, with stand-ins for its vendors')
    .option('--data <dir>', 'where the shop keeps its data', defaultDataFolder)
    .option('--port <number>', 'the port to listen on; 0 picks a free one', parsePort, 4400)
    .option('--empty', 'give a new shop its stores, delivery prices and e-book tiers, but no books')
    .option('--lan [address]', 'also serve phones on the same network')
    .addOption(new Option('--dev', 'serve the app from its sources, with fast refresh').hideHelp(!isCheckout))
    .action(async (options) => {
      const { start } = await import('../host/start');
      await start(options);
    });

  program
    .command('db-url')
    .description("print a running sandbox's Postgres connection string")
    .option('--data <dir>', "the sandbox's data folder", defaultDataFolder)
    .action(async ({ data }) => console.log((await runningSandbox(resolve(data))).DATABASE_URL));
}
