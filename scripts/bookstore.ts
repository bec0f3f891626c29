import { pathToFileURL } from 'node:url';

import { buildCommand } from './lib/command-build';

const command = await buildCommand();
// npm runs scripts in the checkout, but file arguments are meant from where the user stands.
process.chdir(process.env.INIT_CWD ?? '.');
await import(pathToFileURL(command).href);
