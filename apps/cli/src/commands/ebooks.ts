import type { Command } from '@commander-js/extra-typings';

export function addEbooksCommands(_program: Command): void {}
